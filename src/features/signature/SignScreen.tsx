import { router } from 'expo-router';
import Eraser from 'lucide-react-native/icons/eraser';
import FileText from 'lucide-react-native/icons/file-text';
import { useEffect, useState, type ReactElement } from 'react';
import { addressOnOneLine } from '@/domain/address';
import { documentTitle } from '@/domain/frozenDocument';
import { signerSchema } from '@/domain/signature';
import { LineList } from '@/features/documents/LineList';
import { AmountLine, TotalsPlate, totalsText } from '@/features/documents/TotalsPlate';
import { pdfText } from '@/features/pdf/PdfScreen';
import { preloadPdf } from '@/services/pdf';
import { prepareOffer, signQuote, type Offer } from '@/services/signing/signQuote';
import { Button } from '@/ui/Button';
import { BLANK_DRAWING, DrawingPad } from '@/ui/DrawingPad';
import { Form } from '@/ui/form/Form';
import { SubmitButton } from '@/ui/form/SubmitButton';
import { TextField } from '@/ui/form/TextField';
import { Column, Inline } from '@/ui/layout';
import { Loaded } from '@/ui/Loaded';
import { useOverlays } from '@/ui/overlays';
import { Plate } from '@/ui/Plate';
import { Screen } from '@/ui/Screen';
import { useServices } from '@/ui/services';
import { Text } from '@/ui/Text';
import { useQueryOnce } from '@/ui/useQuery';
import { useRouteId } from '@/ui/useRouteId';

const PAD_HEIGHT = 150;

const text = {
  name: { en: 'Signer’s name', fr: 'Nom du signataire' },
  pad: { en: 'Signature', fr: 'Signature' },
  agreement: {
    en: 'To accept this quote, sign with a finger:',
    fr: 'Bon pour accord, signez avec le doigt :',
  },
  clear: { en: 'Clear', fr: 'Effacer' },
  confirm: { en: 'Confirm', fr: 'Confirmer' },
  terms: { en: 'Terms', fr: 'Conditions' },
};

function SignatureFooter({ offer }: { offer: Offer }): ReactElement {
  const ctx = useServices();
  const [drawing, setDrawing] = useState(BLANK_DRAWING);
  const { buyer, totals } = offer.document;
  const blank = drawing.paths.length === 0;
  return (
    <Form
      schema={signerSchema}
      initialValues={{ name: buyer.type === 'person' ? buyer.name : '' }}
      onSubmit={async ({ name }) =>
        router.replace(`/invoices/${await signQuote(ctx, offer, { name, drawing })}?signed=1`)
      }
    >
      <AmountLine variant="title" label={totalsText.ttc} amount={totals.totalTtc} />
      <TextField name="name" label={text.name} autoCapitalize="words" />
      <Text variant="label" colour="muted">
        {text.agreement}
      </Text>
      <DrawingPad label={text.pad} height={PAD_HEIGHT} value={drawing} onChange={setDrawing} />
      <Inline>
        <Button
          label={text.clear}
          icon={Eraser}
          disabled={blank}
          onPress={() => setDrawing(BLANK_DRAWING)}
        />
        <SubmitButton fill label={text.confirm} disabled={blank} />
      </Inline>
    </Form>
  );
}

function Signing({ offer }: { offer: Offer }): ReactElement {
  const { document, quoteId } = offer;
  return (
    <Screen
      title={documentTitle(document)}
      subtitle={document.seller.name}
      scroll={false}
      actions={[
        {
          label: pdfText.preview,
          icon: FileText,
          onPress: () => router.push(`/quotes/${quoteId}/pdf`),
        },
      ]}
      footer={<SignatureFooter offer={offer} />}
    >
      <LineList
        lines={document.lines}
        header={
          <Column gap="none">
            <Text variant="title">{document.subject}</Text>
            {document.siteAddress && (
              <Text variant="small" colour="muted">
                {addressOnOneLine(document.siteAddress)}
              </Text>
            )}
          </Column>
        }
        footer={
          <>
            <TotalsPlate totals={document.totals} />
            <Plate title={text.terms}>
              {document.mentions.map((mention) => (
                <Column key={mention.key} gap="none">
                  <Text variant="label">{mention.title}</Text>
                  <Text variant="small">{mention.text}</Text>
                </Column>
              ))}
            </Plate>
          </>
        }
      />
    </Screen>
  );
}

export function SignScreen(): ReactElement {
  const ctx = useServices();
  const { fail } = useOverlays();
  useEffect(() => void preloadPdf(ctx).catch(fail), [ctx, fail]);
  return (
    <Loaded query={useQueryOnce(prepareOffer, useRouteId())}>
      {(offer) => <Signing offer={offer} />}
    </Loaded>
  );
}
