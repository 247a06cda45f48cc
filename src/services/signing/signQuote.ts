import { requireReal } from '@/domain/example';
import { parseOrRefuse } from '@/domain/fields';

import type { FrozenQuote } from '@/domain/frozenDocument';
import { signingInvoice } from '@/domain/invoicing';
import { consentsFor } from '@/domain/legal/consents';
import { requireIssuable } from '@/domain/quoteChecks';
import { Refusal } from '@/domain/refusal';
import { signerSchema, type Drawing } from '@/domain/signature';
import type { Message } from '@/i18n/message';
import { now, type Context } from '../context';
import { issueInvoice } from '../issuing/issueInvoice';
import { requireLicence } from '../licence/licence';
import { renderPdf } from '../pdf';
import type { Bytes } from '../ports';
import { getProject, recordEvent } from '../projects/projects';
import { freezeQuote, storeCopy } from '../quotes/quoteCopies';
import { requireUnchanged } from '../quotes/quoteMoves';
import { contentColumns, getOpenQuote } from '../quotes/quotes';

const text = {
  unticked: {
    en: 'The customer must first tick the required boxes above.',
    fr: 'Le client doit d’abord cocher les cases obligatoires ci-dessus.',
  },
  noDrawing: { en: 'Sign in the box first.', fr: 'Signez d’abord dans le cadre.' },
  signed: (number: string, name: string): Message => ({
    en: `Quote ${number} signed by ${name}`,
    fr: `Devis ${number} signé par ${name}`,
  }),
};

/** What the customer is shown, and therefore what is signed. */
export interface Offer {
  quoteId: string;
  saveCount: number;
  document: FrozenQuote;
  /** Made once, when it is first asked for, so that the screen need not wait for it. */
  pdf(): Promise<Bytes>;
}

export async function prepareOffer(ctx: Context, quoteId: string): Promise<Offer> {
  await requireLicence(ctx, { need: 'documents' });
  const quote = await getOpenQuote(ctx, quoteId);
  requireReal(quote.projectId);
  requireIssuable(quote.content);
  const document = await freezeQuote(ctx, quote);
  let made: Promise<Bytes> | undefined;
  const pdf = (): Promise<Bytes> =>
    (made ??= renderPdf(ctx, document).catch((error: unknown) => {
      made = undefined;
      throw error;
    }));
  return { quoteId, saveCount: quote.saveCount, document, pdf };
}

/** Locks the quote, stores its signed PDF and issues its invoice, all or nothing. Returns the invoice's id. */
export async function signQuote(
  ctx: Context,
  offer: Offer,
  signer: { name: string; drawing: Drawing; consents: readonly string[] },
): Promise<string> {
  const { name } = parseOrRefuse(signerSchema, signer);
  if (signer.drawing.paths.length === 0) throw new Refusal(text.noDrawing);
  const { quoteId, saveCount, document } = offer;
  const consents = consentsFor(document);
  const isTicked = ({ key }: { key: string }): boolean => signer.consents.includes(key);
  if (consents.some((consent) => consent.required && !isTicked(consent)))
    throw new Refusal(text.unticked);
  const shownPdf = await offer.pdf();
  const evidence = {
    shownSha256: await ctx.hashing.sha256(shownPdf),
    consents: consents.filter(isTicked).map((consent) => consent.text),
  };
  const { projectId, number, content } = await getOpenQuote(ctx, quoteId);
  const signedAt = now(ctx);
  const signed = {
    ...document,
    evidence,
    signature: { name, drawing: signer.drawing, signedAt, timeZone: ctx.clock.timeZone() },
  };
  const pdf = await renderPdf(ctx, signed);
  return issueInvoice(ctx, {
    customerId: (await getProject(ctx, projectId)).customerId,
    projectId,
    quoteId,
    creditNoteOf: null,
    draft: (reference) => signingInvoice(signed, reference),
    async alongside(tx) {
      await requireUnchanged(tx, quoteId, saveCount);
      await tx.db
        .updateTable('quotes')
        .set({ ...contentColumns(content), status: 'signed', signedAt, signerName: name })
        .where('id', '=', quoteId)
        .execute();
      await storeCopy(tx, quoteId, 'shown', document, shownPdf);
      await storeCopy(tx, quoteId, 'signed', signed, pdf);
      await recordEvent(tx, projectId, text.signed(number, name));
    },
  });
}
