import { KIND_NAMES, type FrozenDocument } from '@/domain/frozenDocument';
import { fold } from '@/domain/search';
import { getBlob } from './blobs';
import { certificatesOf } from './company/certificates';
import type { Context } from './context';
import { renderWithForms } from './forms/renderForms';
import type { Bytes, OutgoingFile } from './ports';

export interface DocumentFile extends OutgoingFile {
  /** They go out beside it. */
  certificates?: OutgoingFile[];
}

export async function renderPdf(ctx: Context, document: FrozenDocument): Promise<Bytes> {
  const { renderSalesDocument } = await import('@/documents/pdfs');
  const { logoSha256 } = document.seller;
  const logo = logoSha256 ? await getBlob(ctx, logoSha256) : null;
  return renderWithForms(
    ctx,
    document.kind === 'quote' ? document.annexes : [],
    (annexes, photos) => renderSalesDocument(document, { logo, annexes, photos }, ctx.fonts.load),
  );
}

/** Like "facture-F-2027-0001-helene-exemple.pdf", in characters that every system takes. */
export function pdfName(kind: string, number: string, customer: string): string {
  const words = [fold(kind), number, fold(customer).slice(0, 40)].join(' ').match(/[\w-]+/g) ?? [];
  return `${words.join('-')}.pdf`;
}

export async function pdfFile(
  ctx: Context,
  { kind, number, buyer, seller }: FrozenDocument,
  bytes: Bytes,
): Promise<DocumentFile> {
  return {
    name: pdfName(KIND_NAMES[kind].fr, number, buyer.name),
    mimeType: 'application/pdf',
    bytes,
    certificates: await certificatesOf(ctx, seller.legal),
  };
}

export function sharePdf(ctx: Context, file: DocumentFile): Promise<void> {
  return ctx.outbox.share([file, ...(file.certificates ?? [])]);
}
