import pdfMake from 'pdfmake/build/pdfmake';
import type { Content } from 'pdfmake/interfaces';
import { attachFacturX, type OpenPdf } from './attachFacturX';
import { faces, getFace } from './faces';
import { coverCharacters, MAIN_FONTS, type FontName, type LoadFont } from './fonts';
import { dropLastMargins } from './lastMargins';
import { INK, MARGIN, styles } from './style';

export interface Layout {
  title: string;
  content: Content[];
  /** Repeated at the foot of each page, beside its number. */
  footer: string;
  facturXml?: string;
}

// pdfmake hands pdfkit whatever its file system holds under a font's name, and pdfkit takes a parsed font.
Object.assign(pdfMake, {
  sharedVirtualfs: {
    existsSync: (name: string) => faces.has(name),
    readFileSync: (name: string) => faces.get(name),
  },
});

async function installFonts(load: LoadFont, names: readonly FontName[]): Promise<void> {
  for (const name of names) {
    await getFace(name, load);
    pdfMake.addFonts({ [name]: { normal: name } });
  }
}

/** Lays out A4 pages as PDF/A-3b, with the fonts embedded. */
export async function render(
  { title, content, footer, facturXml }: Layout,
  load: LoadFont,
): Promise<Uint8Array<ArrayBuffer>> {
  const foot = { text: footer, style: 'small', fontSize: 7 };
  await installFonts(load, [...MAIN_FONTS, ...(await coverCharacters([content, foot], load))]);
  dropLastMargins(content);
  pdfMake.setUrlAccessPolicy(() => false);
  const pdf = pdfMake.createPdf({
    version: '1.7',
    subset: 'PDF/A-3b',
    language: 'fr-FR',
    info: { title, creator: 'Hvac Quoting', producer: 'Hvac Quoting' },
    pageSize: 'A4',
    pageMargins: [MARGIN, MARGIN, MARGIN, 58],
    defaultStyle: { font: 'regular', fontSize: 9.5, color: INK },
    styles,
    content,
    footer: (page, pages) => ({
      margin: [MARGIN, 14, MARGIN, 0],
      columnGap: 12,
      // pdfmake writes into the nodes that it lays out, so each page gets its own.
      columns: [
        JSON.parse(JSON.stringify(foot)) as Content,
        {
          text: `${title}\nPage ${page} / ${pages}`,
          style: 'small',
          fontSize: 7,
          width: 'auto',
          alignment: 'right',
        },
      ],
    }),
  });
  if (facturXml) attachFacturX((await pdf.getStream()) as unknown as OpenPdf, facturXml);
  return new Uint8Array(await pdf.getBuffer());
}
