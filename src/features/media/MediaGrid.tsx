import { router } from 'expo-router';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { formatInstant } from '@/i18n/format';
import { dotted } from '@/i18n/message';
import { listMedia, type Media } from '@/services/media/media';
import { EmptyState } from '@/ui/EmptyState';
import { List } from '@/ui/List';
import { Loaded } from '@/ui/Loaded';
import { useIsWide } from '@/ui/theme';
import { useQuery } from '@/ui/useQuery';
import { mediaText } from './text';
import { Thumbnail } from './Thumbnail';

const text = {
  title: { en: 'No pictures yet', fr: 'Pas encore de photo' },
  hint: {
    en: 'Photograph the site or draw a sketch, in a project’s Media tab.',
    fr: 'Photographiez les lieux ou tracez un croquis, dans l’onglet Photos d’un chantier.',
  },
};

interface Props {
  owner: 'projectId' | 'customerId';
  id: string;
  onPick?: (media: Media) => unknown;
}

export function MediaGrid({
  owner,
  id,
  onPick = (media) => router.push(`/media/${media.id}`),
}: Props): ReactElement {
  const columns = useIsWide() ? 5 : 3;
  return (
    <Loaded query={useQuery(listMedia, owner, id)}>
      {(all) => (
        <List
          key={columns}
          items={all}
          keyOf={(media) => media.id}
          columns={columns}
          rowHeight={120}
          empty={<EmptyState icon={Images} {...text} />}
          renderItem={(media) => (
            <Thumbnail
              id={media.id}
              caption={media.caption}
              label={dotted(mediaText[media.kind], media.caption, formatInstant(media.takenAt))}
              onPress={() => onPick(media)}
            />
          )}
        />
      )}
    </Loaded>
  );
}
