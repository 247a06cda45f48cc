// The assembly and commissioning contract, Cerfa 15498*02.
import { z } from 'zod';
import { dateField, optional, optionalText, required } from '../fields';
import { circuitFields } from '../fluids';
import { massField } from '../mass';

export const contractSchema = z.object({
  ...circuitFields,
  chargeG: massField('kg'),
  certificate: optionalText(),
  distributor: optionalText(400),
  date: optional(dateField, null),
});

export const completeContract = contractSchema.superRefine((contract, context) => {
  for (const name of ['equipment', 'fluid', 'chargeG', 'certificate', 'distributor'] as const)
    required(context)(name, contract[name]);
});
