import { File } from 'expo-file-system';
import { fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import Share from 'react-native-share';
import { closed, patient, press, type } from './steps';

async function pick(reference) {
  await type({ 'Reference, brand or range': reference });
  await press(new RegExp(reference));
  await closed();
}

test('the whole job, through the real router', async () => {
  await renderRouter('./src/app');
  // The PDF library's streams wait on real timers.
  jest.useRealTimers();
  const address = { 'Street address': '4 rue des Artisans', Postcode: '69007', Town: 'Lyon' };
  await type({ 'Company name': 'Clim Exemple', 'SIREN or SIRET': '123456782', ...address });
  await press('Start');
  await press('New job');
  await type({ Name: 'Hélène Exemple', ...address, 'Outdoor temperature': '-5' });
  await press('Create the job');
  for (const [room, area] of [
    ['Living room', '35'],
    ['Bedroom', '12'],
    ['Office', '10,4'],
  ]) {
    await press(room);
    await type({ Area: area });
    await press('Save');
    await closed();
  }
  await waitFor(
    () => expect(screen.getByTestId('total-loss')).toHaveTextContent(/^3588\sW$/),
    patient,
  );
  await press('Choose equipment');
  await press(/Daikin/);
  await pick('3MXM52A8');
  for (const reference of ['FTXP35N9', 'FTXP20N9', 'FTXP25N9']) {
    await press('Add an indoor unit');
    await pick(reference);
  }
  await press('Add to quote');
  await press('Sign');
  await press('Keep these prices');

  const pad = await screen.findByLabelText('Signature', {}, patient);
  await fireEvent(pad, 'layout', { nativeEvent: { layout: { width: 300 } } });
  for (const [event, at] of [
    ['responderGrant', 10],
    ['responderMove', 50],
    ['responderMove', 90],
    ['responderRelease', 90],
  ]) {
    await fireEvent(pad, event, { nativeEvent: { locationX: at * 2, locationY: at } });
  }
  await fireEvent.press(screen.getByRole('checkbox', { name: /voie électronique/ }));
  await press('Confirm');
  await screen.findByText(/^Invoice F-\d{4}-0001$/, {}, patient);
  // (1290 + 430 + 320 + 360) × 1.3 × 1.2
  expect(screen.getByTestId('due')).toHaveTextContent(/^3744\.00/);

  await press('Share PDF');
  await waitFor(() => expect(Share.open).toHaveBeenCalled(), patient);
  const [url] = Share.open.mock.calls[0][0].urls;
  expect(url).toMatch(/facture-F-\d{4}-0001-helene-exemple\.pdf$/);
  expect(Buffer.from(await new File(url).bytes()).toString('latin1')).toMatch(
    /^%PDF-1\.7[^]*%%EOF\s*$/,
  );
});
