import { z } from 'zod';
import { formatDate, formatForField } from '@/i18n/format';
import type { Language } from '@/i18n/message';
import type { IsoDate } from './dates';
import { dateField, optional, requiredText } from './fields';
import { circuitFields } from './fluids';
import { massField } from './mass';

export const installedUnitSchema = z.object({
  ...circuitFields,
  equipment: requiredText(),
  chargeG: massField('kg'),
  commissionedOn: optional(dateField, null),
  lastCheckOn: optional(dateField, null),
});

/** One refrigerant circuit at a customer's: an outdoor unit with its indoor units. */
export type UnitDetails = z.output<typeof installedUnitSchema>;

export interface InstalledUnit extends UnitDetails {
  id: string;
  customerId: string;
  /** The project that installed it, or null for another firm's. */
  projectId: string | null;
  dismantledOn: IsoDate | null;
  nextCheckOn: IsoDate | null;
}

export const NEW_UNIT: UnitDetails = {
  equipment: '',
  serial: '',
  fluid: '',
  gwp: null,
  chargeG: null,
  permanentDetection: false,
  commissionedOn: null,
  lastCheckOn: null,
};

export function typedUnit(
  unit: UnitDetails,
  language: Language,
): z.input<typeof installedUnitSchema> {
  const {
    equipment,
    serial,
    fluid,
    permanentDetection,
    gwp,
    chargeG,
    commissionedOn,
    lastCheckOn,
  } = unit;
  return {
    equipment,
    serial,
    fluid,
    permanentDetection,
    gwp: formatForField(gwp, language),
    chargeG: formatForField(chargeG && chargeG / 1000, language),
    commissionedOn: formatDate(commissionedOn ?? ''),
    lastCheckOn: formatDate(lastCheckOn ?? ''),
  };
}
