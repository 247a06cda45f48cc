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

export const text = {
  lifetime: { en: 'One-time purchase', fr: 'Achat unique' },
  lifetimeGives: {
    en: 'Quotes, invoices and the eight base brands, for good.',
    fr: 'Devis, factures et les huit marques de base, sans limite de durée.',
  },
  pro: { en: 'Pro subscription', fr: 'Abonnement Pro' },
  proGives: {
    en: 'Several outdoor units, indoor units 4 and 5, unlimited projects and studies, and the extra brands.',
    fr: 'Plusieurs groupes extérieurs, 4e et 5e unités intérieures, chantiers et bilans illimités, marques supplémentaires.',
  },
  buy: (price?: string): Message => ({
    en: price ? `Buy for ${price}` : 'Buy',
    fr: price ? `Acheter pour ${price}` : 'Acheter',
  }),
  subscribe: (price?: string): Message => ({
    en: price ? `Subscribe for ${price} a year` : 'Subscribe',
    fr: price ? `S’abonner pour ${price} par an` : 'S’abonner',
  }),
  renewal: {
    en: 'It lasts one year and is charged to your store account. It renews by itself at the price then shown, unless you cancel it in that account at least 24 hours before it ends.',
    fr: 'Il dure un an et est débité sur votre compte de la boutique. Il se renouvelle automatiquement au prix alors affiché, sauf résiliation dans ce compte au moins 24 heures avant son terme.',
  },
  owned: { en: 'Owned', fr: 'Acquis' },
  manage: { en: 'Manage the subscription', fr: 'Gérer l’abonnement' },
  end: { en: 'End the subscription', fr: 'Arrêter l’abonnement' },
  bought: { en: 'Thank you. Your purchase is active.', fr: 'Merci. Votre achat est actif.' },
  pending: { en: 'Payment pending', fr: 'Paiement en attente' },
  pendingBody: {
    en: 'The purchase starts by itself once the store confirms the payment.',
    fr: 'L’achat s’activera tout seul dès que la boutique aura confirmé le paiement.',
  },
  restore: { en: 'Restore purchases', fr: 'Restaurer mes achats' },
  restored: { en: 'Purchases restored', fr: 'Achats restaurés' },
  nothing: {
    en: 'This store account has no purchase. Check that it is the one that you bought with.',
    fr: 'Ce compte de la boutique n’a aucun achat. Vérifiez que c’est bien celui de votre achat.',
  },
  notOnSale: {
    en: 'The store gave no price for a product.',
    fr: 'La boutique n’a pas donné le prix d’un produit.',
  },
  simulated: {
    en: 'A browser has no store, so this one is simulated. Nothing is charged.',
    fr: 'Un navigateur n’a pas de boutique : celle-ci est simulée. Rien n’est débité.',
  },
  terms: { en: 'Terms of use', fr: 'Conditions d’utilisation' },
  always: {
    en: 'With no purchase, your data stays readable. Exports, backups, payments and forms still work.',
    fr: 'Sans achat, vos données restent lisibles. Exports, sauvegardes, paiements et fiches fonctionnent toujours.',
  },
};
