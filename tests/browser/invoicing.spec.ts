import { readFile } from 'node:fs/promises';
import { unzipSync } from 'fflate';
import { button, expect, field, marked, option, shown, test } from './app';
import {
  addFreeLine,
  agree,
  chooseFromMenu,
  confirmSignature,
  downloadedText,
  drawSignature,
  startQuote,
} from './steps/job';

test('a 30 % deposit is signed, paid, balanced, partly credited and exported', async ({ page }) => {
  await startQuote(page);
  await button(page, 'Section').click();
  await field(page, 'Section').fill('Salon');
  await button(page, 'Add').click();
  await addFreeLine(page, { price: '1100' });
  await expect(button(page, /^Salon 1100\.00/)).toBeVisible();
  await button(page, /^VAT for this job/).click();
  await page.getByRole('checkbox', { name: /over two years/ }).click();
  await option(page, 'Maintenance or repair').click();
  await button(page, 'Done').click();
  await button(page, /^Discount, deposit/).click();
  await field(page, 'Overall discount before tax').fill('100');
  await field(page, 'Prime CEE').fill('50');
  await field(page, 'Deposit').fill('30');
  await button(page, 'Done').click();
  await expect(marked(page, 'deposit')).toHaveText('330.00 €');
  await expect(marked(page, 'left-to-pay')).toHaveText('1050.00 €');

  await button(page, /^Mandatory mentions missing/).click();
  await button(page, 'Consumer mediator').click();
  await expect(field(page, 'Consumer mediator')).toBeFocused();
  await field(page, 'Consumer mediator').fill('Médiation Exemple');
  await button(page, /^Your signature/).click();
  await drawSignature(page);
  await button(page, 'Done').click();
  await button(page, 'Save').click();

  await button(page, 'Sign').click();
  await button(page, 'Read the whole quote').click();
  await expect(page.getByRole('img', { name: 'Page 2' })).toBeAttached();
  await button(page, 'Close').click();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(0);
  await confirmSignature(page);
  await expect(shown(page, /^Deposit invoice$/i)).toBeVisible();
  expect(await downloadedText(page, 'Send the signed quote')).toMatch(
    /Sous-total 1 100,00.*Médiation Exemple.*RÉTRACTATION.*SHA-256/,
  );
  await button(page, 'Mark paid').click();
  await button(page, 'Save').click();
  await agree(page, 'Record it anyway');
  expect(await downloadedText(page, /^Payment .*Receipt/)).toMatch(
    /Reçu de paiement n° 1.*330,00 €/,
  );
  await button(page, 'Issue the balance invoice').click();
  await agree(page, 'Issue the balance invoice');
  await expect(marked(page, 'due')).toHaveText('770.00 €');
  await chooseFromMenu(page, 'Credit a part');
  await field(page, /^Amount before tax/).fill('100');
  await button(page, 'Issue the credit note').click();
  await expect(marked(page, 'total-ttc')).toHaveText('110.00 €');

  await page.goto('/settings');
  await button(page, 'For the accountant').click();
  await button(page, 'Check the journal').click();
  await expect(shown(page, 'The chain is intact')).toBeVisible();
  const [archive] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Export').click(),
  ]);
  expect(Object.keys(unzipSync(await readFile(await archive.path())))).toHaveLength(5);
});

test('an invoice is corrected, chased with its certificate kept, then withdrawn', async ({
  page,
}) => {
  await startQuote(page);
  await addFreeLine(page);
  await button(page, /^Mandatory mentions missing/).click();
  await button(page, 'Insurer').click();
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, /^Ten-year insurance/).click(),
  ]);
  await chooser.setFiles({
    name: 'a.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('%PDF-1.4'),
  });
  await expect(shown(page, 'Sent beside each document')).toBeVisible();
  await button(page, 'Save').click();
  await button(page, 'Sign').click();
  await confirmSignature(page);
  const downloads: string[] = [];
  page.on('download', (download) => downloads.push(download.suggestedFilename()));
  await button(page, 'Download PDF').click();
  await expect.poll(() => downloads).toContain('attestation-assurance.pdf');

  await chooseFromMenu(page, 'Correct');
  await agree(page, 'Correct');
  await marked(page, 'line').getByRole('button').click();
  await field(page, 'Unit price before tax').fill('800');
  await button(page, 'Done').click();
  await button(page, 'Issue the invoice').click();
  await agree(page, 'Issue the invoice');
  await expect(marked(page, 'due')).toHaveText('960.00 €');
  await chooseFromMenu(page, 'Open the quote');
  await expect(page.getByRole('heading', { name: /^Quote D-/ })).toBeVisible();
  const quote = page.url();

  await page.evaluate(() =>
    localStorage.setItem(
      'licence',
      localStorage.licence.replace('"lifetimeOwned":false', '"lifetimeOwned":true'),
    ),
  );
  await page.clock.setSystemTime(Date.now() + 70 * 86_400_000);
  await page.goto('/');
  await button(page, 'Send a reminder').click();
  await expect.poll(() => downloads).toContain('message.txt');
  await page.goto(quote);
  await chooseFromMenu(page, 'Record a withdrawal');
  await agree(page, 'Record a withdrawal');
  await expect(shown(page, 'The customer withdrew')).toBeVisible();
  await expect(button(page, /Cancelled/)).toHaveCount(2);

  await page.goto(quote);
  await chooseFromMenu(page, 'Open the project');
  await page.getByRole('tab', { name: 'Documents' }).click();
  await button(page, 'New invoice').click();
  await addFreeLine(page, { price: '50' });
  await button(page, 'Issue the invoice').click();
  await agree(page, 'Issue the invoice');
  await expect(marked(page, 'due')).toHaveText('60.00 €');
});
