import { grilleAirflows } from '@/domain/ducts/airflows';
import { analyse } from '@/domain/ducts/analysis';
import { withRooms } from '@/domain/ducts/editing';
import { describeProblem } from '@/domain/ducts/names';
import {
  EMPTY_NETWORK,
  type DuctNetwork,
  type DuctUnit,
  type ServedRoom,
} from '@/domain/ducts/network';
import { modelIdsOf } from '@/domain/equipmentSet';
import { Refusal } from '@/domain/refusal';
import { getCatalogue } from '../catalogue/catalogue';
import { now, transact, type Context } from '../context';
import { fromJson, toJson } from '../db/columns';
import type { Tables } from '../db/schema';
import { listSets } from '../equipment/storedSets';
import { found } from '../found';
import { recordEvent } from '../projects/projects';
import { getStudy } from '../rooms/rooms';

const text = {
  validated: { en: 'Duct network validated', fr: 'Réseau de gaines validé' },
};

export interface StoredNetwork {
  id: string;
  projectId: string;
  network: DuctNetwork;
  /** The project's. */
  rooms: ServedRoom[];
  validated: boolean;
}

export interface NetworkFile extends StoredNetwork {
  /** The project's ducted units. */
  units: DuctUnit[];
}

async function listServedRooms(ctx: Context, projectId: string): Promise<ServedRoom[]> {
  const { rooms, need } = await getStudy(ctx, projectId);
  return rooms.map(({ id, name, lossW, coolingW }) => ({
    id,
    name,
    loadW: Math.max(need === 'cooling' ? 0 : lossW, need === 'heating' ? 0 : coolingW),
  }));
}

/** With the rooms as they now stand. If that moves an airflow, it is no longer what was validated. */
function toStored(
  { id, projectId, content, validatedAt }: Tables['ductNetworks'],
  rooms: ServedRoom[],
): StoredNetwork {
  const saved = fromJson(content);
  const network = withRooms(saved, rooms);
  const airflows = grilleAirflows(network);
  const same = [...grilleAirflows(saved)].every(
    ([grille, airflow]) => airflows.get(grille) === airflow,
  );
  return { id, projectId, network, rooms, validated: validatedAt !== null && same };
}

async function listDuctedUnits(ctx: Context, projectId: string): Promise<DuctUnit[]> {
  const { byId } = await getCatalogue(ctx);
  return (await listSets(ctx, projectId))
    .flatMap(({ set }) => modelIdsOf(set).flatMap((id) => byId.get(id) ?? []))
    .filter(({ type }) => type === 'ducted')
    .map(({ reference, staticPressurePa, staticPressureMaxPa, airflowM3h }) => ({
      reference,
      availablePa: staticPressurePa,
      maxPa: staticPressureMaxPa,
      airflowM3h,
    }));
}

export async function listNetworks(ctx: Context, projectId: string): Promise<StoredNetwork[]> {
  const rows = await ctx.db
    .selectFrom('ductNetworks')
    .selectAll()
    .where('projectId', '=', projectId)
    .orderBy('createdAt')
    .execute();
  const rooms = await listServedRooms(ctx, projectId);
  return rows.map((row) => toStored(row, rooms));
}

export async function getNetwork(ctx: Context, id: string): Promise<StoredNetwork> {
  const row = found(
    await ctx.db.selectFrom('ductNetworks').selectAll().where('id', '=', id).executeTakeFirst(),
  );
  return toStored(row, await listServedRooms(ctx, row.projectId));
}

export async function getNetworkFile(ctx: Context, id: string): Promise<NetworkFile> {
  const stored = await getNetwork(ctx, id);
  return { ...stored, units: await listDuctedUnits(ctx, stored.projectId) };
}

/** It starts with the figures of the project's next ducted unit. */
export async function createNetwork(
  ctx: Context,
  projectId: string,
  start: DuctNetwork = EMPTY_NETWORK,
): Promise<string> {
  const unit =
    (await listDuctedUnits(ctx, projectId))[(await listNetworks(ctx, projectId)).length] ??
    start.unit;
  const id = ctx.hashing.uuid();
  await ctx.db
    .insertInto('ductNetworks')
    .values({
      id,
      projectId,
      planId: start.plan?.id ?? null,
      createdAt: now(ctx),
      content: toJson({ ...start, unit }),
    })
    .execute();
  return id;
}

/** Any change un-validates it. */
export async function saveNetwork(ctx: Context, id: string, network: DuctNetwork): Promise<void> {
  const content = toJson(network);
  await ctx.db
    .updateTable('ductNetworks')
    .set({ content, planId: network.plan?.id ?? null, validatedAt: null })
    .where('id', '=', id)
    .where('content', '!=', content)
    .execute();
}

export function validateNetwork(ctx: Context, id: string): Promise<void> {
  return transact(ctx, async (tx) => {
    const { network, projectId } = await getNetwork(tx, id);
    const [error] = analyse(network).errors;
    if (error) throw new Refusal(describeProblem(network, error));
    await tx.db
      .updateTable('ductNetworks')
      .set({ content: toJson(network), validatedAt: now(tx) })
      .where('id', '=', id)
      .execute();
    await recordEvent(tx, projectId, text.validated);
  });
}

export async function deleteNetwork(ctx: Context, id: string): Promise<void> {
  await ctx.db.deleteFrom('ductNetworks').where('id', '=', id).execute();
}
