import { expect, test } from 'vitest';
import { openDevice } from '@tests/support/device';
import { seedProject } from '@tests/support/records';
import { listRooms, removeRoom, restoreRoom, saveRoom } from './rooms';

const room = { name: 'Séjour', areaM2: 20, heightM: 2.5, coefWm3K: 1, indoorTempC: 20 };

test('a room has its loss, and comes back in its place after removal', async () => {
  const { ctx } = await openDevice();
  const { projectId } = await seedProject(ctx);
  const id = await saveRoom(ctx, projectId, null, room);
  await saveRoom(ctx, projectId, null, { ...room, areaM2: 10 });
  await restoreRoom(ctx, await removeRoom(ctx, id));
  expect((await listRooms(ctx, projectId)).map((each) => each.lossW)).toEqual([1250, 625]);
});

test.each([{ areaM2: 0 }, { heightM: -1 }, { coefWm3K: 0 }, { indoorTempC: -5 }])(
  '%o is refused',
  async (change) => {
    const { ctx } = await openDevice();
    const { projectId } = await seedProject(ctx);
    await expect(saveRoom(ctx, projectId, null, { ...room, ...change })).rejects.toThrow('Must be');
    expect(await listRooms(ctx, projectId)).toEqual([]);
  },
);

test('an eleventh study needs Pro, until one is deleted', async () => {
  const { ctx } = await openDevice();
  let roomId = '';
  for (let study = 0; study < 10; study++)
    roomId = await saveRoom(ctx, (await seedProject(ctx)).projectId, null, room);
  await ctx.db.updateTable('projects').set({ status: 'closed' }).execute();
  const { projectId } = await seedProject(ctx);
  await expect(saveRoom(ctx, projectId, null, room)).rejects.toMatchObject({ limit: 'studies' });
  await removeRoom(ctx, roomId);
  await saveRoom(ctx, projectId, null, room);
  expect(await listRooms(ctx, projectId)).toHaveLength(1);
});
