import type { Message } from '@/i18n/message';

export const text = {
  outdoor: { en: 'Outdoor unit', fr: 'Groupe extérieur' },
  addOutdoor: { en: 'Add an outdoor unit', fr: 'Ajouter un groupe extérieur' },
  removeOutdoor: { en: 'Remove the outdoor unit', fr: 'Retirer le groupe extérieur' },
  indoor: { en: 'Indoor unit', fr: 'Unité intérieure' },
  addIndoor: { en: 'Add an indoor unit', fr: 'Ajouter une unité intérieure' },
  removeIndoor: { en: 'Remove the indoor unit', fr: 'Retirer l’unité intérieure' },
  slot: (rank: number): Message => ({ en: `Slot ${rank}`, fr: `Sortie ${rank}` }),
  room: { en: 'Room', fr: 'Pièce' },
  noRoom: { en: 'No room', fr: 'Aucune pièce' },
  removed: { en: 'Unit removed', fr: 'Unité retirée' },
  complete: { en: 'Enter it from the manual', fr: 'Compléter d’après la notice' },
  confirm: {
    en: 'I have checked this combination in the manual',
    fr: 'J’ai vérifié cette combinaison dans la notice',
  },
  pipes: { en: 'Pipes and refrigerant', fr: 'Liaisons et fluide' },
  chargeFigures: { en: 'Charge figures of the outdoor unit', fr: 'Données de charge du groupe' },
  given: { en: 'At the design temperature', fr: 'À la température de base' },
  wholeHome: { en: 'All rooms', fr: 'Toutes les pièces' },
  addToQuote: { en: 'Add to quote', fr: 'Ajouter au devis' },
  needs: (power: Message): Message => ({
    en: `Rooms need ${power.en}`,
    fr: `Besoin des pièces : ${power.fr}`,
  }),
  deleteTitle: { en: 'Delete this set?', fr: 'Supprimer cet ensemble ?' },
  deleteBody: {
    en: 'Lines already in a quote stay there.',
    fr: 'Les lignes déjà ajoutées à un devis y restent.',
  },
  sets: { en: 'Sets', fr: 'Ensembles' },
  start: {
    en: 'Or pick a brand, then its outdoor unit and its indoor units.',
    fr: 'Ou choisissez une marque, puis son groupe extérieur et ses unités intérieures.',
  },
  another: {
    en: 'For another set, pick its brand.',
    fr: 'Pour un autre ensemble, choisissez sa marque.',
  },
};
