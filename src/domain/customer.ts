import { z } from 'zod';
import { EMPTY_ADDRESS, optionalAddressSchema } from './address';
import type { IsoInstant } from './dates';
import { emailField, optional, optionalText, phoneField, requiredText } from './fields';
import { regNoField, vatNoField } from './identifiers';

export const customerSchema = z.object({
  type: z.enum(['person', 'company']),
  name: requiredText(),
  phone: optional(phoneField, ''),
  email: optional(emailField, ''),
  billingAddress: optionalAddressSchema,
  regNo: optional(regNoField, ''),
  vatNo: optional(vatNoField, ''),
  notes: optionalText(10_000),
});

export type CustomerDetails = z.output<typeof customerSchema>;

export const NEW_CUSTOMER: CustomerDetails = {
  type: 'person',
  name: '',
  phone: '',
  email: '',
  billingAddress: EMPTY_ADDRESS,
  regNo: '',
  vatNo: '',
  notes: '',
};

export interface Customer extends CustomerDetails {
  id: string;
  createdAt: IsoInstant;
  updatedAt: IsoInstant;
}
