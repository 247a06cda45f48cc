import { reaction } from 'mobx';
import { useContext, useEffect, useRef, useState } from 'react';
import isEqual from 'react-fast-compare';
import type { Context } from '@/services/context';
import { FrontContext } from './Front';
import { useServices } from './services';

export interface Query<Data> {
  /** Undefined until the first answer. It keeps the last answer while the next one loads. */
  data?: Data;
  error?: unknown;
}

type Read<Args extends unknown[], Data> = (ctx: Context, ...args: Args) => Promise<Data>;

function useRead<Args extends unknown[], Data>(
  read: Read<Args, Data>,
  args: Args,
  mode: 'live' | 'once',
): Query<Data> {
  const ctx = useServices();
  const front = useContext(FrontContext);
  const [query, setQuery] = useState<Query<Data>>({});
  const shown = useRef(query);
  const argsJson = JSON.stringify(args);
  useEffect(() => {
    let latest = 0;
    async function run(): Promise<void> {
      const turn = ++latest;
      if (mode === 'live' && !front.get()) return;
      const next = await read(ctx, ...(JSON.parse(argsJson) as Args)).then(
        (data): Query<Data> => ({ data }),
        (error: unknown) => ({ error }),
      );
      if (turn !== latest || isEqual(next, shown.current)) return;
      shown.current = next;
      setQuery(next);
    }
    const start = (): void => void run();
    start();
    const stops =
      mode === 'live' ? [ctx.changes.subscribe(start), reaction(() => front.get(), start)] : [];
    return () => {
      latest = -1;
      for (const stop of stops) stop();
    };
  }, [ctx, read, argsJson, mode, front]);
  return query;
}

/**
 * Reads through a service, and again after each write while the screen is in front. `read` is a
 * module-level function, and the arguments are JSON values (null, not undefined).
 */
export function useQuery<Args extends unknown[], Data>(
  read: Read<Args, Data>,
  ...args: Args
): Query<Data> {
  return useRead(read, args, 'live');
}

/** Reads once: for what an editor starts from, and for what is costly or never changes. */
export function useQueryOnce<Args extends unknown[], Data>(
  read: Read<Args, Data>,
  ...args: Args
): Query<Data> {
  return useRead(read, args, 'once');
}

/** One read out of several that take the same id, so that no part of a screen arrives late and moves the rest. */
export function together<Reads extends Record<string, Read<[id: string], unknown>>>(
  reads: Reads,
): Read<[id: string], { [Name in keyof Reads]: Awaited<ReturnType<Reads[Name]>> }> {
  return async (ctx, id) => {
    const parts = Object.entries(reads).map(async ([name, read]) => [name, await read(ctx, id)]);
    return Object.fromEntries(await Promise.all(parts)) as never;
  };
}
