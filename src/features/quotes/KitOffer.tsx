import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { kitLines } from '@/domain/library';
import type { Decimal } from '@/domain/money';
import type { OfferedLine, PricedLine } from '@/domain/quoteLine';
import { kitsFor } from '@/services/library/kits';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { useQuery } from '@/ui/useQuery';

const text = {
  add: { en: 'Add the installation', fr: 'Ajouter la pose' },
};

export type KitUses = Awaited<ReturnType<typeof kitsFor>>;

const NONE: KitUses = [];

/** The kits for a quote's equipment, until it has some labour. Undefined while they first load. */
export function useKitOffer(lines: readonly PricedLine[]): KitUses | undefined {
  const units = lines.some(({ kind }) => kind === 'labour')
    ? []
    : lines.flatMap(({ modelId, qty }) => (modelId ? [{ modelId, qty }] : []));
  const uses = useQuery(kitsFor, units).data;
  return units.length === 0 ? NONE : uses;
}

interface Props {
  uses: KitUses;
  markupPct: Decimal;
  onAdd: (lines: OfferedLine[]) => void;
}

export function KitOffer({ uses, markupPct, onAdd }: Props): ReactElement | null {
  if (uses.length === 0) return null;
  return (
    <Notice text={uses.map(({ kit, count }) => `${count} × ${kit.name}`).join('\n')}>
      <Button label={text.add} icon={Wrench} onPress={() => onAdd(kitLines(uses, markupPct))} />
    </Notice>
  );
}
