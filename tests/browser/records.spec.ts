import UPNG from '@pdf-lib/upng';
import { button, expect, field, marked, option, shown, tab, test } from './app';
import {
  addFreeLine,
  agree,
  chooseFromMenu,
  downloadedText,
  onboard,
  pickSet,
  startJob,
  startQuote,
} from './steps/job';

test('a quote is reordered, saves itself, and goes through every status', async ({ page }) => {
  await startQuote(page);
  await addFreeLine(page, { label: 'Premier', price: '10' });
  await addFreeLine(page, { label: 'Second', price: '20' });
  await chooseFromMenu(page, 'Reorder the lines');
  await button(page, 'Move down').first().click();
  await button(page, 'Done').click();
  await button(page, /^Premier/).click();
  await button(page, 'Delete').click();
  await expect(marked(page, 'total-ht')).toHaveText('20.00 €');
  await button(page, 'Undo').click();
  await button(page, 'Free line').click();
  await field(page, 'Description').fill('Pas fini');
  await button(page, 'Close').click();
  expect(await downloadedText(page, 'Send')).toMatch(/Second.*Premier/);
  await page.reload();
  await button(page, 'Free line').click();
  await expect(field(page, 'Description')).toHaveValue('Pas fini');
  await button(page, 'Close').click();
  await button(page, /^Valid until/).click();
  await field(page, 'Date').fill('1/1/20');
  await field(page, 'Valid until').fill('31.01.2020');
  await button(page, 'Done').click();
  for (const badge of ['Revision 2', 'Sent', 'Expired'])
    await expect(shown(page, new RegExp(`^${badge}$`))).toBeVisible();
  await chooseFromMenu(page, 'Refuse');
  await agree(page, 'Refuse');
  await button(page, 'Duplicate').click();
  await expect(page.getByRole('heading', { name: /^Quote D-\d{4}-0002/ })).toBeVisible();
  await chooseFromMenu(page, 'Delete');
  await agree(page, 'Delete');
  await expect(shown(page, /^Refused$/)).toBeVisible();
});

test('customers and projects are found, edited, closed and deleted @both', async ({ page }) => {
  await onboard(page);
  await button(page, 'Customers').click();
  await button(page, 'Add').click();
  await button(page, 'Import from the address book').click();
  await agree(page, 'Close');
  await field(page, 'Name').fill('Zoé L’Étang');
  await field(page, 'Phone').fill('06 39 98 00 00');
  await button(page, 'Save').click();
  await expect(button(page, /^06 39 98 00 00 Call/)).toBeVisible();
  await button(page, 'Edit').click();
  await field(page, 'Town').fill('Sète');
  await button(page, 'Save').click();
  await button(page, 'New project').click();
  await button(page, 'Create the job').click();
  await tab(page, 'Overview').click();
  await chooseFromMenu(page, 'Close the project');
  await button(page, 'Reopen the project').click();
  await expect(shown(page, /^Survey$/)).toBeVisible();
  await page.goto('/projects');
  await field(page, 'Customer, town or title').fill('SETE');
  await button(page, /^Zoé/).click();
  await chooseFromMenu(page, 'Delete');
  await agree(page, 'Delete');
  await expect(shown(page, 'No projects here')).toBeVisible();
  await tab(page, 'Customers').click();
  await field(page, 'Name, town or phone').fill('etang zoe');
  await button(page, /^Zoé/).click();
  await button(page, 'Delete').click();
  await agree(page, 'Delete');
  await expect(shown(page, 'No customer matches')).toBeVisible();
});

