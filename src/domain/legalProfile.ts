import { electronicFormatIBAN, isValidIBAN } from 'ibantools';
import { z } from 'zod';
import { optional, optionalText, percentField, typedField } from './fields';
import type { Drawing } from './signature';

const text = {
  iban: {
    en: 'This IBAN fails its check: look for a typing mistake.',
    fr: 'La clé de cet IBAN est fausse : cherchez une faute de frappe.',
  },
};

const ibanField = typedField((typed, refuse) => {
  const iban = electronicFormatIBAN(typed.replace(/\s/g, '')) ?? '';
  return isValidIBAN(iban) ? iban : refuse(text.iban);
});

/** What documents must say about the firm. It is asked once. */
export const legalProfileSchema = z.object({
  legalForm: optionalText(),
  registry: optionalText(),
  insurer: optionalText(1000),
  mediator: optionalText(1000),
  rge: optionalText(),
  fluidCertificate: optionalText(),
  wasteSite: optionalText(1000),
  salesTerms: optionalText(30_000),
  latePenalty: optionalText(500),
  vatOnDebits: z.boolean(),
  iban: optional(ibanField, ''),
  depositPct: optional(percentField, '0'),
  /** PDFs in the blobs table. They travel beside the documents, whose PDF/A they would break. */
  insuranceSha256: z.string().nullable(),
  rgeSha256: z.string().nullable(),
  signature: z.custom<Drawing>().nullable(),
});
export type LegalProfile = z.output<typeof legalProfileSchema>;

export const NO_LEGAL_PROFILE: LegalProfile = {
  legalForm: '',
  registry: '',
  insurer: '',
  mediator: '',
  rge: '',
  fluidCertificate: '',
  wasteSite: '',
  salesTerms: '',
  latePenalty: '',
  vatOnDebits: false,
  iban: '',
  depositPct: '0',
  insuranceSha256: null,
  rgeSha256: null,
  signature: null,
};
