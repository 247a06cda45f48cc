import type { LegalProfile } from '@/domain/legalProfile';
import { Refusal } from '@/domain/refusal';
import { getBlob, putBlob } from '../blobs';
import type { Context } from '../context';
import type { OutgoingFile } from '../ports';

const MAX_MB = 10;

const text = {
  notPdf: {
    en: `Choose a PDF file of ${MAX_MB} MB at most.`,
    fr: `Choisissez un fichier PDF de ${MAX_MB} Mo au plus.`,
  },
};

/** Stores the PDF that the user picks, and returns its hash. Null if they cancel. */
export async function pickCertificate(ctx: Context): Promise<string | null> {
  const file = await ctx.filePicker.pick();
  if (!file) return null;
  const bytes = file.size > MAX_MB * 1e6 ? null : await file.read();
  if (!bytes || !new TextDecoder().decode(bytes.subarray(0, 1024)).includes('%PDF-'))
    throw new Refusal(text.notPdf);
  return putBlob(ctx, bytes);
}

/** The certificates that go out beside a document. */
export async function certificatesOf(
  ctx: Context,
  { insuranceSha256, rgeSha256 }: LegalProfile,
): Promise<OutgoingFile[]> {
  const files: OutgoingFile[] = [];
  for (const [name, sha256] of [
    ['attestation-assurance.pdf', insuranceSha256],
    ['certificat-rge.pdf', rgeSha256],
  ] as const) {
    if (sha256)
      files.push({ name, mimeType: 'application/pdf', bytes: await getBlob(ctx, sha256) });
  }
  return files;
}
