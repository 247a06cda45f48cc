import { readFile } from 'node:fs/promises';
import { id } from '../support/tour';
import { button, expect, field, marked, option, shown, tab, test } from './app';
import { restoreAtFirstLaunch } from './steps/backup';
import {
  addFreeLine,
  agree,
  chooseFromMenu,
  confirmSignature,
  downloadedText,
  drawSignature,
  onboard,
  startJob,
  startQuote,
} from './steps/job';
import { chooseFiles, picture } from './steps/pictures';

const box = (page, name) => page.getByRole('checkbox', { name });

async function fill(page, values) {
  for (const [name, value] of Object.entries(values)) await field(page, name).fill(value);
}

async function signBoth(page) {
  await field(page, 'Signer’s name').fill('Technicien Exemple');
  await drawSignature(page);
  await button(page, 'Next').click();
  await expect(field(page, 'Signer’s name')).toHaveValue('Hélène Exemple');
  await drawSignature(page);
  await button(page, 'Confirm').click();
  await expect(shown(page, 'Signed by Technicien Exemple and Hélène Exemple')).toBeVisible();
}

test('acceptance 9: the PDF holds the quote, the refrigerant form and the acceptance report', async ({
  page,
}) => {
  await startQuote(page);
  await addFreeLine(page);
  for (const name of ['Intervention sheet', 'Assembly contract', 'Acceptance report'])
    await box(page, name).click();

  await button(page, /^Intervention sheet/).click();
  await fill(page, {
    Fluid: 'r32',
    Charge: '7,41',
    Added: '0,25',
    Recovered: '0,1',
    'Operator certificate number': 'AC-0001',
    'Equipment ID': 'Groupe du jardin',
  });
  await option(page, 'No leak').click();
  await expect(marked(page, 'duty')).toContainText('leak check every 12 months');
  await button(page, 'Back').click();
  await button(page, /^Assembly contract/).click();
  await field(page, /^Distributor/).fill('Grossiste Exemple');
  await button(page, 'Back').click();
  await button(page, /^Acceptance report/).click();
  await option(page, 'With reservations').click();
  await fill(page, { 'What is to be mended': 'Goulotte à repeindre', Deadline: '1/2/2099' });
  await button(page, 'Back').click();

  await button(page, 'Preview PDF').click();
  await expect(page.getByRole('img', { name: 'Page 4' })).toBeAttached();
  expect(await downloadedText(page, 'Download PDF')).toMatch(
    /DEVIS.*Total TTC.*FICHE D’INTERVENTION.*AC-0001.*Groupe du jardin.*R32.*7,41 kg.*X 12 mois.*X Non.*\(A\+B\+C\) : 0,25 kg.*\(D\+E\) : 0,1 kg.*CONTRAT D’ASSEMBLAGE.*Grossiste Exemple.*PROCÈS-VERBAL.*X la réception est prononcée avec.*Goulotte à repeindre.*01\/02\/2099/,
  );
});

test('a repair call adds 300 g of R32 @both', async ({ page }) => {
  await onboard(page);
  await startJob(page);
  await tab(page, 'Overview').click();
  await button(page, /^Hélène Exemple$/).click();
  await button(page, 'Add a unit').click();
  await fill(page, {
    'Equipment ID': 'Daikin du salon',
    Fluid: 'R32',
    Charge: '7,5',
    'Commissioned on': '01/06/2020',
  });
  await button(page, 'Save').click();
  await expect(button(page, /^Daikin du salon/)).toBeVisible();
  await page.goto('/');
  await button(page, /^Daikin du salon.*01\/06\/2021/).click();
  await button(page, 'Repair call').click();

  await button(page, /^Troubleshoot By/).click();
  await field(page, 'Error code or symptom').fill('U0');
  await button(page, /^U0/).first().click();
  await page.getByRole('checkbox').first().click();
  await button(page, 'Save').click();
  await expect(button(page, /^Troubleshoot Daikin U0/)).toBeVisible();

  await button(page, 'Repair quote').click();
  await box(page, 'Urgent repair').click();
  await button(page, 'Fuite et appoint de fluide').click();
  await button(page, /^Fluide frigorigène/).click();
  await field(page, 'Quantity').fill('0,3');
  await button(page, 'Done').click();
  await button(page, 'Sign').click();
  await agree(page, 'Keep these prices');
  await confirmSignature(page);
  await button(page, 'Continue the repair call').click();

  await button(page, /^Intervention sheet/).click();
  await fill(page, { Added: '300', 'Operator certificate number': 'AC-0001' });
  await option(page, 'Leak found').click();
  await field(page, 'Location of leak 1').fill('Raccord flare');
  await button(page, 'Sign').click();
  await expect(shown(page, 'Check the charge against the nameplate')).toBeVisible();
  await agree(page, 'Close');
  await box(page, 'nameplate').click();
  await button(page, 'Sign').click();
  await expect(marked(page, 'dialog')).toContainText(
    /300\skg charged is more than.*still to be repaired/s,
  );
  await agree(page, 'Cancel');
  await option(page, 'g').click();
  await box(page, 'Leak 1 repaired').click();
  await button(page, 'Sign').click();
  await signBoth(page);
  expect(await downloadedText(page, 'Download PDF')).toMatch(
    /FI-\d{4}-0001.*X Maintenance.*Raccord flare X Réparation réalisée.*\(A\+B\+C\) : 0,3 kg/,
  );
  await button(page, 'Continue the repair call').click();

  await button(page, 'Invoice and payment').click();
  await expect(marked(page, 'due')).toHaveText('276.00 €');
  await button(page, 'Mark paid').click();
  await button(page, 'Save').click();
  await button(page, 'Continue the repair call').click();
  await button(page, 'Close the call').click();
  await expect(marked(page, 'next-check')).toContainText(String(new Date().getFullYear() + 1));

  await page.goto('/fluids');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Export as CSV').click(),
  ]);
  expect(await readFile(await download.path(), 'utf8')).toContain(';R32;0,3;0,3;0;0;0;0;0');
});

