import { button, expect, field, marked, option, shown, tab, test } from './app';
import { agree, onboard, startJob } from './steps/job';
import { chooseFiles, picture } from './steps/pictures';
import { fingersOn } from './steps/touch';

/** The picture in the viewer: its size, whether it holds a word, and the colour at its middle. */
const inspect = (page, name) =>
  page
    .getByRole('img', { name, exact: true })
    .locator('img')
    .evaluate(async ({ src }) => {
      const blob = await (await fetch(src)).blob();
      const bitmap = await createImageBitmap(blob);
      const pen = new OffscreenCanvas(bitmap.width, bitmap.height).getContext('2d');
      pen.drawImage(bitmap, 0, 0);
      const at = (x, y) =>
        [...pen.getImageData(x * bitmap.width, y * bitmap.height, 1, 1).data.slice(0, 3)].map(
          (value) => Math.round(value / 128),
        );
      return {
        size: [bitmap.width, bitmap.height],
        tagged: /Exif|GPS/.test(await blob.text()),
        middle: at(0.5, 0.5),
        corner: at(0.01, 0.01),
        wall: at(0.05, 0.3),
      };
    });

test('photos come in upright, resized and without their place, and can be drawn on @both', async ({
  page,
}) => {
  await onboard(page);
  await startJob(page);
  await tab(page, 'Media').click();
  const broken = {
    name: 'broken.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('not a picture'),
  };
  await chooseFiles(page, 'Library', [
    await picture(page, 'png', [600, 400]),
    broken,
    await picture(page, 'jpeg'),
  ]);
  await expect(shown(page, '1 of 3 pictures could not be read')).toBeVisible();
  await agree(page, 'Close');
  await expect(marked(page, 'thumbnail')).toHaveCount(2);

  await marked(page, 'thumbnail').first().click();
  await button(page, 'Next picture').click();
  await expect(button(page, 'Next picture')).toBeDisabled();
  expect(await inspect(page, 'Photo')).toMatchObject({ size: [600, 400], corner: [2, 2, 2] });
  await button(page, 'Delete').click();
  await agree(page, 'Delete');
  await expect(marked(page, 'thumbnail')).toHaveCount(1);
  await marked(page, 'thumbnail').click();
  expect(await inspect(page, 'Photo')).toMatchObject({ size: [1280, 1920], tagged: false });
  await field(page, 'Caption').fill('Façade nord');

  await button(page, 'Draw on it').click();
  await option(page, 'Thick').click();
  const finger = await fingersOn(page, 'Sketch');
  const { width, height } = await page
    .getByRole('img', { name: 'Sketch', exact: true })
    .boundingBox();
  const across = [
    [width / 2 - 80, height / 2],
    [width / 2 + 80, height / 2],
  ];
  await finger.slide(across);
  await option(page, 'Blue').click();
  await finger.slide(across);
  await button(page, 'Undo the last stroke').click();
  await button(page, 'Zoom in').click();
  await button(page, 'Save').click();
  await button(page, /^Sketch · /).click();
  expect(await inspect(page, 'Sketch')).toMatchObject({
    size: [1280, 1920],
    middle: [2, 0, 0],
    wall: [0, 0, 0],
  });

  await page.goto('/customers');
  await button(page, /^Hélène Exemple/).click();
  await tab(page, 'Media').click();
  await expect(button(page, /^Photo · Façade nord/)).toBeVisible();
  await expect(marked(page, 'thumbnail')).toHaveCount(2);
  await tab(page, 'History').click();
  await expect(shown(page, 'Project created')).toBeVisible();
});
