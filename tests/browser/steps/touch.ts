import type { Page } from '@playwright/test';

type Point = [x: number, y: number];

/** Real touch events on a drawing, at points counted from its top left corner. */
export async function fingersOn(page: Page, name: string) {
  const surface = page.getByRole('img', { name, exact: true });
  const browser = await page.context().newCDPSession(page);

  /** Each frame holds every finger that is down. */
  async function play(frames: Point[][]) {
    await surface.hover();
    const box = (await surface.boundingBox())!;
    for (const [rank, fingers] of frames.entries()) {
      const touchPoints = fingers.map(([x, y], id) => ({ id, x: box.x + x, y: box.y + y }));
      await browser.send('Input.dispatchTouchEvent', {
        type: rank ? 'touchMove' : 'touchStart',
        touchPoints,
      });
    }
    await browser.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  const slide = (...fingers: [Point, Point][]) =>
    play(
      Array.from({ length: 9 }, (_, step) =>
        fingers.map(([[x, y], [toX, toY]]): Point => [
          x + ((toX - x) * step) / 8,
          y + ((toY - y) * step) / 8,
        ]),
      ),
    );

  return { tap: (x: number, y: number) => play([[[x, y]]]), slide };
}
