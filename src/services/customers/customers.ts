import { addressOnOneLine } from '@/domain/address';
import type { Customer, CustomerDetails } from '@/domain/customer';
import { fold } from '@/domain/search';
import { now, type Context } from '../context';
import { fromJson, toJson } from '../db/columns';
import type { Tables } from '../db/schema';
import { found } from '../found';

function toColumns(
  details: CustomerDetails,
): Omit<Tables['customers'], 'id' | 'createdAt' | 'updatedAt'> {
  const { name, phone, email, billingAddress } = details;
  const searchText = fold(
    `${name} ${addressOnOneLine(billingAddress)} ${phone.replace(/\D/g, '')} ${email}`,
  );
  return { ...details, billingAddress: toJson(billingAddress), searchText };
}

export async function createCustomer(ctx: Context, details: CustomerDetails): Promise<string> {
  const id = ctx.hashing.uuid();
  const at = now(ctx);
  await ctx.db
    .insertInto('customers')
    .values({ ...toColumns(details), id, createdAt: at, updatedAt: at })
    .execute();
  return id;
}

export async function updateCustomer(
  ctx: Context,
  id: string,
  details: CustomerDetails,
): Promise<void> {
  await ctx.db
    .updateTable('customers')
    .set({ ...toColumns(details), updatedAt: now(ctx) })
    .where('id', '=', id)
    .execute();
}

export async function getCustomer(ctx: Context, id: string): Promise<Customer> {
  const { searchText, billingAddress, ...row } = found(
    await ctx.db.selectFrom('customers').selectAll().where('id', '=', id).executeTakeFirst(),
  );
  return { ...row, billingAddress: fromJson(billingAddress) };
}
