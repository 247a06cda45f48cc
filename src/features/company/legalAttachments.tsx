import { useField } from 'formik';
import FileCheck from 'lucide-react-native/icons/file-check';
import Paperclip from 'lucide-react-native/icons/paperclip';
import PenLine from 'lucide-react-native/icons/pen-line';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { legalFieldText } from '@/domain/legal/missingMentions';
import type { Drawing } from '@/domain/signature';
import { SignaturePad } from '@/features/signature/SignaturePad';
import { common } from '@/i18n/common';
import { pickCertificate } from '@/services/company/certificates';
import { Button } from '@/ui/Button';
import { BLANK_DRAWING } from '@/ui/DrawingPad';
import { Row } from '@/ui/Row';
import { useServices } from '@/ui/services';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

const text = {
  attached: { en: 'Sent beside each document', fr: 'Jointe à chaque document envoyé' },
  attach: { en: 'Attach a PDF', fr: 'Joindre un PDF' },
  signature: { en: 'Your signature', fr: 'Votre signature' },
  drawn: { en: 'Printed on your quotes', fr: 'Imprimée sur vos devis' },
  draw: { en: 'Draw it once, for all your quotes', fr: 'Tracez-la une fois, pour tous vos devis' },
};

export function CertificateRow({ name }: { name: 'insuranceSha256' | 'rgeSha256' }): ReactElement {
  const ctx = useServices();
  const [{ value }, , { setValue }] = useField<string | null>(name);
  return (
    <Row
      icon={value ? FileCheck : Paperclip}
      title={legalFieldText[name]}
      subtitle={value ? text.attached : text.attach}
      onPress={async () => setValue((await pickCertificate(ctx)) ?? value)}
      action={
        value ? { label: common.delete, icon: Trash, onPress: () => setValue(null) } : undefined
      }
    />
  );
}

export function SignatureRow(): ReactElement {
  const [{ value }, , { setValue }] = useField<Drawing | null>('signature');
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <Row
        icon={PenLine}
        title={text.signature}
        subtitle={value ? text.drawn : text.draw}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet
          title={text.signature}
          onClose={close}
          footer={
            <SignaturePad
              value={value ?? BLANK_DRAWING}
              onChange={(drawing) => void setValue(drawing.paths.length > 0 ? drawing : null)}
            >
              <Button fill label={common.done} variant="primary" onPress={close} />
            </SignaturePad>
          }
        >
          <Text colour="muted">{text.draw}</Text>
        </Sheet>
      )}
    </>
  );
}
