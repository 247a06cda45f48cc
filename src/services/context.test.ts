import { expect, test, vi } from 'vitest';
import { openDevice } from '@tests/support/device';
import { transact } from './context';
import { formDraft } from './formDrafts';
import { peekNumber, takeNumber } from './numbering';

test('screens hear of a commit once, and of a read or a rollback not at all', async () => {
  const { ctx } = await openDevice();
  const heard = vi.fn();
  ctx.changes.subscribe(heard);
  const take = (tx) => takeNumber(tx, 'F', '2027-01-06');
  await expect(
    transact(ctx, (tx) => take(tx).then(() => Promise.reject(new Error('fault')))),
  ).rejects.toThrow('fault');
  expect(await peekNumber(ctx, 'F', '2027-01-06')).toBe('F-2027-0001');
  expect(heard).not.toHaveBeenCalled();
  await transact(ctx, async (tx) => [await take(tx), await transact(tx, take)]);
  expect(heard).toHaveBeenCalledTimes(1);
  expect(await peekNumber(ctx, 'F', '2027-01-06')).toBe('F-2027-0003');
});

test('a form’s draft is kept and cleared without making the screens read again', async () => {
  const { ctx } = await openDevice();
  const heard = vi.fn();
  ctx.changes.subscribe(heard);
  const draft = formDraft('room');
  await draft.set(ctx, { areaM2: '12' });
  expect(await draft.get(ctx)).toEqual({ areaM2: '12' });
  await draft.clear(ctx);
  expect(await draft.get(ctx)).toEqual({});
  expect(heard).not.toHaveBeenCalled();
});
