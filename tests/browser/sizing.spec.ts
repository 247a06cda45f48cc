import { button, expect, field, marked, option, shown, test } from './app';
import { agree, downloadedText, onboard } from './steps/job';
import { addRoom } from './steps/rooms';

test('from a postcode to an adopted system and its sizing note', async ({ page }) => {
  await onboard(page);
  await button(page, 'New job').click();
  await field(page, 'Name').fill('Hélène Exemple');
  await field(page, 'Postcode').fill('33000');
  await button(page, 'Create the job').click();
  await button(page, /^Winter -5\s°C.*Gironde/).click();
  await field(page, 'Altitude').fill('450');
  await button(page, 'Save').click();
  await expect(button(page, /^Winter -7\s°C/)).toBeVisible();
  await addRoom(page, 'Bedroom', 12);
  await button(page, /^Bedroom 12/).click();
  await button(page, 'Duplicate').click();
  await expect(field(page, 'Room name')).toHaveValue('Bedroom 2');
  await button(page, 'Save').click();
  await expect(marked(page, 'room')).toHaveCount(2);

  await button(page, 'Living room').click();
  await field(page, 'Area').fill('30');
  await option(page, 'Advanced').click();
  await button(page, 'Save').click();
  await expect(shown(page, 'Enter a length or an area.')).toBeVisible();
  await field(page, 'Length').fill('10');
  await button(page, /^Construction period/).click();
  await button(page, '1989–2000').click();
  await button(page, 'Add a window').click();
  await field(page, 'Window area').fill('4');
  await expect(shown(page, /Less its windows: 4/)).toBeVisible();
  const advanced = await marked(page, 'room-loss').textContent();
  await option(page, 'Classic').click();
  await expect(marked(page, 'room-loss')).toHaveText('2025 W');
  await option(page, 'Advanced').click();
  await expect(marked(page, 'room-loss')).toHaveText(advanced);
  await button(page, 'Save').click();
  await expect(shown(page, /^Air change$/)).toBeVisible();

  await button(page, 'Choose equipment').click();
  await expect(marked(page, 'proposal')).toHaveCount(3);
  await button(page, 'Adopt').first().click();
  await expect(marked(page, 'verdict')).toContainText(/%Compatible/);
  await expect(marked(page, 'coverage')).toHaveCount(3);
  await expect(shown(page, 'Undersized')).toHaveCount(0);
  await button(page, /^Pipes and refrigerant/).click();
  await field(page, 'Slot 1').fill('12');
  await button(page, 'Save').click();
  await expect(button(page, /tCO2e/)).toBeVisible();
  await button(page, 'Add to quote').click();
  await button(page, /^Discount, deposit/).click();
  await page.getByRole('checkbox', { name: 'Attach the sizing note' }).click();
  await button(page, 'Done').click();
  const sent = downloadedText(page, 'Send');
  await agree(page, 'Keep these prices');
  expect(await sent).toMatch(/DEVIS.*NOTE DE DIMENSIONNEMENT/);
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Rooms & heat loss' }).click();
  await button(page, 'Sizing note').click();
  expect(await downloadedText(page, 'Download PDF')).toMatch(
    /-7 °C dehors \(Gironde, 450 m\).*Living room.*Où part la chaleur.*Matériel.*tCO2e/,
  );
});
