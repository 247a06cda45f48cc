import { router } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import Share from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { acceptsWork, FORMS, type FrozenForm } from '@/domain/forms/form';
import { dotted, type Message } from '@/i18n/message';
import type { Context } from '@/services/context';
import { listQuotes } from '@/services/documents/documentLists';
import { listForms, type FormSummary } from '@/services/forms/formLists';
import { getForm, type StoredForm } from '@/services/forms/forms';
import { listReservations, startLifting, type Reservation } from '@/services/forms/reservations';
import { getFormPdf } from '@/services/forms/signForm';
import { getFollowUp, type FollowUp } from '@/services/invoices/followUp';
import { Button } from '@/ui/Button';
import { Inline } from '@/ui/layout';
import { Loaded } from '@/ui/Loaded';
import { Notice } from '@/ui/Notice';
import { Plate } from '@/ui/Plate';
import { Screen } from '@/ui/Screen';
import { useServices } from '@/ui/services';
import { useQuery, useQueryOnce } from '@/ui/useQuery';
import { useRouteId } from '@/ui/useRouteId';
import { QuoteFollowUp } from '../documents/QuoteFollowUp';
import { PdfScreen, pdfText } from '../pdf/PdfScreen';
import { BackToRepair } from '../repairs/BackToRepair';
import { FormEditor } from './FormEditor';
import { FormFacts } from './FormFacts';
import { FormRow } from './FormRow';
import { ReservationRow } from './ReservationRow';
import { text as shared } from './text';

const text = {
  signedBy: (installer: string, customer: string): Message => ({
    en: `Signed by ${installer} and ${customer}. It can no longer be edited.`,
    fr: `Signé par ${installer} et ${customer}. Ce document n’est plus modifiable.`,
  }),
  lift: { en: 'Lift reservations', fr: 'Lever des réserves' },
};

interface FormFile extends StoredForm {
  reservations: Reservation[];
  liftings: FormSummary[];
  /** Of an accepted job, whose balance may now be due. */
  followUps: FollowUp[];
}

async function getFormFile(ctx: Context, id: string): Promise<FormFile> {
  const stored = await getForm(ctx, id);
  if (!stored.signed || !acceptsWork(stored.signed.document) || !stored.projectId)
    return { ...stored, reservations: [], liftings: [], followUps: [] };
  return {
    ...stored,
    reservations: await listReservations(ctx, id),
    liftings: await listForms(ctx, 'parentId', id),
    followUps: await Promise.all(
      (await listQuotes(ctx, { projectId: stored.projectId, status: 'signed' })).map((quote) =>
        getFollowUp(ctx, quote.id),
      ),
    ),
  };
}

function SignedForm({
  id,
  projectId,
  document,
  reservations,
  liftings,
  followUps,
}: FormFile & { document: FrozenForm }): ReactElement {
  const ctx = useServices();
  const { kind, number, buyer, signatures } = document;
  return (
    <Screen
      title={FORMS[kind].name}
      subtitle={dotted(number, buyer.name)}
      footer={
        <>
          <BackToRepair projectId={projectId} />
          <Inline wrap>
            <Button
              grow
              label={pdfText.preview}
              icon={Eye}
              onPress={() => router.push(`/forms/${id}/pdf`)}
            />
            <Button
              grow
              label={pdfText.share}
              icon={Share}
              variant="primary"
              onPress={async () => ctx.outbox.share([await getFormPdf(ctx, id)])}
            />
          </Inline>
        </>
      }
    >
      {signatures && (
        <Notice
          tone="good"
          text={text.signedBy(signatures.installer.name, signatures.customer.name)}
        />
      )}
      <FormFacts form={document} />
      {reservations.length > 0 && (
        <Plate title={shared.reservations} flush>
          {reservations.map((reservation) => (
            <ReservationRow key={reservation.rank} {...reservation} />
          ))}
          {liftings.map((form) => (
            <FormRow key={form.id} form={form} />
          ))}
        </Plate>
      )}
      {reservations.some(({ liftedOn }) => !liftedOn) && (
        <Button
          label={text.lift}
          onPress={async () => router.push(`/forms/${await startLifting(ctx, id)}`)}
        />
      )}
      {followUps.map((followUp) => (
        <QuoteFollowUp key={followUp.quoteId} {...followUp} />
      ))}
    </Screen>
  );
}

export function FormScreen({ id }: { id: string }): ReactElement {
  return (
    <Loaded query={useQuery(getFormFile, id)}>
      {(file) =>
        file.signed ? (
          <SignedForm {...file} document={file.signed.document} />
        ) : (
          <FormEditor {...file} />
        )
      }
    </Loaded>
  );
}

export function FormPdfScreen(): ReactElement {
  return <PdfScreen query={useQueryOnce(getFormPdf, useRouteId())} />;
}
