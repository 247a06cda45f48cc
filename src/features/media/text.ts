export const mediaText = {
  title: { en: 'Media', fr: 'Photos' },
  photo: { en: 'Photo', fr: 'Photo' },
  sketch: { en: 'Sketch', fr: 'Croquis' },
  plan: { en: 'Plan', fr: 'Plan' },
  camera: { en: 'Camera', fr: 'Photo' },
  library: { en: 'Library', fr: 'Galerie' },
};
