import {
  deepLinkToSubscriptions,
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type Purchase,
  type PurchaseAndroid,
  type PurchaseIOS,
  type ProductSubscription,
  type SubscriptionOffer,
} from 'expo-iap';
import { PRODUCTS, type Product } from '@/domain/purchases';
import type { Billing, StoreOffers, StorePurchase } from '@/services/ports';
import app from '../../app.json';

const SKUS: Record<Product, string> = {
  lifetime: 'fr.hvacquoting.lifetime',
  pro: 'fr.hvacquoting.pro.yearly',
};

function translate(purchase: Purchase): StorePurchase[] {
  const product = PRODUCTS.find((each) => SKUS[each] === purchase.productId);
  if (!product || purchase.purchaseState === 'unknown') return [];
  const facts = purchase as Partial<PurchaseIOS & PurchaseAndroid>;
  const end = Math.max(
    facts.expirationDateIOS ?? 0,
    facts.renewalInfoIOS?.gracePeriodExpirationDate ?? 0,
  );
  const revoked = Boolean(facts.revocationDateIOS ?? facts.isSuspendedAndroid);
  return [
    {
      product,
      state: purchase.purchaseState === 'pending' ? 'pending' : revoked ? 'revoked' : 'owned',
      expiresAt: end > 0 ? new Date(end).toISOString() : null,
      acknowledge: async () =>
        void (
          facts.isAcknowledgedAndroid ||
          (await finishTransaction({ purchase, isConsumable: false }))
        ),
    },
  ];
}

async function purchases(): Promise<StorePurchase[]> {
  await initConnection();
  // Refunded, expired and suspended ones too: they are the store's only way to say so.
  const all = await getAvailablePurchases({
    onlyIncludeActiveItemsIOS: false,
    includeSuspendedAndroid: true,
  });
  return all.flatMap(translate);
}

/** Google sells a subscription through one of its offers. The base plan is the one with a single phase. */
async function findPro(): Promise<{ price: string; plan?: SubscriptionOffer } | undefined> {
  const [pro] = ((await fetchProducts({ skus: [SKUS.pro], type: 'subs' })) ??
    []) as ProductSubscription[];
  const plan = pro?.subscriptionOffers?.find(
    (offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
  return pro && { price: plan?.displayPrice ?? pro.displayPrice, plan };
}

async function request(product: Product): Promise<unknown> {
  const sku = SKUS[product];
  if (product === 'lifetime')
    return requestPurchase({
      type: 'in-app',
      request: { apple: { sku }, google: { skus: [sku] } },
    });
  const offerToken = (await findPro())?.plan?.offerTokenAndroid;
  return requestPurchase({
    type: 'subs',
    request: {
      apple: { sku },
      google: { skus: [sku], subscriptionOffers: offerToken ? [{ sku, offerToken }] : [] },
    },
  });
}

export const billing: Billing = {
  simulated: false,
  purchases,

  async offers() {
    await initConnection();
    const [lifetime] = (await fetchProducts({ skus: [SKUS.lifetime], type: 'in-app' })) ?? [];
    const offers: StoreOffers = { lifetime: lifetime?.displayPrice, pro: (await findPro())?.price };
    return offers;
  },

  // The result comes through the listeners, whatever the request itself returns.
  async buy(product) {
    await initConnection();
    const listeners: ({ remove(): void } | undefined)[] = [];
    try {
      return await new Promise((resolve, reject) => {
        function fail(error: { code?: ErrorCode }): void {
          if (error.code === ErrorCode.UserCancelled) resolve('cancelled');
          else if (error.code === ErrorCode.DeferredPayment || error.code === ErrorCode.Pending)
            resolve([]);
          else if (error.code === ErrorCode.AlreadyOwned) resolve(purchases());
          else reject(new Error(error.code));
        }
        listeners.push(
          purchaseUpdatedListener(
            (purchase) => purchase.productId === SKUS[product] && resolve(translate(purchase)),
          ),
          purchaseErrorListener(fail),
        );
        // iOS sends no event for a transaction that it has reported before.
        request(product).then((answer) => {
          const bought = ([answer ?? []].flat() as Purchase[]).flatMap(translate);
          if (bought.length > 0) resolve(bought);
        }, fail);
      });
    } finally {
      for (const listener of listeners) listener?.remove();
    }
  },

  async restore() {
    await initConnection();
    await restorePurchases();
    return purchases();
  },

  listen: (onPurchase) =>
    void purchaseUpdatedListener((purchase) => translate(purchase).forEach(onPurchase)),

  manage: () =>
    deepLinkToSubscriptions({ skuAndroid: SKUS.pro, packageNameAndroid: app.expo.android.package }),
};
