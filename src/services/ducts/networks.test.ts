import { expect, test } from 'vitest';
import { analyse } from '@/domain/ducts/analysis';
import { FIRST_ROOM } from '@/domain/room';
import { openDevice } from '@tests/support/device';
import { seedEverything } from '@tests/support/everything';
import { saveRoom } from '../rooms/rooms';
import { getNetwork, validateNetwork } from './networks';
import { listParts } from './validatedNetwork';

test('a network follows its rooms: a new name keeps it validated, and a new load does not', async () => {
  const { ctx } = await openDevice();
  const { projectId, networkId } = await seedEverything(ctx);
  const [, bedroom] = (await getNetwork(ctx, networkId)).rooms;
  async function state() {
    const { network, validated } = await getNetwork(ctx, networkId);
    return [network.nodes[3].room.name, analyse(network).airflows.get(3), validated];
  }

  await saveRoom(ctx, projectId, bedroom.id, { ...FIRST_ROOM, name: 'Bureau', areaM2: 12 });
  expect(await state()).toEqual(['Bureau', 300, true]);
  await saveRoom(ctx, projectId, bedroom.id, { ...FIRST_ROOM, name: 'Bureau', areaM2: 24 });
  expect(await state()).toEqual(['Bureau', 450, false]);
  await expect(listParts(ctx, networkId)).rejects.toThrow('Validate the network first');
  await validateNetwork(ctx, networkId);
  expect(await state()).toEqual(['Bureau', 450, true]);
});
