import type { FrozenDocument, Mention } from '../frozenDocument';
import { WORDING } from './wording';

type Subject = Pick<FrozenDocument, 'kind' | 'seller' | 'buyer' | 'totals' | 'vatTreatment'>;

function certification({ kind, buyer, totals }: Subject): string {
  const rates = totals.byRate.map(({ rate }) => rate);
  if (kind === 'creditNote' || !(rates.includes('10') || rates.includes('5.5'))) return '';
  const opening =
    kind === 'quote'
      ? WORDING.quoteCertification.text.replace('{name}', () => buyer.name)
      : WORDING.invoiceCertification.text;
  return `${opening}${rates.includes('5.5') ? WORDING.energyRenovation.text : ''}.`;
}

/** The paragraphs that apply to a document, in the order that they print. */
export function mentionsFor(document: Subject): Mention[] {
  const { kind, seller, buyer, vatTreatment } = document;
  const payable = kind !== 'creditNote';
  const toFirm = payable && buyer.type === 'company';
  const exemption =
    vatTreatment === 'franchise' || vatTreatment === 'reverseCharge'
      ? WORDING[vatTreatment].text
      : '';
  return [
    { key: 'vatExemption', title: 'TVA', text: exemption },
    {
      key: 'paymentTerms',
      title: 'Conditions de paiement',
      text: payable ? seller.paymentTerms : '',
    },
    { key: 'PMD', title: 'Pénalités de retard', text: toFirm ? WORDING.latePenalty.text : '' },
    { key: 'PMT', title: 'Frais de recouvrement', text: toFirm ? WORDING.recoveryFee.text : '' },
    { key: 'AAB', title: 'Escompte', text: toFirm ? WORDING.earlyDiscount.text : '' },
    { key: 'reducedVat', title: 'Taux réduit de TVA', text: certification(document) },
  ].filter(({ text }) => text !== '');
}
