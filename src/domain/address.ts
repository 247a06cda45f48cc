import { z } from 'zod';
import { optional, optionalText, requiredText, typedField } from './fields';

/** An address in France. Factur-X needs its parts apart. */
export interface Address {
  street: string;
  postcode: string;
  city: string;
}

export const EMPTY_ADDRESS: Address = { street: '', postcode: '', city: '' };

const text = {
  notPostcode: { en: 'A postcode has five digits.', fr: 'Un code postal compte cinq chiffres.' },
};

const postcodeField = typedField((typed, refuse) => {
  const digits = typed.replace(/\s/g, '');
  return /^\d{5}$/.test(digits) ? digits : refuse(text.notPostcode);
});

export const addressSchema = z.object({
  street: requiredText(),
  postcode: postcodeField,
  city: requiredText(100),
});

export const optionalAddressSchema = z.object({
  street: optionalText(),
  postcode: optional(postcodeField, ''),
  city: optionalText(100),
});

export function addressLines({ street, postcode, city }: Address): string[] {
  return [...street.split('\n'), `${postcode} ${city}`].map((line) => line.trim()).filter(Boolean);
}

export function addressOnOneLine(address: Address): string {
  return addressLines(address).join(', ');
}
