import { utils, write } from '@e965/xlsx';
import { expect, test } from 'vitest';
import { openDevice } from '@tests/support/device';
import { line } from '@tests/support/records';
import { kitLines, marginOf } from '@/domain/library';
import { preselect, readPrices } from '@/domain/priceList';
import { getCatalogue } from '../catalogue/catalogue';
import { listItems } from './items';
import { kitsFor } from './kits';
import { importPrices, openPriceList, previewPrices } from './priceImport';

const file = (content, name = 'tarif.csv') => ({
  name,
  size: content.length,
  read: async () => new Uint8Array(Buffer.from(content)),
});

async function read(picked) {
  const sheets = await openPriceList(picked);
  const layout = preselect(sheets);
  return [sheets[layout.sheet], layout];
}

function workbook() {
  const book = utils.book_new(utils.aoa_to_sheet([['Conditions']]), 'Lisez-moi');
  const sheet = utils.aoa_to_sheet([
    ['REFCIALE', 'LIBELLE80', 'TARIF', 'QT'],
    ['ftxp-20 n9', 'Unité intérieure', 1100.5, 1],
    [42, 'Câble équipé', 310, 100],
  ]);
  sheet.A3.z = '0000';
  utils.book_append_sheet(book, sheet, 'B01_COMMERCE');
  return write(book, { type: 'buffer' });
}

const french =
  'Référence;Désignation;Prix TTC;Prix HT\r\nftxp-20 n9;Unité intérieure;9;1 100,50 €\r\n0042;Câble équipé;9;3,1\r\n';

test.each([
  ['UTF-8', file(french)],
  [
    'Windows-1252 under a title',
    file(Buffer.from(`Tarif, hiver 2027\r\n\r\n${french.replace('€', '\x80')};;;\r\n`, 'latin1')),
  ],
  ['UTF-16 with tabs', file(Buffer.from(`\ufeff${french.replaceAll(';', '\t')}`, 'utf16le'))],
  [
    'commas',
    file('PRIX,LIBELLE,REF\n"1,100.50",Unité intérieure,ftxp-20 n9\n3.1000,Câble équipé,0042'),
  ],
  ['FAB-DIS', file(workbook(), 'tarif.XLSX')],
])('%s gives the same rows', async (_form, picked) => {
  expect(readPrices(...(await read(picked)))).toMatchObject({
    rows: [
      { reference: 'ftxp-20 n9', priceHt: 110050 },
      { reference: '0042', label: 'Câble équipé', priceHt: 310 },
    ],
    rejected: [],
  });
});

test('a doubtful row is rejected with its number and reason, never guessed', async () => {
  const { rows, rejected } = readPrices(
    ...(await read(
      file('Ref,Prix\nA,1.250\nB,sur devis\nC,\n,4\nD,12,50\nE,1\ne,2\nF,5\nF,5\nG,-3\nTotal,9'),
    )),
  );
  expect(rows.map(({ reference }) => reference)).toEqual(['F']);
  expect(rejected.map(({ row, reason }) => `${row} ${reason}`)).toEqual([
    '2 ambiguous',
    '3 notPrice',
    '4 noPrice',
    '5 noReference',
    '6 shifted',
    '8 conflict',
    '11 notPrice',
    '12 total',
  ]);
});

test.each([
  [{ name: 'a.xlsx', size: 13e6, read: () => expect.unreachable() }, /too large/],
  [file(workbook().subarray(0, 900), 'a.xlsx'), /not a CSV or XLSX/],
  [file('%PDF-1.7', 'a.pdf'), /not a CSV or XLSX/],
  [file('Ref;Prix\nA;1\n"B;2\nC;3'), /row 3 is never closed/],
])('a bad file is refused by its cause', async (picked, reason) => {
  await expect(openPriceList(picked)).rejects.toThrow(reason);
});

test('an import is all or nothing, takes the discount, and updates on a second run', async () => {
  let failing = true;
  const { ctx } = await openDevice({
    beforeStatement(sql) {
      if (failing && sql.startsWith('insert into libraryItems')) throw new Error('disk is full');
    },
  });
  const preview = await previewPrices(ctx, ...(await read(file(french))));
  const price = async () => (await getCatalogue(ctx)).byId.get('FTXP20N9').price;
  await expect(importPrices(ctx, preview, '0')).rejects.toThrow('disk is full');
  expect(await price()).toEqual({ costHt: 32000, sellHt: 41600, indicative: true });
  failing = false;
  await importPrices(ctx, preview, '0');
  await importPrices(ctx, preview, '40');
  expect(await price()).toEqual({ costHt: 66030, sellHt: 85839, indicative: false });
  expect(await listItems(ctx, 'EQUIPE', 9)).toMatchObject([{ reference: '0042', costHt: 186 }]);
});

test('a tri-split is offered one outdoor kit and three wall kits, added up by item', async () => {
  const { ctx } = await openDevice();
  const lines = kitLines(
    await kitsFor(ctx, [
      { modelId: '3MXM52A8', qty: '1' },
      { modelId: 'FTXP20N9', qty: '3' },
    ]),
    '30',
  );
  expect(lines.filter(({ unit }) => unit === 'h')).toMatchObject([{ qty: '12', indicative: true }]);
  expect(lines.find(({ label }) => label.startsWith('Liaison')).qty).toBe('15');
});

test('the margin counts discounts, and leaves out lines with no cost', () => {
  expect(
    marginOf([line('100', { qty: '2', discountPct: '10', costHt: 6000 }), line('50')]),
  ).toEqual({ soldHt: 18000, marginHt: 6000, uncosted: 1 });
});
