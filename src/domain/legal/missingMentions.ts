import type { Message } from '@/i18n/message';
import type { Company } from '../company';
import type { Customer } from '../customer';
import type { QuoteContent } from '../quote';
import { chargesVat } from '../quoteEditing';
import { hasGoods } from './mentions';

export const legalFieldText = {
  legalForm: { en: 'Legal form and capital', fr: 'Forme juridique et capital' },
  registry: { en: 'RCS or RNE registration', fr: 'Immatriculation RCS ou RNE' },
  insurer: { en: 'Insurer', fr: 'Assureur' },
  insuranceSha256: { en: 'Ten-year insurance certificate', fr: 'Attestation décennale' },
  mediator: { en: 'Consumer mediator', fr: 'Médiateur de la consommation' },
  rge: { en: 'RGE qualification', fr: 'Qualification RGE' },
  rgeSha256: { en: 'RGE certificate', fr: 'Certificat RGE' },
  fluidCertificate: { en: 'Refrigerant certificate number', fr: 'N° d’attestation de capacité' },
  wasteSite: { en: 'Waste collection point', fr: 'Point de collecte des déchets' },
  salesTerms: { en: 'Terms of sale', fr: 'Conditions générales de vente' },
  latePenalty: { en: 'Late penalties for businesses', fr: 'Pénalités de retard (professionnels)' },
  iban: { en: 'IBAN', fr: 'IBAN' },
};

export interface MissingMention {
  label: Message;
  /** Where it is filled in. */
  place: 'company' | 'customer' | 'quote' | keyof typeof legalFieldText;
}

export function missingMentions(
  company: Company,
  customer: Customer,
  content: QuoteContent,
): MissingMention[] {
  const { legal } = company;
  const consumer = customer.type === 'person';
  const reverse = content.vatTreatment === 'reverseCharge';
  const works = hasGoods(content);
  const own = (field: keyof typeof legalFieldText, applies = true): MissingMention | false =>
    applies && !legal[field] && { place: field, label: legalFieldText[field] };
  const lacking = (
    missing: boolean,
    place: MissingMention['place'],
    en: string,
    fr: string,
  ): MissingMention | false => missing && { place, label: { en, fr } };
  return [
    lacking(
      !company.vatNo && chargesVat(company),
      'company',
      'Your VAT number',
      'Votre numéro de TVA',
    ),
    lacking(
      consumer && !(company.phone && company.email),
      'company',
      'Your phone and e-mail',
      'Vos téléphone et e-mail',
    ),
    own('legalForm'),
    own('registry'),
    own('insurer'),
    own('insuranceSha256', works),
    own('mediator', consumer),
    own('rgeSha256', legal.rge !== ''),
    own('wasteSite', works),
    lacking(works && content.waste === '', 'quote', 'Waste from this job', 'Déchets du chantier'),
    lacking(
      Object.values(customer.billingAddress).includes(''),
      'customer',
      'Customer’s address',
      'Adresse du client',
    ),
    lacking(consumer && !customer.email, 'customer', 'Customer’s e-mail', 'E-mail du client'),
    lacking(!consumer && !customer.regNo, 'customer', 'Customer’s SIREN', 'SIREN du client'),
    lacking(
      reverse && !customer.vatNo,
      'customer',
      'Customer’s VAT number',
      'Numéro de TVA du client',
    ),
  ].flatMap((mention) => mention || []);
}
