import { KIND_NAMES, type FrozenDocument } from '@/domain/frozenDocument';
import { fold } from '@/domain/search';
import { getBlob } from './blobs';
import { certificatesOf } from './company/certificates';
import type { Context } from './context';
import type { Bytes, OutgoingFile } from './ports';

export interface DocumentFile extends OutgoingFile {
  /** They go out beside it. */
  certificates?: OutgoingFile[];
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
export async function pdfFile(
  ctx: Context,
  { kind, number, buyer, seller }: FrozenDocument,
  bytes: Bytes,
): Promise<DocumentFile> {
  const words =
    [fold(KIND_NAMES[kind].fr), number, fold(buyer.name).slice(0, 40)].join(' ').match(/[\w-]+/g) ??
    [];
  return {
    name: `${words.join('-')}.pdf`,
    mimeType: 'application/pdf',
    bytes,
    certificates: await certificatesOf(ctx, seller.legal),
  };
}

export function sharePdf(ctx: Context, file: DocumentFile): Promise<void> {
  return ctx.outbox.share([file, ...(file.certificates ?? [])]);
}
