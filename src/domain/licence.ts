import type { Message } from '@/i18n/message';
import { daysBetween, localDate, type IsoDate, type IsoInstant } from './dates';
import { Refusal } from './refusal';

const TRIAL_DAYS = 14;
export const WITHOUT_PRO = {
  outdoorUnits: 1,
  indoorUnits: 3,
  activeProjects: 10,
  studies: 10,
} as const;

export interface Licence {
  trialStart: IsoDate;
  /** The latest date that the app has seen, so that setting the clock back gives no days. */
  lastSeen: IsoDate;
  lifetimeOwned: boolean;
  proActiveUntil: IsoInstant | null;
}

export interface LicenceStatus {
  tier: 'trial' | 'expired' | 'lifetime' | 'pro';
  trialDaysLeft: number;
}

/** What the user is about to do. `count` is how many there would be afterwards. */
export type LicenceRequest =
  { need: 'documents' } | { need: 'proBrand' } | { need: keyof typeof WITHOUT_PRO; count: number };

export type LicenceLimit = LicenceRequest['need'];

export const limitText: Record<LicenceLimit, Message> = {
  documents: {
    en: 'The trial has ended. Creating or editing quotes and invoices needs the one-time purchase.',
    fr: 'L’essai est terminé. Créer ou modifier devis et factures demande l’achat unique.',
  },
  proBrand: {
    en: 'This brand comes with Pro.',
    fr: 'Cette marque est réservée à l’abonnement Pro.',
  },
  outdoorUnits: {
    en: 'Several outdoor units in one set come with Pro.',
    fr: 'Plusieurs groupes extérieurs dans un ensemble demandent l’abonnement Pro.',
  },
  indoorUnits: {
    en: 'The fourth and fifth indoor units come with Pro.',
    fr: 'Les 4e et 5e unités intérieures demandent l’abonnement Pro.',
  },
  activeProjects: {
    en: `Without Pro, ${WITHOUT_PRO.activeProjects} projects can be active at once. Close one, or subscribe.`,
    fr: `Sans Pro, ${WITHOUT_PRO.activeProjects} chantiers peuvent être en cours. Clôturez-en un, ou abonnez-vous.`,
  },
  studies: {
    en: `Without Pro, ${WITHOUT_PRO.studies} projects can hold a heat-loss study. Delete a study, or subscribe.`,
    fr: `Sans Pro, ${WITHOUT_PRO.studies} chantiers peuvent avoir un bilan thermique. Supprimez-en un, ou abonnez-vous.`,
  },
};

/** Screens answer this refusal with the paywall. */
export class LicenceRefusal extends Refusal {
  readonly limit: LicenceLimit;

  constructor(limit: LicenceLimit) {
    super(limitText[limit]);
    this.limit = limit;
  }
}

export function licenceStatus(licence: Licence, now: Date): LicenceStatus {
  const daysUsed = Math.max(
    daysBetween(licence.trialStart, localDate(now)),
    daysBetween(licence.trialStart, licence.lastSeen),
  );
  const trialDaysLeft = Math.max(0, TRIAL_DAYS - daysUsed);
  if (!licence.lifetimeOwned)
    return { tier: trialDaysLeft > 0 ? 'trial' : 'expired', trialDaysLeft };
  const pro =
    licence.proActiveUntil !== null &&
    now < new Date(licence.proActiveUntil) &&
    licence.lastSeen <= localDate(new Date(licence.proActiveUntil));
  return { tier: pro ? 'pro' : 'lifetime', trialDaysLeft };
}

export const proNeedsLifetime = {
  en: 'Pro needs the one-time purchase first.',
  fr: 'L’abonnement Pro demande d’abord l’achat unique.',
};

export function ownsLifetime({ tier }: LicenceStatus): boolean {
  return tier === 'lifetime' || tier === 'pro';
}

/** The whole licence policy. */
export function licenceAllows({ tier }: LicenceStatus, request: LicenceRequest): boolean {
  if (tier === 'pro') return true;
  if (request.need === 'documents') return tier !== 'expired';
  return request.need !== 'proBrand' && request.count <= WITHOUT_PRO[request.need];
}
