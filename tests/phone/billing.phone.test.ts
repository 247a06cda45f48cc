import { ErrorCode } from 'expo-iap';
import { Platform } from 'react-native';
import { billing } from '@/platform/billing';
import { Changes } from '@/services/context';
import { getLicenceStatus } from '@/services/licence/licence';
import {
  buy,
  getOffers,
  restorePurchases,
  syncPurchases,
  watchStore,
} from '@/services/licence/store';
import { purchaseOf, store } from './fakeStore';

const [LIFETIME, PRO] = ['fr.hvacquoting.lifetime', 'fr.hvacquoting.pro.yearly'];
const ios = Platform.OS === 'ios';
const DAY = 86_400_000;
const START = Date.parse('2027-01-06T09:00:00Z');

let keychain, time, ctx;
/** A start of the app: only the keychain remains. */
function launch() {
  const vault = {
    get: async (key) => keychain.get(key) ?? null,
    set: async (key, value) => void keychain.set(key, value),
  };
  ctx = { billing, vault, changes: new Changes(), clock: { now: () => new Date(time) } };
  return watchStore(ctx);
}
const tier = async () => (await getLicenceStatus(ctx)).tier;
const settled = () => new Promise((resolve) => setTimeout(resolve, 20));
function pay(product, next) {
  store.next = next;
  return buy(ctx, product);
}

beforeEach(() => {
  store.reset();
  [keychain, time] = [new Map(), START];
  return launch();
});

test('prices are the store’s, and a purchase is saved before it is acknowledged', async () => {
  expect(await getOffers(ctx)).toEqual({ lifetime: '1,00 €', pro: '2,00 €' });
  const saved = [];
  store.onFinish = () => saved.push(JSON.parse(keychain.get('licence')).lifetimeOwned);
  expect(await pay('lifetime', purchaseOf(LIFETIME))).toBe('bought');
  expect([await tier(), new Set(saved)]).toEqual(['lifetime', new Set([true])]);
  await pay('pro', purchaseOf(PRO, ios ? { expirationDateIOS: START + 365 * DAY } : {}));
  expect(await tier()).toBe('pro');
  expect(JSON.stringify(store.requests[1])).toContain(ios ? PRO : '"offerToken":"base"');
});

test('cancelled: nothing is granted, and it is no error', async () => {
  expect([await pay('lifetime', ErrorCode.UserCancelled), await tier()]).toEqual([
    'cancelled',
    'trial',
  ]);
});

test('pending: nothing is granted or acknowledged until the payment clears', async () => {
  store.onFinish = jest.fn();
  expect(
    await pay(
      'lifetime',
      ios ? ErrorCode.DeferredPayment : purchaseOf(LIFETIME, { purchaseState: 'pending' }),
    ),
  ).toBe('pending');
  await syncPurchases(ctx);
  expect([await tier(), store.onFinish.mock.calls]).toEqual(['trial', []]);
  store.emit('purchase-updated', purchaseOf(LIFETIME));
  await settled();
  expect([await tier(), store.onFinish.mock.calls.length]).toEqual(['lifetime', 1]);
});

test('offline, or with an empty answer, what is owned stays', async () => {
  await pay('lifetime', purchaseOf(LIFETIME));
  await settled();
  store.online = false;
  await launch();
  await expect(pay('pro', purchaseOf(PRO))).rejects.toThrow('The store did not answer');
  await expect(restorePurchases(ctx)).rejects.toThrow('The store did not answer');
  Object.assign(store, { online: true, held: [] });
  expect([await restorePurchases(ctx), await tier()]).toEqual([false, 'lifetime']);
});

test('refunded or expired: the purchase goes', async () => {
  const expiry = ios ? { expirationDateIOS: START + 30 * DAY } : {};
  store.held = [purchaseOf(LIFETIME), purchaseOf(PRO, expiry)];
  expect([await restorePurchases(ctx), await tier()]).toEqual([true, 'pro']);
  store.held[1] = purchaseOf(
    PRO,
    ios ? { ...expiry, revocationDateIOS: START } : { isSuspendedAndroid: true },
  );
  await syncPurchases(ctx);
  expect(await tier()).toBe('lifetime');

  store.held[1] = purchaseOf(PRO, expiry);
  await syncPurchases(ctx);
  if (!ios) store.held.pop();
  for (const [days, expected] of [
    [29, 'pro'],
    [31, 'lifetime'],
  ]) {
    time = START + days * DAY;
    await launch();
    expect(await tier()).toBe(expected);
  }
  // Google only stops listing a refunded purchase, which cannot be told from an empty answer.
  store.held = ios ? [purchaseOf(LIFETIME, { revocationDateIOS: START })] : [];
  await launch();
  expect(await tier()).toBe(ios ? 'expired' : 'lifetime');
});

test('killed between payment and acknowledgement: the next start grants and acknowledges', async () => {
  const paid = purchaseOf(LIFETIME, { isAcknowledgedAndroid: false });
  store.held = [paid];
  store.onFinish = () => {
    throw new Error('killed');
  };
  await launch();
  store.onFinish = jest.fn();
  await launch();
  expect([await tier(), store.onFinish.mock.calls]).toEqual(['lifetime', [[paid.purchaseToken]]]);
});

test('buying what the account already owns restores it', async () => {
  store.held = [purchaseOf(LIFETIME)];
  expect([await pay('lifetime', ErrorCode.AlreadyOwned), await tier()]).toEqual([
    'bought',
    'lifetime',
  ]);
});
