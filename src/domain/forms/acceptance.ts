// The works-acceptance report, and the record that its reservations were lifted.
import { z } from 'zod';
import { dateField, optional, optionalText, required } from '../fields';

export const OUTCOMES = {
  accepted: { en: 'Without reservations', fr: 'Sans réserve' },
  reserved: { en: 'With reservations', fr: 'Avec réserves' },
  refused: { en: 'Refused', fr: 'Refusée' },
};

export const MAX_RESERVATIONS = 30;
export const MAX_PHOTOS = 8;

const text = {
  outcome: { en: 'Give the customer’s decision.', fr: 'Indiquez la décision du client.' },
  early: { en: 'This is before the acceptance.', fr: 'Cette date précède la réception.' },
  lifted: { en: 'Tick at least one reservation.', fr: 'Cochez au moins une réserve.' },
};

export const acceptanceSchema = z
  .object({
    date: optional(dateField, null),
    /** Empty until the customer has decided. */
    outcome: z.enum(['', 'accepted', 'reserved', 'refused']),
    reservations: z.array(
      z.object({
        text: optionalText(2000),
        deadline: optional(dateField, null),
        photoIds: z.array(z.string()),
      }),
    ),
    reason: optionalText(4000),
  })
  .transform((report) => ({
    ...report,
    reservations: report.outcome === 'reserved' ? report.reservations : [],
    reason: report.outcome === 'refused' ? report.reason : '',
  }));

export type TypedAcceptance = z.input<typeof acceptanceSchema>;

export const BLANK_RESERVATION: TypedAcceptance['reservations'][number] = {
  text: '',
  deadline: '',
  photoIds: [],
};

export const completeAcceptance = acceptanceSchema.superRefine(
  ({ date, outcome, reservations, reason }, context) => {
    const need = required(context);
    need('outcome', outcome, text.outcome);
    need('reason', outcome !== 'refused' || reason);
    reservations.forEach((reservation, rank) => {
      need(`reservations.${rank}.text`, reservation.text);
      need(`reservations.${rank}.deadline`, reservation.deadline);
      need(
        `reservations.${rank}.deadline`,
        !reservation.deadline || reservation.deadline >= (date ?? ''),
        text.early,
      );
    });
  },
);

export const liftingSchema = z.object({
  date: optional(dateField, null),
  report: z.object({ number: z.string(), date: z.string() }),
  /** Those still open when it was started. `rank` is their place in the report. */
  reservations: z.array(z.object({ rank: z.number(), text: z.string(), lifted: z.boolean() })),
});

export const completeLifting = liftingSchema.superRefine(
  ({ date, report, reservations }, context) => {
    const need = required(context);
    need('date', !date || date >= report.date, text.early);
    need(
      'form',
      reservations.some(({ lifted }) => lifted),
      text.lifted,
    );
  },
);
