import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FORMS } from '@/domain/forms/form';
import { formatDate } from '@/i18n/format';
import { dotted } from '@/i18n/message';
import type { FormSummary } from '@/services/forms/forms';
import { Badge } from '@/ui/Badge';
import { Row } from '@/ui/Row';
import type { Action } from '@/ui/usePress';
import { text } from './text';

export function FormRow({
  form,
  onPress = () => router.push(`/forms/${form.id}`),
}: {
  form: FormSummary;
  onPress?: Action;
}): ReactElement {
  const { kind, number, date, equipment } = form;
  return (
    <Row
      title={FORMS[kind].name}
      subtitle={
        number || equipment ? dotted(number, date && formatDate(date), equipment) : undefined
      }
      badge={
        <Badge tone={number ? 'good' : 'neutral'} label={number ? text.signed : text.toFill} />
      }
      onPress={onPress}
    />
  );
}
