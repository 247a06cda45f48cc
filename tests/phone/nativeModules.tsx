// Stand-ins for native code, which cannot run here. The ports' phone sides run for real above them.
import { createHash, randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import { NativeModules } from 'react-native';

const folder = mkdtempSync(join(tmpdir(), 'hvac-phone-'));
afterAll(() => rmSync(folder, { recursive: true }));

// op-sqlite's own JavaScript runs over real SQLite. Like the native side, it returns bare buffers.
NativeModules.OPSQLite = { getConstants: () => ({}) };
globalThis.__OPSQLiteProxy = {
  open({ name }) {
    const db = new DatabaseSync(join(folder, name));
    const toCell = (value) => (ArrayBuffer.isView(value) ? Uint8Array.from(value).buffer : value);
    const toRow = (row) =>
      Object.fromEntries(Object.entries(row).map(([name, value]) => [name, toCell(value)]));
    return {
      execute: async (sql, params = []) => ({
        rowsAffected: 0,
        rows: db
          .prepare(sql)
          .all(...params)
          .map(toRow),
      }),
      close: () => db.close(),
    };
  },
};

for (const name of [
  'RNCDatePicker',
  'RNCTimePicker',
  'RNCMaterialDatePicker',
  'RNCMaterialTimePicker',
])
  NativeModules[name] = { open: jest.fn() };

const mockCrypto = {
  randomUUID,
  digest: (_algorithm, output, data) => output.set(createHash('sha256').update(data).digest()),
};
jest.mock('../../node_modules/expo-crypto/build/ExpoCrypto', () => mockCrypto);

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => void items.set(key, value),
  };
});

jest.mock('expo-font', () => ({ loadAsync: async () => undefined }));

jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: (path) => ({
      async downloadAsync() {
        const { File, Paths } = jest.requireActual('expo-file-system');
        const file = new File(Paths.cache, path.split('/').at(-1));
        await file.write(Uint8Array.from(jest.requireActual('node:fs').readFileSync(path)));
        return { localUri: file.uri };
      },
    }),
  },
}));

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn(async () => ({ success: false })) }));
jest.mock('expo-contacts', () => ({
  ...jest.requireActual('../../node_modules/expo-contacts/src/types/Contact.props'),
  requestPermissionsAsync: jest.fn(),
  Contact: { presentPicker: jest.fn() },
}));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: { manipulate: jest.fn() },
}));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// Nothing is laid out here, and LegendList draws no row until it has been measured.
jest.mock('@legendapp/list/react-native', () => {
  const { FlatList } = jest.requireActual('react-native');
  return { LegendList: (props) => <FlatList {...props} initialNumToRender={200} /> };
});
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

jest.mock('../../node_modules/expo-iap/build/ExpoIapModule', () => {
  const { nativeModule } = jest.requireActual('./fakeStore');
  return {
    __esModule: true,
    default: nativeModule,
    getNativeModule: () => nativeModule,
    NATIVE_ERROR_CODES: {},
  };
});
