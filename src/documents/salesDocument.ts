import type { Content } from 'pdfmake/interfaces';

import { documentTitle, type FrozenDocument } from '@/domain/frozenDocument';
import { facturXml } from './facturX';
import type { LoadFont } from './fonts';
import { footerOf, heading } from './heading';
import { evidencePage, withdrawalPage } from './homeSalePages';
import { linesTable } from './linesTable';
import { paymentCode } from './paymentCode';
import { render } from './render';
import { signatureBlock } from './signatureBlock';
import { totalsBlock } from './totalsBlock';

/** A quote, an invoice or a credit note. */
export function renderSalesDocument(
  document: FrozenDocument,
  logo: Uint8Array | null,
  load: LoadFont,
): Promise<Uint8Array<ArrayBuffer>> {
  const { seller, lines, mentions } = document;
  const terms = mentions.map(({ title, text }): Content => ({
    fontSize: 8,
    margin: [0, 0, 0, 4],
    text: [{ text: `${title}. `, style: 'strong' }, { text }],
  }));
  const ending =
    document.kind === 'quote'
      ? [signatureBlock(document), ...withdrawalPage(document), ...evidencePage(document)]
      : paymentCode(document);
  return render(
    {
      title: documentTitle(document).fr,
      footer: footerOf(seller),
      content: [
        ...heading(document, logo),
        linesTable(lines),
        totalsBlock(document),
        ...terms,
        ...ending,
      ],
      facturXml: document.kind === 'quote' ? undefined : facturXml(document),
    },
    load,
  );
}
