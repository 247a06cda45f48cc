import type { ReactElement } from 'react';
import { quoteTermsSchema } from '@/domain/quoteEditing';
import { common } from '@/i18n/common';
import { formatDate } from '@/i18n/format';
import { Form } from '@/ui/form/Form';
import { SubmitButton } from '@/ui/form/SubmitButton';
import { DateField, TextField } from '@/ui/form/TextField';
import { Inline } from '@/ui/layout';
import { Sheet } from '@/ui/Sheet';
import type { QuoteDraft } from './QuoteDraft';
import { text } from './text';

export function TermsSheet({
  draft,
  isQuote,
  onClose,
}: {
  draft: QuoteDraft;
  isQuote: boolean;
  onClose: () => void;
}): ReactElement {
  const { subject, issueDate, validUntil, completionDate } = draft.content;
  return (
    <Form
      schema={quoteTermsSchema}
      initialValues={{
        subject,
        issueDate: formatDate(issueDate),
        validUntil: formatDate(validUntil),
        completionDate: formatDate(completionDate),
      }}
      onValidChange={draft.update}
      onSubmit={onClose}
    >
      <Sheet title={text.terms} onClose={onClose} footer={<SubmitButton label={common.done} />}>
        <TextField name="subject" label={text.subject} />
        {isQuote && (
          <Inline>
            <DateField fill name="issueDate" label={text.date} />
            <DateField fill name="validUntil" label={text.validUntil} />
          </Inline>
        )}
        <DateField name="completionDate" label={text.completion} hint={text.completionHint} />
      </Sheet>
    </Form>
  );
}
