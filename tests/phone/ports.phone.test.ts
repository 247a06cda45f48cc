import UPNG from '@pdf-lib/upng';
import { getDocumentAsync } from 'expo-document-picker';
import { fetch } from 'expo/fetch';
import { Contact, requestPermissionsAsync } from 'expo-contacts';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { printAsync } from 'expo-print';
import Share from 'react-native-share';
import { ports } from '@/platform/ports';
import { getBlob, putBlob } from '@/services/blobs';
import { openContext } from '@/services/openContext';

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));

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

test('old copies leave the cache folder, and recent ones and other files stay', async () => {
  async function write(folder) {
    new Directory(Paths.cache, folder).create({ idempotent: true });
    const file = new File(Paths.cache, folder, 'copy');
    await file.write(pdf.bytes);
    return file;
  }
  const files = [];
  for (const folder of ['ImagePicker', 'large', 'fonts', 'outbox']) files.push(await write(folder));
  await ports.files.removeCopies(new Date(files.at(-1).lastModified));
  expect(files.map(({ exists }) => exists)).toEqual([false, false, true, true]);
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

test('a refused camera says so, and the library needs no permission', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  launchImageLibraryAsync.mockResolvedValue({
    assets: [
      { uri: 'file:///logo.png', mimeType: 'image/png' },
      { uri: 'file:///site.heic', mimeType: 'image/heic' },
    ],
  });
  expect([await ports.images.pick('camera'), await ports.images.pick('library', true)]).toEqual([
    'denied',
    [
      { uri: 'file:///logo.png', opaque: false },
      { uri: 'file:///site.heic', opaque: true },
    ],
  ]);
  expect(launchImageLibraryAsync.mock.calls[0][0].allowsMultipleSelection).toBe(true);
});

test('a transparent picture is put on white before it becomes a JPEG', async () => {
  const file = new File(Paths.cache, 'converted');
  const pixels = new Uint8Array(16 * 16 * 4).map((_, at) => (at === 3 ? 255 : 0));
  await file.write(new Uint8Array(UPNG.encode([pixels.buffer], 16, 16, 0)));
  const saveAsync = jest.fn(async () => ({ uri: file.uri }));
  ImageManipulator.manipulate.mockReturnValue({
    release() {},
    renderAsync: async () => ({ release() {}, saveAsync }),
  });
  await ports.images.toJpeg({ uri: 'file:///logo.png', opaque: false }, 600);
  const [flattened, limits] = ImageManipulator.manipulate.mock.calls[1];
  const png = Uint8Array.from(Buffer.from(flattened.split(',')[1], 'base64'));
  expect([...new Uint8Array(UPNG.toRGBA8(UPNG.decode(png.buffer))[0], 0, 8)]).toEqual([
    0, 0, 0, 255, 255, 255, 255, 255,
  ]);
  expect([limits, saveAsync.mock.calls[1][0].format]).toEqual([
    { maxWidth: 600, maxHeight: 600 },
    'jpeg',
  ]);
});

test('fonts are read from the bundle', async () => {
  expect([...(await ports.fonts.load('regular')).slice(0, 4)]).toEqual([0, 1, 0, 0]);
});

test('a release build asks the catalogue over HTTPS only, without cookies', async () => {
  const { signal } = new AbortController();
  const release = jest.replaceProperty(globalThis, '__DEV__', false);
  for (const address of ['', 'http://localhost', 'https://localhost/']) {
    process.env.EXPO_PUBLIC_CATALOGUE_URL = address;
    await ports.catalogueHost.get('catalogue/manifest.json', signal);
  }
  release.restore();
  expect(fetch.mock.calls).toEqual([
    [
      'https://localhost/catalogue/manifest.json',
      { signal, credentials: 'omit', redirect: 'error' },
    ],
  ]);
});

test('a picked file gives its name and bytes, and a cancel nothing', async () => {
  const file = new File(Paths.cache, 'tarif.csv');
  await file.write(pdf.bytes);
  getDocumentAsync.mockResolvedValueOnce({
    assets: [{ name: 'tarif.csv', size: 4, uri: file.uri }],
  });
  expect(await (await ports.filePicker.pick()).read()).toEqual(pdf.bytes);
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await ports.filePicker.pick()).toBeNull();
});
