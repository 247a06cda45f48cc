import type { IsoDate } from '@/domain/dates';
import { acceptsWork, type FrozenForm } from '@/domain/forms/form';
import type { Context } from '../context';
import { fromJson } from '../db/columns';

/** The date of the first signed report that accepts a quote's work. */
export async function acceptedOn(
  ctx: Context,
  projectId: string,
  quoteNumber: string,
): Promise<IsoDate | null> {
  const reports = await ctx.db
    .selectFrom('forms')
    .select('snapshot')
    .where('projectId', '=', projectId)
    .orderBy('date')
    .execute();
  return (
    reports
      .flatMap(({ snapshot }) => (snapshot ? fromJson<FrozenForm>(snapshot) : []))
      .find((form) => acceptsWork(form) && form.quoteNumbers.includes(quoteNumber))?.values.date ??
    null
  );
}
