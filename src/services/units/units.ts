import { addDays, type IsoDate } from '@/domain/dates';
import { nextLeakCheck } from '@/domain/fluids';
import type { Intervention } from '@/domain/forms/intervention';
import { NEW_UNIT, type InstalledUnit, type UnitDetails } from '@/domain/installedUnit';
import { Refusal } from '@/domain/refusal';
import { today, transact, type Context } from '../context';
import { fromJson, toJson } from '../db/columns';
import type { Tables } from '../db/schema';
import { found } from '../found';
import { getProject } from '../projects/projects';
import { listCircuits, type Circuit } from './circuits';

const NOTICE_DAYS = 30;

const text = {
  signed: {
    en: 'This unit has a signed form, which must be kept. Record its dismantling on a sheet instead.',
    fr: 'Cet équipement a une fiche signée, à conserver. Enregistrez plutôt son démantèlement sur une fiche.',
  },
};

type Owner = Pick<InstalledUnit, 'id' | 'customerId' | 'projectId' | 'dismantledOn'>;

function toUnit<Row extends Tables['units']>({
  details,
  ...row
}: Row): Omit<Row, 'details'> & UnitDetails {
  return { ...fromJson<UnitDetails>(details), ...row };
}

async function putUnit(
  ctx: Context,
  { id, customerId, projectId, dismantledOn }: Owner,
  unit: UnitDetails,
): Promise<void> {
  const {
    equipment,
    serial,
    fluid,
    gwp,
    chargeG,
    permanentDetection,
    commissionedOn,
    lastCheckOn,
  } = unit;
  const columns = {
    dismantledOn,
    nextCheckOn: dismantledOn ? null : nextLeakCheck(unit, today(ctx)),
    details: toJson({
      equipment,
      serial,
      fluid,
      gwp,
      chargeG,
      permanentDetection,
      commissionedOn,
      lastCheckOn,
    }),
  };
  await ctx.db
    .insertInto('units')
    .values({ ...columns, id, customerId, projectId })
    .onConflict((same) => same.column('id').doUpdateSet(columns))
    .execute();
}

export async function findUnit(ctx: Context, id: string): Promise<InstalledUnit | undefined> {
  const row = await ctx.db.selectFrom('units').selectAll().where('id', '=', id).executeTakeFirst();
  return row && toUnit(row);
}

export async function listUnits(ctx: Context, customerId: string): Promise<InstalledUnit[]> {
  return (
    await ctx.db.selectFrom('units').selectAll().where('customerId', '=', customerId).execute()
  ).map(toUnit);
}

/** What a project's form can be about: its own circuits, then its customer's other units that are in service. */
export async function listProjectUnits(ctx: Context, projectId: string): Promise<Circuit[]> {
  const installed = await listUnits(ctx, (await getProject(ctx, projectId)).customerId);
  const all = new Map<string, Circuit>();
  for (const unit of [...(await listCircuits(ctx, projectId)), ...installed])
    all.set(unit.id, unit);
  for (const { id, dismantledOn } of installed) if (dismantledOn) all.delete(id);
  return [...all.values()];
}

/** Overdue, or due within a month. The oldest first. */
export async function listChecksDue(
  ctx: Context,
  limit: number,
): Promise<(InstalledUnit & { customerName: string })[]> {
  const rows = await ctx.db
    .selectFrom('units')
    .innerJoin('customers', 'customers.id', 'customerId')
    .selectAll('units')
    .select('name as customerName')
    .where('nextCheckOn', '<=', addDays(today(ctx), NOTICE_DAYS))
    .orderBy('nextCheckOn')
    .limit(limit)
    .execute();
  return rows.map(toUnit);
}

/** Adds another firm's unit when `id` is null. Returns its id. */
export async function saveUnit(
  ctx: Context,
  customerId: string,
  id: string | null,
  details: UnitDetails,
): Promise<string> {
  const owner = id
    ? found(await findUnit(ctx, id))
    : { id: ctx.hashing.uuid(), customerId, projectId: null, dismantledOn: null };
  await putUnit(ctx, owner, details);
  return owner.id;
}

export function deleteUnit(ctx: Context, id: string): Promise<void> {
  return transact(ctx, async (tx) => {
    if (
      await tx.db
        .selectFrom('forms')
        .select('id')
        .where('unitId', '=', id)
        .where('number', 'is not', null)
        .executeTakeFirst()
    )
      throw new Refusal(text.signed);
    await tx.db.deleteFrom('forms').where('unitId', '=', id).execute();
    await tx.db.deleteFrom('units').where('id', '=', id).execute();
  });
}

/** Makes a project's units the customer's. One that a signed sheet already described stays as it is. */
export async function installUnits(tx: Context, projectId: string, date: IsoDate): Promise<void> {
  const { customerId } = await getProject(tx, projectId);
  for (const circuit of await listCircuits(tx, projectId))
    if (!(await findUnit(tx, circuit.id)))
      await putUnit(
        tx,
        { id: circuit.id, customerId, projectId, dismantledOn: null },
        { ...circuit, commissionedOn: date },
      );
}

/** Brings a unit up to date with a sheet that was just signed, or creates it. */
export async function applySheet(
  tx: Context,
  owner: Omit<Owner, 'dismantledOn'>,
  sheet: Intervention,
  date: IsoDate,
): Promise<void> {
  const unit = (await findUnit(tx, owner.id)) ?? { ...NEW_UNIT, ...owner, dismantledOn: null };
  const changed = sheet.chargedG > 0 && sheet.newFluid !== '' && sheet.newFluid !== sheet.fluid;
  const checked = sheet.leakCheck !== 'none' && date > (unit.lastCheckOn ?? '');
  await putUnit(
    tx,
    { ...unit, dismantledOn: sheet.natures.includes('dismantling') ? date : unit.dismantledOn },
    {
      ...sheet,
      ...(changed && { fluid: sheet.newFluid, gwp: null }),
      commissionedOn: sheet.natures.includes('commissioning') ? date : unit.commissionedOn,
      lastCheckOn: checked ? date : unit.lastCheckOn,
    },
  );
}
