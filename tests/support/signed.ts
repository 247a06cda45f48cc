import type { Context } from '@/services/context';
import { prepareOffer, signQuote } from '@/services/signing/signQuote';
import { drawing, seedQuote } from './records';

export const signer = {
  name: 'Hélène Exemple',
  drawing,
  consents: ['electronicCopy', 'reducedVat', 'urgent'],
};

export async function sign(ctx: Context, quoteId: string) {
  return signQuote(ctx, await prepareOffer(ctx, quoteId), signer);
}

export async function seedSigned(...args: Parameters<typeof seedQuote>) {
  const ids = await seedQuote(...args);
  return { ...ids, invoiceId: await sign(args[0], ids.quoteId) };
}