test('accepting the work installs the project and offers the balance, and a reservation is lifted later', async ({
  page,
}) => {
  await startQuote(page);
  await addFreeLine(page);
  await button(page, 'Discount, deposit and conditions').click();
  await field(page, 'Deposit').fill('30');
  await button(page, 'Done').click();
  await button(page, 'Sign').click();
  await confirmSignature(page);
  await expect(shown(page, /^Deposit invoice$/i)).toBeVisible();
  await chooseFromMenu(page, 'Open the project');
  await tab(page, 'Documents').last().click();
  await button(page, 'New acceptance report').click();
  await option(page, 'With reservations').click();
  await fill(page, { 'What is to be mended': 'Goulotte à repeindre', Deadline: '1/2/2099' });
  await chooseFiles(page, 'Library', await picture(page, 'jpeg', [800, 600]));
  await expect(marked(page, 'thumbnail')).toHaveCount(1);
  await button(page, 'Sign').click();
  await signBoth(page);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Download PDF').click(),
  ]);
  expect(await readFile(await download.path(), 'latin1')).toContain('/DCTDecode');
  await expect(button(page, 'Issue the balance invoice')).toBeVisible();

  await button(page, 'Lift reservations').click();
  await box(page, 'Goulotte à repeindre').click();
  await button(page, 'Sign').click();
  await signBoth(page);
  await button(page, 'Back').click();
  await expect(shown(page, /^Lifted$/)).toBeVisible();
  await page.goto('/');
  await expect(button(page, /^Hélène Exemple.*Installed/)).toBeVisible();
});

test('a sheet goes to the unit that is picked, and is found again among the documents @both', async ({
  page,
}) => {
  await restoreAtFirstLaunch(page, 'tests/formats/1/backup.tar');
  await page.goto(`/projects/${id('projects')}?tab=documents`);
  await button(page, /^New intervention sheet/).click();
  await button(page, /^Groupe de l’atelier/).click();
  await expect(field(page, 'Fluid')).toHaveValue('R410A');
  await page.locator('input[type=date]').evaluate((input) => {
    Object.getOwnPropertyDescriptor(HTMLInputElement.prototype, 'value').set.call(
      input,
      '2027-01-05',
    );
    input.dispatchEvent(new Event('input', { bubbles: true }));
  });
  await box(page, 'nameplate').click();
  await option(page, 'No leak').click();
  await button(page, 'Sign').click();
  await button(page, 'Next').click();
  await expect(marked(page, 'form-facts')).toContainText(
    /05\/01\/2027.*Groupe de l’atelierPeriodic leak check/,
  );
  await drawSignature(page);
  await button(page, 'Confirm').click();
  await expect(shown(page, 'It can no longer be edited')).toBeVisible();

  await page.goto('/documents');
  await option(page, 'Forms').click();
  await tab(page, 'Interventions').click();
  await expect(button(page, /^Intervention sheet/)).toHaveCount(2);
  await field(page, 'Number or customer').fill('fi-2027-0002');
  await expect(button(page, /^Intervention sheet/)).toHaveCount(1);
  await button(page, /^Intervention sheet/).click();
  await expect(marked(page, 'form-facts')).toContainText('Groupe de l’atelier');
});

test('every leak check that is due is reached from Home, and a call on a unit is taken up again', async ({
  page,
}) => {
  await restoreAtFirstLaunch(page, 'tests/formats/1/backup.tar');
  await page.goto(`/customers/${id('customers')}`);
  for (const rank of [1, 2, 3]) {
    await button(page, 'Add a unit').click();
    await fill(page, { 'Equipment ID': `Toiture ${rank}`, Fluid: 'R410A', Charge: '5' });
    await button(page, 'Save').click();
    await expect(button(page, new RegExp(`^Toiture ${rank}`))).toBeVisible();
  }
  await button(page, 'Repair call').click();
  await marked(page, 'sheet').getByRole('button', { name: 'Groupe de l’atelier' }).click();
  await expect(page).toHaveURL(`/repairs/${id('repairs')}`);
  await page.goto('/');
  await button(page, 'Show more').click();
  await expect(button(page, /R410A/)).toHaveCount(4);
});
