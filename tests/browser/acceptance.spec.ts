import { rmSync } from 'node:fs';
import { serveApp } from '../../tools/serveApp';
import { publishLater } from '../support/published';
import { button, expect, field, marked, shown, tab, test } from './app';
import {
  addFreeLine,
  confirmSignature,
  onboard,
  pickModel,
  pickSet,
  startJob,
  startQuote,
  chooseFromMenu,
} from './steps/job';

const year = new Date().getFullYear();

test('acceptance 1: a fresh install has no customers and 14 trial days', async ({ page }) => {
  await page.goto('/');
  await button(page, 'Later').click();
  await expect(shown(page, '14 trial days left')).toBeVisible();
  await button(page, 'Customers').click();
  await expect(shown(page, 'No customers yet')).toBeVisible();
  await expect(button(page, 'Add')).toBeVisible();
});

test('acceptance 2: classic heat loss', async ({ page }) => {
  await onboard(page);
  await startJob(page);
  await button(page, 'Living room').click();
  for (const [name, value] of Object.entries({
    Area: '20',
    Height: '2.5',
    Coefficient: '1.0',
    'Indoor temperature': '20',
  }))
    await field(page, name).fill(value);
  await button(page, 'Save').click();
  await expect(marked(page, 'room')).toContainText('1250 W');
  await expect(marked(page, 'total-loss')).toHaveText('1250 W');
});

test.describe('with a test catalogue on the server', () => {
  test.use({
    baseURL: async ({}, provide) => {
      const folder = publishLater();
      const { url, server } = await serveApp('dist/web', 0, folder);
      await provide(url);
      server.close();
      rmSync(folder, { recursive: true });
    },
  });

  test('acceptance 3: 150 % on a 130 % unit is red and cannot be quoted', async ({ page }) => {
    await onboard(page);
    await button(page, 'Catalogue').click();
    await button(page, 'Check for updates').click();
    await expect(shown(page, 'Catalogue updated.')).toBeVisible();
    await tab(page, 'Home').click();
    await startJob(page);
    await tab(page, 'Equipment').click();
    await pickSet(page, 'Testco', 'T-M50', ['T-W25', 'T-W25']);
    await expect(marked(page, 'verdict')).toContainText(/100\s%Compatible/);
    await button(page, 'Add an indoor unit').click();
    await pickModel(page, 'T-W25');
    await expect(marked(page, 'verdict')).toContainText(/150\s%Incompatible/);
    await expect(button(page, 'Add to quote')).toBeDisabled();
  });

  test('acceptance 11: checking for updates offline changes nothing', async ({ page, context }) => {
    await page.goto('/catalogue');
    const version = await marked(page, 'catalogue-version').textContent();
    await context.setOffline(true);
    await button(page, 'Check for updates').click();
    await expect(shown(page, 'Catalogue unchanged: you are offline')).toBeVisible();
    await expect(marked(page, 'catalogue-version')).toHaveText(version);
  });
});

test('acceptance 4: a fourth indoor unit without Pro opens the paywall', async ({ page }) => {
  await onboard(page);
  await startJob(page);
  await tab(page, 'Equipment').click();
  await pickSet(page, 'Daikin', '3MXM68A8', ['FTXM20A', 'FTXM20A', 'FTXM20A']);
  await button(page, 'Add an indoor unit').click();
  await expect(shown(page, 'The fourth and fifth indoor units come with Pro.')).toBeVisible();

  await button(page, /^Buy for/).click();
  await button(page, /^Subscribe for/).click();
  await button(page, 'Add an indoor unit').click();
  await pickModel(page, 'FTXM20A');
  await expect(marked(page, 'verdict')).toContainText('Incompatible');
});

test('acceptance 5: without the one-time purchase Pro is disabled, with the reason', async ({
  page,
}) => {
  await page.goto('/');
  await button(page, 'Later').click();
  await button(page, '14 trial days left').click();
  await expect(button(page, /^Buy for/)).toBeEnabled();
  await expect(button(page, /^Subscribe/)).toBeDisabled();
  await expect(shown(page, 'Pro needs the one-time purchase first.')).toBeVisible();
  await expect(shown(page, 'this one is simulated')).toBeVisible();
});

test('acceptance 6: quote totals', async ({ page }) => {
  await startQuote(page);
  await addFreeLine(page, { qty: '2', price: '1000', discount: '10', vat: '10' });
  await expect(marked(page, 'total-ht')).toHaveText('1800.00 €');
  await expect(marked(page, 'total-vat')).toHaveText('180.00 €');
  await expect(marked(page, 'total-ttc')).toHaveText('1980.00 €');
});

test('acceptance 7: a price edit stays on the line', async ({ page }) => {
  await startQuote(page);
  await button(page, 'Catalogue').click();
  await pickModel(page, 'FTXP20N9');
  await expect(marked(page, 'total-ht')).toHaveText('416.00 €');
  await marked(page, 'line').click();
  await field(page, 'Unit price before tax').fill('999,5');
  await button(page, 'Done').click();
  await expect(marked(page, 'total-ht')).toHaveText('999.50 €');
  await chooseFromMenu(page, 'Open the project');
  await expect(marked(page, 'project-pending')).toHaveText('1199.40 €');
  await page.goto('/catalogue');
  await field(page, 'Reference, brand or range').fill('xp-20 n');
  await button(page, /^FTXP20N9/).click();
  await expect(marked(page, 'model-price')).toHaveText('≈ 416.00 €');
});

test('acceptance 8: signing a draft locks it and issues the first invoice', async ({ page }) => {
  await startQuote(page);
  await addFreeLine(page);
  await button(page, 'Sign').click();
  await expect(button(page, 'Confirm')).toBeDisabled();
  await field(page, 'Signer’s name').fill('H. Exemple');
  await confirmSignature(page);
  await expect(page.getByRole('heading', { name: `Invoice F-${year}-0001` })).toBeVisible();
  await button(page, 'Back').click();
  await expect(shown(page, /^Signed$/)).toBeVisible();
  await expect(shown(page, 'Signed by H. Exemple')).toBeVisible();
  await expect(button(page, 'Free line')).toHaveCount(0);
  await expect(marked(page, 'line').getByRole('button')).toHaveCount(0);
  await expect(button(page, /^F-\d{4}-/)).toHaveCount(1);
});

test('acceptance 12: on day 15 a quote is viewable, and editing opens the paywall', async ({
  page,
}) => {
  await startQuote(page);
  await addFreeLine(page);
  const quote = page.url();
  await chooseFromMenu(page, 'Open the project');
  await expect(marked(page, 'project-pending')).toHaveText('1200.00 €');
  await page.clock.setSystemTime(Date.now() + 15 * 86_400_000);
  await page.goto(quote);
  await expect(marked(page, 'total-ttc')).toHaveText('1200.00 €');
  await button(page, 'Edit').click();
  await expect(shown(page, 'The trial has ended. Creating')).toBeVisible();

  await button(page, /^Buy for/).click();
  await expect(button(page, 'Free line')).toBeVisible();
});
