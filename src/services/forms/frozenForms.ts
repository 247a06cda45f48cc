import { ANNEX_KINDS, asItStands, type FrozenForm, type TypedForm } from '@/domain/forms/form';
import { buyerOf, sellerOf } from '@/domain/freeze';
import type { Quote } from '@/domain/quote';
import { getCompany } from '../company/company';
import type { Context } from '../context';
import { getCustomer } from '../customers/customers';
import { getProject } from '../projects/projects';
import { decidingQuotes } from '../units/circuits';
import { findUnit } from '../units/units';
import { listAnnexes } from './formLists';
import { getForm, planForm, type FormLinks } from './forms';

/** An unsigned form as it would print now. */
export async function freezeForm(
  ctx: Context,
  { customerId, projectId, unitId, form }: FormLinks & { form: TypedForm },
  quoteId: string | null = null,
): Promise<FrozenForm> {
  const customer = await getCustomer(ctx, customerId);
  const siteOf = projectId ?? (unitId && (await findUnit(ctx, unitId))?.projectId);
  const project = siteOf ? await getProject(ctx, siteOf) : null;
  return {
    ...asItStands(form),
    number: null,
    seller: sellerOf(await getCompany(ctx)),
    buyer: buyerOf(customer),
    siteAddress: project?.siteAddress ?? customer.billingAddress,
    subject: project?.title ?? '',
    quoteNumbers: projectId
      ? (await decidingQuotes(ctx, projectId, quoteId)).map(({ number }) => number)
      : [],
    signatures: null,
  };
}

/** The forms that a quote's checkboxes ask for, as they stand. */
export async function freezeAnnexes(
  ctx: Context,
  { id: quoteId, projectId, content }: Quote,
): Promise<FrozenForm[]> {
  const frozen: FrozenForm[] = [];
  for (const kind of ANNEX_KINDS.filter((each) => content.annexes.includes(each))) {
    for (const { id, unitId } of await listAnnexes(ctx, projectId, quoteId, [kind])) {
      const stored = id ? await getForm(ctx, id) : null;
      frozen.push(
        stored?.signed?.document ??
          (await freezeForm(
            ctx,
            stored ?? (await planForm(ctx, { kind, projectId, unitId, quoteId })),
            quoteId,
          )),
      );
    }
  }
  return frozen;
}
