// The EN 16931 profile of Factur-X. The order of the elements is the schema's.
import Big from 'big.js';
import XMLBuilder from 'fast-xml-builder';
import type { IsoDate } from '@/domain/dates';
import type { Address } from '@/domain/address';
import type { FrozenInvoice, FrozenPricedLine } from '@/domain/frozenDocument';
import { sirenOf } from '@/domain/identifiers';
import { discountByRate } from '@/domain/invoicing';
import { businessTerms } from '@/domain/legal/mentions';
import { cents, centsToDecimal as amount, negate, subtract, sum } from '@/domain/money';
import { isPriced, type Unit } from '@/domain/quoteLine';
import { lineHt } from '@/domain/totals';
import type { VatRate, VatTreatment } from '@/domain/vat';

const UNIT_CODES: Record<Unit, string> = {
  u: 'C62',
  h: 'HUR',
  j: 'DAY',
  m: 'MTR',
  'm²': 'MTK',
  kg: 'KGM',
  forfait: 'LS',
};
const CATEGORIES: Record<VatTreatment, { code: string; reasonCode?: string }> = {
  mainland: { code: 'S' },
  overseas: { code: 'S' },
  franchise: { code: 'E', reasonCode: 'VATEX-FR-FRANCHISE' },
  none: { code: 'E' },
  reverseCharge: { code: 'AE', reasonCode: 'VATEX-FR-AE' },
};
const NAMESPACES = Object.fromEntries(
  Object.entries({
    rsm: 'CrossIndustryInvoice',
    ram: 'ReusableAggregateBusinessInformationEntity',
    udt: 'UnqualifiedDataType',
    qdt: 'QualifiedDataType',
  }).map(([prefix, name]) => [
    `@_xmlns:${prefix}`,
    `urn:un:unece:uncefact:data:standard:${name}:100`,
  ]),
);
/** The French rules want an address even for a consumer who has none. This domain is reserved, and can reach no one. */
const NO_ADDRESS = 'sans-adresse@client.invalid';
const NOT_IN_XML = /[^\t\n\r -\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;
const ALLOWANCE = { 'ram:ChargeIndicator': { 'udt:Indicator': 'false' } };
const DISCOUNT = { 'ram:ReasonCode': '95', 'ram:Reason': 'Remise' };

const date = (day: IsoDate, prefix = 'udt'): object => ({
  [`${prefix}:DateTimeString`]: { '@_format': '102', '#text': day.replace(/-/g, '') },
});
const id = (scheme: string, value: string): object => ({ '@_schemeID': scheme, '#text': value });
const tax = (category: string, rate: VatRate): object => ({
  'ram:TypeCode': 'VAT',
  'ram:CategoryCode': category,
  'ram:RateApplicablePercent': rate,
});

function postal({ postcode, street, city }: Address): object {
  return {
    'ram:PostcodeCode': postcode || undefined,
    'ram:LineOne': street || undefined,
    'ram:CityName': city || undefined,
    'ram:CountryID': 'FR',
  };
}

function party(
  who: { name: string; regNo: string; vatNo: string; email: string },
  address: Address,
  taxedBySiren = false,
): object {
  const siren = sirenOf(who.regNo);
  const electronic = siren ? id('0225', siren) : id('EM', who.email || NO_ADDRESS);
  const registration = who.vatNo ? id('VA', who.vatNo) : taxedBySiren ? id('FC', siren) : undefined;
  return {
    'ram:Name': who.name,
    'ram:SpecifiedLegalOrganization': siren ? { 'ram:ID': id('0002', siren) } : undefined,
    'ram:PostalTradeAddress': postal(address),
    'ram:URIUniversalCommunication': { 'ram:URIID': electronic },
    'ram:SpecifiedTaxRegistration': registration && { 'ram:ID': registration },
  };
}

function lineItem(line: FrozenPricedLine, index: number, category: string): object {
  const { label, qty, unit, unitHt, discountPct, vatRate, totalHt } = line;
  const gross = lineHt({ qty, unitHt, discountPct: '0' });
  return {
    'ram:AssociatedDocumentLineDocument': { 'ram:LineID': index + 1 },
    'ram:SpecifiedTradeProduct': { 'ram:Name': label },
    // A unit price may not be negative, so the quantity takes the sign.
    'ram:SpecifiedLineTradeAgreement': {
      'ram:NetPriceProductTradePrice': { 'ram:ChargeAmount': amount(cents(Math.abs(unitHt))) },
    },
    'ram:SpecifiedLineTradeDelivery': {
      'ram:BilledQuantity': {
        '@_unitCode': UNIT_CODES[unit],
        '#text': unitHt < 0 ? new Big(qty).neg().toFixed() : qty,
      },
    },
    'ram:SpecifiedLineTradeSettlement': {
      'ram:ApplicableTradeTax': tax(category, vatRate),
      'ram:SpecifiedTradeAllowanceCharge':
        discountPct === '0'
          ? undefined
          : { ...ALLOWANCE, 'ram:ActualAmount': amount(subtract(gross, totalHt)), ...DISCOUNT },
      'ram:SpecifiedTradeSettlementLineMonetarySummation': {
        'ram:LineTotalAmount': amount(totalHt),
      },
    },
  };
}

function settlement(invoice: FrozenInvoice): object {
  const { totals, seller, mentions, dueDate, cites, kind } = invoice;
  const { code, reasonCode } = CATEGORIES[invoice.vatTreatment];
  const discounts = discountByRate(invoice);
  const discount = sum(discounts.map((each) => each.amount));
  const { iban, vatOnDebits } = seller.legal;
  return {
    'ram:InvoiceCurrencyCode': 'EUR',
    'ram:SpecifiedTradeSettlementPaymentMeans':
      iban && kind !== 'creditNote'
        ? { 'ram:TypeCode': '58', 'ram:PayeePartyCreditorFinancialAccount': { 'ram:IBANID': iban } }
        : undefined,
    'ram:ApplicableTradeTax': totals.byRate.map(({ rate, base, vat }) => ({
      'ram:CalculatedAmount': amount(vat),
      'ram:TypeCode': 'VAT',
      'ram:ExemptionReason': mentions.find(({ key }) => key === 'vatExemption')?.text,
      'ram:BasisAmount': amount(base),
      'ram:CategoryCode': code,
      'ram:ExemptionReasonCode': reasonCode,
      'ram:DueDateTypeCode': vatOnDebits ? '5' : undefined,
      'ram:RateApplicablePercent': rate,
    })),
    'ram:SpecifiedTradeAllowanceCharge': discounts.map((each) => ({
      ...ALLOWANCE,
      'ram:ActualAmount': amount(each.amount),
      ...DISCOUNT,
      'ram:CategoryTradeTax': tax(code, each.rate),
    })),
    'ram:SpecifiedTradePaymentTerms': { 'ram:DueDateDateTime': date(dueDate) },
    'ram:SpecifiedTradeSettlementHeaderMonetarySummation': {
      'ram:LineTotalAmount': amount(subtract(totals.totalHt, negate(discount))),
      'ram:AllowanceTotalAmount': discounts.length > 0 ? amount(discount) : undefined,
      'ram:TaxBasisTotalAmount': amount(totals.totalHt),
      'ram:TaxTotalAmount': { '@_currencyID': 'EUR', '#text': amount(totals.totalVat) },
      'ram:GrandTotalAmount': amount(totals.totalTtc),
      'ram:DuePayableAmount': amount(totals.totalTtc),
    },
    'ram:InvoiceReferencedDocument': cites.map(({ number, issueDate }) => ({
      'ram:IssuerAssignedID': number,
      'ram:FormattedIssueDateTime': date(issueDate, 'qdt'),
    })),
  };
}

export function facturXml(invoice: FrozenInvoice): string {
  const {
    kind,
    number,
    issueDate,
    seller,
    buyer,
    vatTreatment,
    completionDate,
    siteAddress,
    orderNo,
  } = invoice;
  const business = buyer.type === 'company';
  const typeCode =
    kind === 'creditNote'
      ? invoice.credits === 'deposit'
        ? '503'
        : '381'
      : kind === 'deposit'
        ? '386'
        : '380';
  // Building work is a service: S4 after a deposit, S5 as a subcontractor, else S1.
  const mode = kind === 'balance' ? 'S4' : vatTreatment === 'reverseCharge' ? 'S5' : 'S1';
  const notes = [
    ...businessTerms(invoice).map(({ key, title, text }) => [
      key,
      `Clients professionnels. ${title} : ${text}`,
    ]), // The note B2B makes the buyer's SIREN compulsory.
    ...(business && !buyer.regNo ? [] : [['BAR', business ? 'B2B' : 'B2C']]),
  ];
  const root = {
    ...NAMESPACES,
    'rsm:ExchangedDocumentContext': {
      'ram:BusinessProcessSpecifiedDocumentContextParameter': { 'ram:ID': mode },
      'ram:GuidelineSpecifiedDocumentContextParameter': { 'ram:ID': 'urn:cen.eu:en16931:2017' },
    },
    'rsm:ExchangedDocument': {
      'ram:ID': number,
      'ram:TypeCode': typeCode,
      'ram:IssueDateTime': date(issueDate),
      'ram:IncludedNote': notes.map(([code, content]) => ({
        'ram:Content': content,
        'ram:SubjectCode': code,
      })),
    },
    'rsm:SupplyChainTradeTransaction': {
      'ram:IncludedSupplyChainTradeLineItem': invoice.lines
        .filter(isPriced)
        .map((line, index) => lineItem(line, index, CATEGORIES[vatTreatment].code)),
      'ram:ApplicableHeaderTradeAgreement': {
        'ram:SellerTradeParty': party(seller, seller.address, true),
        'ram:BuyerTradeParty': party(
          business ? buyer : { ...buyer, regNo: '', vatNo: '' },
          buyer.billingAddress,
        ),
        'ram:BuyerOrderReferencedDocument': orderNo
          ? { 'ram:IssuerAssignedID': orderNo }
          : undefined,
      },
      'ram:ApplicableHeaderTradeDelivery': {
        'ram:ShipToTradeParty':
          siteAddress && !Object.values(siteAddress).includes('')
            ? { 'ram:PostalTradeAddress': postal(siteAddress) }
            : undefined,
        'ram:ActualDeliverySupplyChainEvent': { 'ram:OccurrenceDateTime': date(completionDate) },
      },
      'ram:ApplicableHeaderTradeSettlement': settlement(invoice),
    },
  };
  const xml = new XMLBuilder({ ignoreAttributes: false, suppressBooleanAttributes: false }).build({
    'rsm:CrossIndustryInvoice': root,
  });
  return `<?xml version="1.0" encoding="UTF-8"?>${xml.replace(NOT_IN_XML, '')}`;
}
