import { router, useLocalSearchParams } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import FileMinus from 'lucide-react-native/icons/file-minus';
import FileText from 'lucide-react-native/icons/file-text';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import Share from 'lucide-react-native/icons/share-2';
import { useState, type ReactElement } from 'react';
import { documentTitle, KIND_NAMES } from '@/domain/frozenDocument';
import { cents } from '@/domain/money';
import type { JournalEntry } from '@/domain/payment';
import { LineList } from '@/features/documents/LineList';
import { QuoteFollowUp } from '@/features/documents/QuoteFollowUp';
import { StatusBadge } from '@/features/documents/status';
import { AmountLine, TotalsPlate } from '@/features/documents/TotalsPlate';
import { pdfText } from '@/features/pdf/PdfScreen';
import { formatDate } from '@/i18n/format';
import type { Context } from '@/services/context';
import { creditInvoice } from '@/services/invoices/creditNotes';
import { getFollowUp, type FollowUp } from '@/services/invoices/followUp';
import { correctInvoice } from '@/services/invoices/invoiceDrafts';
import {
  getInvoice,
  getInvoicePdf,
  isCreditable,
  type Invoice,
} from '@/services/invoices/invoices';
import { listEntries } from '@/services/payments/payments';
import { sharePdf } from '@/services/pdf';
import { getQuotePdf } from '@/services/quotes/quoteCopies';
import { Button } from '@/ui/Button';
import { Cells } from '@/ui/Cells';
import { Inline } from '@/ui/layout';
import { Loaded } from '@/ui/Loaded';
import { Notice } from '@/ui/Notice';
import { useOverlays } from '@/ui/overlays';
import { Plate } from '@/ui/Plate';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { useServices } from '@/ui/services';
import { useActionMenu } from '@/ui/useActionMenu';
import { useQuery } from '@/ui/useQuery';
import { BackToRepair } from '../repairs/BackToRepair';
import { CreditSheet } from './CreditSheet';
import { PaymentSheet, PaymentsPlate } from './Payments';
import { text } from './text';

interface InvoiceFile {
  invoice: Invoice;
  entries: JournalEntry[];
  followUp: FollowUp | null;
}

async function getInvoiceFile(ctx: Context, id: string): Promise<InvoiceFile> {
  const invoice = await getInvoice(ctx, id);
  return {
    invoice,
    entries: await listEntries(ctx, id),
    followUp: invoice.quoteId ? await getFollowUp(ctx, invoice.quoteId) : null,
  };
}

function InvoiceView({ invoice, entries, followUp }: InvoiceFile): ReactElement {
  const ctx = useServices();
  const { ask } = useOverlays();
  const { signed } = useLocalSearchParams<{ signed?: string }>();
  const [paying, setPaying] = useState(false);
  const [crediting, setCrediting] = useState(false);
  const { id, document, status, due, quoteId, projectId } = invoice;

  async function credit(): Promise<void> {
    if (
      !(await ask({
        title: text.credit,
        body: text.creditBody(document.number),
        confirm: text.credit,
        destructive: true,
      }))
    )
      return;
    router.push(`/invoices/${await creditInvoice(ctx, id)}`);
  }

  async function correct(): Promise<void> {
    if (
      await ask({
        title: text.correct,
        body: text.correctBody,
        confirm: text.correct,
        destructive: true,
      })
    )
      router.push(`/invoice-drafts/${await correctInvoice(ctx, id)}`);
  }

  const { action, menu } = useActionMenu([
    quoteId !== null && {
      label: text.openQuote,
      icon: FileText,
      onPress: () => router.push(`/quotes/${quoteId}`),
    },
    projectId !== null && {
      label: text.openProject,
      icon: HardHat,
      onPress: () => router.push(`/projects/${projectId}`),
    },
    isCreditable(invoice) && { label: text.correct, icon: Pencil, onPress: correct },
    isCreditable(invoice) && {
      label: text.partial,
      icon: FileMinus,
      onPress: () => setCrediting(true),
    },
    isCreditable(invoice) && { label: text.credit, icon: FileMinus, danger: true, onPress: credit },
  ]);
  const dates = [
    { label: text.date, value: formatDate(document.issueDate) },
    ...(status === 'creditNote'
      ? []
      : [{ label: text.dueDate, value: formatDate(document.dueDate) }]),
  ];
  return (
    <Screen
      title={documentTitle({
        ...document,
        kind: document.kind === 'creditNote' ? 'creditNote' : 'invoice',
      })}
      subtitle={document.buyer.name}
      scroll={false}
      actions={[
        { label: pdfText.preview, icon: Eye, onPress: () => router.push(`/invoices/${id}/pdf`) },
        action,
      ]}
      footer={
        <>
          <BackToRepair projectId={projectId} />
          {due !== 0 && (
            <AmountLine
              variant="title"
              label={due > 0 ? text.due : text.toRefund}
              amount={cents(Math.abs(due))}
              testID="due"
            />
          )}
          <Inline>
            <Button
              fill
              label={pdfText.share}
              icon={Share}
              variant={due === 0 ? 'primary' : 'secondary'}
              onPress={async () => sharePdf(ctx, await getInvoicePdf(ctx, id))}
            />
            {due !== 0 && (
              <Button
                fill
                label={due > 0 ? text.markPaid : text.refund}
                variant="primary"
                onPress={() => setPaying(true)}
              />
            )}
          </Inline>
        </>
      }
    >
      <LineList
        lines={document.lines}
        header={
          <>
            {signed && quoteId && (
              <Notice tone="good" title={text.signed}>
                <Button
                  label={text.sendCopy}
                  icon={Send}
                  onPress={async () => sharePdf(ctx, await getQuotePdf(ctx, quoteId))}
                />
              </Notice>
            )}
            <Plate title={KIND_NAMES[document.kind]} aside={<StatusBadge status={status} />} flush>
              <Row title={document.subject} />
              <Cells cells={dates} />
            </Plate>
            <PaymentsPlate invoiceId={id} entries={entries} />
            {followUp && <QuoteFollowUp {...followUp} except={id} />}
          </>
        }
        footer={<TotalsPlate {...document} />}
      />
      {menu}
      {crediting && <CreditSheet invoiceId={id} onClose={() => setCrediting(false)} />}
      {paying && <PaymentSheet invoice={invoice} onClose={() => setPaying(false)} />}
    </Screen>
  );
}

export function InvoiceScreen({ id }: { id: string }): ReactElement {
  return (
    <Loaded query={useQuery(getInvoiceFile, id)}>{(file) => <InvoiceView {...file} />}</Loaded>
  );
}
