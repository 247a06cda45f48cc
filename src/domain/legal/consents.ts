import type { FrozenQuote } from '../frozenDocument';

export interface Consent {
  key: string;
  text: string;
  required: boolean;
}

/**
 * What the customer ticks before signing. The VAT certification is the official model. The law
 * prescribes no wording for the others (Code de la consommation, L221-9, L221-25 and L221-28).
 */
export function consentsFor({ place, withdrawal, mentions }: FrozenQuote): Consent[] {
  const certification = mentions.find(({ key }) => key === 'reducedVat');
  return [
    place !== 'premises' && {
      key: 'electronicCopy',
      required: true,
      text: `J’accepte de recevoir mon exemplaire${withdrawal ? ' et le formulaire de rétractation' : ''} par voie électronique.`,
    },
    place === 'urgent' && {
      key: 'urgent',
      required: true,
      text: 'J’ai demandé cette réparation urgente. Je sais que je ne peux pas me rétracter pour les travaux et pièces strictement nécessaires.',
    },
    certification && { key: 'reducedVat', required: true, text: certification.text },
    withdrawal && {
      key: 'earlyStart',
      required: false,
      text: 'Je demande que les travaux commencent avant la fin du délai de rétractation, et je sais que je perds ce droit pour une prestation entièrement exécutée.',
    },
  ].flatMap((consent) => consent || []);
}
