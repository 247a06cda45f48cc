import type { LicenceStatus } from '@/domain/licence';
import { plural, type Message } from '@/i18n/message';

export const licenceTitle = { en: 'Licence', fr: 'Licence' };

export function describeLicence({ tier, trialDaysLeft: days }: LicenceStatus): Message {
  return {
    trial: plural(
      days,
      { en: '1 trial day left', fr: 'Dernier jour d’essai' },
      { en: `${days} trial days left`, fr: `${days} jours d’essai restants` },
    ),
    expired: { en: 'The trial has ended', fr: 'L’essai est terminé' },
    lifetime: { en: 'One-time purchase owned', fr: 'Achat unique acquis' },
    pro: { en: 'Pro subscription active', fr: 'Abonnement Pro actif' },
  }[tier];
}
