import {
  licenceAllows,
  LicenceRefusal,
  licenceStatus,
  type Licence,
  type LicenceRequest,
  type LicenceStatus,
} from '@/domain/licence';
import { today, type Context } from '../context';
import type { Vault } from '../ports';

const KEY = 'licence';

/** The keychain is slow, and two changes must not overwrite each other: each waits for the one before. */
const latest = new WeakMap<Vault, Promise<Licence | null>>();

/** The first call starts the trial. It resolves once the change is stored. */
export function updateLicence(
  ctx: Context,
  change: (licence: Licence) => Licence,
): Promise<Licence> {
  const updated = (latest.get(ctx.vault) ?? Promise.resolve(null)).then(async (cached) => {
    const known = cached ?? (JSON.parse((await ctx.vault.get(KEY)) ?? 'null') as Licence | null);
    const date = today(ctx);
    const licence = change({
      trialStart: date,
      lifetimeOwned: false,
      proActiveUntil: null,
      ...known,
      lastSeen: known && known.lastSeen > date ? known.lastSeen : date,
    });
    if (JSON.stringify(licence) !== JSON.stringify(known))
      await ctx.vault.set(KEY, JSON.stringify(licence));
    return licence;
  });
  latest.set(
    ctx.vault,
    updated.catch(() => null),
  );
  return updated;
}

export async function getLicenceStatus(ctx: Context): Promise<LicenceStatus> {
  return licenceStatus(await updateLicence(ctx, (licence) => licence), ctx.clock.now());
}

export async function requireLicence(ctx: Context, request: LicenceRequest): Promise<void> {
  if (!licenceAllows(await getLicenceStatus(ctx), request)) throw new LicenceRefusal(request.need);
}
