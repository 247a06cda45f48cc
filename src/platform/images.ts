import UPNG from '@pdf-lib/upng';
import { fromByteArray } from 'base64-js';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import type { Bytes, Images, Jpeg } from '@/services/ports';
import { readUri } from './readUri';

async function convert(uri: string, maxPx: number, format: SaveFormat): Promise<Jpeg> {
  const context = ImageManipulator.manipulate(uri, { maxWidth: maxPx, maxHeight: maxPx });
  const image = await context.renderAsync();
  const saved = await image.saveAsync({ format, compress: 0.8 });
  image.release();
  context.release();
  return { ...saved, bytes: await readUri(saved.uri) };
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
  async pick(source, many) {
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return 'denied';
    const { assets } = await (source === 'camera'
      ? launchCameraAsync({ mediaTypes: 'images' })
      : launchImageLibraryAsync({ mediaTypes: 'images', allowsMultipleSelection: many }));
    return (
      assets?.map(({ uri, mimeType }) => ({ uri, opaque: /jpe?g|hei[cf]/.test(mimeType ?? '') })) ??
      []
    );
  },
  // Only pixels are saved again, which is what drops the location.
  async toJpeg({ uri, opaque }, maxPx) {
    if (opaque) return convert(uri, maxPx, SaveFormat.JPEG);
    const flat = onWhite((await convert(uri, maxPx, SaveFormat.PNG)).bytes);
    return convert(`data:image/png;base64,${fromByteArray(flat)}`, maxPx, SaveFormat.JPEG);
  },
};
