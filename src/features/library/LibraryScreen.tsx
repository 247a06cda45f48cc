import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import type { Kit, LibraryItem } from '@/domain/library';
import { Button } from '@/ui/Button';
import { Inline } from '@/ui/layout';
import { Screen } from '@/ui/Screen';
import { ItemSheet } from './ItemSheet';
import { KitSheet } from './KitSheet';
import { LibraryList } from './LibraryList';
import { libraryText } from './text';

export function LibraryScreen(): ReactElement {
  const [open, setOpen] = useState<{ sheet: 'item' | 'kit'; item?: LibraryItem; kit?: Kit } | null>(
    null,
  );
  const close = (): void => setOpen(null);
  return (
    <Screen
      title={libraryText.title}
      scroll={false}
      footer={
        <Inline>
          <Button
            fill
            label={libraryText.newKit}
            icon={Plus}
            onPress={() => setOpen({ sheet: 'kit' })}
          />
          <Button
            fill
            label={libraryText.newItem}
            icon={Plus}
            variant="primary"
            onPress={() => setOpen({ sheet: 'item' })}
          />
        </Inline>
      }
    >
      <LibraryList
        onItem={(item) => setOpen({ sheet: 'item', item })}
        onKit={(kit) => setOpen({ sheet: 'kit', kit })}
      />
      {open?.sheet === 'item' && <ItemSheet item={open.item} onClose={close} />}
      {open?.sheet === 'kit' && <KitSheet kit={open.kit} onClose={close} />}
    </Screen>
  );
}
