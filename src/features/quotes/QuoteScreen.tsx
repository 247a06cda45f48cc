import Copy from 'lucide-react-native/icons/copy';
import Lock from 'lucide-react-native/icons/lock';
import Share from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { documentTitle } from '@/domain/frozenDocument';
import { isOpen, quoteTotals } from '@/domain/quote';
import { depositTotals } from '@/domain/totals';
import { LineList } from '@/features/documents/LineList';
import { QuoteFollowUp } from '@/features/documents/QuoteFollowUp';
import { TotalsPlate } from '@/features/documents/TotalsPlate';
import { pdfText } from '@/features/pdf/PdfScreen';
import { common } from '@/i18n/common';
import { formatInstant } from '@/i18n/format';
import { requireLicence } from '@/services/licence/licence';
import { sharePdf } from '@/services/pdf';
import { getQuotePdf } from '@/services/quotes/quoteCopies';
import { getQuoteFile, type QuoteFile } from '@/services/quotes/quoteFile';
import { Button } from '@/ui/Button';
import { Loaded } from '@/ui/Loaded';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { useServices } from '@/ui/services';
import { useActionMenu } from '@/ui/useActionMenu';
import { useQuery } from '@/ui/useQuery';
import { QuoteEditor } from './QuoteEditor';
import { QuoteSummary, SentCopies } from './QuoteSummary';
import { text } from './text';
import { useQuoteActions } from './useQuoteActions';

/** A quote that is signed or refused, or that the ended trial keeps from being edited. */
function LockedQuote({ quote, customer, followUp }: QuoteFile): ReactElement {
  const ctx = useServices();
  const { preview, duplicate, menuItems } = useQuoteActions(quote);
  const { action, menu } = useActionMenu(menuItems);
  const { id, status, content, signerName, signedAt } = quote;
  const totals = quoteTotals(content);
  const next = isOpen(status)
    ? { label: common.edit, icon: Lock, onPress: () => requireLicence(ctx, { need: 'documents' }) }
    : status === 'refused'
      ? { label: common.duplicate, icon: Copy, onPress: duplicate }
      : {
          label: pdfText.share,
          icon: Share,
          onPress: async () => sharePdf(ctx, await getQuotePdf(ctx, id)),
        };
  return (
    <Screen
      title={documentTitle({ kind: 'quote', number: quote.number })}
      subtitle={customer.name}
      scroll={false}
      actions={[preview, action]}
      footer={<Button variant="primary" {...next} />}
    >
      <LineList
        lines={content.lines}
        header={
          <>
            {signerName && signedAt && (
              <Notice tone="good" text={text.signedBy(signerName, formatInstant(signedAt))} />
            )}
            <QuoteSummary quote={quote} />
            {quote.withdrawnAt && <Notice tone="warn" text={text.withdrawn} />}
            {followUp && <QuoteFollowUp {...followUp} />}
          </>
        }
        footer={
          <>
            <TotalsPlate
              {...content}
              totals={totals}
              deposit={content.deposit && depositTotals(totals, content.deposit)}
            />
            <SentCopies quoteId={id} />
          </>
        }
      />
      {menu}
    </Screen>
  );
}

export function QuoteScreen({ id }: { id: string }): ReactElement {
  return (
    <Loaded query={useQuery(getQuoteFile, id)}>
      {(file) =>
        file.editable ? <QuoteEditor key={file.quote.id} {...file} /> : <LockedQuote {...file} />
      }
    </Loaded>
  );
}
