import { z } from 'zod';
import { analyse } from '@/domain/ducts/analysis';
import { EMPTY_NETWORK, PLAIN_SECTION, type DuctNode } from '@/domain/ducts/network';
import { airflowField, sectionSchema, unitSchema } from '@/domain/ducts/schemas';
import { parseOrRefuse } from '@/domain/fields';

/** As it would be typed. */
const figure = z
  .number()
  .nullish()
  .transform((value) => String(Number(value?.toFixed(6))).replace('NaN', ''));

const ductsInput = z.object({
  availablePa: figure,
  grilles: z.record(z.string(), figure),
  sections: z.array(
    z.object({
      from: z.string(),
      to: z.string(),
      lengthM: figure,
      roughnessMm: figure,
      zeta: figure,
      diameterMm: figure,
      widthMm: figure,
      heightMm: figure,
    }),
  ),
});

export function ductsJob(input: unknown): object {
  const { availablePa, grilles, sections } = ductsInput.parse(input);
  const names = [
    ...new Set([...sections.flatMap(({ from, to }) => [from, to]), ...Object.keys(grilles)]),
  ];
  const nodes = names.map((name, id): DuctNode => ({
    id,
    x: 0,
    y: 0,
    room: null,
    kind: name === 'unit' ? 'unit' : Object.hasOwn(grilles, name) ? 'supply' : 'junction',
    airflowM3h: Object.hasOwn(grilles, name) ? parseOrRefuse(airflowField, grilles[name]) : null,
  }));
  const analysis = analyse({
    ...EMPTY_NETWORK,
    ...parseOrRefuse(unitSchema, {
      unit: { reference: '', availablePa, maxPa: '', airflowM3h: '' },
      fixedLosses: { supplyGrille: '', plenum: '', filter: '', returnGrille: '' },
    }),
    nodes,
    sections: sections.map(({ from, to, ...typed }, id) => ({
      id,
      fromId: names.indexOf(from),
      toId: names.indexOf(to),
      ...parseOrRefuse(sectionSchema, {
        ...PLAIN_SECTION,
        ...typed,
        airflowM3h: '',
        shape: typed.diameterMm ? 'round' : 'rect',
      }),
    })),
  });
  return {
    sections: sections.map(
      (_, id) => analysis.sections.get(id)?.flow ?? { velocityMs: 0, dropPa: 0 },
    ),
    criticalPa: analysis.totalPa,
    criticalGrille: names[analysis.worst.supply?.branch.end.id ?? -1] ?? null,
    valid: analysis.errors.length === 0,
  };
}
