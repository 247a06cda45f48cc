import PenLine from 'lucide-react-native/icons/pen-line';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { documentTitle } from '@/domain/frozenDocument';
import type { QuoteFile } from '@/services/quotes/quoteFile';
import { saveQuote } from '@/services/quotes/quotes';
import { Button } from '@/ui/Button';
import { Inline } from '@/ui/layout';
import { QuoteAnnexes } from '../forms/Annexes';
import { ContentEditor } from './ContentEditor';
import { QuoteSummary, SentCopies } from './QuoteSummary';
import { text } from './text';
import { useQuoteActions } from './useQuoteActions';
import { useQuoteDraft } from './useQuoteDraft';

export function QuoteEditor({ quote, company, customer }: QuoteFile): ReactElement {
  const draft = useQuoteDraft(quote, saveQuote);
  const { preview, send, sign, menuItems } = useQuoteActions(quote, draft.flush);
  return (
    <ContentEditor
      isQuote
      id={quote.id}
      draft={draft}
      company={company}
      customer={customer}
      title={documentTitle({ kind: 'quote', number: quote.number })}
      summary={(editTerms) => (
        <QuoteSummary quote={{ ...quote, content: draft.content }} onEdit={editTerms} />
      )}
      actions={[preview]}
      menuItems={menuItems}
      buttons={
        <Inline>
          <Button fill label={text.send} icon={Send} onPress={send} />
          <Button fill label={text.sign} icon={PenLine} variant="primary" onPress={sign} />
        </Inline>
      }
    >
      <QuoteAnnexes quoteId={quote.id} projectId={quote.projectId} draft={draft} />
      <SentCopies quoteId={quote.id} />
    </ContentEditor>
  );
}
