import type { Content } from 'pdfmake/interfaces';

function dropBottomMargin(node: Content | undefined): void {
  if (typeof node !== 'object') return;
  if (Array.isArray(node)) return dropBottomMargin(node.at(-1));
  if ('margin' in node && Array.isArray(node.margin) && node.margin.length === 4)
    node.margin[3] = 0;
  if ('stack' in node) dropBottomMargin(node.stack);
  if ('columns' in node) node.columns?.forEach(dropBottomMargin);
}

/** pdfmake starts a page for a bottom margin that does not fit. Before a break or at the end, that page stays blank. */
export function dropLastMargins(content: Content[]): void {
  content.forEach((node, rank) => {
    const next = content[rank + 1];
    if (next === undefined || (typeof next === 'object' && 'pageBreak' in next && next.pageBreak))
      dropBottomMargin(node);
  });
}
