import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { listProjectDocuments } from '@/services/documents/documentLists';
import { listForms } from '@/services/forms/formLists';
import { createInvoiceDraft, listInvoiceDrafts } from '@/services/invoices/invoiceDrafts';
import { createQuote } from '@/services/quotes/quotes';
import { Body } from '@/ui/Body';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Inline } from '@/ui/layout';
import { Loaded } from '@/ui/Loaded';
import { Plate } from '@/ui/Plate';
import { Row } from '@/ui/Row';
import { useServices } from '@/ui/services';
import { together, useQuery } from '@/ui/useQuery';
import { ProjectAnnexes } from '../forms/Annexes';
import { DocumentRow } from './DocumentRow';

const text = {
  newQuote: { en: 'New quote', fr: 'Nouveau devis' },
  newInvoice: { en: 'New invoice', fr: 'Facture sans devis' },
  drafts: { en: 'Invoices not yet issued', fr: 'Factures à émettre' },
  empty: { en: 'No quote yet', fr: 'Pas encore de devis' },
  hint: {
    en: 'Add equipment to a quote from the Equipment tab, or start a blank one.',
    fr: 'Chiffrez du matériel depuis l’onglet Matériel, ou partez d’un devis vierge.',
  },
};

const getPapers = together({
  drafts: listInvoiceDrafts,
  documents: listProjectDocuments,
  forms: (ctx, projectId: string) => listForms(ctx, 'projectId', projectId),
});

export function ProjectDocumentsTab({ projectId }: { projectId: string }): ReactElement {
  const ctx = useServices();
  const query = useQuery(getPapers, projectId);
  return (
    <Body
      footer={
        <Inline>
          <Button
            fill
            label={text.newInvoice}
            onPress={async () =>
              router.push(`/invoice-drafts/${await createInvoiceDraft(ctx, projectId)}`)
            }
          />
          <Button
            fill
            label={text.newQuote}
            icon={Plus}
            variant="primary"
            onPress={async () => router.push(`/quotes/${await createQuote(ctx, projectId)}`)}
          />
        </Inline>
      }
    >
      <Loaded query={query}>
        {({ drafts, documents, forms }) => (
          <>
            {drafts.length > 0 && (
              <Plate title={text.drafts} flush>
                {drafts.map(({ id, subject }) => (
                  <Row
                    key={id}
                    title={subject}
                    onPress={() => router.push(`/invoice-drafts/${id}`)}
                  />
                ))}
              </Plate>
            )}
            <Plate flush>
              {documents.length === 0 && (
                <EmptyState icon={FileText} title={text.empty} hint={text.hint} />
              )}
              {documents.map((document) => (
                <DocumentRow key={document.id} document={document} />
              ))}
            </Plate>
            <ProjectAnnexes projectId={projectId} forms={forms} />
          </>
        )}
      </Loaded>
    </Body>
  );
}
