// The intervention sheet, Cerfa 15497*04.
import { z } from 'zod';
import type { Message } from '@/i18n/message';
import { because, dateField, optional, optionalText, reasonOf, required } from '../fields';
import { circuitFields, fluidField, knownFluid } from '../fluids';
import { keysOf } from '../keys';
import { describeMass as kg, MASS_UNITS, massField } from '../mass';

export const NATURES = {
  assembly: { en: 'Assembly', fr: 'Assemblage de l’équipement' },
  commissioning: { en: 'Commissioning', fr: 'Mise en service de l’équipement' },
  modification: { en: 'Modification', fr: 'Modification de l’équipement' },
  maintenance: { en: 'Maintenance', fr: 'Maintenance de l’équipement' },
  periodicCheck: { en: 'Periodic leak check', fr: 'Contrôle d’étanchéité périodique' },
  otherCheck: { en: 'Non-periodic leak check', fr: 'Contrôle d’étanchéité non périodique' },
  dismantling: { en: 'Dismantling', fr: 'Démantèlement' },
  other: { en: 'Other', fr: 'Autre' },
};
export type Nature = keyof typeof NATURES;

export const WASTES = {
  un1078: { en: 'UN 1078, non-flammable', fr: 'UN 1078, non inflammable' },
  un3161: { en: 'UN 3161, flammable', fr: 'UN 3161, inflammable' },
  otherInert: { en: 'Other, non-flammable', fr: 'Autre, non inflammable' },
  otherFlammable: { en: 'Other, flammable', fr: 'Autre, inflammable' },
};

export const LEAK_RESULTS = ['none', 'tight', 'leaks'] as const;
/** A to E of box 11. */
const QUANTITIES = ['virginG', 'recycledG', 'reclaimedG', 'treatmentG', 'reuseG'] as const;

const text = {
  nameplate: {
    en: 'Check the charge against the nameplate.',
    fr: 'Vérifiez la charge sur la plaque signalétique.',
  },
  nature: { en: 'Tick what was done.', fr: 'Cochez la nature de l’intervention.' },
  result: {
    en: 'Give the result of the leak check.',
    fr: 'Indiquez le résultat du contrôle d’étanchéité.',
  },
  charged: (grams: number, held: number): Message => ({
    en: `${kg(grams).en} charged is more than the ${kg(held).en} that the system holds.`,
    fr: `${kg(grams).fr} chargés, c’est plus que les ${kg(held).fr} que contient l’installation.`,
  }),
  recovered: (grams: number, held: number): Message => ({
    en: `${kg(grams).en} recovered is more than the ${kg(held).en} that the system holds.`,
    fr: `${kg(grams).fr} récupérés, c’est plus que les ${kg(held).fr} que contient l’installation.`,
  }),
  leaking: {
    en: 'Fluid is being charged while a leak is still to be repaired.',
    fr: 'Du fluide est chargé alors qu’une fuite reste à réparer.',
  },
};

export const interventionSchema = z
  .object({
    ...circuitFields,
    chargeG: massField('kg'),
    nameplate: z.boolean(),
    certificate: optionalText(),
    date: optional(dateField, null),
    natures: z.array(z.enum(keysOf(NATURES))),
    otherNature: optionalText(60),
    unit: z.enum(MASS_UNITS),
    virginG: z.string(),
    recycledG: z.string(),
    reclaimedG: z.string(),
    treatmentG: z.string(),
    reuseG: z.string(),
    newFluid: fluidField,
    leakCheck: z.enum(LEAK_RESULTS),
    leaks: z.array(z.object({ place: optionalText(150), repaired: z.boolean() })),
    detector: optionalText(80),
    detectorCheckedOn: optional(dateField, null),
    containers: optionalText(60),
    bsff: optionalText(30),
    /** Empty follows the fluid. */
    waste: z.enum(['', ...keysOf(WASTES)]),
    wasteName: optionalText(40),
    destination: optionalText(250),
    notes: optionalText(800),
  })
  .transform((typed, context) => {
    const grams = { virginG: 0, recycledG: 0, reclaimedG: 0, treatmentG: 0, reuseG: 0 };
    for (const name of QUANTITIES) {
      const read = massField(typed.unit).safeParse(typed[name]);
      for (const issue of read.error?.issues ?? [])
        context.addIssue({ code: 'custom', ...because(reasonOf(issue), name) });
      grams[name] = read.data ?? 0;
    }
    const fluid = knownFluid(typed.fluid);
    return {
      ...typed,
      ...grams,
      chargedG: grams.virginG + grams.recycledG + grams.reclaimedG,
      recoveredG: grams.treatmentG + grams.reuseG,
      leaks: typed.leakCheck === 'leaks' ? typed.leaks.filter(({ place }) => place !== '') : [],
      waste: typed.waste || (fluid ? (fluid.flammable ? 'un3161' : 'un1078') : ('' as const)),
    };
  });

export type Intervention = z.output<typeof interventionSchema>;
export type TypedIntervention = z.input<typeof interventionSchema>;

export const completeIntervention = interventionSchema.superRefine((sheet, context) => {
  const need = required(context);
  const checked = sheet.leakCheck !== 'none';
  need('fluid', sheet.fluid);
  need('gwp', !sheet.fluid || knownFluid(sheet.fluid) || sheet.gwp);
  need('chargeG', sheet.chargeG);
  need('nameplate', sheet.nameplate, text.nameplate);
  need('certificate', sheet.certificate);
  need('equipment', sheet.equipment);
  need('natures', sheet.natures.length > 0, text.nature);
  need('otherNature', !sheet.natures.includes('other') || sheet.otherNature);
  need(
    'leakCheck',
    checked || !sheet.natures.some((nature) => nature.endsWith('Check')),
    text.result,
  );
  need('leaks.0.place', sheet.leakCheck !== 'leaks' || sheet.leaks.length > 0);
  need('containers', sheet.recoveredG === 0 || sheet.containers);
  need('destination', sheet.treatmentG === 0 || sheet.destination);
});

/** What the installer is asked about before signing. */
export function doubtsAbout({ chargeG, chargedG, recoveredG, leaks }: Intervention): Message[] {
  const held = chargeG ?? 0;
  return [
    chargedG > held && text.charged(chargedG, held),
    recoveredG > held && text.recovered(recoveredG, held),
    chargedG > 0 && leaks.some(({ repaired }) => !repaired) && text.leaking,
  ].filter((doubt) => doubt !== false);
}

export const BLANK_INTERVENTION: TypedIntervention = {
  equipment: '',
  serial: '',
  fluid: '',
  gwp: '',
  permanentDetection: false,
  chargeG: '',
  nameplate: false,
  certificate: '',
  date: '',
  natures: [],
  otherNature: '',
  unit: 'kg',
  virginG: '',
  recycledG: '',
  reclaimedG: '',
  treatmentG: '',
  reuseG: '',
  newFluid: '',
  leakCheck: 'none',
  leaks: [0, 1, 2].map(() => ({ place: '', repaired: false })),
  detector: '',
  detectorCheckedOn: '',
  containers: '',
  bsff: '',
  waste: '',
  wasteName: '',
  destination: '',
  notes: '',
};
