import type { FileChooser, Page } from '@playwright/test';
import { button } from '../app';

/** A drawn floor plan. As a JPEG it carries an EXIF block that turns it a quarter, and holds a made-up place. */
export async function picture(page: Page, type: 'jpeg' | 'png', [width, height] = [3000, 2000]) {
  const uri = await page.evaluate(
    ([w, h, format]) => {
      const canvas = Object.assign(document.createElement('canvas'), { width: w, height: h });
      const pen = canvas.getContext('2d')!;
      pen.fillStyle = '#dde8f0';
      if (format === 'jpeg') pen.fillRect(0, 0, w, h);
      pen.lineWidth = w / 100;
      for (const [x, y, across, down] of [
        [1, 1, 18, 18],
        [1, 1, 8, 9],
        [1, 10, 8, 9],
      ] as const)
        pen.strokeRect((x * w) / 20, (y * h) / 20, (across * w) / 20, (down * h) / 20);
      return canvas.toDataURL(`image/${format}`);
    },
    [width, height, type] as const,
  );
  const bytes = Buffer.from(uri.split(',')[1]!, 'base64');
  const exif = Buffer.concat([
    Buffer.from(
      '457869660000' + '4d4d002a00000008' + '0001' + '011200030000000100060000' + '00000000',
      'hex',
    ),
    Buffer.from('GPS 45.0N 4.0E'),
  ]);
  const tagged = Buffer.concat([
    bytes.subarray(0, 2),
    Buffer.from([0xff, 0xe1, 0, exif.length + 2]),
    exif,
    bytes.subarray(2),
  ]);
  return {
    name: `image.${type}`,
    mimeType: `image/${type}`,
    buffer: type === 'jpeg' ? tagged : bytes,
  };
}

export async function chooseFiles(
  page: Page,
  buttonName: string | RegExp,
  files: Parameters<FileChooser['setFiles']>[0],
) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, buttonName).click(),
  ]);
  await chooser.setFiles(files);
}
