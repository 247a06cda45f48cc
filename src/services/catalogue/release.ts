import { MANIFEST_PATH, toModel, type BrandFile, type Manifest } from '@/domain/catalogueFormat';
import type { CatalogueModel } from '@/domain/catalogueModel';
import { bundledFiles } from '../../../catalogue/bundled';
import type { Context } from '../context';
import { found } from '../found';

/** One version of the published files. They were checked when they were published or installed. */
export interface Release {
  manifest: Manifest;
  read: (path: string) => Promise<unknown>;
}

export const bundledRelease: Release = {
  manifest: bundledFiles[MANIFEST_PATH] as Manifest,
  read: async (path) => found(bundledFiles[path]),
};

/** The version that an update installed, unless the app itself has since brought a newer one. */
export async function getRelease(ctx: Context): Promise<Release> {
  async function read(path: string): Promise<unknown> {
    const row = await ctx.db
      .selectFrom('catalogueFiles')
      .select('content')
      .where('path', '=', path)
      .executeTakeFirst();
    return row && (JSON.parse(row.content) as unknown);
  }
  const manifest = (await read(MANIFEST_PATH)) as Manifest | undefined;
  return manifest && manifest.version > bundledRelease.manifest.version
    ? { manifest, read }
    : bundledRelease;
}

export async function readModels({ manifest, read }: Release): Promise<CatalogueModel[]> {
  const files = await Promise.all(
    manifest.brands.map(({ path }) => read(path) as Promise<BrandFile>),
  );
  return files.flatMap(({ models }) => models.map(toModel));
}
