import { z } from 'zod';
import { addressSchema } from './address';
import {
  because,
  decimalField,
  emailField,
  numberField,
  optional,
  phoneField,
  requiredText,
} from './fields';
import { regNoField, sirenOf, vatNoField } from './identifiers';
import { RATES, VAT_RATES, VAT_REGIMES } from './vat';

const text = {
  otherSiren: {
    en: 'This VAT number belongs to another SIREN.',
    fr: 'Ce numéro de TVA correspond à un autre SIREN.',
  },
};

export const companySchema = z
  .object({
    name: requiredText(),
    regNo: regNoField,
    vatNo: optional(vatNoField, ''),
    address: addressSchema,
    phone: optional(phoneField, ''),
    email: optional(emailField, ''),
    logoSha256: z.string().nullable(),
    vatRegime: z.enum(VAT_REGIMES),
    defaultVat: z.enum(VAT_RATES),
    quoteValidityDays: numberField({ decimals: 0, min: 1, max: 365 }),
    paymentTerms: requiredText(2000),
    paymentDays: numberField({ decimals: 0, min: 0, max: 60 }),
    markupPct: decimalField({ decimals: 2, min: 0, max: 500 }),
  })
  .refine(
    ({ regNo, vatNo }) => vatNo === '' || vatNo.endsWith(sirenOf(regNo)),
    because(text.otherSiren, 'vatNo'),
  )
  .transform((company) => {
    const { allowed, standard } = RATES[company.vatRegime];
    return {
      ...company,
      defaultVat: allowed.includes(company.defaultVat) ? company.defaultVat : standard,
    };
  });

export type TypedCompany = z.input<typeof companySchema>;
