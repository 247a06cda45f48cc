import { ownsLifetime, proNeedsLifetime } from '@/domain/licence';
import { withPurchases, type Product } from '@/domain/purchases';
import { Refusal } from '@/domain/refusal';
import { today, type Context } from '../context';
import type { StoreOffers, StorePurchase } from '../ports';
import { getLicenceStatus, updateLicence } from './licence';

const text = {
  unreachable: {
    en: 'The store did not answer. Check your connection, then try again. What you already own is kept.',
    fr: 'La boutique n’a pas répondu. Vérifiez la connexion, puis réessayez. Vos achats restent acquis.',
  },
};

function orRefuse<Answer>(asking: Promise<Answer>): Promise<Answer> {
  return asking.catch(() => Promise.reject(new Refusal(text.unreachable)));
}

/** Saves first. If the app dies before it acknowledges, the store reports the purchase again at the next start. */
async function take(ctx: Context, purchases: readonly StorePurchase[]): Promise<void> {
  await updateLicence(ctx, (licence) => withPurchases(licence, purchases, ctx.clock.now()));
  ctx.changes.notify();
  for (const purchase of purchases)
    if (purchase.state !== 'pending') await purchase.acknowledge().catch(() => undefined);
}

/**
 * For an answer that took the network, and so a clock that is about right. A subscriber's device may have
 * shown a later date once, which would otherwise count as the end of every period to come.
 */
async function takeOnline(ctx: Context, purchases: readonly StorePurchase[]): Promise<void> {
  if (purchases.some(({ product, state }) => product === 'pro' && state === 'owned'))
    await updateLicence(ctx, (licence) => ({ ...licence, lastSeen: today(ctx) }));
  await take(ctx, purchases);
}

/** A store that cannot be reached changes nothing, so nobody waits for this or hears of its failure. */
export async function syncPurchases(ctx: Context): Promise<void> {
  await ctx.billing
    .purchases()
    .then((purchases) => take(ctx, purchases))
    .catch(() => undefined);
}

/** Follows what the store says by itself: a pending payment that clears, a renewal, a refund. */
export function watchStore(ctx: Context): Promise<void> {
  ctx.billing.listen(
    (purchase) =>
      void take(ctx, [purchase]).then(
        () => syncPurchases(ctx),
        () => undefined,
      ),
  );
  return syncPurchases(ctx);
}

export function getOffers(ctx: Context): Promise<StoreOffers> {
  return orRefuse(ctx.billing.offers());
}

export async function buy(
  ctx: Context,
  product: Product,
): Promise<'bought' | 'pending' | 'cancelled'> {
  if (product === 'pro' && !ownsLifetime(await getLicenceStatus(ctx)))
    throw new Refusal(proNeedsLifetime);
  const purchases = await orRefuse(ctx.billing.buy(product));
  if (purchases === 'cancelled') return purchases;
  await takeOnline(ctx, purchases);
  return purchases.some((purchase) => purchase.product === product && purchase.state === 'owned')
    ? 'bought'
    : 'pending';
}

/** True if the store knows of a purchase. */
export async function restorePurchases(ctx: Context): Promise<boolean> {
  const purchases = await orRefuse(ctx.billing.restore());
  await takeOnline(ctx, purchases);
  return purchases.some(({ state }) => state === 'owned');
}
