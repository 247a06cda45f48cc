import { useField } from 'formik';
import Eraser from 'lucide-react-native/icons/eraser';
import type { ReactElement, ReactNode } from 'react';
import type { Drawing } from '@/domain/signature';
import type { Label } from '@/i18n/message';
import { Button } from '@/ui/Button';
import { BLANK_DRAWING, DrawingPad } from '@/ui/DrawingPad';
import { SubmitButton } from '@/ui/form/SubmitButton';
import { Inline } from '@/ui/layout';

const PAD_HEIGHT = 140;

const text = {
  pad: { en: 'Signature', fr: 'Signature' },
  clear: { en: 'Clear', fr: 'Effacer' },
};

interface Props {
  value: Drawing;
  onChange: (drawing: Drawing) => void;
  /** The button that confirms. */
  children: ReactNode;
}

export function SignaturePad({ value, onChange, children }: Props): ReactElement {
  return (
    <>
      <DrawingPad label={text.pad} height={PAD_HEIGHT} value={value} onChange={onChange} />
      <Inline>
        <Button
          label={text.clear}
          icon={Eraser}
          disabled={value.paths.length === 0}
          onPress={() => onChange(BLANK_DRAWING)}
        />
        {children}
      </Inline>
    </>
  );
}

/** The pad of a form whose `drawing` field it fills, with the button that submits that form. */
export function SignatureField({ label }: { label: Label }): ReactElement {
  const [{ value }, , { setValue }] = useField<Drawing>('drawing');
  return (
    <SignaturePad value={value} onChange={(drawing) => void setValue(drawing)}>
      <SubmitButton fill label={label} disabled={value.paths.length === 0} />
    </SignaturePad>
  );
}
