import { modelIdsOf } from '@/domain/equipmentSet';
import { fluidName } from '@/domain/fluids';
import { NEW_UNIT, type UnitDetails } from '@/domain/installedUnit';
import { isPriced } from '@/domain/quoteLine';
import { chargeOf } from '@/domain/refrigerant';
import { getCatalogue } from '../catalogue/catalogue';
import type { Context } from '../context';
import { fromJson } from '../db/columns';
import { listSets } from '../equipment/storedSets';

const MAX_OF_A_MODEL = 50;

export type Circuit = UnitDetails & { id: string };

/** The quotes that say what a project installs: those signed, else the one asked for, else its latest open one. */
export async function decidingQuotes(
  ctx: Context,
  projectId: string,
  quoteId: string | null,
): Promise<{ number: string; modelIds: string[] }[]> {
  const rows = await ctx.db
    .selectFrom('quotes')
    .select(['id', 'number', 'status', 'content'])
    .where('projectId', '=', projectId)
    .where('withdrawnAt', 'is', null)
    .where((row) => row.or([row('status', '!=', 'refused'), row('id', '=', quoteId ?? '')]))
    .orderBy('number')
    .execute();
  const wanted = rows.filter(({ id, status }) => status === 'signed' || id === quoteId);
  return (wanted.length > 0 ? wanted : rows.slice(-1)).map(({ number, content }) => ({
    number,
    modelIds: fromJson(content)
      .lines.filter(isPriced)
      .flatMap(({ modelId, qty }) =>
        modelId
          ? Array<string>(Math.min(MAX_OF_A_MODEL, Math.ceil(Number(qty)))).fill(modelId)
          : [],
      ),
  }));
}

/** A project's outdoor units. Each has, from the start, the id that it will have once installed. */
export async function listCircuits(
  ctx: Context,
  projectId: string,
  quoteId: string | null = null,
): Promise<Circuit[]> {
  const { byId } = await getCatalogue(ctx);
  const sets = (await listSets(ctx, projectId)).map(({ set }) => set);
  const quotes = await decidingQuotes(ctx, projectId, quoteId);
  const outdoor = (
    quotes.length > 0 ? quotes.flatMap(({ modelIds }) => modelIds) : sets.flatMap(modelIdsOf)
  )
    .flatMap((id) => byId.get(id) ?? [])
    .filter(({ kind }) => kind === 'outdoor');

  return Promise.all(
    outdoor.map(async (model, index) => {
      const rank = outdoor.slice(0, index).filter((other) => other === model).length;
      const indoor =
        sets.flatMap(({ groups }) => groups).filter(({ outdoorId }) => outdoorId === model.id)[rank]
          ?.indoor ?? [];
      const charge = chargeOf(
        model,
        indoor.reduce((total, { pipeLengthM }) => total + (pipeLengthM ?? 0), 0),
      );
      return {
        ...NEW_UNIT,
        id: await ctx.hashing.sha256(new TextEncoder().encode(`${projectId} ${model.id} ${rank}`)),
        equipment: [
          `${model.brand} ${model.reference}`,
          ...indoor.flatMap(({ modelId }) => byId.get(modelId)?.reference ?? []),
        ].join(' + '),
        fluid: fluidName(model.refrigerant ?? ''),
        chargeG: charge && Math.round(charge.totalKg * 1000),
      };
    }),
  );
}
