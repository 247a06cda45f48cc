export const ORIENTATIONS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW', 'roof'] as const;
export const SHADINGS = ['none', 'curtain', 'blind', 'shutter'] as const;

/** W per m² of window at 45° N, by the residential load-factor method. */
export const SUN_W_M2 = {
  N: 71,
  NE: 235,
  E: 418,
  SE: 362,
  S: 295,
  SW: 409,
  W: 486,
  NW: 311,
  roof: 663,
};

/** The share of the sun that gets through. The last two are recalled. */
export const SHADING_FACTORS = { none: 1, curtain: 0.55, blind: 0.3, shutter: 0.15 };
