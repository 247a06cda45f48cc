import { useField } from 'formik';
import Eraser from 'lucide-react-native/icons/eraser';
import type { ReactElement, ReactNode } from 'react';
import type { Drawing } from '@/domain/signature';
import type { Label } from '@/i18n/message';
import { Button } from '@/ui/Button';
import { BLANK_DRAWING, DrawingPad } from '@/ui/DrawingPad';
import { SubmitButton } from '@/ui/form/SubmitButton';
import { useKeyboardIsOpen } from '@/ui/keyboard';
import { Inline } from '@/ui/layout';
import { Text } from '@/ui/Text';

const PAD_HEIGHT = 140;

const text = {
  pad: { en: 'Signature', fr: 'Signature' },
  prompt: { en: 'Sign with a finger:', fr: 'Signez avec le doigt :' },
  clear: { en: 'Clear', fr: 'Effacer' },
};

interface Props {
  value: Drawing;
  onChange: (drawing: Drawing) => void;
  prompt?: Label;
  /** The button that confirms. */
  children: ReactNode;
}

export function SignaturePad({
  value,
  onChange,
  prompt = text.prompt,
  children,
}: Props): ReactElement | null {
  // Above a keyboard, the pad would leave no room for the name that is being typed.
  if (useKeyboardIsOpen()) return null;
  return (
    <>
      <Text variant="label" colour="muted">
        {prompt}
      </Text>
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
export function SignatureField({ label, prompt }: { label: Label; prompt?: Label }): ReactElement {
  const [{ value }, , { setValue }] = useField<Drawing>('drawing');
  return (
    <SignaturePad prompt={prompt} value={value} onChange={(drawing) => void setValue(drawing)}>
      <SubmitButton fill label={label} disabled={value.paths.length === 0} />
    </SignaturePad>
  );
}
