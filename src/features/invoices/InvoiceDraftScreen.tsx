import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { ContentEditor } from '@/features/quotes/ContentEditor';
import { useQuoteDraft } from '@/features/quotes/useQuoteDraft';
import { common } from '@/i18n/common';
import { formatDate } from '@/i18n/format';
import { dotted } from '@/i18n/message';
import {
  deleteInvoiceDraft,
  getInvoiceDraft,
  issueDraft,
  saveInvoiceDraft,
  type InvoiceDraft,
} from '@/services/invoices/invoiceDrafts';
import { Button } from '@/ui/Button';
import { Loaded } from '@/ui/Loaded';
import { goBack } from '@/ui/navigation';
import { useOverlays } from '@/ui/overlays';
import { Plate } from '@/ui/Plate';
import { Row } from '@/ui/Row';
import { useServices } from '@/ui/services';
import { useQuery } from '@/ui/useQuery';
import { useConfirmPrices } from '../quotes/useConfirmPrices';
import { text } from './text';

function Editor(stored: InvoiceDraft): ReactElement {
  const { id, replaces, company, customer } = stored;
  const ctx = useServices();
  const { ask, confirmDelete } = useOverlays();
  const draft = useQuoteDraft(stored, saveInvoiceDraft);
  const confirmPrices = useConfirmPrices(id, getInvoiceDraft, saveInvoiceDraft);

  async function issue(): Promise<void> {
    await draft.flush();
    if (
      (await confirmPrices()) &&
      (await ask({ title: text.issue, body: text.issueBody, confirm: text.issue }))
    )
      router.replace(`/invoices/${await issueDraft(ctx, id)}`);
  }

  async function remove(): Promise<void> {
    if (!(await confirmDelete(text.draft))) return;
    await deleteInvoiceDraft(ctx, id);
    goBack();
  }

  return (
    <ContentEditor
      id={id}
      isQuote={false}
      draft={draft}
      company={company}
      customer={customer}
      title={replaces ? text.replacement : text.draft}
      summary={(editTerms) => (
        <Plate flush>
          <Row
            title={draft.content.subject}
            subtitle={dotted(text.completion, formatDate(draft.content.completionDate))}
            onPress={editTerms}
          />
        </Plate>
      )}
      menuItems={[{ label: common.delete, icon: Trash, danger: true, onPress: remove }]}
      buttons={<Button label={text.issue} variant="primary" onPress={issue} />}
    />
  );
}

export function InvoiceDraftScreen({ id }: { id: string }): ReactElement {
  return (
    <Loaded query={useQuery(getInvoiceDraft, id)}>{(stored) => <Editor {...stored} />}</Loaded>
  );
}
