// Stands in for expo-iap's native module, under the library's own JavaScript. tsconfig.json includes
// it, so the type checker holds it to the library's types.
import type {
  ErrorCode,
  Product,
  ProductSubscription,
  Purchase,
  PurchaseAndroid,
  PurchaseIOS,
} from 'expo-iap';
import { Platform } from 'react-native';

const ios = Platform.OS === 'ios';
const listeners = new Map<string, Set<(payload: unknown) => void>>();

export function purchaseOf(
  productId: string,
  facts: Partial<PurchaseIOS & PurchaseAndroid> = {},
): Purchase {
  const id = `transaction-${Math.random()}`;
  return {
    id,
    transactionId: id,
    purchaseToken: id,
    productId,
    purchaseState: 'purchased',
    isAutoRenewing: false,
    quantity: 1,
    store: ios ? 'apple' : 'google',
    transactionDate: 0,
    ...facts,
  };
}

function productOf(id: string, type: string): Product | ProductSubscription {
  const common = {
    id,
    currency: 'EUR',
    description: '',
    title: id,
    displayPrice: type === 'subs' ? '2,00 €' : '1,00 €',
  };
  if (ios)
    return {
      ...common,
      type: 'in-app',
      platform: 'ios',
      displayNameIOS: id,
      isFamilyShareableIOS: false,
      jsonRepresentationIOS: '',
      typeIOS: 'non-consumable',
    };
  const phase = {
    billingCycleCount: 0,
    billingPeriod: 'P1Y',
    formattedPrice: '2,00 €',
    priceAmountMicros: '2000000',
    priceCurrencyCode: 'EUR',
    recurrenceMode: 1,
  };
  const offer = { id: 'base', displayPrice: '2,00 €', price: 2, type: 'promotional' as const };
  return {
    ...common,
    type: 'subs',
    platform: 'android',
    nameAndroid: id,
    subscriptionOffers: [
      {
        ...offer,
        displayPrice: '0,00 €',
        offerTokenAndroid: 'trial',
        pricingPhasesAndroid: { pricingPhaseList: [phase, phase] },
      },
      { ...offer, offerTokenAndroid: 'base', pricingPhasesAndroid: { pricingPhaseList: [phase] } },
    ],
  };
}

export const store = {
  online: true,
  held: [] as Purchase[],
  /** What the next payment sheet ends with. */
  next: null as Purchase | ErrorCode | null,
  requests: [] as unknown[],
  /** May throw, as a kill would stop it. */
  onFinish: (_token: unknown): void => undefined,
  emit(event: 'purchase-updated' | 'purchase-error', payload: unknown): void {
    for (const listener of listeners.get(event) ?? []) listener(payload);
  },
  reset(): void {
    listeners.clear();
    Object.assign(store, {
      online: true,
      held: [],
      next: null,
      requests: [],
      onFinish: () => undefined,
    });
  },
};

async function online<Answer>(answer: () => Answer): Promise<Answer> {
  if (!store.online) throw Object.assign(new Error('offline'), { code: 'network-error' });
  return answer();
}

export const nativeModule = {
  ERROR_CODES: {},
  addListener(event: string, listener: (payload: unknown) => void): { remove(): void } {
    listeners.set(event, (listeners.get(event) ?? new Set()).add(listener));
    return { remove: () => void listeners.get(event)?.delete(listener) };
  },
  initConnection: () => online(() => true),
  syncIOS: () => online(() => true),
  getAvailableItems: () => online(() => store.held),
  fetchProducts: (first: { skus: string[]; type: string } | string, skus: string[] = []) =>
    online(() =>
      typeof first === 'string'
        ? skus.map((id) => productOf(id, first))
        : first.skus.map((id) => productOf(id, first.type)),
    ),
  requestPurchase: (request: unknown) =>
    online(() => {
      const { next } = store;
      store.requests.push(request);
      if (next && typeof next === 'object') store.held.push(next);
      setTimeout(() =>
        typeof next === 'string'
          ? store.emit('purchase-error', { code: next, message: '' })
          : store.emit('purchase-updated', next),
      );
      return ios ? null : [];
    }),
  finishTransaction: (purchase: Purchase) => online(() => store.onFinish(purchase.purchaseToken)),
  acknowledgePurchaseAndroid: (token: string) => online(() => store.onFinish(token)),
};
