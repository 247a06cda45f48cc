import type { Context } from './context';
import type { Bytes } from './ports';

/** Stores bytes under their SHA-256, which it returns. */
export async function putBlob(ctx: Context, bytes: Bytes): Promise<string> {
  const sha256 = await ctx.hashing.sha256(bytes);
  await ctx.db
    .insertInto('blobs')
    .values({ sha256, bytes })
    .onConflict((same) => same.doNothing())
    .execute();
  return sha256;
}

export async function getBlob(ctx: Context, sha256: string): Promise<Bytes> {
  const row = await ctx.db
    .selectFrom('blobs')
    .select('bytes')
    .where('sha256', '=', sha256)
    .executeTakeFirstOrThrow();
  return row.bytes;
}
