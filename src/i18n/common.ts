export const common = {
  add: { en: 'Add', fr: 'Ajouter' },
  back: { en: 'Back', fr: 'Retour' },
  cancel: { en: 'Cancel', fr: 'Annuler' },
  close: { en: 'Close', fr: 'Fermer' },
  delete: { en: 'Delete', fr: 'Supprimer' },
  done: { en: 'Done', fr: 'Terminé' },
  duplicate: { en: 'Duplicate', fr: 'Dupliquer' },
  edit: { en: 'Edit', fr: 'Modifier' },
  moreActions: { en: 'More actions', fr: 'Autres actions' },
  retry: { en: 'Try again', fr: 'Réessayer' },
  save: { en: 'Save', fr: 'Enregistrer' },
  undo: { en: 'Undo', fr: 'Rétablir' },
};
