import { keysOf } from '../keys';
import type { Decimal } from '../money';
import type { Analysis } from './analysis';
import { describeSize, NODE_NAMES } from './names';
import { isGrille } from './network';
import { FITTINGS, MATERIALS } from './tables';

export interface DuctPart {
  /** In French, as on the quote. */
  label: string;
  unit: 'm' | 'u';
  qty: Decimal;
}

/** Ducts by material and size, each total rounded up to 10 cm, then fittings, grilles and plenums. */
export function partsOf({ sections }: Analysis): DuctPart[] {
  const centimetres = new Map<string, number>();
  const fittings = new Map<string, number>();
  const terminals = new Map<string, number>();
  const outlets = { supply: 0, return: 0 };
  const add = (to: Map<string, number>, label: string, count: number): void =>
    void to.set(label, (to.get(label) ?? 0) + count);

  for (const { branch } of sections.values()) {
    const { section, end, parent, side, lengthM } = branch;
    const size = describeSize(section.size);
    const material = MATERIALS[
      section.material === 'slack' ? 'flexible' : section.material
    ].name.fr.replace(/,.*/, '');
    add(
      centimetres,
      `Gaine ${size}, ${material.replace(/^.(?=[a-z])/, (first) => first.toLowerCase())}`,
      Math.round(100 * (lengthM ?? 0)),
    );
    for (const key of keysOf(section.fittings))
      if (!FITTINGS[key].free)
        add(
          fittings,
          `${FITTINGS[key].name.fr.replace(/,.*/, '')} ${size}`,
          section.fittings[key] ?? 0,
        );
    if (isGrille(end)) add(terminals, `${NODE_NAMES[end.kind].fr} ${size}`, 1);
    if (!parent) outlets[side === 'return' ? side : 'supply']++;
  }
  for (const [use, count] of [
    ['soufflage', outlets.supply],
    ['reprise', outlets.return],
  ] as const)
    if (count > 0)
      add(terminals, `Plénum de ${use}, ${count} ${count > 1 ? 'piquages' : 'piquage'}`, 1);

  return [
    ...[...centimetres].map(([label, length]): DuctPart => ({
      label,
      unit: 'm',
      qty: String(Math.ceil(length / 10) / 10),
    })),
    ...[...fittings, ...terminals].map(([label, count]): DuctPart => ({
      label,
      unit: 'u',
      qty: String(count),
    })),
  ];
}
