import { addressOnOneLine } from '@/domain/address';
import type { Customer, CustomerDetails } from '@/domain/customer';
import { Refusal } from '@/domain/refusal';
import { fold } from '@/domain/search';
import { now, transact, type Context } from '../context';
import { fromJson, toJson } from '../db/columns';
import type { Tables } from '../db/schema';
import { inText, matchesSearch } from '../db/search';
import { found } from '../found';
import { listMedia } from '../media/media';
import { removeMediaFiles } from '../media/mediaFiles';

const text = {
  signed: {
    en: 'This customer has a signed form, which must be kept, so the file cannot be deleted.',
    fr: 'Ce client a une fiche ou un procès-verbal signé, à conserver : il ne peut pas être supprimé.',
  },
  invoiced: {
    en: 'This customer has an invoice, which the law requires you to keep, so the file cannot be deleted.',
    fr: 'Ce client a une facture, que la loi oblige à conserver : sa fiche ne peut pas être supprimée.',
  },
};

export type CustomerSummary = Pick<Customer, 'id' | 'type' | 'name' | 'phone' | 'billingAddress'>;

function toColumns(
  details: CustomerDetails,
): Omit<Tables['customers'], 'id' | 'createdAt' | 'updatedAt'> {
  const { name, phone, email, billingAddress } = details;
  const searchText = fold(
    `${name} ${addressOnOneLine(billingAddress)} ${phone.replace(/\D/g, '')} ${email}`,
  );
  return { ...details, billingAddress: toJson(billingAddress), searchText };
}

export async function createCustomer(
  ctx: Context,
  details: CustomerDetails,
  id = ctx.hashing.uuid(),
): Promise<string> {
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

/** By name. The search ignores accents and case, and also reads address, phone and e-mail. */
export async function listCustomers(
  ctx: Context,
  search: string,
  limit: number,
): Promise<CustomerSummary[]> {
  const rows = await ctx.db
    .selectFrom('customers')
    .select(['id', 'type', 'name', 'phone', 'billingAddress'])
    .where(matchesSearch(search, inText))
    .orderBy('searchText')
    .limit(limit)
    .execute();
  return rows.map((row) => ({ ...row, billingAddress: fromJson(row.billingAddress) }));
}

export async function requireCustomerDeletable(ctx: Context, id: string): Promise<void> {
  if (
    await ctx.db.selectFrom('invoices').select('id').where('customerId', '=', id).executeTakeFirst()
  )
    throw new Refusal(text.invoiced);
  if (
    await ctx.db
      .selectFrom('forms')
      .select('id')
      .where('customerId', '=', id)
      .where('number', 'is not', null)
      .executeTakeFirst()
  )
    throw new Refusal(text.signed);
}

/** Deletes the customer's projects too. */
export async function deleteCustomer(ctx: Context, id: string): Promise<void> {
  const media = await listMedia(ctx, 'customerId', id);
  await transact(ctx, async (tx) => {
    await requireCustomerDeletable(tx, id);
    await tx.db.deleteFrom('customers').where('id', '=', id).execute();
  });
  await removeMediaFiles(ctx, media);
}
