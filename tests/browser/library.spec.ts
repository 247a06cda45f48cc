import { button, expect, field, marked, shown, tab, test } from './app';
import { onboard, pickSet, startJob } from './steps/job';

test('imported prices and an edited kit reach the quote, whose margin stays off the signature screen', async ({
  page,
}) => {
  await onboard(page);
  await button(page, 'Settings').click();
  await button(page, /^My prices/).click();
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Choose a file').click(),
  ]);
  const csv =
    'Réf;Désignation;Montant\r\nRXP20N9;Groupe;1 000,00\r\nFTXP20N9;Unité;500\r\nP-1;Pompe à condensats;100\r\nX;Autre;sur devis\r\n';
  await chooser.setFiles({
    name: 'tarif.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(csv, 'latin1'),
  });
  await expect(button(page, 'Import')).toBeDisabled();
  await button(page, /^Price before tax/).click();
  await button(page, '3. Montant').click();
  await tab(page, 'Rejected (1)').click();
  await expect(shown(page, 'not an amount in euros')).toBeVisible();
  await field(page, 'Supplier’s discount').fill('40');
  await button(page, 'Import').click();
  await expect(shown(page, 'Prices imported: 3')).toBeVisible();
  await button(page, 'Back').click();

  await button(page, 'Library and kits').click();
  await button(page, /^Main-d’œuvre de pose/).click();
  await field(page, 'Selling price').fill('50');
  await button(page, 'Save').click();
  await tab(page, 'Kits').click();
  await button(page, /^Pose d’une unité murale/).click();
  await button(page, 'Add an item').click();
  await button(page, /^Pompe à condensats/).click();
  await field(page, 'Pompe à condensats').fill('2');
  await button(page, 'Save').click();
  await expect(marked(page, 'sheet')).toHaveCount(0);

  await page.goto('/');
  await startJob(page);
  await tab(page, 'Equipment').click();
  await pickSet(page, 'Daikin', 'RXP20N9', ['FTXP20N9']);
  await button(page, 'Add to quote').click();
  await button(page, 'Add the installation').click();
  // 900 × 1.3 of equipment, 2 × 78 of pumps, 6 h at 50, and 470 of starter supplies and commissioning.
  await expect(marked(page, 'total-ht')).toHaveText('2096.00 €');
  await button(page, 'Margin').click();
  await expect(button(page, /^Margin.*306\.00/)).toBeVisible();
  await button(page, 'Sign').click();
  await button(page, 'Keep these prices').click();
  await expect(button(page, 'Confirm')).toBeVisible();
  await expect(shown(page, /Margin/)).toHaveCount(0);
});
