import { test as base, expect, type Page } from '@playwright/test';
import { serveApp } from '../../tools/serveApp';

/** Each worker serves the production web build. A page that throws fails its test. */
export const test = base.extend<object, { appUrl: string }>({
  appUrl: [
    async ({}, provide) => {
      const { url, server } = await serveApp('dist/web', 0);
      await provide(url);
      server.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ appUrl }, provide) => provide(appUrl),
  page: async ({ page }, provide) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.message));
    await provide(page);
    expect(errors).toEqual([]);
  },
});

export { expect };

// Screens behind the front one stay in the page, so each of these looks at what is visible only.
const visible = { visible: true };

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
export const field = (page: Page, name: string | RegExp) =>
  page
    .getByRole('textbox', { name, exact: true })
    .or(page.getByRole('searchbox', { name, exact: true }));
export const tab = (page: Page, name: string | RegExp) =>
  page.getByRole('tab', { name, exact: true });
export const option = (page: Page, name: string | RegExp) =>
  page.getByRole('radio', { name, exact: true });
export const shown = (page: Page, words: string | RegExp) =>
  page.getByText(words).filter(visible).first();
export const marked = (page: Page, id: string) => page.getByTestId(id).filter(visible);
