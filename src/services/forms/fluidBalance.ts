import type { FrozenForm } from '@/domain/forms/form';
import { keysOf } from '@/domain/keys';
import { formatForField } from '@/i18n/format';
import type { Context } from '../context';
import { fromJson } from '../db/columns';
import type { OutgoingFile } from '../ports';

const COLUMNS = {
  chargedG: 'Chargé (kg)',
  virginG: 'dont vierge',
  recycledG: 'dont recyclé',
  reclaimedG: 'dont régénéré',
  recoveredG: 'Récupéré (kg)',
  treatmentG: 'dont pour traitement',
  reuseG: 'dont pour réutilisation',
};

export type FluidTotal = Record<keyof typeof COLUMNS, number> & { fluid: string };

/** Over the signed sheets dated that year. A changed fluid is charged under its new name. */
export async function getFluidTotals(ctx: Context, year: number): Promise<FluidTotal[]> {
  const rows = await ctx.db
    .selectFrom('forms')
    .select('snapshot')
    .where('kind', '=', 'intervention')
    .where('date', '>=', `${year}-01-01`)
    .where('date', '<=', `${year}-12-31`)
    .execute();
  const totals = new Map<string, FluidTotal>();
  function totalOf(fluid: string): FluidTotal {
    const total = totals.get(fluid) ?? {
      fluid,
      chargedG: 0,
      virginG: 0,
      recycledG: 0,
      reclaimedG: 0,
      recoveredG: 0,
      treatmentG: 0,
      reuseG: 0,
    };
    totals.set(fluid, total);
    return total;
  }
  for (const { snapshot } of rows) {
    const form = snapshot && fromJson<FrozenForm>(snapshot);
    if (!form || form.kind !== 'intervention') continue;
    const sheet = form.values;
    for (const name of ['chargedG', 'virginG', 'recycledG', 'reclaimedG'] as const)
      totalOf(sheet.newFluid || sheet.fluid)[name] += sheet[name];
    for (const name of ['recoveredG', 'treatmentG', 'reuseG'] as const)
      totalOf(sheet.fluid)[name] += sheet[name];
  }
  return [...totals.values()]
    .filter(({ chargedG, recoveredG }) => chargedG + recoveredG > 0)
    .sort((a, b) => (a.fluid < b.fluid ? -1 : 1));
}

export async function exportFluidTotals(ctx: Context, year: number): Promise<OutgoingFile> {
  const { csv } = await import('@/documents/tables');
  const rows = (await getFluidTotals(ctx, year)).map((total) => [
    year,
    total.fluid,
    ...keysOf(COLUMNS).map((name) => formatForField(total[name] / 1000, 'fr')),
  ]);
  return {
    name: `fluides-${year}.csv`,
    mimeType: 'text/csv',
    bytes: csv(['Année', 'Fluide', ...Object.values(COLUMNS)], rows),
  };
}
