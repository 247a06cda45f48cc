import { router } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import Share from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { OUTCOMES } from '@/domain/forms/acceptance';
import { FORMS, type FrozenForm } from '@/domain/forms/form';
import { measured } from '@/domain/sizingText';
import { formatDate } from '@/i18n/format';
import { dotted, type Message } from '@/i18n/message';
import type { Context } from '@/services/context';
import { listQuotes } from '@/services/documents/documentLists';
import { getForm, listForms, type FormSummary, type StoredForm } from '@/services/forms/forms';
import { listReservations, startLifting, type Reservation } from '@/services/forms/reservations';
import { getFormPdf } from '@/services/forms/signForm';
import { getFollowUp, type FollowUp } from '@/services/invoices/followUp';
import { Badge } from '@/ui/Badge';
import { Button } from '@/ui/Button';
import { Cells, type Cell } from '@/ui/Cells';
import { Inline } from '@/ui/layout';
import { Loaded } from '@/ui/Loaded';
import { Notice } from '@/ui/Notice';
import { Plate } from '@/ui/Plate';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { useServices } from '@/ui/services';
import { useQuery, useQueryOnce } from '@/ui/useQuery';
import { useRouteId } from '@/ui/useRouteId';
import { QuoteFollowUp } from '../documents/QuoteFollowUp';
import { PdfScreen, pdfText } from '../pdf/PdfScreen';
import { BackToRepair } from '../repairs/BackToRepair';
import { FormEditor } from './FormEditor';
import { FormRow } from './FormRow';
import { text as shared } from './text';

const text = {
  signedBy: (installer: string, customer: string): Message => ({
    en: `Signed by ${installer} and ${customer}. It can no longer be edited.`,
    fr: `Signé par ${installer} et ${customer}. Ce document n’est plus modifiable.`,
  }),
  outcome: { en: 'Acceptance', fr: 'Réception' },
  charged: { en: 'Charged', fr: 'Chargé' },
  recovered: { en: 'Recovered', fr: 'Récupéré' },
  lifted: { en: 'Lifted', fr: 'Levée' },
  open: { en: 'To lift', fr: 'À lever' },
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
  const document = stored.signed?.document;
  const accepted = document?.kind === 'acceptance' && document.values.outcome !== 'refused';
  if (!accepted || !stored.projectId)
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

function factsOf(form: FrozenForm): Cell[] {
  const kg = (grams: number): Message => measured(grams / 1000, 'kg', 3);
  const date = { label: shared.date, value: formatDate(form.values.date ?? '') };
  if (form.kind === 'lifting') return [date];
  if (form.kind === 'acceptance')
    return [date, { label: text.outcome, value: OUTCOMES[form.values.outcome || 'refused'] }];
  const fluid = {
    label: shared.fluid,
    value: dotted(form.values.fluid, kg(form.values.chargeG ?? 0)),
  };
  if (form.kind === 'contract') return [date, fluid];
  return [
    date,
    fluid,
    { label: text.charged, value: kg(form.values.chargedG) },
    { label: text.recovered, value: kg(form.values.recoveredG) },
  ];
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
      <Plate flush>
        <Cells cells={factsOf(document)} />
      </Plate>
      {reservations.length > 0 && (
        <Plate title={shared.reservations} flush>
          {reservations.map(({ rank, text: words, deadline, liftedOn }) => (
            <Row
              key={rank}
              title={words}
              value={formatDate(liftedOn ?? deadline ?? '')}
              badge={
                <Badge
                  tone={liftedOn ? 'good' : 'warn'}
                  label={liftedOn ? text.lifted : text.open}
                />
              }
            />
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
