import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactElement } from 'react';
import { FORMS, formSignerSchema, type FormSigner } from '@/domain/forms/form';
import { renderFormPdf } from '@/services/forms/renderForms';
import { prepareForm, signForm, type FormOffer } from '@/services/forms/signForm';
import type { Bytes } from '@/services/ports';
import { Button } from '@/ui/Button';
import { BLANK_DRAWING } from '@/ui/DrawingPad';
import { Form } from '@/ui/form/Form';
import { TextField } from '@/ui/form/TextField';
import { Inline } from '@/ui/layout';
import { Loaded } from '@/ui/Loaded';
import { goBack } from '@/ui/navigation';
import { PdfView } from '@/ui/PdfView';
import { Plate } from '@/ui/Plate';
import { Screen } from '@/ui/Screen';
import { useServices } from '@/ui/services';
import { Sheet } from '@/ui/Sheet';
import { useQueryOnce } from '@/ui/useQuery';
import { useRouteId } from '@/ui/useRouteId';
import { SignatureField } from '../signature/SignaturePad';
import { FormFacts } from './FormFacts';
import { ReservationRow } from './ReservationRow';
import { text as shared } from './text';

const text = {
  installer: { en: 'The installer signs', fr: 'Signature de l’entreprise' },
  customer: { en: 'The customer signs', fr: 'Signature du client' },
  name: { en: 'Signer’s name', fr: 'Nom du signataire' },
  role: { en: 'Role', fr: 'Qualité' },
  read: { en: 'Read the whole form', fr: 'Lire le document en entier' },
  next: { en: 'Next', fr: 'Suivant' },
  confirm: { en: 'Confirm', fr: 'Confirmer' },
};

function Signing({ offer }: { offer: FormOffer }): ReactElement {
  const ctx = useServices();
  const [installer, setInstaller] = useState<FormSigner | null>(null);
  const [pdf, setPdf] = useState<Bytes | null>(null);
  const { document } = offer;
  const { kind, buyer, seller } = document;
  const { id } = offer.stored;
  const start = installer
    ? { name: buyer.type === 'person' ? buyer.name : '', role: '', drawing: BLANK_DRAWING }
    : { ...offer.installer, drawing: seller.legal.signature ?? BLANK_DRAWING };

  return (
    <Form
      key={String(!installer)}
      schema={formSignerSchema}
      initialValues={start}
      onSubmit={(signer) =>
        installer
          ? signForm(ctx, offer, { installer, customer: signer }).then(() => goBack(`/forms/${id}`))
          : setInstaller(signer)
      }
    >
      <Screen
        title={FORMS[kind].name}
        subtitle={buyer.name}
        footer={<SignatureField label={installer ? text.confirm : text.next} />}
      >
        <Plate title={installer ? text.customer : text.installer}>
          <Inline>
            <TextField fill name="name" label={text.name} autoCapitalize="words" />
            <TextField fill name="role" label={text.role} />
          </Inline>
        </Plate>
        <FormFacts form={document} />
        {document.kind === 'acceptance' && document.values.outcome === 'reserved' && (
          <Plate title={shared.reservations} flush>
            {document.values.reservations.map((reservation, rank) => (
              <ReservationRow key={rank} {...reservation} liftedOn={null} />
            ))}
          </Plate>
        )}
        <Button
          label={text.read}
          icon={FileText}
          onPress={async () => setPdf(await renderFormPdf(ctx, document))}
        />
        {pdf && (
          <Sheet title={FORMS[kind].name} scroll={false} onClose={() => setPdf(null)}>
            <PdfView bytes={pdf} />
          </Sheet>
        )}
      </Screen>
    </Form>
  );
}

export function FormSignScreen(): ReactElement {
  return (
    <Loaded query={useQueryOnce(prepareForm, useRouteId())}>
      {(offer) => <Signing offer={offer} />}
    </Loaded>
  );
}
