import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useState, type ReactElement } from 'react';
import { common } from '@/i18n/common';
import type { IconAction } from './Button';
import { useOverlays } from './overlays';
import { Plate } from './Plate';
import { Row } from './Row';
import { Sheet } from './Sheet';

export type MenuItem = IconAction & { danger?: boolean };

/** A screen's rarer actions. Put `action` among the Screen's actions, and render `menu` inside it. */
export function useActionMenu(items: readonly (MenuItem | false)[]): {
  action: IconAction;
  menu: ReactElement | null;
} {
  const [open, setOpen] = useState(false);
  const { fail } = useOverlays();
  function choose(item: MenuItem): void {
    setOpen(false);
    // The sheet has gone by then: iOS presents nothing over one that is closing.
    setTimeout(() => void Promise.resolve().then(item.onPress).catch(fail));
  }
  return {
    action: { label: common.moreActions, icon: EllipsisVertical, onPress: () => setOpen(true) },
    menu: open ? (
      <Sheet title={common.moreActions} onClose={() => setOpen(false)}>
        <Plate flush>
          {items.map(
            (item, index) =>
              item && (
                <Row
                  key={index}
                  title={item.label}
                  icon={item.icon}
                  danger={item.danger}
                  onPress={() => choose(item)}
                />
              ),
          )}
        </Plate>
      </Sheet>
    ) : null,
  };
}
