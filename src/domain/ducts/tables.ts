// docs/calculations.md says which of these figures are published, and which are recalled.
import type { Message } from '@/i18n/message';

interface MaterialFacts {
  name: Message;
  roughnessMm: number;
  frictionTimes?: number;
}

const materials = {
  flexible: { name: { en: 'Flexible, stretched', fr: 'Souple, tendue' }, roughnessMm: 0.9 },
  slack: {
    name: { en: 'Flexible, slack', fr: 'Souple, détendue' },
    roughnessMm: 0.9,
    frictionTimes: 4,
  },
  metalFlexible: { name: { en: 'Flexible metal', fr: 'Souple métallique' }, roughnessMm: 3 },
  galvanised: { name: { en: 'Galvanised steel', fr: 'Acier galvanisé' }, roughnessMm: 0.09 },
  pvc: { name: { en: 'PVC', fr: 'PVC' }, roughnessMm: 0.046 },
  foam: { name: { en: 'Foam panel', fr: 'Panneau de mousse' }, roughnessMm: 0.3 },
  fibreglass: {
    name: { en: 'Fibreglass board', fr: 'Panneau de laine de verre' },
    roughnessMm: 0.9,
  },
};
export type Material = keyof typeof materials;
export const MATERIALS: Record<Material, MaterialFacts> = materials;

interface FittingFacts {
  name: Message;
  /** On the section's own velocity. */
  zeta: number;
  /** It is a shape of the duct, with nothing to buy. */
  free?: true;
}

const fittings = {
  flexibleBend: {
    name: { en: 'Flexible bend 90°', fr: 'Courbe souple à 90°' },
    zeta: 0.9,
    free: true,
  },
  bend90: { name: { en: 'Smooth bend 90°', fr: 'Coude embouti 90°' }, zeta: 0.22 },
  bend45: { name: { en: 'Smooth bend 45°', fr: 'Coude embouti 45°' }, zeta: 0.13 },
  wideBend: { name: { en: 'Long-radius bend 90°', fr: 'Coude 90° grand rayon' }, zeta: 0.15 },
  tightBend: { name: { en: 'Tight bend 90°', fr: 'Coude 90° serré' }, zeta: 0.71 },
  goredBend: { name: { en: 'Three-piece bend 90°', fr: 'Coude 90° à trois segments' }, zeta: 0.42 },
  mitre90: { name: { en: 'Mitre 90°', fr: 'Coude vif 90°' }, zeta: 1.2 },
  mitre45: { name: { en: 'Mitre 45°', fr: 'Coude vif 45°' }, zeta: 0.34 },
  rectBend: {
    name: { en: 'Rectangular radius bend 90°', fr: 'Coude rectangulaire arrondi 90°' },
    zeta: 0.21,
  },
  tee: { name: { en: 'Tee, branch', fr: 'Té, en dérivation' }, zeta: 1.3 },
  reducer: { name: { en: 'Gradual reducer', fr: 'Réduction conique' }, zeta: 0.05 },
  abruptReducer: { name: { en: 'Abrupt reducer', fr: 'Réduction plate' }, zeta: 0.26 },
  entry: { name: { en: 'Spigot on the plenum', fr: 'Piquage sur plénum' }, zeta: 0.5 },
  damper: { name: { en: 'Damper, open', fr: 'Registre, ouvert' }, zeta: 0.2 },
  discharge: { name: { en: 'Free discharge', fr: 'Sortie libre' }, zeta: 1, free: true },
} satisfies Record<string, FittingFacts>;
export type Fitting = keyof typeof fittings;
export const FITTINGS: Record<Fitting, FittingFacts> = fittings;

export const USUAL_LOSSES = { supplyGrille: 10, plenum: 10, filter: 15, returnGrille: 8 };
export type FixedLoss = keyof typeof USUAL_LOSSES;

export const LOSS_NAMES: Record<FixedLoss, Message> = {
  supplyGrille: { en: 'Supply grille', fr: 'Bouche de soufflage' },
  plenum: { en: 'Plenum', fr: 'Plénum' },
  filter: { en: 'Filter', fr: 'Filtre' },
  returnGrille: { en: 'Return grille', fr: 'Grille de reprise' },
};

export const VELOCITY_LIMITS_MS = { atGrille: 3, main: 5 };

export const ROUND_SIZES_MM = [
  80, 100, 125, 160, 200, 250, 315, 355, 400, 450, 500, 560, 630, 710, 800, 900, 1000, 1120, 1250,
];
export const RECT_SIDES_MM = [100, 150, 200, 250, 300, 400, 500, 600, 800, 1000, 1200];
