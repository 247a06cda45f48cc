import type { ReactElement, ReactNode } from 'react';
import type { Label } from '@/i18n/message';
import { Icon, type Glyph } from './Icon';
import { Column } from './layout';
import { Text } from './Text';

interface Props {
  icon: Glyph;
  title: Label;
  /** What to do next. */
  hint: Label;
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, children }: Props): ReactElement {
  return (
    <Column pad="xl" align="center">
      <Icon glyph={icon} colour="outline" size={40} />
      <Text variant="title" align="center">
        {title}
      </Text>
      <Text colour="muted" align="center">
        {hint}
      </Text>
      {children}
    </Column>
  );
}
