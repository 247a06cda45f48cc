import type { Context } from '../context';

const queues = new WeakMap<Context['changes'], Promise<unknown>>();

/** A document is rendered with the number to come before its transaction, so such work waits its turn. */
export function inTurn<Result>(ctx: Context, work: () => Promise<Result>): Promise<Result> {
  const done = (queues.get(ctx.changes) ?? Promise.resolve()).then(work);
  queues.set(
    ctx.changes,
    done.catch(() => undefined),
  );
  return done;
}
