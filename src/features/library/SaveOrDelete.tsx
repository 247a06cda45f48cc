import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { common } from '@/i18n/common';
import { Button } from '@/ui/Button';
import { SubmitButton } from '@/ui/form/SubmitButton';
import { Inline } from '@/ui/layout';
import { useOverlays } from '@/ui/overlays';
import { libraryText } from './text';

/** The footer of an item or a kit. Only one that has a name yet can be deleted. */
export function SaveOrDelete({
  name,
  onDelete,
}: {
  name?: string;
  onDelete: () => Promise<void>;
}): ReactElement {
  const { confirmDelete } = useOverlays();
  async function remove(): Promise<void> {
    if (await confirmDelete(name ?? '', libraryText.deleteBody)) await onDelete();
  }
  return (
    <Inline>
      {name !== undefined && (
        <Button fill label={common.delete} icon={Trash} variant="danger" onPress={remove} />
      )}
      <SubmitButton fill />
    </Inline>
  );
}
