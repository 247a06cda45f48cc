import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { cents } from '@/domain/money';
import { PAYMENT_MEANS, paymentSchema } from '@/domain/payment';
import { formatDate, formatMoneyForField } from '@/i18n/format';
import { dotted } from '@/i18n/message';
import { money } from '@/i18n/money';
import { today } from '@/services/context';
import type { Invoice } from '@/services/invoices/invoices';
import {
  entryName,
  isReversible,
  listEntries,
  reverseEntry,
  settle,
} from '@/services/payments/payments';
import { ChoiceField } from '@/ui/form/choiceFields';
import { Form } from '@/ui/form/Form';
import { SubmitButton } from '@/ui/form/SubmitButton';
import { DateField, NumberField } from '@/ui/form/TextField';
import { useLanguage } from '@/ui/language';
import { Inline } from '@/ui/layout';
import { useOverlays } from '@/ui/overlays';
import { Plate } from '@/ui/Plate';
import { Row } from '@/ui/Row';
import { useServices } from '@/ui/services';
import { Sheet } from '@/ui/Sheet';
import { useQuery } from '@/ui/useQuery';
import { meansText, text } from './text';

export function PaymentSheet({
  invoice: { id, due },
  onClose,
}: {
  invoice: Invoice;
  onClose: () => void;
}): ReactElement {
  const ctx = useServices();
  const language = useLanguage();
  return (
    <Form
      schema={paymentSchema}
      initialValues={{
        date: formatDate(today(ctx)),
        means: 'transfer',
        amount: formatMoneyForField(cents(Math.abs(due)), language),
      }}
      onSubmit={(payment) => settle(ctx, id, payment).then(onClose)}
    >
      <Sheet
        title={due < 0 ? text.refund : text.markPaid}
        onClose={onClose}
        footer={<SubmitButton />}
      >
        <Inline>
          <NumberField fill name="amount" label={text.amount} unit="€" />
          <DateField fill name="date" label={text.date} />
        </Inline>
        <ChoiceField
          name="means"
          label={text.means}
          options={PAYMENT_MEANS.map((value) => ({ value, label: meansText[value] }))}
        />
      </Sheet>
    </Form>
  );
}

export function PaymentsPlate({ invoiceId }: { invoiceId: string }): ReactElement | null {
  const ctx = useServices();
  const { ask } = useOverlays();
  const entries = useQuery(listEntries, invoiceId).data ?? [];
  async function reverse(rank: number): Promise<void> {
    if (
      await ask({
        title: text.reverse,
        body: text.reverseBody,
        confirm: text.reverse,
        destructive: true,
      })
    )
      await reverseEntry(ctx, invoiceId, rank);
  }
  if (entries.length === 0) return null;
  return (
    <Plate title={text.payments} flush>
      {entries.map((entry) => (
        <Row
          key={entry.rank}
          title={entryName(entry)}
          subtitle={dotted(formatDate(entry.date), meansText[entry.means])}
          value={money(entry.amount)}
          action={
            isReversible(entry, entries)
              ? { label: text.reverse, icon: Undo, onPress: () => reverse(entry.rank) }
              : undefined
          }
        />
      ))}
    </Plate>
  );
}
