export const libraryText = {
  title: { en: 'Library and kits', fr: 'Bibliothèque et kits' },
  myPrices: { en: 'My prices', fr: 'Mes prix' },
  importHint: { en: 'Import a supplier’s price list', fr: 'Importer un tarif fournisseur' },
  items: { en: 'Items', fr: 'Articles' },
  kits: { en: 'Kits', fr: 'Kits' },
  newItem: { en: 'New item', fr: 'Nouvel article' },
  newKit: { en: 'New kit', fr: 'Nouveau kit' },
  label: { en: 'Description', fr: 'Désignation' },
  reference: { en: 'Reference', fr: 'Référence' },
  deleteBody: {
    en: 'Quotes keep the lines that they already have.',
    fr: 'Les devis gardent leurs lignes.',
  },
};
