import type { IsoInstant } from './dates';
import type { Licence } from './licence';

export const PRODUCTS = ['lifetime', 'pro'] as const;
export type Product = (typeof PRODUCTS)[number];

/** Google reports no expiry, so a subscription lasts this long after it was last confirmed. */
const UNCONFIRMED_DAYS = 30;

/** One transaction, as the store reports it. */
export interface Purchase {
  product: Product;
  state: 'owned' | 'pending' | 'revoked';
  expiresAt: IsoInstant | null;
}

/** What the store leaves out changes nothing: only a refund or an expiry takes a purchase away. */
export function withPurchases(
  licence: Licence,
  purchases: readonly Purchase[],
  now: Date,
): Licence {
  const those = (product: Product, state: Purchase['state']): Purchase[] =>
    purchases.filter((purchase) => purchase.product === product && purchase.state === state);
  const assumed = new Date(now.getTime() + UNCONFIRMED_DAYS * 86_400_000).toISOString();
  const known = licence.proActiveUntil;
  // The refund of an earlier period leaves the present one.
  const refunded = those('pro', 'revoked').some(
    ({ expiresAt }) => !expiresAt || !known || expiresAt >= known,
  );
  const ends = [
    ...(known && !refunded ? [known] : []),
    ...those('pro', 'owned').map(({ expiresAt }) => expiresAt ?? assumed),
  ];
  return {
    ...licence,
    lifetimeOwned:
      those('lifetime', 'owned').length > 0 ||
      (licence.lifetimeOwned && those('lifetime', 'revoked').length === 0),
    proActiveUntil: ends.sort().at(-1) ?? null,
  };
}
