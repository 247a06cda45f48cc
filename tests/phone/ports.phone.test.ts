import { Contact, requestPermissionsAsync } from 'expo-contacts';
import { File } from 'expo-file-system';
import { printAsync } from 'expo-print';
import Share from 'react-native-share';
import { ports } from '@/platform/ports';
import { getBlob, putBlob } from '@/services/blobs';
import { openContext } from '@/services/openContext';

const pdf = {
  name: 'Devis D-2027-0001.pdf',
  mimeType: 'application/pdf',
  bytes: new Uint8Array([37, 80, 68, 70]),
};

test('the database migrates, and gives bytes back under their SHA-256', async () => {
  const ctx = await openContext(ports);
  const sha256 = await putBlob(ctx, new Uint8Array([97, 98, 99]));
  expect(sha256).toBe('ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad');
  expect(await getBlob(ctx, sha256)).toEqual(new Uint8Array([97, 98, 99]));
});

test('the vault keeps a value, and the clock names a zone', async () => {
  expect(await ports.vault.get('key')).toBeNull();
  await ports.vault.set('key', 'value');
  expect(await ports.vault.get('key')).toBe('value');
  expect(ports.clock.timeZone()).toMatch(/\w/);
});

test('sharing goes through the cache folder, and a reported cancel is no failure', async () => {
  await ports.outbox.share([pdf]);
  const [[{ urls, type, failOnCancel }]] = Share.open.mock.calls;
  expect([type, failOnCancel]).toEqual(['application/pdf', false]);
  expect(urls[0]).toMatch(/^file:.*cache/);
  expect(await new File(urls[0]).bytes()).toEqual(pdf.bytes);
});

test('printing is given the PDF itself', async () => {
  await ports.outbox.print(pdf);
  expect(await new File(printAsync.mock.calls[0][0].uri).bytes()).toEqual(pdf.bytes);
});

test('the address book gives a contact, a cancel or a refusal', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await ports.contacts.pick()).toBe('denied');
  requestPermissionsAsync.mockResolvedValue({ granted: true });
  Contact.presentPicker.mockResolvedValueOnce(null);
  expect(await ports.contacts.pick()).toBe('cancelled');
  const details = {
    fullName: 'Hélène Exemple',
    company: null,
    phones: [{ number: '0639980000' }],
    emails: [],
    addresses: [{ city: 'Lyon' }],
  };
  Contact.presentPicker.mockResolvedValueOnce({ getDetails: async () => details });
  expect(await ports.contacts.pick()).toEqual({
    name: 'Hélène Exemple',
    company: '',
    phone: '0639980000',
    email: '',
    address: { street: '', postcode: '', city: 'Lyon' },
  });
});
