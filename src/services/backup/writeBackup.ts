import { sql } from 'kysely';
import { now, today, transact, type Context } from '../context';
import { MIGRATIONS } from '../db/schema';
import { MEDIA_SIZES, mediaFile, readMedia } from '../media/mediaFiles';
import type { Bytes, SqlValue } from '../ports';
import { writeArchive, type AddEntry } from './archive';
import { countIssued, lastBackup } from './contents';
import { LIST_TABLES } from './slotWork';

const ROWS_A_READ = 100;
const BYTES_AN_ENTRY = 2_000_000;

export const APP = 'hvac-quoting';

type Row = Record<string, SqlValue>;

/** In the order that they were inserted, which some lists rely on. */
async function eachRow(
  tx: Context,
  table: string,
  visit: (row: Row) => Promise<void>,
): Promise<void> {
  const limit = table === 'blobs' ? 4 : ROWS_A_READ;
  for (let after: SqlValue = 0, more = true; more;) {
    const { rows }: { rows: Row[] } =
      await sql<Row>`select rowid as "#", * from ${sql.table(table)} where rowid > ${after} order by rowid limit ${limit}`.execute(
        tx.db,
      );
    for (const { '#': rowid = 0, ...row } of rows) {
      await visit(row);
      after = rowid;
    }
    more = rows.length === limit;
  }
}

/** One JSON object a line. */
async function addTable(tx: Context, name: string, add: AddEntry): Promise<void> {
  let lines = '';
  async function flush(): Promise<void> {
    if (lines) await add({ kind: 'rows', name, bytes: new TextEncoder().encode(lines) });
    lines = '';
  }
  await eachRow(tx, name, async (row) => {
    lines += `${JSON.stringify(row)}\n`;
    if (lines.length > BYTES_AN_ENTRY) await flush();
  });
  await flush();
}

/**
 * Streams every record and file to the share sheet. The licence is not in the database, so it stays out.
 * Returns how many pictures could not be read: a lost photo must not keep the invoices from being saved.
 */
export async function shareBackup(
  ctx: Context,
  onProgress: (share: number) => void,
  /** Asked when the share sheet reports a cancel. Only a file that was kept counts as the last backup. */
  wasKept: () => Promise<boolean> = async () => false,
): Promise<number> {
  const at = now(ctx);
  const unreadable = new Set<string>();
  let issued = 0;

  async function fill(add: AddEntry): Promise<void> {
    let done = 0;
    let total = 1;
    const header = { app: APP, format: MIGRATIONS.length, createdAt: at };
    await add({
      kind: 'header',
      name: APP,
      bytes: new TextEncoder().encode(JSON.stringify(header)),
    });

    // One transaction, so that the rows agree with each other. Pictures never change, and follow outside it.
    const media = await transact(ctx, async (tx) => {
      issued = await countIssued(tx);
      const pictures = await tx.db.selectFrom('media').select('id').execute();
      const blobs = await tx.db
        .selectFrom('blobs')
        .select((row) => row.fn.countAll<number>().as('count'))
        .executeTakeFirstOrThrow();
      const { rows: tables } = await sql.raw<{ name: string }>(LIST_TABLES).execute(tx.db);
      total = pictures.length + blobs.count + tables.length;
      for (const { name } of tables) {
        if (name !== 'blobs') await addTable(tx, name, add);
        onProgress(++done / total);
      }
      await eachRow(tx, 'blobs', async ({ bytes }) => {
        await add({ kind: 'blobs', name: 'blob', bytes: bytes as Bytes });
        onProgress(++done / total);
      });
      return pictures;
    });
    for (const { id } of media) {
      for (const size of MEDIA_SIZES) {
        const bytes = await readMedia(ctx, id, size).catch(() => null);
        if (bytes) await add({ kind: 'media', name: mediaFile(id, size), bytes });
        else unreadable.add(id);
      }
      onProgress(++done / total);
    }
  }

  const file = { name: `sauvegarde-${APP}-${today(ctx)}.tar`, mimeType: 'application/x-tar' };
  const sent = await writeArchive(ctx.hashing, fill, (archive) =>
    ctx.outbox.shareStream(file, archive),
  );
  if (sent || (await wasKept())) await lastBackup.set(ctx, { at, issued });
  return unreadable.size;
}
