import type { Content } from 'pdfmake/interfaces';
import { addressOnOneLine } from '@/domain/address';
import { documentTitle, type FrozenDocument } from '@/domain/frozenDocument';
import type { LoadFont } from './fonts';
import { heading, identifiers } from './heading';
import { linesTable } from './linesTable';
import { render } from './render';
import { signatureBlock } from './signatureBlock';
import { totalsBlock } from './totalsBlock';

export { installFonts } from './render';

/** A quote, an invoice or a credit note. */
export function renderSalesDocument(
  document: FrozenDocument,
  logo: Uint8Array | null,
  load: LoadFont,
): Promise<Uint8Array<ArrayBuffer>> {
  const { seller, lines, mentions } = document;
  const terms = mentions.map(({ title, text }): Content => ({
    fontSize: 8.5,
    margin: [0, 0, 0, 6],
    stack: [{ text: title, style: 'strong' }, { text }],
  }));
  return render(
    {
      title: documentTitle(document).fr,
      footer: [seller.name, addressOnOneLine(seller.address), ...identifiers(seller)].join(' · '),
      content: [
        ...heading(document, logo),
        linesTable(lines),
        totalsBlock(document),
        ...terms,
        ...(document.kind === 'quote' ? [signatureBlock(document.signature)] : []),
      ],
    },
    load,
  );
}
