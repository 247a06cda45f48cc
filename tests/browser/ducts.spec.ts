import { id } from '../support/tour';
import { button, expect, field, marked, option, shown, tab, test } from './app';
import { audit } from './steps/audit';
import { restoreAtFirstLaunch } from './steps/backup';
import { agree, chooseFromMenu, downloadedText, onboard, pickSet, startJob } from './steps/job';
import { chooseFiles, picture } from './steps/pictures';
import { addRoom } from './steps/rooms';
import { fingersOn } from './steps/touch';

async function edit(page, values) {
  for (const [name, value] of Object.entries(values)) await field(page, name).fill(value);
  await button(page, 'Done').click();
  await expect(marked(page, 'sheet')).toHaveCount(0);
}

async function startOnGrid(page) {
  await onboard(page);
  await startJob(page);
  await tab(page, 'Ducting').click();
  await button(page, 'Start on a grid').click();
  await button(page, /^Critical path/).click();
  await edit(page, { 'Available pressure': '40', 'Unit’s airflow': '200' });
}

test('acceptance 10: 55 Pa on a 40 Pa unit is refused, and the section is highlighted', async ({
  page,
}) => {
  await startOnGrid(page);
  const finger = await fingersOn(page, 'Drawing');
  await finger.tap(60, 80);
  await option(page, 'Junction').click();
  await finger.tap(280, 80);
  await option(page, 'Supply').click();
  await finger.tap(280, 320);
  await option(page, 'Select').click();
  // Ø160 at 200 m³/h loses 0.98 Pa/m: 35 Pa fixed, 14.7 over 15 m, and 5.3 for ζ 1.15.
  await finger.tap(110, 80);
  await edit(page, { Length: '5' });
  await finger.tap(280, 130);
  await edit(page, { Length: '10', 'Extra ζ': '1,15' });
  await expect(marked(page, 'critical-path')).toHaveText('55 / 40 Pa');

  await button(page, 'Validate network').click();
  await expect(shown(page, 'The network cannot be validated yet')).toBeVisible();
  await button(page, /^T2 · The critical path needs more pressure/).click();
  await expect(field(page, 'Length')).toHaveValue('10');
  await button(page, 'Done').click();
  await expect(page.getByTestId('duct-error')).toHaveCount(2);
  await expect(shown(page, '! T2 Ø160')).toBeVisible();

  await button(page, 'Size for me').click();
  await expect(page.getByTestId('duct-critical')).toHaveCount(2);
  await button(page, 'Validate network').click();
  await expect(shown(page, /^Validated$/)).toBeVisible();
  await button(page, 'Undo the change').click();
  await expect(button(page, 'Validate network')).toBeVisible();
});

test('a network on a scaled plan goes to the quote and to a PDF @both', async ({ page }) => {
  await onboard(page);
  await startJob(page);
  await addRoom(page, 'Living room', 36);
  await addRoom(page, 'Bedroom', 12);
  await tab(page, 'Equipment').click();
  await pickSet(page, 'Daikin', '3MXM52A8', ['FBA35A9']);
  await button(page, 'Back').click();
  await tab(page, 'Ducting').click();
  await chooseFiles(page, 'Import a plan', await picture(page, 'png', [900, 1100]));
  await expect(marked(page, 'plan')).toBeVisible();

  const finger = await fingersOn(page, 'Drawing');
  await finger.tap(60, 60);
  await finger.tap(260, 60);
  await edit(page, { 'Real length between the two points': '8' });
  // The grilles take the rooms in turn, and fall in line with the unit.
  for (const [x, y] of [
    [160, 200],
    [167, 75],
    [60, 193],
  ])
    await finger.tap(x, y);
  await option(page, 'Return').click();
  await finger.tap(160, 320);
  await expect(shown(page, '675 m³/h')).toBeVisible();
  await expect(shown(page, '225 m³/h')).toBeVisible();

  await button(page, 'Size for me').click();
  await expect(shown(page, 'No standard sizes fit the available pressure')).toBeVisible();
  await agree(page, 'Cancel');
  await button(page, /^Critical path/).click();
  await field(page, 'Available pressure').fill('500');
  await button(page, 'Done').click();
  await expect(shown(page, 'above the unit’s maximum')).toBeVisible();
  await edit(page, { 'Available pressure': '30' });
  await button(page, 'Size for me').click();
  await agree(page, 'Raise it to 50');
  await expect(marked(page, 'critical-path')).toContainText('/ 50 Pa');
  await button(page, 'Validate network').click();

  await button(page, 'Preview PDF').click();
  expect(await downloadedText(page, 'Download PDF')).toMatch(
    /FBA35A9.*T1.*Ø315 5 675.*T2.*Ø200 4 225.*T3.*900/,
  );
  await button(page, 'Back').click();
  await button(page, 'Add to quote').click();
  await field(page, /^Gaine Ø315/).fill('20');
  await marked(page, 'sheet').getByRole('button', { name: 'Add to quote' }).click();
  await expect(marked(page, 'line').first()).toContainText(/Gaine Ø315, souple5\sm × 20.00/);
  await button(page, 'Sign').click();
  await expect(marked(page, 'dialog')).toContainText('Plénum de soufflage, 2 piquages');
});

