export const text = {
  annexes: { en: 'Annexes', fr: 'Annexes' },
  equipment: { en: 'Equipment ID', fr: 'Identification de l’équipement' },
  serial: { en: 'Serial number', fr: 'N° de série' },
  fluid: { en: 'Fluid', fr: 'Fluide' },
  gwp: { en: 'Global warming potential', fr: 'Potentiel de réchauffement (PRP)' },
  gwpHint: {
    en: 'This fluid is not listed: read it on the nameplate.',
    fr: 'Ce fluide n’est pas répertorié : lisez-le sur la plaque.',
  },
  charge: { en: 'Charge', fr: 'Charge totale' },
  certificate: { en: 'Operator certificate number', fr: 'N° d’attestation de capacité' },
  permanent: { en: 'Permanent leak detection', fr: 'Détection permanente des fuites' },
  date: { en: 'Date', fr: 'Date' },
  dateHint: {
    en: 'Left empty, it is the day of signing.',
    fr: 'Si vide, c’est le jour de la signature.',
  },
  signed: { en: 'Signed', fr: 'Signé' },
  toFill: { en: 'To fill in', fr: 'À remplir' },
  reservations: { en: 'Reservations', fr: 'Réserves' },
};
