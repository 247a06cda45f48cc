import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { cents } from '@/domain/money';
import {
  MEANS_NAMES,
  PAYMENT_MEANS,
  paymentSchema,
  type JournalEntry,
  type Payment,
} from '@/domain/payment';
import { formatDate, formatMoneyForField } from '@/i18n/format';
import { dotted } from '@/i18n/message';
import { money } from '@/i18n/money';
import { today } from '@/services/context';
import type { Invoice } from '@/services/invoices/invoices';
import { getReceipt } from '@/services/payments/accounts';
import { entryName, isReversible, reverseEntry, settle } from '@/services/payments/payments';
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
import { text } from './text';

export function PaymentSheet({
  invoice: {
    id,
    due,
    document: { payableFrom },
  },
  onClose,
}: {
  invoice: Invoice;
  onClose: () => void;
}): ReactElement {
  const ctx = useServices();
  const language = useLanguage();
  const { ask } = useOverlays();
  async function record(payment: Payment): Promise<void> {
    const early = due > 0 && payableFrom !== null && payment.date < payableFrom;
    if (
      early &&
      !(await ask({
        title: text.early,
        body: text.earlyBody(formatDate(payableFrom)),
        confirm: text.anyway,
        destructive: true,
      }))
    )
      return;
    await settle(ctx, id, payment);
    onClose();
  }
  return (
    <Form
      schema={paymentSchema}
      initialValues={{
        date: formatDate(today(ctx)),
        means: 'transfer',
        amount: formatMoneyForField(cents(Math.abs(due)), language),
      }}
      onSubmit={record}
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
          options={PAYMENT_MEANS.map((value) => ({ value, label: MEANS_NAMES[value] }))}
        />
      </Sheet>
    </Form>
  );
}

export function PaymentsPlate({
  invoiceId,
  entries,
}: {
  invoiceId: string;
  entries: JournalEntry[];
}): ReactElement | null {
  const ctx = useServices();
  const { ask } = useOverlays();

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
          subtitle={dotted(
            formatDate(entry.date),
            MEANS_NAMES[entry.means],
            isReversible(entry, entries) && text.receipt,
          )}
          onPress={
            isReversible(entry, entries)
              ? async () => ctx.outbox.share([await getReceipt(ctx, entry)])
              : undefined
          }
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
