// Fills the government's own blank of Cerfa 15497*04.
import {
  layoutMultilineText,
  PDFDocument,
  rgb,
  TextAlignment,
  type PDFFont,
  type PDFPage,
} from '@cantoo/pdf-lib';
import type { FrozenFormOf } from '@/domain/forms/form';
import type { Box } from '@/domain/geometry';
import type { Drawing } from '@/domain/signature';
import { cerfaFields } from './cerfaFields';

const FIELD_COUNT = 72;
/** The first, the last, and some that earlier versions of the form lack. */
const TELLING_FIELDS = [
  'Fiche_no',
  'Case_HFO_1',
  '11_BSFF',
  'Case_12_UN3161',
  'Sign_Detenteur_Date',
];
const SIZES_PT = [9, 8, 7, 6, 5, 4, 3];
const LEADING = 1.1;
const INK = rgb(0.05, 0.12, 0.35);
/** Leaves the left of its box to the date. */
const SIGNATURE = { left: 70, rise: 4 };

interface Typeface {
  fontkit: object;
  bytes: Uint8Array;
}

export async function isOfficialBlank(bytes: Uint8Array): Promise<boolean> {
  try {
    const pdf = await PDFDocument.load(bytes);
    const names = pdf
      .getForm()
      .getFields()
      .map((field) => field.getName());
    return (
      pdf.getPageCount() === 1 &&
      names.length === FIELD_COUNT &&
      TELLING_FIELDS.every((name) => names.includes(name))
    );
  } catch {
    return false;
  }
}

/** In the largest size at which it fits its box. */
function write(page: PDFPage, font: PDFFont, text: string, box: Box): void {
  const linesAt = (fontSize: number): string[] =>
    layoutMultilineText(text, {
      alignment: TextAlignment.Left,
      fontSize,
      font,
      bounds: box,
    }).lines.map((line) => line.text);
  const fits = (size: number): boolean => {
    const lines = linesAt(size);
    return (
      lines.length * size * LEADING <= box.height + 2 &&
      lines.every((line) => font.widthOfTextAtSize(line, size) <= box.width)
    );
  };
  const size = SIZES_PT.find(fits) ?? Math.min(...SIZES_PT);
  const lines = linesAt(size);
  const top = box.y + (box.height + lines.length * size * LEADING) / 2;
  lines.forEach((line, rank) =>
    page.drawText(line, {
      font,
      size,
      color: INK,
      x: box.x + 1,
      y: top - size * (rank * LEADING + 0.9),
    }),
  );
}

function sign(page: PDFPage, { width, height, paths }: Drawing, box: Box): void {
  const room = box.height + 2 * SIGNATURE.rise;
  const scale = Math.min((box.width - SIGNATURE.left) / width, room / height);
  for (const path of paths)
    page.drawSvgPath(path, {
      x: box.x + SIGNATURE.left,
      y: box.y - SIGNATURE.rise + room,
      scale,
      color: INK,
      borderWidth: 0,
    });
}

/** The values are drawn on the page and the fields removed, so that nothing can be retyped. */
async function fill(
  blank: Uint8Array,
  form: FrozenFormOf<'intervention'>,
  typeface: Typeface,
): Promise<PDFDocument> {
  const pdf = await PDFDocument.load(blank);
  pdf.registerFontkit(typeface.fontkit as never);
  const font = await pdf.embedFont(typeface.bytes, { subset: true });
  const known = new Set(font.getCharacterSet());
  const page = pdf.getPage(0);
  const values = cerfaFields(form);
  const drawings: Record<string, Drawing | undefined> = {
    Sign_Operateur_Date: form.signatures?.installer.drawing,
    Sign_Detenteur_Date: form.signatures?.customer.drawing,
  };

  for (const field of pdf.getForm().getFields()) {
    const name = field.getName();
    const value = values[name];
    const widgets = field.acroField.getWidgets();
    const box = widgets[name === 'Bouton_Oui' ? Number(value) - 1 : 0]?.getRectangle();

    if (!box || !value) continue;
    const text = value === true || name === 'Bouton_Oui' ? 'X' : value.normalize('NFC');
    write(
      page,
      font,
      text.replace(/[^\n]/gu, (each) => (known.has(each.codePointAt(0) ?? 0) ? each : '?')),
      box,
    );
    const drawing = drawings[name];
    if (drawing) sign(page, drawing, box);
  }
  page.node.delete(pdf.context.obj('Annots'));
  await pdf.flush();
  return pdf;
}

/** Adds a filled sheet for each form to the end of a PDF, or makes one of them alone. */
export async function withOfficialSheets(
  start: Uint8Array | null,
  blank: Uint8Array,
  forms: readonly FrozenFormOf<'intervention'>[],
  typeface: Typeface,
): Promise<Uint8Array<ArrayBuffer>> {
  const pdf = await (start
    ? PDFDocument.load(start, { updateMetadata: false })
    : PDFDocument.create());
  for (const form of forms)
    for (const page of await pdf.copyPages(await fill(blank, form, typeface), [0]))
      pdf.addPage(page);
  return new Uint8Array(await pdf.save());
}
