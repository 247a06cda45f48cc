import UPNG from '@pdf-lib/upng';
import { fromByteArray } from 'base64-js';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import type { Bytes, Images } from '@/services/ports';
import { readUri } from './readUri';

async function convert(uri: string, maxPx: number, format: SaveFormat): Promise<Bytes> {
  const context = ImageManipulator.manipulate(uri, { maxWidth: maxPx, maxHeight: maxPx });
  const image = await context.renderAsync();
  const saved = await image.saveAsync({ format, compress: 0.9 });
  image.release();
  context.release();
  return readUri(saved.uri);
}

/** Saving as JPEG turns transparency black, and only on web can the manipulator paint a ground. */
function onWhite(png: Bytes): Uint8Array {
  const image = UPNG.decode(png.slice().buffer);
  const pixels = new Uint8Array(UPNG.toRGBA8(image)[0] ?? new ArrayBuffer(0));
  for (let at = 0; at < pixels.length; at += 4) {
    const opacity = (pixels[at + 3] ?? 0) / 255;
    for (let channel = at; channel < at + 3; channel++)
      pixels[channel] = 255 - (255 - (pixels[channel] ?? 0)) * opacity;
    pixels[at + 3] = 255;
  }
  return new Uint8Array(UPNG.encode([pixels.buffer], image.width, image.height, 0));
}

export const images: Images = {
  async pick(source) {
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return 'denied';
    const launch = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    const { assets } = await launch({ mediaTypes: 'images' });
    return assets?.map(({ uri }) => uri) ?? [];
  },
  async toJpeg(uri, maxPx) {
    const flat = onWhite(await convert(uri, maxPx, SaveFormat.PNG));
    return convert(`data:image/png;base64,${fromByteArray(flat)}`, maxPx, SaveFormat.JPEG);
  },
};
