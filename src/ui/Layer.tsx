import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';
import type { Label } from '@/i18n/message';
import { useT } from './language';
import { useCanTurn } from './theme';

interface Props {
  label: Label;
  /** Android's back button, or the Escape key. */
  onClose: () => void;
  children: ReactNode;
}

/** What a sheet or a dialog is drawn on, above the screen. */
export function Layer({ label, onClose, children }: Props): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={useT()(label)}
      onRequestClose={onClose}
      supportedOrientations={
        useCanTurn() ? ['portrait', 'portrait-upside-down', 'landscape'] : ['portrait']
      }
    >
      {children}
    </Modal>
  );
}
