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

interface Props {
  lines: readonly PricedLine[];
  markupPct: Decimal;
  onAdd: (lines: OfferedLine[]) => void;
}

/** Offers the kits for a quote's equipment, until it has some labour. */
export function KitOffer({ lines, markupPct, onAdd }: Props): ReactElement | null {
  const units = lines.flatMap(({ modelId, qty }) => (modelId ? [{ modelId, qty }] : []));
  const uses = useQuery(kitsFor, units).data ?? [];
  if (uses.length === 0 || lines.some(({ kind }) => kind === 'labour')) return null;
  return (
    <Notice text={uses.map(({ kit, count }) => `${count} × ${kit.name}`).join('\n')}>
      <Button label={text.add} icon={Wrench} onPress={() => onAdd(kitLines(uses, markupPct))} />
    </Notice>
  );
}
