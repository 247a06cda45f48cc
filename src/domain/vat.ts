export const VAT_RATES = ['0', '2.1', '5.5', '8.5', '10', '20'] as const;
export type VatRate = (typeof VAT_RATES)[number];

export const VAT_REGIMES = ['mainland', 'franchise', 'overseas', 'none'] as const;
export type VatRegime = (typeof VAT_REGIMES)[number];

/** How one document treats VAT: its firm's regime, unless it is reverse-charged. */
export type VatTreatment = VatRegime | 'reverseCharge';

/** The rates that a line may take, and the one that applies when nothing qualifies for less. */
export const RATES: Record<VatTreatment, { allowed: readonly VatRate[]; standard: VatRate }> = {
  mainland: { allowed: ['5.5', '10', '20'], standard: '20' },
  overseas: { allowed: ['2.1', '8.5'], standard: '8.5' },
  franchise: { allowed: ['0'], standard: '0' },
  none: { allowed: ['0'], standard: '0' },
  reverseCharge: { allowed: ['0'], standard: '0' },
};
