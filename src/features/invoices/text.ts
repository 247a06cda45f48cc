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
    en: `It cancels all of invoice ${number}, and cannot be undone.`,
    fr: `Il annule toute la facture ${number}, sans retour possible.`,
  }),
  openQuote: { en: 'Open the quote', fr: 'Ouvrir le devis' },
  openProject: { en: 'Open the project', fr: 'Ouvrir le chantier' },
  signed: { en: 'Quote signed, invoice issued', fr: 'Devis signé, facture émise' },
  sendCopy: { en: 'Send the signed quote', fr: 'Envoyer le devis signé' },
};

export const meansText = {
  transfer: { en: 'Transfer', fr: 'Virement' },
  cheque: { en: 'Cheque', fr: 'Chèque' },
  card: { en: 'Card', fr: 'Carte' },
  cash: { en: 'Cash', fr: 'Espèces' },
};
