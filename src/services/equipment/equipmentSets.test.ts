import { expect, test } from 'vitest';
import { openDevice } from '@tests/support/device';
import { seedProject } from '@tests/support/records';
import { checkSet } from '@/domain/compatibility';
import { newGroup } from '@/domain/equipmentSet';
import { getCatalogue } from '../catalogue/catalogue';
import { createSet, quoteSet, saveSet } from './equipmentSets';

const group = (outdoor, ...indoor) =>
  newGroup(
    outdoor,
    indoor.map((modelId) => ({ modelId, roomId: null })),
  );
const daikin = (...groups) => ({ brand: 'Daikin', groups });
const tri = group('3MXM52A8', 'FTXM20A', 'FTXM20A', 'FTXM20A');

test('each outdoor unit must pass alone, and a red set is not quoted', async () => {
  const { ctx } = await openDevice({ licence: 'pro' });
  const set = daikin(
    group('3MXM52A8', 'FTXM35A', 'FTXM35A', 'FTXM35A'),
    group('3MXM68A8', 'FTXM20A', 'FTXM20A'),
  );
  const check = checkSet(set, (await getCatalogue(ctx)).byId);
  expect([Math.round(check.ratioPct), check.verdict]).toEqual([121, 'incompatible']);
  await expect(
    quoteSet(ctx, await createSet(ctx, (await seedProject(ctx)).projectId, set)),
  ).rejects.toThrow(/add up to 105; 3MXM52A8 takes 90/);
});

test('the services hold the Pro limits, and a lapsed Pro keeps what exists', async () => {
  const { ctx, setTime } = await openDevice({ licence: 'pro' });
  const { projectId } = await seedProject(ctx);
  const id = await createSet(ctx, projectId, daikin(tri, tri));
  setTime('2099-06-01T00:00:00Z');
  await saveSet(ctx, id, daikin(tri, group('3MXM52A8', 'FTXM25A', 'FTXM20A')));
  await expect(saveSet(ctx, id, daikin(tri, tri, tri))).rejects.toMatchObject({
    limit: 'outdoorUnits',
  });
  await expect(
    createSet(ctx, projectId, daikin(group('3MXM52A8', 'a', 'b', 'c', 'd'))),
  ).rejects.toMatchObject({ limit: 'indoorUnits' });
  await expect(createSet(ctx, projectId, { brand: 'Gree', groups: [] })).rejects.toMatchObject({
    limit: 'proBrand',
  });
});
