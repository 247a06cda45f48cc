import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';

/** Each page's size and its pieces of text, with their boxes in points from the bottom left. */
export async function readPdf(bytes: Uint8Array) {
  const task = getDocument({ data: Uint8Array.from(bytes), verbosity: 0 });
  const pdf = await task.promise;
  const pages = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    const page = await pdf.getPage(number);
    const { items } = await page.getTextContent();
    pages.push({
      size: page.view.slice(2).map(Math.round),
      pieces: items
        .filter((item) => 'str' in item)
        .map(({ str, hasEOL, transform, width, height }) => ({
          str,
          hasEOL,
          x: transform[4],
          y: transform[5],
          width,
          height,
        })),
    });
  }
  await task.destroy();
  return pages;
}

/** Each page's text, with every kind of space as one plain space. */
export async function pdfPages(bytes: Uint8Array) {
  return (await readPdf(bytes)).map(({ pieces }) =>
    pieces
      .map(({ str, hasEOL }) => (hasEOL ? `${str} ` : str))
      .join('')
      .replace(/\s+/g, ' '),
  );
}

export async function pdfText(bytes: Uint8Array) {
  return (await pdfPages(bytes)).join(' ');
}
