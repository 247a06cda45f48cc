import type { Locator, Page } from '@playwright/test';
import { button, expect, field, marked } from '../app';
import { drawSignature } from './job';

/**
 * From Home: a new customer, three rooms, a proposed tri-split with its installation, a signature at home
 * and the invoice. Returns the taps, counting the signature and each move into a field.
 */
export async function referenceJob(page: Page): Promise<number> {
  let taps = 0;
  async function tap(target: Locator): Promise<void> {
    taps++;
    await target.click();
  }
  async function type(name: string, value: string): Promise<void> {
    const box = field(page, name);
    if (!(await box.evaluate((element) => element === document.activeElement))) await tap(box);
    await box.fill(value);
  }

  await tap(button(page, 'New job'));
  for (const [name, value] of Object.entries({
    Name: 'Hélène Exemple',
    'Street address': '12 allée des Tilleuls',
    Postcode: '69100',
    Town: 'Villeurbanne',
  }))
    await type(name, value);
  await tap(button(page, 'Create the job'));
  for (const [room, area] of Object.entries({ 'Living room': '28', Bedroom: '12', Office: '10' })) {
    await tap(button(page, room));
    await type('Area', area);
    await tap(button(page, 'Save'));
    await expect(marked(page, 'sheet')).toHaveCount(0);
  }
  await tap(button(page, 'Choose equipment'));
  await tap(button(page, 'Adopt').first());
  await tap(button(page, 'Add to quote'));
  await tap(button(page, 'Add the installation'));
  await tap(button(page, 'Sign'));
  await tap(button(page, 'Keep these prices'));
  await expect(button(page, 'Confirm')).toBeVisible();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(0);
  for (const consent of await page.getByRole('checkbox').filter({ hasNotText: 'Facultatif' }).all())
    await tap(consent);
  taps++;
  await drawSignature(page);
  await tap(button(page, 'Confirm'));
  await expect(page.getByRole('heading', { name: /^Invoice F-/ })).toBeVisible();
  return taps;
}
