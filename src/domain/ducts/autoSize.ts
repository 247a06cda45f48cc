import type { Message } from '@/i18n/message';
import { Refusal } from '../refusal';
import { measured } from '../sizingText';
import { analyse, type ProblemKind } from './analysis';
import { flowThrough, type Flow } from './friction';
import { describeProblem, sectionName } from './names';
import type { DuctNetwork, DuctSize } from './network';
import { RECT_SIDES_MM, ROUND_SIZES_MM } from './tables';
import type { Branch } from './tree';

const USUAL_HEIGHT_MM = 200;
const PRESSURE_STEP_PA = 10;
/** Keeps a sum that is added up in another order from crossing the limit. */
const MARGIN_PA = 1e-6;
const ROUND_LADDER = ROUND_SIZES_MM.map((diameterMm): DuctSize => ({ shape: 'round', diameterMm }));

const text = {
  tooFast: (name: string): Message => ({
    en: `No standard size keeps ${name} under its velocity limit. Split its airflow, or give it more height.`,
    fr: `Aucune dimension standard ne tient ${name} sous sa vitesse limite. Répartissez son débit, ou donnez-lui plus de hauteur.`,
  }),
  tooWeak: (least: Message): Message => ({
    en: `No standard sizes fit the available pressure: the fixed losses and locked sections alone need ${least.en}. Raise the unit’s pressure, or unlock a section.`,
    fr: `Aucune dimension standard ne tient dans la pression disponible : pertes fixes et tronçons verrouillés demandent déjà ${least.fr}. Augmentez la pression de l’unité, ou déverrouillez un tronçon.`,
  }),
};

/** A section's possible sizes, smallest first, and the one that it stands on. */
class Rung {
  readonly children: Rung[] = [];
  readonly branch: Branch;
  readonly parent: Rung | undefined;
  readonly ladder: DuctSize[];
  readonly least: number;
  rank = 0;
  dropPa = 0;
  /** What the next size would save. */
  gainPa = 0;
  /** Its own drop and the worst path beyond it. */
  worstPa = 0;
  worstChild: Rung | undefined;
  private readonly flows: (Flow | null)[] = [];

  constructor(branch: Branch, parent: Rung | undefined) {
    const { size, locked } = branch.section;
    this.branch = branch;
    this.parent = parent;
    parent?.children.push(this);
    // A rectangular duct keeps its height, which the ceiling void sets.
    this.ladder = locked
      ? [size]
      : size.shape === 'round'
        ? ROUND_LADDER
        : RECT_SIDES_MM.map((widthMm) => ({
            ...size,
            widthMm,
            heightMm: size.heightMm ?? USUAL_HEIGHT_MM,
          }));
    this.least = locked
      ? 0
      : this.ladder.findIndex((_, rank) => (this.flowAt(rank)?.velocityMs ?? 0) <= branch.limitMs);
    if (this.least < 0) throw new Refusal(text.tooFast(sectionName(branch.section.id)));
  }

  dropAt(rank: number): number {
    return this.flowAt(rank)?.dropPa ?? 0;
  }

  stand(rank: number): void {
    this.rank = rank;
    this.dropPa = this.dropAt(rank);
    this.gainPa = rank + 1 < this.ladder.length ? this.dropPa - this.dropAt(rank + 1) : 0;
  }

  sumUp(): void {
    this.worstChild = worstOf(this.children);
    this.worstPa = this.dropPa + (this.worstChild?.worstPa ?? 0);
  }

  private flowAt(rank: number): Flow | null {
    const { section, lengthM, airflowM3h } = this.branch;
    const size = this.ladder[rank] ?? section.size;
    return (this.flows[rank] ??= flowThrough(section, size, lengthM ?? 0, airflowM3h));
  }
}

function worstOf(rungs: readonly Rung[]): Rung | undefined {
  let worst = rungs[0];
  for (let at = 1; at < rungs.length; at++) {
    const rung = rungs[at];
    if (rung && worst && rung.worstPa > worst.worstPa) worst = rung;
  }
  return worst;
}

/**
 * Starts from the smallest sizes that meet the velocity limits, enlarges what saves most on the
 * critical path until the pressure is met, then shrinks whatever can. No section can then go one size down.
 */
export function autoSize(network: DuctNetwork): DuctNetwork {
  const { sections, errors, fixedPa } = analyse(network);
  const locked = new Set(network.sections.flatMap((section) => (section.locked ? section.id : [])));
  const isMendable = (kind: ProblemKind, id = 0): boolean =>
    kind === 'overPressure' || (kind === 'noSize' && !locked.has(id));
  const obstacle = errors.find(({ kind, target }) => !isMendable(kind, target?.id));
  if (obstacle) throw new Refusal(describeProblem(network, obstacle));

  const rungs = new Map<number, Rung>();
  for (const [id, { branch }] of sections)
    rungs.set(id, new Rung(branch, rungs.get(branch.parent?.section.id ?? -1)));
  const all = [...rungs.values()];
  const sides = ['supply', 'return'].map((side) =>
    all.filter(({ parent, branch }) => !parent && branch.side === side),
  );
  const budgetPa = (network.unit.availablePa ?? 0) - fixedPa - MARGIN_PA;
  const ductsPa = (): number =>
    sides.reduce((total, roots) => total + (worstOf(roots)?.worstPa ?? 0), 0);
  function standAll(rankOf: (rung: Rung) => number): void {
    for (const rung of [...all].reverse()) {
      rung.stand(rankOf(rung));
      rung.sumUp();
    }
  }

  standAll(({ ladder }) => ladder.length - 1);
  if (ductsPa() > budgetPa)
    throw new Refusal(text.tooWeak(measured(Math.ceil(ductsPa() + fixedPa), 'Pa')));

  standAll(({ least }) => least);
  while (ductsPa() > budgetPa) {
    let best: Rung | undefined;
    for (const roots of sides)
      for (let rung = worstOf(roots); rung; rung = rung.worstChild)
        if (rung.rank + 1 < rung.ladder.length && (!best || rung.gainPa > best.gainPa)) best = rung;
    best?.stand(best.rank + 1);
    for (let rung = best; rung; rung = rung.parent) rung.sumUp();
  }

  function shrink(rung: Rung, allowedPa: number): void {
    const beyondPa = rung.worstPa - rung.dropPa;
    while (rung.rank > rung.least && rung.dropAt(rung.rank - 1) + beyondPa <= allowedPa)
      rung.stand(rung.rank - 1);
    for (const child of rung.children) shrink(child, allowedPa - rung.dropPa);
    rung.sumUp();
  }
  for (const roots of sides) {
    const allowedPa = budgetPa - ductsPa() + (worstOf(roots)?.worstPa ?? 0);
    for (const root of roots) shrink(root, allowedPa);
  }

  return {
    ...network,
    sections: network.sections.map((section) => {
      const rung = rungs.get(section.id);
      return { ...section, size: rung?.ladder[rung.rank] ?? section.size };
    }),
  };
}

/** Sizes it for the unit's maximum, and sets the unit to the first step above what that needs. Null if it cannot be raised. */
export function raiseAndSize(network: DuctNetwork): DuctNetwork | null {
  const { availablePa, maxPa } = network.unit;
  if (availablePa === null || maxPa === null || maxPa <= availablePa) return null;
  const sized = autoSize({ ...network, unit: { ...network.unit, availablePa: maxPa } });
  const neededPa = Math.ceil(analyse(sized).totalPa / PRESSURE_STEP_PA) * PRESSURE_STEP_PA;
  return { ...sized, unit: { ...sized.unit, availablePa: Math.min(maxPa, neededPa) } };
}
