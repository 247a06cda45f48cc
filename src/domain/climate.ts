import { z } from 'zod';
import { numberField, optional } from './fields';
import table from './tables/climate.json';

/** Outdoor summer design temperatures by climate zone. They are recalled, and not from a standard. */
const SUMMER_C: Record<string, number> = {
  H1a: 31,
  H1b: 32,
  H1c: 33,
  H2a: 28,
  H2b: 32,
  H2c: 34,
  H2d: 35,
  H3: 34,
};

export const SITUATIONS = ['inland', 'coast', 'island'] as const;

export const winterField = optional(numberField({ decimals: 1, min: -40, max: 30 }), null);

export const siteSchema = z.object({
  altitudeM: optional(numberField({ decimals: 0, min: 0, max: 4000 }), 0),
  situation: z.enum(SITUATIONS),
  /** Null follows the postcode. */
  summerTempC: optional(numberField({ decimals: 1, min: 15, max: 50 }), null),
});
export type Site = z.output<typeof siteSchema>;

export const USUAL_SITE: Site = { altitudeM: 0, situation: 'inland', summerTempC: null };

/** A temperature is null where the tables stop: overseas, or above a département's last altitude. */
export interface Climate {
  departement: string | null;
  zone: string | null;
  winterC: number | null;
  summerC: number | null;
}

const departements: Record<string, { name: string; seaLevelC: number; zone: string }> =
  table.departements;
const corrections: Record<
  string,
  { upTo: number[][]; coast: number | null; island: number | null }
> = table.corrections;

export function climateAt(postcode: string, { altitudeM, situation }: Site): Climate {
  const code = postcode.startsWith('20')
    ? postcode < '20200'
      ? '2A'
      : '2B'
    : postcode.slice(0, 2);
  const departement = departements[code];
  if (!departement) return { departement: null, zone: null, winterC: null, summerC: null };
  const column = corrections[departement.seaLevelC];
  const byAltitude = column?.upTo.find(([top = 0]) => altitudeM <= top)?.[1] ?? null;
  // The sea softens only the lowest band of altitude.
  const bySea = situation !== 'inland' && altitudeM <= 200 ? column?.[situation] : null;
  return {
    departement: departement.name,
    zone: departement.zone,
    winterC: bySea ?? byAltitude,
    summerC: SUMMER_C[departement.zone] ?? null,
  };
}
