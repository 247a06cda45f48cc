import { create } from '@cantoo/fontkit';
import { expect, test } from 'vitest';
import { openDevice } from '@tests/support/device';
import { pdfPages, pdfText, readPdf } from '@tests/support/pdfText';
import { line } from '@tests/support/records';
import { seedSigned } from '@tests/support/signed';
import { fonts } from '@/platform/fonts.node';
import { getInvoicePdf } from '@/services/invoices/invoices';
import { coverCharacters, MAIN_FONTS } from './fonts';
import { render } from './render';
import { cells } from './style';

async function invoice(lines, customer = {}) {
  const { ctx } = await openDevice();
  return getInvoicePdf(ctx, (await seedSigned(ctx, { lines }, customer)).invoiceId);
}

async function expectTidyPages(bytes) {
  for (const { size, pieces } of await readPdf(bytes)) {
    expect(size).toEqual([595, 842]);
    const inked = pieces.filter(({ str }) => str.trim());
    const overlaps = (a, b) =>
      a !== b && Math.abs(a.y - b.y) < 6 && a.x + 1 < b.x + b.width && b.x + 1 < a.x + a.width;
    expect(inked.filter((a) => a.x + a.width > 557 || inked.some((b) => overlaps(a, b)))).toEqual(
      [],
    );
    expect(inked.filter(({ y }) => y > 58)).not.toEqual([]);
  }
}

test('a description of 90 lines prints each once, in order, with the totals once', async () => {
  const rows = Array.from({ length: 90 }, (_, index) => `Détail ${index + 1};`);
  const { bytes } = await invoice([
    line('10', { label: rows.join('\n') }),
    line('5', { label: 'X'.repeat(300) }),
  ]);
  const words = await pdfText(bytes);
  expect(words.match(/Détail \d+;/g)).toEqual(rows);
  expect(words.match(/Total TTC/g)).toHaveLength(1);
  await expectTidyPages(bytes);
});

test('200 lines repeat the table header, and every page has its number', async () => {
  const { bytes } = await invoice(
    Array.from({ length: 200 }, (_, index) => line('12.5', { label: `Article ${index};` })),
  );
  const pages = await pdfPages(bytes);
  expect(pages.join(' ').match(/Article \d+;/g)).toHaveLength(200);
  pages.forEach((page, index) => {
    expect(page).toContain(`Page ${index + 1} / ${pages.length}`);
    expect(page.includes('Désignation')).toBe(page.includes('Article'));
  });
  await expectTidyPages(bytes);
});

test('a total of 12 345,67 € stays in one piece', async () => {
  const [{ pieces }] = await readPdf((await invoice([line('10288.06')])).bytes);
  expect(pieces.map(({ str }) => str.replace(/\s/g, ' '))).toContain('12 345,67 €');
});

test('awkward characters print as typed, and one that no font has breaks nothing', async () => {
  const { bytes, name } = await invoice(
    [line('1', { label: '1/4" & 3/8" <5 m\nΔT ≈ ≤ cœur 🙂 漢' })],
    {
      name: '../Zoé: "A/B" $&',
    },
  );
  expect(await pdfText(bytes)).toContain('1/4" & 3/8" <5 m ΔT ≈ ≤ cœur 🙂 ?');
  expect(name).toBe('facture-F-2027-0001-zoe-a-b.pdf');
});

test('every character that is left to the main fonts is in them', async () => {
  const nodes = Array.from({ length: 0x2100 }, (_, code) => ({ text: String.fromCodePoint(code) }));
  await coverCharacters(nodes, fonts.load);
  const kept = nodes.filter(({ text }) => typeof text === 'string' && text !== '\n');
  for (const name of MAIN_FONTS) {
    const face = create(await fonts.load(name));
    expect(kept.filter(({ text }) => !face.hasGlyphForCodePoint(text.codePointAt(0)))).toEqual([]);
  }
});

test('the certification prints with a reduced rate only, and penalties for a business only', async () => {
  const consumer = await pdfText((await invoice([line('100', { vatRate: '5.5' })])).bytes);
  const business = await pdfText((await invoice([line('100')], { type: 'company' })).bytes);
  expect([/rénovation énergétique/.test(consumer), /40 €/.test(consumer)]).toEqual([true, false]);
  expect([/certifie/.test(business), /40 €/.test(business)]).toEqual([false, true]);
});

test('a box that ends at the foot of a page leaves no blank page after it', async () => {
  for (let top = 700; top < 730; top += 4) {
    const part = () => [{ text: 'Haut', margin: [0, 0, 0, top] }, { stack: [cells(['Cadre'])] }];
    const content = [...part(), { stack: part(), pageBreak: 'before' }];
    await expectTidyPages(await render({ title: 'Essai', footer: '', content }, fonts.load));
  }
});
