import { sql } from 'kysely';
import type { Cents } from '@/domain/money';
import type { Context } from '../context';

export type InvoiceStatus = 'issued' | 'paid' | 'cancelled' | 'creditNote';

// Nothing about an invoice is ever updated: what is owed follows from the journal and the credit notes.
const credited = sql<Cents>`(select sum(notes.totalTtc) from invoices as notes where notes.creditNoteOf = invoices.id)`;
const paid = sql<Cents>`(select coalesce(sum(amount), 0) from payments where invoiceId = invoices.id)`;

/** Negative when the customer is to be refunded. */
export const amountDue = sql<Cents>`(case when invoices.kind = 'creditNote' then 0
  else invoices.totalTtc - coalesce(${credited}, 0) - ${paid} end)`;

export const invoiceStatus = sql<InvoiceStatus>`(case when invoices.kind = 'creditNote' then 'creditNote'
  when ${credited} >= invoices.totalTtc then 'cancelled'
  when ${amountDue} <= 0 then 'paid' else 'issued' end)`;

/** Call it in each transaction that issues, credits or pays an invoice. */
export async function refreshState(tx: Context, invoiceId: string): Promise<void> {
  await sql`replace into invoiceStates select id, number, customerId, ${invoiceStatus}, dueDate from invoices where id = ${invoiceId}`.execute(
    tx.db,
  );
}
