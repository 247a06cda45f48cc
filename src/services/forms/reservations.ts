import type { IsoDate } from '@/domain/dates';
import { Refusal } from '@/domain/refusal';
import { transact, type Context } from '../context';
import { listForms } from './formLists';
import { getForm, insertForm } from './forms';

const text = {
  none: { en: 'No reservation is left to lift.', fr: 'Il ne reste aucune réserve à lever.' },
};

export interface Reservation {
  rank: number;
  text: string;
  deadline: IsoDate | null;
  liftedOn: IsoDate | null;
}

/** Those of a signed acceptance report. Any other form has none. */
export async function listReservations(ctx: Context, reportId: string): Promise<Reservation[]> {
  const report = (await getForm(ctx, reportId)).signed?.document;
  if (report?.kind !== 'acceptance') return [];
  const liftedOn = new Map<number, IsoDate | null>();
  for (const { id } of await listForms(ctx, 'parentId', reportId)) {
    const lifting = id ? (await getForm(ctx, id)).signed?.document : undefined;
    if (lifting?.kind !== 'lifting') continue;
    for (const { rank, lifted } of lifting.values.reservations)
      if (lifted) liftedOn.set(rank, lifting.values.date);
  }
  return report.values.reservations.map(({ text: words, deadline }, rank) => ({
    rank,
    text: words,
    deadline,
    liftedOn: liftedOn.get(rank) ?? null,
  }));
}

/** Returns the id of the record that lifts a report's open reservations: the one begun, or a new one. */
export function startLifting(ctx: Context, reportId: string): Promise<string> {
  return transact(ctx, async (tx) => {
    const begun = (await listForms(tx, 'parentId', reportId)).find(({ number }) => number === null);
    if (begun?.id) return begun.id;
    const open = (await listReservations(tx, reportId)).filter(({ liftedOn }) => !liftedOn);
    const { customerId, projectId, signed } = await getForm(tx, reportId);
    if (!signed || open.length === 0) throw new Refusal(text.none);
    const report = {
      number: signed.document.number ?? '',
      date: signed.document.values.date ?? '',
    };
    const reservations = open.map(({ rank, text: words }) => ({
      rank,
      text: words,
      lifted: false,
    }));
    return insertForm(tx, {
      customerId,
      projectId,
      unitId: null,
      parentId: reportId,
      form: { kind: 'lifting', typed: { date: '', report, reservations } },
    });
  });
}
