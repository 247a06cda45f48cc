import { readFile } from 'node:fs/promises';
import { fileAt } from '@/platform/filePicker.node';
import { createPorts } from '@/platform/ports.node';
import { stageRestore } from '@/services/backup/restore';
import { openContext } from '@/services/openContext';
import { id } from '../support/tour';
import { button, expect, field, marked, option, shown, tab, test } from './app';
import { restoreAtFirstLaunch } from './steps/backup';
import { addFreeLine, agree, confirmSignature, onboard, startJob, startQuote } from './steps/job';
import { chooseFiles, picture } from './steps/pictures';

const year = new Date().getFullYear();

test('a move to a new phone keeps everything, and numbering goes on after the jump', async ({
  page,
  browser,
  baseURL,
}, { outputDir }) => {
  await startQuote(page);
  await addFreeLine(page);
  await button(page, 'Sign').click();
  await confirmSignature(page);
  await page.goto('/');
  await button(page, /^Hélène Exemple/).click();
  await tab(page, 'Media').click();
  await chooseFiles(page, 'Library', await picture(page, 'jpeg', [800, 600]));
  await expect(marked(page, 'thumbnail')).toHaveCount(1);
  await button(page, 'Back').click();
  await button(page, '1 document issued since the last backup').click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Back up now').click(),
  ]);
  const path = `${outputDir}/${download.suggestedFilename()}`;
  await download.saveAs(path);
  await expect(shown(page, 'since the last backup')).toHaveCount(0);

  const ctx = await openContext(createPorts(outputDir));
  expect((await stageRestore(ctx, await fileAt(path), () => undefined)).incoming).toMatchObject({
    invoices: 1,
    media: 1,
  });
  await ctx.db.destroy();

  const phone = await (await browser.newContext({ baseURL })).newPage();
  await phone.goto('/');
  await chooseFiles(phone, 'Restore a backup', {
    name: 'cut.tar',
    mimeType: '',
    buffer: (await readFile(path)).subarray(0, 9000),
  });
  await expect(shown(phone, 'This backup is cut off')).toBeVisible();
  await agree(phone, 'Close');
  await chooseFiles(phone, 'Restore a backup', path);
  await option(phone, 'Yes').click();
  await field(phone, 'Number of the last one').fill(`f ${year} 3`);
  await button(phone, 'Replace my data').click();
  await expect(marked(phone, 'count-signed')).toHaveText('1');

  await phone.reload();
  await button(phone, /^Hélène Exemple/).click();
  await tab(phone, 'Media').click();
  await expect(marked(phone, 'thumbnail').locator('img')).toHaveJSProperty('naturalWidth', 360);
  await phone.goto('/settings');
  await expect(shown(phone, `F-${year}-0004`)).toBeVisible();
  await button(phone, 'Backup').click();
  await expect(shown(phone, `F-${year}-0002 – F-${year}-0003`)).toBeVisible();
  await phone.context().close();
});

test('a restore names what it replaces, and can be undone', async ({ page }) => {
  await onboard(page);
  await startJob(page, 'Marc Exemple');
  await page.goto('/backup');
  for (let round = 0; round < 3; round++) {
    await chooseFiles(page, 'Restore a backup', 'tests/formats/1/backup.tar');
    await expect(marked(page, 'comparison')).toContainText('Projects12');
    await option(page, 'No').click();
    await button(page, 'Replace my data').click();
    await expect(marked(page, 'count-signed')).toHaveText('1');
    await page.goto('/backup');
    await button(page, /^Undo the restore/).click();
    await agree(page, 'Undo the restore');
    await expect(button(page, /^Marc Exemple/)).toBeVisible();
    await button(page, 'Settings').click();
    await button(page, 'Backup').click();
  }
});

// A browser's SQLite has room for few files, and the second restore is the first to use every slot.
test('one restore can follow another', async ({ page }) => {
  await restoreAtFirstLaunch(page, 'tests/formats/1/backup.tar');
  for (let round = 0; round < 3; round++) {
    await page.goto('/backup');
    await chooseFiles(page, 'Restore a backup', 'tests/formats/1/backup.tar');
    await button(page, 'Replace my data').click();
    await expect(marked(page, 'count-signed')).toHaveText('1');
  }
});

test('a browser is asked to keep the data, and drops its copy of a backup some days later', async ({
  page,
}) => {
  await page.addInitScript(() => (navigator.storage.persist = async () => (window.asked = true)));
  await onboard(page);
  expect(await page.evaluate('asked')).toBe(true);
  await page.goto('/backup');
  await Promise.all([page.waitForEvent('download'), button(page, 'Back up now').click()]);
  const hasCopy = () =>
    page.evaluate(async () =>
      (await Array.fromAsync((await navigator.storage.getDirectory()).keys())).includes('outgoing'),
    );
  expect(await hasCopy()).toBe(true);
  await page.clock.setFixedTime(Date.now() + 4 * 86_400_000);
  await page.reload();
  await expect.poll(hasCopy).toBe(false);
});

test('one search finds customers, projects and documents', async ({ page }) => {
  await restoreAtFirstLaunch(page, 'tests/formats/1/backup.tar');
  await page.goto(`/forms/${id('forms', `kind = 'acceptance'`)}`);
  await button(page, 'Lift reservations').click();
  await expect(button(page, 'Sign')).toBeVisible();
  await page.goto('/');
  await button(page, 'Search').click();
  const search = field(page, 'Name, town, phone or number');
  await search.fill('HELENE villeurb');
  for (const name of [
    /^Hélène Exemple Villeurbanne/,
    /^Hélène Exemple Dépannage/,
    /^D-2027-0002/,
    /^F-2027-0001/,
    /^Acceptance report PV-2027-0001/,
  ])
    await expect(button(page, name)).toBeVisible();
  await expect(button(page, /^Intervention sheet/)).toHaveCount(0);
  await button(page, 'Show more').click();
  await expect(button(page, /^Intervention sheet FI-2027-0001/)).toBeVisible();
  await search.fill("%' or 1=1 zz");
  await expect(shown(page, 'Nothing found')).toBeVisible();
  await search.fill('f-2027-0002');
  await button(page, /^F-2027-0002/).click();
  await expect(page.getByRole('heading', { name: 'Credit note F-2027-0002' })).toBeVisible();
});

test('the example loads before onboarding, is marked, and goes again', async ({ page }) => {
  await page.goto('/');
  await button(page, 'Later').click();
  await button(page, 'Load an example project').click();
  await expect(shown(page, 'This is an example')).toBeVisible();
  await expect(marked(page, 'project-pending')).toHaveText(/^\d{4}\.\d\d/);
  await button(page, 'Back').click();
  await button(page, /^Client exemple.*Example$/).click();
  await button(page, 'Remove the example').click();
  await expect(button(page, 'Load an example project')).toBeVisible();
});