test('the profile checks its numbers and flattens a logo; settings hold after a reload', async ({
  page,
  context,
}) => {
  await onboard(page);
  await button(page, 'Settings').click();
  await button(page, /^Company profile/).click();
  await field(page, 'SIREN or SIRET').fill('123456783');
  await button(page, 'Save').click();
  await expect(shown(page, 'fails its check digit')).toBeVisible();
  await field(page, 'SIREN or SIRET').fill('123456782');
  const transparent = Buffer.from(
    (UPNG.default ?? UPNG).encode([new ArrayBuffer(1200 * 300 * 4)], 1200, 300, 0),
  );
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Choose a picture').click(),
  ]);
  await chooser.setFiles({ name: 'logo.png', mimeType: 'image/png', buffer: transparent });
  const logo = await page.locator('img[src^="data:image/jpeg"]').evaluate(async (image) => {
    await image.decode();
    const paint = new OffscreenCanvas(1, 1).getContext('2d');
    paint.drawImage(image, 0, 0);
    return [image.naturalWidth, paint.getImageData(0, 0, 1, 1).data[0]];
  });
  expect(logo).toEqual([600, 255]);
  await button(page, 'Save').click();
  await button(page, /^Next invoice/).click();
  await field(page, 'Starting number').fill('43');
  await button(page, 'Save').click();
  await option(page, 'Dark').click();
  await expect(option(page, 'Dark')).toBeChecked();
  await option(page, 'Français').click();
  await expect(option(page, 'Sombre')).toBeChecked();
  await page.reload();
  await expect(button(page, /^Prochaine facture F-\d{4}-0043/)).toBeVisible();
  const second = await context.newPage();
  await second.goto('/');
  await expect(shown(second, 'already open in another tab')).toBeVisible();
});

test('an amber multi is confirmed or completed, and a missing model is added from the selector', async ({
  page,
}) => {
  await onboard(page);
  await startJob(page);
  await tab(page, 'Equipment').click();
  await pickSet(page, 'Mitsubishi Heavy', 'SCM40ZS-W', []);
  for (const first of [true, false]) {
    await button(page, 'Add an indoor unit').click();
    if (first) {
      await button(page, 'Add a missing model').click();
      await field(page, 'Reference').fill('MINE-20');
      await field(page, 'Purchase cost').fill('100');
      await field(page, 'Capacity index').fill('20');
      await button(page, 'Save').click();
    } else {
      await marked(page, 'sheet').getByRole('searchbox').fill('mine');
      await marked(page, 'sheet')
        .getByRole('button', { name: /^MINE-20/ })
        .click();
    }
    await expect(marked(page, 'sheet')).toHaveCount(0);
  }
  await expect(marked(page, 'verdict')).toContainText('To be verified');
  await expect(button(page, 'Add to quote')).toBeDisabled();
  await page.getByRole('checkbox', { name: /I have checked/ }).click();
  await expect(button(page, 'Add to quote')).toBeEnabled();
  await button(page, 'Enter it from the manual').click();
  await page.getByRole('checkbox', { name: /^MINE-20/ }).click();
  await button(page, 'Save').click();
  await expect(marked(page, 'verdict')).toContainText(/%Compatible/);

  const selector = page.url();
  await page.goto('/catalogue');
  await page.getByRole('searchbox').fill('mine');
  await button(page, /^MINE-20/).click();
  await button(page, 'Delete').click();
  await agree(page, 'Delete');
  await expect(page.getByRole('searchbox')).toHaveValue('mine');
  await expect(button(page, /^MINE-20/)).toHaveCount(0);
  await page.goto(selector);
  await expect(shown(page, 'MINE-20')).toBeVisible();
});

test('a fault code is found however it is typed, and its checklist goes to a project', async ({
  page,
}) => {
  await onboard(page);
  await startJob(page);
  await page.goto('/troubleshooting');
  await field(page, 'Error code or symptom').fill('fuite eau');
  await expect(button(page, 'Fuite d’eau à l’unité intérieure')).toBeVisible();
  await field(page, 'Error code or symptom').fill('U 4');
  await button(page, /^U4 .*Daikin/)
    .first()
    .click();
  await page.getByRole('checkbox', { name: /^1\. Couper/ }).click();
  await button(page, 'Save to a project').click();
  await button(page, /^Hélène/).click();
  await expect(shown(page, 'Saved to the history')).toBeVisible();
  await page.goto('/');
  await button(page, /^Hélène/).click();
  await tab(page, 'History').click();
  await expect(shown(page, /Troubleshooting: Daikin U4[^]*Couper/)).toBeVisible();
});
