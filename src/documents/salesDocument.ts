import type { Content } from 'pdfmake/interfaces';

import type { FrozenForm } from '@/domain/forms/form';
import { documentTitle, type FrozenDocument, type Mention } from '@/domain/frozenDocument';
import { facturXml } from './facturX';
import type { LoadFont } from './fonts';
import { formPages, type Photos } from './forms/formPages';
import { footerOf, heading } from './heading';
import { evidencePage, withdrawalPage } from './homeSalePages';
import { linesTable } from './linesTable';
import { paymentCode } from './paymentCode';
import { render } from './render';
import { signatureBlock } from './signatureBlock';
import { sizingPages } from './sizingNote';
import { totalsBlock } from './totalsBlock';

const ABOVE_SIGNATURE = ['vatExemption', 'paymentTerms', 'reducedVat', 'sevenDays'];

interface Attachments {
  logo: Uint8Array | null;
  /** The forms to draw after a quote. */
  annexes: readonly FrozenForm[];
  photos: Photos;
}

/** A quote, an invoice or a credit note. */
export function renderSalesDocument(
  document: FrozenDocument,
  { logo, annexes, photos }: Attachments,
  load: LoadFont,
): Promise<Uint8Array<ArrayBuffer>> {
  const { seller, lines, mentions } = document;
  const terms = (printed: readonly Mention[]): Content[] =>
    printed.map(({ title, text }) => ({
      fontSize: 8,
      margin: [0, 0, 0, 4],
      text: [{ text: `${title}. `, style: 'strong' }, { text }],
    }));
  const isAgreed = ({ key }: Mention): boolean => ABOVE_SIGNATURE.includes(key);
  const ending =
    document.kind === 'quote'
      ? [
          ...terms(mentions.filter(isAgreed)),
          signatureBlock(document),
          ...terms(mentions.filter((mention) => !isAgreed(mention))),
          ...(document.sizing ? sizingPages(document.sizing, true) : []),
          ...withdrawalPage(document),
          ...evidencePage(document),
          ...annexes.map((form): Content => ({
            stack: formPages(form, photos),
            pageBreak: 'before',
          })),
        ]
      : [{ columnGap: 12, columns: [{ stack: terms(mentions) }, ...paymentCode(document)] }];
  return render(
    {
      title: documentTitle(document).fr,
      footer: footerOf(seller),
      content: [...heading(document, logo), linesTable(lines), totalsBlock(document), ...ending],
      facturXml: document.kind === 'quote' ? undefined : facturXml(document),
    },
    load,
  );
}
