import type { ReactElement } from 'react';
import { ModelPicker } from '@/features/catalogue/ModelPicker';
import { text } from './text';

interface Props {
  brand: string;
  onPick: (outdoorId: string) => Promise<unknown>;
  onClose: () => void;
}

export function OutdoorPicker({ brand, onPick, onClose }: Props): ReactElement {
  return (
    <ModelPicker
      title={text.outdoor}
      accepts={(model) => model.brand === brand && model.kind === 'outdoor'}
      newModel={{ brand, type: 'multi' }}
      onPick={({ id }) => {
        onClose();
        return onPick(id);
      }}
      onClose={onClose}
    />
  );
}