test('pan, pinch, move, link, delete, undo and redo, all saved as they go', async ({ page }) => {
  await startOnGrid(page);
  const finger = await fingersOn(page, 'Drawing');
  const place = async (mark) => {
    const { x, y } = await page.getByTestId(`stop-${mark}`).locator('rect').boundingBox();
    return [x, y];
  };
  const gap = async () => Math.round((await place('S1'))[0] - (await place('S2'))[0]);
  for (const [x, y] of [
    [180, 100],
    [240, 200],
    [120, 200],
  ])
    await finger.tap(x, y);
  const [x, y] = await place('S1');
  await finger.slide([
    [60, 330],
    [80, 290],
  ]);
  expect((await place('S1')).map(Math.round)).toEqual([x + 20, y - 40].map(Math.round));
  await finger.slide(
    [
      [150, 160],
      [125, 160],
    ],
    [
      [250, 160],
      [275, 160],
    ],
  );
  expect(await gap()).toBe(180);

  await finger.slide([
    [290, 160],
    [320, 160],
  ]);
  expect(await gap()).toBe(210);
  await button(page, 'Undo the change').click();
  expect(await gap()).toBe(180);
  await button(page, 'Redo').click();
  await option(page, 'Section').click();
  await finger.slide([
    [320, 160],
    [110, 160],
  ]);
  await button(page, /^\d errors?$/).click();
  await button(page, /^T3 · This section closes a loop/).click();
  await button(page, 'Delete').click();

  await chooseFromMenu(page, 'Show the list');
  await button(page, /^Add a supply grille from/).click();
  await button(page, 'U').click();
  await button(page, /^Add a fitting/).click();
  await button(page, /^Smooth bend 90°/).click();
  await edit(page, { Length: '7,5' });
  await button(page, 'Back').click();
  await expect(button(page, /^Duct network/)).toContainText('/ 40 Pa');
  await page.waitForTimeout(500);
  await page.reload();
  await button(page, /^Duct network/).click();
  await chooseFromMenu(page, 'Show the list');
  await expect(marked(page, 'section')).toHaveCount(3);
  await expect(marked(page, 'section').last()).toContainText(/T3 · U – S3 · Ø160 · 7.5\sm/);
});

test('a grille takes the room that is picked, a label opens its section, and one material serves all', async ({
  page,
}) => {
  await restoreAtFirstLaunch(page, 'tests/formats/1/backup.tar');
  await page.goto(`/ducts/${id('ductNetworks', 'validatedAt is not null')}`);
  const finger = await fingersOn(page, 'Drawing');
  await option(page, 'Supply').click();
  await tab(page, 'Séjour').click();
  await finger.tap(300, 170);
  await expect(page.getByText('300 m³/h')).toHaveCount(3);
  await finger.tap(300, 170);
  await option(page, 'Chambre').click();
  await edit(page, { Airflow: '100' });
  await expect(shown(page, '100 m³/h')).toBeVisible();
  await chooseFromMenu(page, 'Share the airflow by room loads');
  await expect(page.getByText('150 m³/h')).toHaveCount(2);

  await option(page, 'Select').click();
  await shown(page, /^T4 Ø355/).tap({ force: true });
  await option(page, 'Ø400').click();
  await button(page, /^Material/).click();
  await button(page, 'Galvanised steel').click();
  expect(await audit(page)).toEqual([]);
  await button(page, 'Use it for the whole network').click();
  await edit(page, {});
  await button(page, 'Validate network').click();
  await button(page, 'Add to quote').click();
  await expect(field(page, /^Gaine Ø400, acier galvanisé/)).toBeVisible();
  await expect(field(page, /souple/)).toHaveCount(0);
});
