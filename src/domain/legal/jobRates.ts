import type { VatRate } from '../vat';

/** What the answers about a job come to. All but the first are in a dwelling over two years old. */
export const JOB_KINDS = ['recent', 'install', 'repair', 'qualifying', 'otherPump'] as const;
export type JobKind = (typeof JOB_KINDS)[number];

/** Mainland rates. Supplies follow the equipment. `since` is null where the start date was not established. */
export const JOB_RATES: Record<
  JobKind,
  { equipment: VatRate; labour: VatRate; source: string; since: string | null }
> = {
  recent: { equipment: '20', labour: '20', source: 'Taux normal', since: null },
  install: { equipment: '20', labour: '10', source: 'CGI, annexe IV, art. 30-00 A', since: null },
  repair: {
    equipment: '10',
    labour: '10',
    source: 'Entretien et réparation de logements',
    since: null,
  },
  qualifying: {
    equipment: '5.5',
    labour: '5.5',
    source: 'CGI, annexe IV, art. 30-0 D ter ; air/air : arrêté du 13 juillet 2026',
    since: '2026-07-18',
  },
  otherPump: { equipment: '10', labour: '10', source: 'Déduit de l’art. 30-00 A', since: null },
};
