import { EMPTY_ADDRESS, type Address } from './address';
import { NO_LEGAL_PROFILE, type LegalProfile } from './legalProfile';
import type { Decimal } from './money';
import type { VatRate, VatRegime } from './vat';

/** The installer's firm. Text that is not known is empty. */
export interface Company {
  name: string;
  /** SIREN or SIRET, as digits. */
  regNo: string;
  vatNo: string;
  address: Address;
  phone: string;
  email: string;
  /** A JPEG in the blobs table. */
  logoSha256: string | null;
  vatRegime: VatRegime;
  defaultVat: VatRate;
  quoteValidityDays: number;
  paymentTerms: string;
  paymentDays: number;
  /** Added to an equipment's purchase cost to give its selling price. */
  markupPct: Decimal;
  legal: LegalProfile;
}

export const NEW_COMPANY: Company = {
  name: '',
  regNo: '',
  vatNo: '',
  address: EMPTY_ADDRESS,
  phone: '',
  email: '',
  logoSha256: null,
  vatRegime: 'mainland',
  defaultVat: '20',
  quoteValidityDays: 30,
  paymentTerms: 'Paiement par virement ou par chèque.',
  paymentDays: 30,
  markupPct: '30',
  legal: NO_LEGAL_PROFILE,
};

/** Onboarding saves a name only together with every other field that a quote requires. */
export function isOnboarded(company: Company): boolean {
  return company.name !== '';
}
