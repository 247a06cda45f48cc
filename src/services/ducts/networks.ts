import { analyse } from '@/domain/ducts/analysis';
import { describeProblem } from '@/domain/ducts/names';
import {
  EMPTY_NETWORK,
  type DuctNetwork,
  type DuctNode,
  type DuctUnit,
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
  validated: boolean;
}

export interface NetworkFile extends StoredNetwork {
  /** The project's ducted units. */
  units: DuctUnit[];
  rooms: NonNullable<DuctNode['room']>[];
}

function toStored({ id, projectId, content, validatedAt }: Tables['ductNetworks']): StoredNetwork {
  return { id, projectId, network: fromJson(content), validated: validatedAt !== null };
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
  return rows.map(toStored);
}

export async function getNetwork(ctx: Context, id: string): Promise<StoredNetwork> {
  return toStored(
    found(
      await ctx.db.selectFrom('ductNetworks').selectAll().where('id', '=', id).executeTakeFirst(),
    ),
  );
}

export async function getNetworkFile(ctx: Context, id: string): Promise<NetworkFile> {
  const stored = await getNetwork(ctx, id);
  const { rooms, need } = await getStudy(ctx, stored.projectId);
  return {
    ...stored,
    units: await listDuctedUnits(ctx, stored.projectId),
    rooms: rooms.map(({ id: roomId, name, lossW, coolingW }) => ({
      id: roomId,
      name,
      loadW: Math.max(need === 'cooling' ? 0 : lossW, need === 'heating' ? 0 : coolingW),
    })),
  };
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
      .set({ validatedAt: now(tx) })
      .where('id', '=', id)
      .execute();
    await recordEvent(tx, projectId, text.validated);
  });
}

export async function deleteNetwork(ctx: Context, id: string): Promise<void> {
  await ctx.db.deleteFrom('ductNetworks').where('id', '=', id).execute();
}
