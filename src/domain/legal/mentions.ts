import { friendlyFormatIBAN } from 'ibantools';
import { formatDate } from '@/i18n/format';
import type { FrozenInvoice, FrozenQuote, Mention } from '../frozenDocument';
import { WORDING } from './wording';

export type Unworded = Omit<FrozenQuote, 'mentions'> | Omit<FrozenInvoice, 'mentions'>;

function certification({ kind, buyer, totals }: Unworded): string {
  const rates = totals.byRate.map(({ rate }) => rate);
  if (kind === 'creditNote' || !(rates.includes('10') || rates.includes('5.5'))) return '';
  const opening =
    kind === 'quote'
      ? WORDING.quoteCertification.text.replace('{name}', () => buyer.name)
      : WORDING.invoiceCertification.text;
  return `${opening}${rates.includes('5.5') ? WORDING.energyRenovation.text : ''}.`;
}

export function hasGoods({ lines }: { lines: readonly { kind: string }[] }): boolean {
  return lines.some(({ kind }) => kind === 'equipment' || kind === 'supply');
}

/** The three terms between firms. Factur-X requires them on every invoice, printed or not. */
export function businessTerms({ seller }: Unworded): Mention[] {
  return [
    {
      key: 'PMD',
      title: 'Pénalités de retard',
      text: seller.legal.latePenalty || WORDING.latePenalty.text,
    },
    { key: 'PMT', title: 'Frais de recouvrement', text: WORDING.recoveryFee.text },
    { key: 'AAB', title: 'Escompte', text: WORDING.earlyDiscount.text },
  ];
}

function quoteMentions(quote: Omit<FrozenQuote, 'mentions'>): Mention[] {
  const {
    buyer,
    seller: { legal },
    place,
    waste,
    lines,
  } = quote;
  const consumer = buyer.type === 'person';
  const fitsEquipment = lines.some(({ kind }) => kind === 'equipment');
  return [
    { key: 'free', title: 'Devis', text: WORDING.freeQuote.text },
    {
      key: 'sevenDays',
      title: 'Signature à domicile',
      text: place === 'home' ? WORDING.sevenDays.text : '',
    },
    {
      key: 'parts',
      title: 'Pièces remplacées',
      text: consumer && place !== 'premises' ? WORDING.replacedParts.text : '',
    },
    {
      key: 'waste',
      title: 'Déchets',
      text: [waste, legal.wasteSite && `Point de collecte : ${legal.wasteSite}`]
        .filter(Boolean)
        .join('\n'),
    },
    {
      key: 'rge',
      title: 'Qualification RGE',
      text: legal.rge || (consumer && fitsEquipment ? WORDING.noRge.text : ''),
    },
    { key: 'guarantees', title: 'Garanties', text: consumer ? WORDING.guarantees.text : '' },
    {
      key: 'mediator',
      title: 'Médiateur de la consommation',
      text: consumer ? legal.mediator : '',
    },
    { key: 'salesTerms', title: 'Conditions générales de vente', text: legal.salesTerms },
  ];
}

function invoiceMentions({
  kind,
  payableFrom,
  seller,
  orderNo,
}: Omit<FrozenInvoice, 'mentions'>): Mention[] {
  const wait =
    payableFrom && kind !== 'creditNote'
      ? `Aucun paiement n’est demandé avant le ${formatDate(payableFrom)} (article L221-10 du Code de la consommation).`
      : '';
  return [
    { key: 'sevenDays', title: 'Signature à domicile', text: wait },
    { key: 'order', title: 'Bon de commande', text: orderNo },
    { key: 'nature', title: 'Nature de l’opération', text: WORDING.services.text },
    { key: 'debits', title: 'TVA', text: seller.legal.vatOnDebits ? WORDING.debits.text : '' },
  ];
}

/** The paragraphs that apply to a document, in the order that they print. */
export function mentionsFor(document: Unworded): Mention[] {
  const { kind, seller, buyer, vatTreatment } = document;
  const { iban, insurer, fluidCertificate } = seller.legal;
  const payable = kind !== 'creditNote';
  const terms = [seller.paymentTerms, iban && `IBAN ${friendlyFormatIBAN(iban)}`]
    .filter(Boolean)
    .join('\n');
  return [
    {
      key: 'vatExemption',
      title: 'TVA',
      text:
        vatTreatment === 'mainland' || vatTreatment === 'overseas'
          ? ''
          : WORDING[vatTreatment].text,
    },
    { key: 'paymentTerms', title: 'Conditions de paiement', text: payable ? terms : '' },
    ...(payable && buyer.type === 'company' ? businessTerms(document) : []),
    { key: 'reducedVat', title: 'Taux réduit de TVA', text: certification(document) },
    { key: 'insurer', title: 'Assurance', text: insurer },
    {
      key: 'fluid',
      title: 'Attestation de capacité (fluides frigorigènes)',
      text: fluidCertificate,
    },
    ...(document.kind === 'quote' ? quoteMentions(document) : invoiceMentions(document)),
  ].filter(({ text }) => text !== '');
}
