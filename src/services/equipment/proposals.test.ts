import { expect, test } from 'vitest';
import { openDevice } from '@tests/support/device';
import { seedProject } from '@tests/support/records';
import { saveRoom } from '../rooms/rooms';
import { getProposals } from './proposals';

async function propose(licence, areas, type = 'wall') {
  const { ctx } = await openDevice({ licence });
  const { projectId } = await seedProject(ctx);
  for (const areaM2 of areas) await saveRoom(ctx, projectId, null, { name: 'Pièce', areaM2 });
  return getProposals(ctx, projectId, type);
}

test('proposals keep to the licence, and say why when nothing fits', async () => {
  expect((await propose('lifetime', [30, 12, 12, 10])).why.en).toMatch(/needs Pro/);
  expect((await propose('pro', [30, 12, 12, 10])).proposals.map(({ cover }) => cover >= 1)).toEqual(
    [true, true, true],
  );
  expect((await propose('pro', [900])).why.en).toMatch(/No unit of this type/);
});

test('a ducted unit serves all the rooms', async () => {
  const [best] = (await propose('lifetime', [30, 12, 12, 10], 'ducted')).proposals;
  expect([best.references.length, best.cover >= 1 && best.cover < 2]).toEqual([2, true]);
});
