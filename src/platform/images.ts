import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import type { Images } from '@/services/ports';
import { readUri } from './readUri';

export const images: Images = {
  async pick(source, several) {
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return 'denied';
    const launch = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    const { assets } = await launch({ mediaTypes: 'images', allowsMultipleSelection: several });
    return assets?.map(({ uri }) => uri) ?? [];
  },
  async toJpeg(uri, maxPx) {
    const context = ImageManipulator.manipulate(uri, { maxWidth: maxPx, maxHeight: maxPx });
    const image = await context.renderAsync();
    const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 });
    image.release();
    context.release();
    return { bytes: await readUri(saved.uri), width: saved.width, height: saved.height };
  },
};
