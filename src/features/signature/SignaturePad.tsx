import Eraser from 'lucide-react-native/icons/eraser';
import type { ReactElement, ReactNode } from 'react';
import type { Drawing } from '@/domain/signature';
import { Button } from '@/ui/Button';
import { BLANK_DRAWING, DrawingPad } from '@/ui/DrawingPad';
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
