import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { common } from '@/i18n/common';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { describeFailure } from './failure';
import { useT } from './language';
import { Column } from './layout';
import { goBack } from './navigation';
import { useColours } from './theme';
import type { Query } from './useQuery';

const text = {
  loading: { en: 'Loading', fr: 'Chargement' },
  failed: { en: 'This cannot be shown', fr: 'Affichage impossible' },
};

interface Props<Data> {
  query: Query<Data>;
  children: (data: Data) => ReactNode;
}

/** The loading and error states of a query. */
export function Loaded<Data>({ query, children }: Props<Data>): ReactElement {
  const colours = useColours();
  const t = useT();
  if (query.data !== undefined) return <>{children(query.data)}</>;
  return (
    <Column pad="xl">
      {query.error === undefined ? (
        <ActivityIndicator aria-label={t(text.loading)} color={colours.outline} />
      ) : (
        <EmptyState icon={CircleAlert} title={text.failed} hint={describeFailure(query.error)}>
          <Button label={common.back} onPress={() => goBack()} />
        </EmptyState>
      )}
    </Column>
  );
}
