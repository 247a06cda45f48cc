import { analyse } from 'chardet';
import Papa from 'papaparse';
import { isComplete, layoutOf, type PriceSheet, type SheetCell } from '@/domain/priceList';
import { Refusal } from '@/domain/refusal';
import type { Message } from '@/i18n/message';

const MAX_ROWS = 150_000;
const MAX_MB = { text: 30, workbook: 12 };
const FRENCH_ENCODINGS = /^(UTF-8|UTF-16..|windows-1252|ISO-8859-1)$/;
const DELIMITERS = [';', '\t', ',', '|'];

const text = {
  tooBig: {
    en: `This file is too large: the limits are ${MAX_MB.text} MB for CSV, ${MAX_MB.workbook} MB for XLSX and ${MAX_ROWS} rows. Split it.`,
    fr: `Ce fichier est trop gros : ${MAX_MB.text} Mo en CSV, ${MAX_MB.workbook} Mo en XLSX et ${MAX_ROWS} lignes au plus. Scindez-le.`,
  },
  unreadable: {
    en: 'This is not a CSV or XLSX file that can be read. Save it again from the spreadsheet.',
    fr: 'Ce fichier n’est pas un CSV ou un XLSX lisible. Enregistrez-le de nouveau depuis le tableur.',
  },
  quotes: (row: number): Message => ({
    en: `A quotation mark on row ${row} is never closed.`,
    fr: `Un guillemet de la ligne ${row} n’est jamais refermé.`,
  }),
};

function readCsv(bytes: Uint8Array): PriceSheet[] {
  const encoding = analyse(bytes.subarray(0, 65_536)).find(({ name }) =>
    FRENCH_ENCODINGS.test(name),
  )?.name;
  const content = new TextDecoder(encoding).decode(bytes).replace(/\r\n?/g, '\n');
  if (content.includes('\0') || content.startsWith('%PDF')) throw new Refusal(text.unreadable);
  // Decimal commas and title rows mislead a guess by counting, so the header decides where it can.
  const delimiter = DELIMITERS.find((each) =>
    isComplete(
      layoutOf(
        {
          name: '',
          rows: Papa.parse<string[]>(content.slice(0, 20_000), { delimiter: each }).data,
        },
        0,
      ),
    ),
  );
  const { data, errors } = Papa.parse<string[]>(content, { delimiter });
  const broken = errors.find(({ type }) => type === 'Quotes');
  if (broken) throw new Refusal(text.quotes((broken.row ?? 0) + 1));
  return [{ name: '', rows: data }];
}

async function readWorkbook(bytes: Uint8Array): Promise<PriceSheet[]> {
  const { read } = await import('@e965/xlsx');
  try {
    const book = read(bytes, {
      dense: true,
      cellText: false,
      cellHTML: false,
      cellFormula: false,
      cellNF: true,
      sheetRows: MAX_ROWS + 1,
    });
    return book.SheetNames.map((name) => ({
      name,
      rows: Array.from(
        (book.Sheets[name]?.['!data'] ?? []) as (
          { t: string; v?: SheetCell; z?: string } | undefined
        )[][],
        (row = []) =>
          Array.from(row, (cell): SheetCell => {
            if (!cell || cell.t === 'e') return '';
            // A reference such as 0012 may be stored as 12, with a format that shows the zeros.
            if (cell.z && /^00+$/.test(cell.z)) return String(cell.v).padStart(cell.z.length, '0');
            return cell.t === 'n' ? (cell.v ?? '') : String(cell.v ?? '');
          }),
      ),
    }));
  } catch {
    throw new Refusal(text.unreadable);
  }
}

export async function readSpreadsheet(file: {
  name: string;
  size: number;
  read(): Promise<Uint8Array>;
}): Promise<PriceSheet[]> {
  const kind = /\.(xls[xm]?|ods)$/i.test(file.name) ? 'workbook' : 'text';
  if (file.size > MAX_MB[kind] * 1e6) throw new Refusal(text.tooBig);
  const bytes = await file.read();
  const sheets = kind === 'workbook' ? await readWorkbook(bytes) : readCsv(bytes);
  if (sheets.some(({ rows }) => rows.length > MAX_ROWS)) throw new Refusal(text.tooBig);
  return sheets;
}
