import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** Runs in the page. It enlarges text as a phone's setting does, and lists what is then cut or out of place. */
function clippedAt(scale: number): string[] {
  const front = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;
  const texts = [
    ...front.querySelectorAll<HTMLElement>('div[dir], h1, h2, input, textarea'),
  ].filter((element) => element.checkVisibility());
  const scaled = texts
    .filter((element) => !element.closest('[data-testid=unscaled]'))
    .map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight };
    });
  for (const { element, fontSize, lineHeight } of scaled)
    Object.assign(element.style, {
      fontSize: `${parseFloat(fontSize) * scale}px`,
      lineHeight: `${parseFloat(lineHeight) * scale}px`,
    });

  function isBroken({ firstChild }: HTMLElement): boolean {
    return [...(firstChild?.nodeValue ?? '').matchAll(/[\p{L}\d]{2,24}/gu)].some(
      ({ index, 0: word }) => {
        const range = new Range();
        range.setStart(firstChild, index);
        range.setEnd(firstChild, index + word.length);
        return (
          new Set(
            [...range.getClientRects()].filter(({ width }) => width > 0).map(({ top }) => top),
          ).size > 1
        );
      },
    );
  }
  const scrollsSideways = (element: HTMLElement | null): boolean =>
    element !== null &&
    (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
  const clipped = texts.filter((element) => {
    if (!element.textContent || element.matches('textarea')) return false;
    // A title band ends a long name with an ellipsis, on purpose.
    if (getComputedStyle(element).textOverflow === 'ellipsis') return false;
    const { left, right } = element.getBoundingClientRect();
    const parent = element.parentElement.getBoundingClientRect();
    return (
      right > Math.min(scrollsSideways(element) ? Infinity : innerWidth, parent.right) + 1 ||
      left < parent.left - 1 ||
      element.scrollWidth > element.clientWidth + 1 ||
      isBroken(element)
    );
  });
  const names = clipped.map(({ textContent }) => `clipped: ${textContent.slice(0, 50)}`);
  for (const { element } of scaled) Object.assign(element.style, { fontSize: '', lineHeight: '' });
  return names;
}

/** Serious accessibility findings, and text that is clipped at 130 %. */
export async function audit(page: Page): Promise<string[]> {
  // The app has no frames, for which the default mode opens a second page at each audit.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return [
    ...violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 160)}`),
    ...(await page.evaluate(clippedAt, 1.3)),
  ];
}
