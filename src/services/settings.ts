import { sql } from 'kysely';
import type { Context } from './context';
import { fromJson, toJson } from './db/columns';
import { UNSEEN } from './db/createDb';

export interface Setting<Value> {
  /** The stored fields over the initial ones. */
  get: (ctx: Context) => Promise<Value>;
  set: (ctx: Context, value: Value) => Promise<void>;
  clear: (ctx: Context) => Promise<void>;
}

/** A small record that exists once, kept as JSON under its key. */
export function defineSetting<Value extends object>(
  key: string,
  initial: Value,
  { unseen = false } = {},
): Setting<Value> {
  const ending = sql.raw(unseen ? UNSEEN : '');
  return {
    async get(ctx) {
      const row = await ctx.db
        .selectFrom('settings')
        .select('value')
        .where('key', '=', key)
        .executeTakeFirst();
      return row ? { ...initial, ...(fromJson(row.value) as Value) } : initial;
    },
    async set(ctx, value) {
      await ctx.db
        .replaceInto('settings')
        .values({ key, value: toJson(value) })
        .modifyEnd(ending)
        .execute();
    },
    async clear(ctx) {
      await ctx.db.deleteFrom('settings').where('key', '=', key).modifyEnd(ending).execute();
    },
  };
}
