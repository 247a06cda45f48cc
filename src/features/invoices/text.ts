import { formatPercent } from '@/i18n/format';
import type { Message } from '@/i18n/message';

export const text = {
  date: { en: 'Date', fr: 'Date' },
  dueDate: { en: 'Due date', fr: 'Échéance' },
  due: { en: 'Left to pay', fr: 'Reste à payer' },
  toRefund: { en: 'To refund', fr: 'À rembourser' },
  markPaid: { en: 'Mark paid', fr: 'Encaisser' },
  refund: { en: 'Refund', fr: 'Rembourser' },
  amount: { en: 'Amount', fr: 'Montant' },
  means: { en: 'Means', fr: 'Moyen de paiement' },
  payments: { en: 'Payments', fr: 'Paiements' },
  reverse: { en: 'Reverse this entry', fr: 'Annuler cette écriture' },
  reverseBody: {
    en: 'The journal keeps it, and adds its opposite.',
    fr: 'Le journal la conserve et ajoute l’écriture inverse.',
  },
  credit: { en: 'Create a credit note', fr: 'Créer un avoir' },
  creditBody: (number: string): Message => ({
    en: `It cancels what is left of invoice ${number}, and cannot be undone.`,
    fr: `Il annule ce qui reste de la facture ${number}, sans retour possible.`,
  }),
  partial: { en: 'Credit a part', fr: 'Avoir partiel' },
  issueCredit: { en: 'Issue the credit note', fr: 'Émettre l’avoir' },
  reason: { en: 'Reason', fr: 'Motif' },
  creditAt: (rate: string): Message => ({
    en: `Amount before tax at ${formatPercent(rate, 'en')}`,
    fr: `Montant HT à ${formatPercent(rate, 'fr')}`,
  }),
  atMost: (amount: string): Message => ({ en: `At most ${amount}`, fr: `Au plus ${amount}` }),
  correct: { en: 'Correct', fr: 'Corriger' },
  correctBody: {
    en: 'A credit note cancels this invoice, then you edit its replacement. Payments are carried over.',
    fr: 'Un avoir annule cette facture, puis vous modifiez celle qui la remplace. Les paiements sont reportés.',
  },
  draft: { en: 'Invoice to issue', fr: 'Facture à émettre' },
  replacement: { en: 'Replacement invoice', fr: 'Facture rectifiée' },
  completion: { en: 'End of work', fr: 'Fin des travaux' },
  issue: { en: 'Issue the invoice', fr: 'Émettre la facture' },
  issueBody: {
    en: 'It takes the next number, and can no longer be changed.',
    fr: 'Elle prend le prochain numéro et ne sera plus modifiable.',
  },
  receipt: { en: 'Receipt', fr: 'Reçu' },
  early: { en: 'No payment for seven days', fr: 'Pas de paiement pendant sept jours' },
  earlyBody: (from: string): Message => ({
    en: `After a signature at home, article L221-10 of the Consumer Code bars taking any payment before ${from}.`,
    fr: `Après une signature à domicile, l’article L221-10 du Code de la consommation interdit de recevoir un paiement avant le ${from}.`,
  }),
  anyway: { en: 'Record it anyway', fr: 'Enregistrer quand même' },
  openQuote: { en: 'Open the quote', fr: 'Ouvrir le devis' },
  openProject: { en: 'Open the project', fr: 'Ouvrir le chantier' },
  signed: { en: 'Quote signed, invoice issued', fr: 'Devis signé, facture émise' },
  sendCopy: { en: 'Send the signed quote', fr: 'Envoyer le devis signé' },
};
