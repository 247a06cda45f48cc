import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FORMS } from '@/domain/forms/form';
import { formatDate } from '@/i18n/format';
import { dotted } from '@/i18n/message';
import type { FormSummary } from '@/services/forms/formLists';
import { Badge } from '@/ui/Badge';
import { Row } from '@/ui/Row';
import type { Action } from '@/ui/usePress';
import { text } from './text';

export function FormRow({
  form,
  selected,
  onPress = () => router.push(`/forms/${form.id}`),
}: {
  form: FormSummary & { customerName?: string };
  selected?: boolean;
  onPress?: Action;
}): ReactElement {
  const { kind, number, date, equipment, customerName = null } = form;
  const details = [number, customerName, date && formatDate(date), equipment];
  return (
    <Row
      title={FORMS[kind].name}
      subtitle={details.some(Boolean) ? dotted(...details) : undefined}
      selected={selected}
      badge={
        <Badge tone={number ? 'good' : 'neutral'} label={number ? text.signed : text.toFill} />
      }
      onPress={onPress}
    />
  );
}
