import { KIND_NAMES, type FrozenDocument } from '@/domain/frozenDocument';
import { fold } from '@/domain/search';
import { getBlob } from './blobs';
import type { Context } from './context';
import type { Bytes, OutgoingFile } from './ports';

/** Loads the PDF code and fonts ahead of the moment when a customer waits for them. */
export async function preloadPdf(ctx: Context): Promise<void> {
  await (await import('@/documents/salesDocument')).installFonts(ctx.fonts.load);
}

export async function renderPdf(ctx: Context, document: FrozenDocument): Promise<Bytes> {
  const { renderSalesDocument } = await import('@/documents/salesDocument');
  const { logoSha256 } = document.seller;
  return renderSalesDocument(
    document,
    logoSha256 ? await getBlob(ctx, logoSha256) : null,
    ctx.fonts.load,
  );
}

/** Named like "facture-F-2027-0001-helene-exemple.pdf", in characters that every system takes. */
export function pdfFile({ kind, number, buyer }: FrozenDocument, bytes: Bytes): OutgoingFile {
  const words =
    [fold(KIND_NAMES[kind].fr), number, fold(buyer.name).slice(0, 40)].join(' ').match(/[\w-]+/g) ??
    [];
  return { name: `${words.join('-')}.pdf`, mimeType: 'application/pdf', bytes };
}
