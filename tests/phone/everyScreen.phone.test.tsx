// A browser forgives what a phone does not, such as a text outside a Text, so each screen is opened here too.
import { readFileSync } from 'node:fs';
import { File, Paths } from 'expo-file-system';
import { requestCameraPermissionsAsync } from 'expo-image-picker';
import { router } from 'expo-router';
import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { Dimensions, NativeModules, Platform } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { openUri } from '@/platform/openUri';
import { ports } from '@/platform/ports';
import { applyRestore, stageRestore } from '@/services/backup/restore';
import { openContext } from '@/services/openContext';
import { id, TOUR } from '../support/tour';
import { closed, patient, press, type } from './steps';

const PHONE = { width: 360, height: 740, scale: 2, fontScale: 1 };

// On a phone it is a web view.
jest.mock('@/ui/PdfPages', () => ({ __esModule: true, default: () => null }));

beforeAll(async () => {
  const ctx = await openContext(ports);
  const file = new File(Paths.cache, 'backup.tar');
  await file.write(Uint8Array.from(readFileSync('tests/formats/1/backup.tar')));
  const picked = { name: file.name, size: file.size, open: () => openUri(file.uri) };
  await applyRestore(ctx, await stageRestore(ctx, picked, () => undefined), null);
  await ctx.db.destroy();
});

async function loaded() {
  await screen.findAllByRole('button', {}, patient);
  await waitFor(() => expect(screen.queryAllByLabelText('Loading')).toHaveLength(0), patient);
}

async function open(initialUrl) {
  await renderRouter('./src/app', { initialUrl });
  jest.useRealTimers();
  await loaded();
}

test('every screen opens', async () => {
  await open('/');
  const failed = [];
  for (const path of new Set(Object.values(TOUR).flatMap((stops) => stops.map(([each]) => each)))) {
    await act(() => router.replace(path));
    await loaded();
    if (screen.queryByText(/^(The app cannot go on|This cannot be shown)$/)) failed.push(path);
  }
  expect(failed).toEqual(['/fault?id=none']);
});

test('a finger places a grille and drags it, on a page that neither turns nor swipes back', async () => {
  Dimensions.set({ window: PHONE, screen: PHONE });
  await open(`/ducts/${id('ductNetworks', 'validatedAt is not null')}`);
  const drawing = screen.getByLabelText('Drawing');
  await fireEvent(drawing, 'layout', { nativeEvent: { layout: { width: 360, height: 480 } } });
  async function touch(...points) {
    for (const [rank, [x, y]] of points.entries()) {
      const finger = { pageX: x, pageY: y + 80, locationX: x, locationY: y };
      await fireEvent(drawing, rank ? 'responderMove' : 'responderGrant', {
        nativeEvent: { ...finger, touches: [finger] },
      });
    }
    await fireEvent(drawing, 'responderRelease');
  }
  await fireEvent.press(screen.getByRole('radio', { name: 'Supply' }));
  await touch([300, 60]);
  await touch([300, 60], [300, 100], [320, 170]);
  await touch([320, 170]);
  expect(screen.getByText('S5 · Supply grille')).toBeTruthy();

  let page = drawing;
  while (!('fullScreenSwipeEnabled' in page.props)) page = page.parent;
  expect(String(page.props.fullScreenSwipeEnabled)).toBe('false');
  expect(page.props.screenOrientation).toBe('portrait_up');
});

test('the signature pad gives way to the keyboard', async () => {
  const usual = useKeyboardState.getMockImplementation();
  useKeyboardState.mockImplementation((select) => select({ isVisible: true }));
  await open(`/forms/${id('forms', `kind = 'contract'`)}/sign`);
  expect(screen.queryByLabelText('Signature')).toBeNull();
  useKeyboardState.mockImplementation(usual);
  await type({ Role: 'Gérant' });
  expect(screen.getByLabelText('Signature')).toBeTruthy();
});

test('a refused camera points to the library', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  await open(`/projects/${id('projects')}?tab=media`);
  await press('Camera');
  expect(await screen.findByText(/Pick from your photos instead/, {}, patient)).toBeTruthy();
});

test('the system’s calendar fills a date', async () => {
  const timestamp = new Date(2027, 2, 15, 0, 30).getTime();
  await open('/accounts');
  NativeModules.RNCDatePicker.open.mockResolvedValue({ action: 'dateSetAction', timestamp });
  await press('From · Calendar');
  if (Platform.OS === 'ios') {
    await fireEvent(screen.getByTestId('calendar'), 'change', {
      nativeEvent: { timestamp },
    });
    await press('Done');
    await closed();
  }
  expect(screen.getByLabelText('From')).toHaveDisplayValue('15/03/2027');
});
