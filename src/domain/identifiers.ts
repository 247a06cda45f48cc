import { validate as checkSiren } from 'stdnum/lib/cjs/fr/siren';
import { validate as checkSiret } from 'stdnum/lib/cjs/fr/siret';
import { validate as checkVatNo } from 'stdnum/lib/cjs/fr/tva';
import { typedField, type Field } from './fields';

const text = {
  regNoLength: {
    en: 'A SIREN has 9 digits and a SIRET 14.',
    fr: 'Un SIREN compte 9 chiffres, un SIRET 14.',
  },
  regNoKey: {
    en: 'This number fails its check digit: look for a typing mistake.',
    fr: 'La clé de ce numéro est fausse : cherchez une faute de frappe.',
  },
  vatNo: {
    en: 'This is not a valid French VAT number (FR, two characters, then the SIREN).',
    fr: 'Ce numéro de TVA n’est pas valide (FR, deux caractères, puis le SIREN).',
  },
};

const compact = (typed: string): string => typed.replace(/[\s.-]/g, '').toUpperCase();

/** A SIREN or a SIRET, as digits. */
export const regNoField: Field<string> = typedField((typed, refuse) => {
  const digits = compact(typed);
  if (!/^\d{9}(\d{5})?$/.test(digits)) return refuse(text.regNoLength);
  return (digits.length === 9 ? checkSiren : checkSiret)(digits).isValid
    ? digits
    : refuse(text.regNoKey);
});

export const vatNoField: Field<string> = typedField((typed, refuse) => {
  const number = `FR${compact(typed).replace(/^FR/, '')}`;
  return checkVatNo(number).isValid ? number : refuse(text.vatNo);
});

export function sirenOf(regNo: string): string {
  return regNo.slice(0, 9);
}

/** "SIRET 123 456 782 00010" or "SIREN 123 456 782". */
export function describeRegNo(regNo: string): string {
  const grouped = regNo.replace(/^(\d{3})(\d{3})(\d{3})/, '$1 $2 $3 ').trim();
  return `${regNo.length === 14 ? 'SIRET' : 'SIREN'} ${grouped}`;
}
