import type { z } from 'zod';
import {
  blankFileSchema,
  brandFileSchema,
  filesOf,
  MANIFEST_PATH,
  manifestSchema,
  MAX_MANIFEST_BYTES,
  type PublishedFile,
} from '@/domain/catalogueFormat';
import { diagnosticsSchema } from '@/domain/diagnostics';
import { transact, type Context } from '../context';
import type { Bytes } from '../ports';
import { markCatalogueChanged } from './catalogue';
import { DAMAGED, download, unchanged } from './download';
import { getRelease } from './release';

const text = {
  unreadable: {
    en: 'the answer is not a catalogue that this app can read. On public Wi-Fi, sign in to the network first.',
    fr: 'la réponse n’est pas un catalogue lisible par l’application. Sur un Wi-Fi public, identifiez-vous d’abord.',
  },
  older: {
    en: 'the server holds an older version than yours.',
    fr: 'le serveur propose une version plus ancienne que la vôtre.',
  },
};

function parse<Content>(schema: z.ZodType<Content>, bytes: Bytes): Content {
  try {
    return schema.parse(JSON.parse(new TextDecoder().decode(bytes)));
  } catch {
    throw unchanged(text.unreadable);
  }
}

/** Installs the server's version if it is newer. Any failure is a Refusal, and keeps the present one. */
export async function updateCatalogue(
  ctx: Context,
): Promise<{ updated: boolean; version: string }> {
  const present = await getRelease(ctx);
  const manifest = parse(manifestSchema, await download(ctx, MANIFEST_PATH, MAX_MANIFEST_BYTES));
  const { version } = manifest;
  if (version < present.manifest.version) throw unchanged(text.older);
  if (version === present.manifest.version) return { updated: false, version };

  async function obtain(file: PublishedFile): Promise<unknown> {
    const held = filesOf(present.manifest).find(({ sha256 }) => sha256 === file.sha256);
    if (held) return present.read(held.path);
    const bytes = await download(ctx, file.path, file.bytes);
    if ((await ctx.hashing.sha256(bytes)) !== file.sha256) throw unchanged(DAMAGED);
    if (file === manifest.blank) return parse(blankFileSchema, bytes);
    return file === manifest.diagnostics
      ? parse(diagnosticsSchema, bytes)
      : parse(brandFileSchema, bytes);
  }

  const rows = [{ path: MANIFEST_PATH, content: JSON.stringify(manifest) }];
  for (const file of filesOf(manifest))
    rows.push({ path: file.path, content: JSON.stringify(await obtain(file)) });
  await transact(ctx, async (tx) => {
    await tx.db.deleteFrom('catalogueFiles').execute();
    await tx.db.insertInto('catalogueFiles').values(rows).execute();
    await markCatalogueChanged(tx);
  });
  return { updated: true, version };
}
