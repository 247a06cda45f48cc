import { hash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import {
  brandFileSchema,
  filesOf,
  MANIFEST_PATH,
  manifestSchema,
  type Manifest,
  type PublishedFile,
} from '@/domain/catalogueFormat';
import { fold } from '@/domain/search';
import type { Source } from './readSource';
import { SourceError } from './sourceTable';

/**
 * Publishes a version beside the one that the folder holds. A file that did not change keeps its
 * name, and a model that left the source stays, marked withdrawn. The manifest goes last, by a
 * rename, so that no client sees half a version.
 */
export function writeRelease(
  { version, models, diagnostics, blank }: Source,
  folder: string,
): Manifest {
  const read = (path: string): unknown => JSON.parse(readFileSync(join(folder, path), 'utf8'));
  const before = existsSync(join(folder, MANIFEST_PATH))
    ? manifestSchema.parse(read(MANIFEST_PATH))
    : null;
  const offered = new Set(models.map(({ id }) => id));
  const withdrawn = (before?.brands ?? [])
    .flatMap(({ path }) => brandFileSchema.parse(read(path)).models)
    .filter(({ id }) => !offered.has(id));
  const all = [...models, ...withdrawn.map((model) => ({ ...model, withdrawn: true }))];

  const changed = new Map<string, string>();
  function file(path: string, value: unknown): PublishedFile {
    const content = `${JSON.stringify(value)}\n`;
    const sha256 = hash('sha256', content);
    const same = before && filesOf(before).find((each) => each.sha256 === sha256);
    if (!same) changed.set(path, content);
    return { path: same?.path ?? path, sha256, bytes: Buffer.byteLength(content) };
  }
  const manifest = manifestSchema.parse({
    format: 1,
    version,
    brands: [...new Set(all.map(({ brand }) => brand))].sort().map((name) => {
      const own = all.filter(({ brand }) => brand === name);
      return {
        name,
        proOnly: own[0]?.proOnly,
        ...file(
          `catalogue/${fold(name).replace(/ /g, '-')}-${version}.json`,
          brandFileSchema.parse({ models: own }),
        ),
      };
    }),
    diagnostics: file(`diagnostics/${version}.json`, diagnostics),
    blank: blank
      ? file(`catalogue/cerfa-15497-${version}.json`, { pdfBase64: blank.toString('base64') })
      : before?.blank,
  });
  if (before && (version < before.version || (version === before.version && changed.size > 0))) {
    throw new SourceError(
      `version.txt: ${before.version} is already published, so a change needs a later version`,
    );
  }

  changed.set(MANIFEST_PATH, `${JSON.stringify(manifest, null, 2)}\n`);
  for (const [path, content] of changed) {
    const target = join(folder, path);
    mkdirSync(dirname(target), { recursive: true });
    writeFileSync(`${target}.part`, content);
    renameSync(`${target}.part`, target);
  }
  return manifest;
}
