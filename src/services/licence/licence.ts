import {
  licenceAllows,
  LicenceRefusal,
  licenceStatus,
  type Licence,
  type LicenceRequest,
  type LicenceStatus,
} from '@/domain/licence';
import { today, type Context } from '../context';

const KEY = 'licence';

/** The first call starts the trial. */
async function readLicence(ctx: Context): Promise<Licence> {
  const stored = await ctx.vault.get(KEY);
  const lastSeen = today(ctx);
  const known = stored === null ? null : (JSON.parse(stored) as Licence);
  if (known && known.lastSeen >= lastSeen) return known;
  const licence = {
    trialStart: lastSeen,
    lifetimeOwned: false,
    proActiveUntil: null,
    ...known,
    lastSeen,
  };
  await ctx.vault.set(KEY, JSON.stringify(licence));
  return licence;
}

export async function getLicenceStatus(ctx: Context): Promise<LicenceStatus> {
  return licenceStatus(await readLicence(ctx), ctx.clock.now());
}

export async function requireLicence(ctx: Context, request: LicenceRequest): Promise<void> {
  if (!licenceAllows(await getLicenceStatus(ctx), request)) throw new LicenceRefusal(request.need);
}
