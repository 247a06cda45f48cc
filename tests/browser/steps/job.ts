import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { pdfText } from '../../support/pdfText';
import { button, expect, field, marked, option, tab } from '../app';

async function fill(page: Page, values: Record<string, string>) {
  for (const [name, value] of Object.entries(values)) await field(page, name).fill(value);
}

/** From a first launch to Home. */
export async function onboard(page: Page) {
  await page.goto('/');
  await fill(page, {
    'Company name': 'Clim Exemple',
    'SIREN or SIRET': '123 456 782 00010',
    'Street address': '4 rue des Artisans',
    Postcode: '69007',
    Town: 'Lyon',
    'VAT number': 'FR11123456782',
  });
  await button(page, 'Start').click();
  await expect(button(page, 'New job')).toBeVisible();
}

/** From Home to the new project's rooms. */
export async function startJob(page: Page, name = 'Hélène Exemple') {
  await button(page, 'New job').click();
  await fill(page, {
    Name: name,
    'Street address': '12 allée des Tilleuls',
    Postcode: '69100',
    Town: 'Villeurbanne',
    'Outdoor temperature': '-5',
  });
  await button(page, 'Create the job').click();
  await expect(button(page, 'Living room')).toBeVisible();
}

/** From a first launch to an empty quote. */
export async function startQuote(page: Page) {
  await onboard(page);
  await startJob(page);
  await tab(page, 'Documents').last().click();
  await button(page, 'New quote').click();
}

export async function addFreeLine(
  page: Page,
  { label = 'Prestation', qty = '1', price = '1000', discount = '', vat = '20' } = {},
) {
  await button(page, 'Free line').click();
  await fill(page, {
    Description: label,
    Quantity: qty,
    'Unit price before tax': price,
    Discount: discount,
  });
  await option(page, new RegExp(`^${vat}\\s%`)).click();
  await button(page, 'Add').click();
  await expect(marked(page, 'sheet')).toHaveCount(0);
}

/** In an open model picker. */
export async function pickModel(page: Page, reference: string) {
  const sheet = marked(page, 'sheet');
  await sheet.getByRole('searchbox').fill(reference);
  await sheet.getByRole('button', { name: new RegExp(`^${reference}`) }).click();
  await expect(sheet).toHaveCount(0);
}

/** From the Equipment tab. */
export async function pickSet(page: Page, brand: string, outdoor: string, indoor: string[]) {
  await button(page, new RegExp(`^${brand} \\d+ models`)).click();
  await pickModel(page, outdoor);
  for (const reference of indoor) {
    await button(page, 'Add an indoor unit').click();
    await pickModel(page, reference);
  }
}

/** With real touch events. */
export async function drawSignature(page: Page) {
  const pad = page.getByRole('img', { name: 'Signature' });
  await pad.hover();
  const { x, y } = (await pad.boundingBox())!;
  const browser = await page.context().newCDPSession(page);
  for (let step = 0; step < 24; step++) {
    const point = { x: x + 40 + step * 10 + 18 * Math.cos(step), y: y + 75 + 40 * Math.sin(step) };
    await browser.send('Input.dispatchTouchEvent', {
      type: step ? 'touchMove' : 'touchStart',
      touchPoints: [point],
    });
  }
  await browser.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

export async function confirmSignature(page: Page) {
  await drawSignature(page);
  for (const box of await page
    .getByRole('checkbox', { checked: false })
    .all()
    .then((boxes) => boxes.reverse()))
    await box.click();
  await button(page, 'Confirm').dblclick();
  await expect(page.getByRole('heading', { name: /^Invoice F-/ })).toBeVisible();
}

export async function chooseFromMenu(page: Page, item: string) {
  await button(page, 'More actions').click();
  await marked(page, 'sheet').getByRole('button', { name: item }).click();
}

export async function agree(page: Page, verb: string) {
  await marked(page, 'dialog').getByRole('button', { name: verb }).click();
}

export async function downloadedText(page: Page, buttonName: string | RegExp) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, buttonName).click(),
  ]);
  return pdfText(await readFile(await download.path()));
}
