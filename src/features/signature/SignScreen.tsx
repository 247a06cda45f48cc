import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import { useEffect, useState, type ReactElement } from 'react';
import { z } from 'zod';
import { documentTitle } from '@/domain/frozenDocument';
import { consentsFor } from '@/domain/legal/consents';
import { signerSchema, type Drawing } from '@/domain/signature';
import { LineList } from '@/features/documents/LineList';
import { AmountLine, TotalsPlate, totalsText } from '@/features/documents/TotalsPlate';
import type { Bytes } from '@/services/ports';
import { prepareOffer, signQuote, type Offer } from '@/services/signing/signQuote';
import { Button } from '@/ui/Button';
import { BLANK_DRAWING } from '@/ui/DrawingPad';
import { CheckListField } from '@/ui/form/choiceFields';
import { Form } from '@/ui/form/Form';
import { TextField } from '@/ui/form/TextField';
import { Loaded } from '@/ui/Loaded';
import { PdfView } from '@/ui/PdfView';
import { Plate } from '@/ui/Plate';
import { Screen } from '@/ui/Screen';
import { useServices } from '@/ui/services';
import { Sheet } from '@/ui/Sheet';
import { useQueryOnce } from '@/ui/useQuery';
import { useRouteId } from '@/ui/useRouteId';
import { SignatureField } from './SignaturePad';

/** Long enough for the screen to be drawn. */
const SETTLE_MS = 100;

const schema = signerSchema.extend({ drawing: z.custom<Drawing>(), consents: z.array(z.string()) });

const text = {
  name: { en: 'Signer’s name', fr: 'Nom du signataire' },
  agreement: {
    en: 'To accept this quote, sign with a finger:',
    fr: 'Bon pour accord, signez avec le doigt :',
  },
  confirm: { en: 'Confirm', fr: 'Confirmer' },
  read: { en: 'Read the whole quote', fr: 'Lire le devis en entier' },
};

function Signing({ offer }: { offer: Offer }): ReactElement {
  const ctx = useServices();
  const [pdf, setPdf] = useState<Bytes | null>(null);
  // It is made while the customer reads. A failure shows when the PDF is needed.
  useEffect(() => {
    const timer = setTimeout(() => void offer.pdf().catch(() => undefined), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [offer]);
  const { document } = offer;
  const { buyer, seller, lines, totals } = document;
  const consents = consentsFor(document).map(({ key, text: words, required }) => ({
    value: key,
    label: required ? words : `${words} (Facultatif)`,
  }));
  return (
    <Form
      schema={schema}
      initialValues={{
        name: buyer.type === 'person' ? buyer.name : '',
        drawing: BLANK_DRAWING,
        consents: [],
      }}
      onSubmit={async (signer) =>
        router.replace(`/invoices/${await signQuote(ctx, offer, signer)}?signed=1`)
      }
    >
      <Screen
        title={documentTitle(document)}
        subtitle={seller.name}
        scroll={false}
        footer={
          <>
            <AmountLine variant="title" label={totalsText.ttc} amount={totals.totalTtc} />
            <SignatureField label={text.confirm} prompt={text.agreement} />
          </>
        }
      >
        <LineList
          lines={lines}
          header={
            <>
              <Button label={text.read} icon={FileText} onPress={() => offer.pdf().then(setPdf)} />
              <Plate title={document.subject}>
                <TextField name="name" label={text.name} autoCapitalize="words" />
                <CheckListField name="consents" options={consents} />
              </Plate>
            </>
          }
          footer={<TotalsPlate {...document} />}
        />
        {pdf && (
          <Sheet title={documentTitle(document)} scroll={false} onClose={() => setPdf(null)}>
            <PdfView bytes={pdf} />
          </Sheet>
        )}
      </Screen>
    </Form>
  );
}

export function SignScreen(): ReactElement {
  return (
    <Loaded query={useQueryOnce(prepareOffer, useRouteId())}>
      {(offer) => <Signing offer={offer} />}
    </Loaded>
  );
}
