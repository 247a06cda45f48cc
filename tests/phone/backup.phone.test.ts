import { readFileSync } from 'node:fs';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import Share from 'react-native-share';
import { ports } from '@/platform/ports';
import { getContents, lastBackup } from '@/services/backup/contents';
import { applyRestore, stageRestore } from '@/services/backup/restore';
import { shareBackup } from '@/services/backup/writeBackup';
import { readMedia } from '@/services/media/mediaFiles';
import { openContext } from '@/services/openContext';
import { jpeg } from '../support/pictures';

test('a backup made under Node opens on a phone, and so does the phone’s own', async () => {
  const ctx = await openContext(ports);
  async function restore(uri) {
    getDocumentAsync.mockResolvedValueOnce({
      assets: [{ name: 'backup.tar', size: new File(uri).size, uri }],
    });
    await applyRestore(
      ctx,
      await stageRestore(ctx, await ports.filePicker.pick(), () => undefined),
      null,
    );
    const { id } = await ctx.db.selectFrom('media').select('id').executeTakeFirstOrThrow();
    expect([...(await readMedia(ctx, id, 'full'))]).toEqual([...jpeg]);
    expect(await getContents(ctx)).toMatchObject({
      company: 'Clim Exemple',
      invoices: 2,
      forms: 3,
      media: 3,
    });
  }

  const file = new File(Paths.cache, 'backup.tar');
  await file.write(Uint8Array.from(readFileSync('tests/formats/1/backup.tar')));
  await restore(file.uri);
  await shareBackup(ctx, () => undefined);
  await restore(Share.open.mock.calls[0][0].urls[0]);
  expect(ctx.storage.slot).toBe('records-3');
});

test('a backup whose share sheet was cancelled counts only if the user says that it was saved', async () => {
  const ctx = await openContext(ports);
  const counts = async (success, answer) => {
    await lastBackup.clear(ctx);
    Share.open.mockResolvedValueOnce({ success });
    await shareBackup(
      ctx,
      () => undefined,
      async () => answer,
    );
    return (await lastBackup.get(ctx)).at !== null;
  };
  expect([
    await counts(false, false),
    await counts(false, true),
    await counts(true, false),
  ]).toEqual([false, true, true]);
});
