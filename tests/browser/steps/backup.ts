import type { Page } from '@playwright/test';
import { button, expect, marked, option } from '../app';
import { chooseFiles } from './pictures';

/** From a first launch to Home, in either language. */
export async function restoreAtFirstLaunch(page: Page, path: string, timeout?: number) {
  await page.goto('/');
  await chooseFiles(page, /^(Restore a backup|Restaurer une sauvegarde)$/, path);
  await option(page, /^(No|Non)$/).click({ timeout });
  await button(page, /^(Replace my data|Remplacer mes données)$/).click();
  await expect(marked(page, 'count-signed')).toBeVisible({ timeout });
}
