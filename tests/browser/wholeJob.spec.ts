import { button, expect, field, marked, option, shown, tab, test } from './app';
import {
  agree,
  chooseFromMenu,
  confirmSignature,
  downloadedText,
  onboard,
  pickSet,
  startJob,
} from './steps/job';
import { referenceJob } from './steps/referenceJob';
import { addRoom } from './steps/rooms';

test('the whole job survives a reload, and calls no other server', async ({
  page,
  context,
  baseURL,
}) => {
  const requests: string[] = [];
  context.on('request', (request) => requests.push(`${request.method()} ${request.url()}`));
  await onboard(page);
  await startJob(page);
  await addRoom(page, 'Living room', 35);
  await addRoom(page, 'Bedroom', 12);
  await addRoom(page, 'Bedroom', '10,4');
  await expect(marked(page, 'total-loss')).toHaveText('3588 W');
  await button(page, 'Choose equipment').click();
  await pickSet(page, 'Daikin', '3MXM52A8', ['FTXP35N9', 'FTXP20N9', 'FTXP20N9']);
  await expect(marked(page, 'verdict')).toContainText(/144\s%Compatible/);
  await button(page, 'Add to quote').click();
  // (1290 + 430 + 2 × 320) × 1.3, then 900 of labour at 10 %.
  await button(page, 'Labour').click();
  await field(page, 'Unit price before tax').fill('900');
  await option(page, /^10\s%/).click();
  await button(page, 'Add').click();
  expect(requests.filter((request) => /\/(pdfs|PdfPages|xlsx)-/.test(request))).toEqual([]);
  await button(page, 'Sign').click();
  await agree(page, 'Keep these prices');
  await confirmSignature(page);
  expect(await downloadedText(page, 'Send the signed quote')).toMatch(
    /DEVIS.*3MXM52A8.*Je soussigné\(e\) Hélène Exemple.*Signé le/,
  );

  await page.goto('/');
  await expect(marked(page, 'count-signed')).toHaveText('1');
  await button(page, /^Hélène Exemple.*Won/).click();
  await expect(marked(page, 'project-invoiced')).toHaveText('4671.60 €');
  await tab(page, 'Rooms & heat loss').click();
  await expect(marked(page, 'room')).toHaveCount(3);
  await tab(page, 'Equipment').click();
  await expect(shown(page, '3MXM52A8 + FTXP35N9 + FTXP20N9 + FTXP20N9')).toBeVisible();
  await tab(page, 'History').click();
  await expect(shown(page, 'signed by Hélène Exemple')).toBeVisible();
  await tab(page, 'Documents').last().click();
  await button(page, /^F-/).click();
  await button(page, 'Preview PDF').click();
  const firstPage = page.getByRole('img', { name: 'Page 1' });
  const isInked = (canvas) =>
    canvas.width > 0 &&
    canvas
      .getContext('2d')
      .getImageData(0, 0, canvas.width, 400)
      .data.some((value, at) => at % 4 === 0 && value > 0 && value < 60);
  await expect.poll(() => firstPage.evaluate(isInked)).toBe(true);
  expect(await downloadedText(page, 'Download PDF')).toMatch(
    /Total HT 3 968,00 € Total TVA 703,60 € Total TTC 4 671,60 €/,
  );

  await button(page, 'Back').click();
  await button(page, 'Mark paid').click();
  await field(page, 'Amount').fill('671,60');
  await button(page, 'Save').click();
  await agree(page, 'Record it anyway');
  await expect(marked(page, 'due')).toHaveText('4000.00 €');
  await button(page, 'Mark paid').click();
  await button(page, 'Save').click();
  await agree(page, 'Record it anyway');
  await expect(shown(page, /^Paid$/)).toBeVisible();
  await chooseFromMenu(page, 'Create a credit note');
  await agree(page, 'Create a credit note');
  await expect(page.getByRole('heading', { name: /^Credit note F-\d{4}-0002/ })).toBeVisible();
  await page.goto('/documents?status=cancelled');
  await button(page, /^F-\d{4}-0001/).click();
  await expect(button(page, 'Refund')).toBeVisible();

  expect(requests.join()).toMatch(/\/pdfs-.*\/PdfPages-/);
  expect(
    requests.filter((request) => !request.replace('blob:', '').startsWith(`GET ${baseURL}/`)),
  ).toEqual([]);
});

test('the reference job takes 30 taps at most @both', async ({ page }) => {
  await onboard(page);
  expect(await referenceJob(page)).toBeLessThanOrEqual(30);
  await expect(marked(page, 'line').first()).toContainText('multisplit');
});
