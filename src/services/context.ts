import { localDate, type IsoDate, type IsoInstant } from '@/domain/dates';
import type { Db } from './db/schema';
import type { Storage } from './db/slots';
import type { Ports } from './ports';

/** The first argument of every service. */
export interface Context extends Ports {
  db: Db;
  storage: Storage;
  /** Tells the screens that stored data changed. Each committed write calls `notify`. */
  changes: Changes;
}

export class Changes {
  private readonly listeners = new Set<() => void>();

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  notify(): void {
    for (const listener of this.listeners) listener();
  }
}

/**
 * Runs `work` all or nothing, joining the caller's transaction if there is one. `work` must use the
 * context that it is given: there is one connection, so the outer one would wait for ever.
 */
export function transact<Result>(
  ctx: Context,
  work: (tx: Context) => Promise<Result>,
): Promise<Result> {
  return ctx.db.isTransaction
    ? work(ctx)
    : ctx.db.transaction().execute((db) => work({ ...ctx, db }));
}

export function now(ctx: Pick<Context, 'clock'>): IsoInstant {
  return ctx.clock.now().toISOString();
}

export function today(ctx: Pick<Context, 'clock'>): IsoDate {
  return localDate(ctx.clock.now());
}
