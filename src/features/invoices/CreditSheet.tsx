import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { moneyField, optional, optionalText } from '@/domain/fields';
import { ZERO } from '@/domain/money';
import { formatMoneyForField } from '@/i18n/format';
import { creditInvoice, leftToCredit } from '@/services/invoices/creditNotes';
import { Form } from '@/ui/form/Form';
import { SubmitButton } from '@/ui/form/SubmitButton';
import { NumberField, TextField } from '@/ui/form/TextField';
import { useLanguage } from '@/ui/language';
import { useServices } from '@/ui/services';
import { Sheet } from '@/ui/Sheet';
import { useQueryOnce } from '@/ui/useQuery';
import { text } from './text';

const schema = z.object({
  reason: optionalText(),
  amounts: z.array(optional(moneyField({ min: 0 }), ZERO)),
});

/** A credit note for part of an invoice, rate by rate. */
export function CreditSheet({
  invoiceId,
  onClose,
}: {
  invoiceId: string;
  onClose: () => void;
}): ReactElement | null {
  const ctx = useServices();
  const language = useLanguage();
  const rates = useQueryOnce(leftToCredit, invoiceId).data?.byRate;
  if (!rates) return null;
  return (
    <Form
      schema={schema}
      initialValues={{ reason: '', amounts: rates.map(() => '') }}
      onSubmit={async ({ reason, amounts }) => {
        const id = await creditInvoice(ctx, invoiceId, {
          reason,
          bases: Object.fromEntries(rates.map(({ rate }, index) => [rate, amounts[index]])),
        });
        onClose();
        router.push(`/invoices/${id}`);
      }}
    >
      <Sheet
        title={text.partial}
        onClose={onClose}
        footer={<SubmitButton label={text.issueCredit} />}
      >
        <TextField name="reason" label={text.reason} />
        {rates.map(({ rate, base }, index) => (
          <NumberField
            key={rate}
            name={`amounts.${index}`}
            label={text.creditAt(rate)}
            hint={text.atMost(formatMoneyForField(base, language))}
            unit="€"
          />
        ))}
      </Sheet>
    </Form>
  );
}
