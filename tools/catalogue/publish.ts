import { readFileSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { isOfficialBlank } from '@/documents/forms/officialSheet';
import { filesOf, MANIFEST_PATH, type Manifest } from '@/domain/catalogueFormat';
import { Refusal } from '@/domain/refusal';
import { withListPrices } from './listPrices';
import { readSource } from './readSource';
import { SourceError } from './sourceTable';
import { writeRelease } from './writeRelease';

const PUBLISHED = 'catalogue/published';

function bundleModule(manifest: Manifest): string {
  const paths = [MANIFEST_PATH, ...filesOf(manifest).map(({ path }) => path)];
  return [
    '// Written by `npm run catalogue:publish`.',
    ...paths.map((path, index) => `import file${index} from './published/${path}';`),
    '',
    'export const bundledFiles: Record<string, unknown> = {',
    ...paths.map((path, index) => `  '${path}': file${index},`),
    '};',
    '',
  ].join('\n');
}

async function publish(): Promise<void> {
  const { values } = parseArgs({
    options: {
      source: { type: 'string', default: 'catalogue/source' },
      out: { type: 'string', default: PUBLISHED },
      prices: { type: 'string', multiple: true, default: [] },
      blank: { type: 'string' },
    },
  });
  const source = readSource(values.source);
  for (const path of values.prices) source.models = await withListPrices(source.models, path);
  if (values.blank) {
    source.blank = readFileSync(values.blank);
    if (!(await isOfficialBlank(source.blank)))
      throw new SourceError(`${values.blank}: this is not the blank Cerfa 15497*04`);
  }
  const manifest = writeRelease(source, values.out);
  if (values.out === PUBLISHED) writeFileSync('catalogue/bundled.ts', bundleModule(manifest));
  console.log(
    `Published ${manifest.version} in ${values.out}: ${source.models.length} models, ${source.diagnostics.codes.length} fault codes.`,
  );
}

publish().catch((error: unknown) => {
  console.error(error instanceof SourceError || error instanceof Refusal ? error.message : error);
  process.exitCode = 1;
});
