// The one module through which services load the PDF code. On web, code that two lazy modules share
// would be loaded at start-up.
import * as fontkit from '@cantoo/fontkit';
import type { FrozenFormOf } from '@/domain/forms/form';
import type { LoadFont } from './fonts';

export { renderDuctNote } from './ductNote';
export { renderForm } from './forms/formPages';
export { renderReceipt } from './receipt';
export { renderSalesDocument } from './salesDocument';
export { renderSizingNote } from './sizingNote';

export async function addOfficialSheets(
  start: Uint8Array | null,
  blank: Uint8Array,
  forms: readonly FrozenFormOf<'intervention'>[],
  load: LoadFont,
): Promise<Uint8Array<ArrayBuffer>> {
  const { withOfficialSheets } = await import('./forms/officialSheet');
  return withOfficialSheets(start, blank, forms, { fontkit, bytes: await load('fallback') });
}
