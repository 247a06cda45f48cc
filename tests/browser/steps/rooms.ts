import type { Page } from '@playwright/test';
import { button, expect, field, marked } from '../app';

/** From the Rooms tab. `kind` is a chip's name, such as "Living room" or "Bedroom". */
export async function addRoom(page: Page, kind: string, areaM2: string | number): Promise<void> {
  await button(page, kind).click();
  await field(page, 'Area').fill(String(areaM2));
  await button(page, 'Save').click();
  await expect(marked(page, 'sheet')).toHaveCount(0);
}
