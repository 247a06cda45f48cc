// Made-up records. The identifiers have valid check digits and belong to no one.
import { NEW_COMPANY, type Company } from '@/domain/company';
import type { CustomerDetails } from '@/domain/customer';
import { eurosToCents } from '@/domain/money';
import type { QuoteContent } from '@/domain/quote';
import type { PricedLine } from '@/domain/quoteLine';
import type { Drawing } from '@/domain/signature';
import type { Context } from '@/services/context';
import { createCustomer } from '@/services/customers/customers';
import { createProject } from '@/services/projects/projects';
import { createQuote } from '@/services/quotes/quotes';

export const company: Company = {
  ...NEW_COMPANY,
  name: 'Clim Exemple',
  regNo: '12345678200010',
  vatNo: 'FR11123456782',
  address: { street: '4 rue des Artisans', postcode: '69007', city: 'Lyon' },
  phone: '04 65 71 00 00',
  email: 'contact@clim.example',
};

export const customer: CustomerDetails = {
  type: 'person',
  name: 'Hélène Exemple',
  phone: '06 39 98 00 00',
  email: 'helene@client.example',
  billingAddress: { street: '12 allée des Tilleuls', postcode: '69100', city: 'Villeurbanne' },
  regNo: '',
  vatNo: '',
  notes: '',
};

export const drawing: Drawing = {
  width: 300,
  height: 150,
  paths: ['M20 100 Q80 10 150 80 T280 50 L280 53 Q200 140 148 83 T20 103 Z'],
};

let lineCount = 0;

export function line(euros = '1000', changes: Partial<PricedLine> = {}): PricedLine {
  return {
    id: `line-${++lineCount}`,
    kind: 'free',
    label: 'Prestation',
    qty: '1',
    unit: 'u',
    unitHt: eurosToCents(euros),
    discountPct: '0',
    vatRate: '20',
    modelId: null,
    costHt: null,
    indicative: false,
    sourceId: null,
    ...changes,
  };
}

export async function seedProject(ctx: Context, details: Partial<CustomerDetails> = {}) {
  const customerId = await createCustomer(ctx, { ...customer, ...details });
  const projectId = await createProject(ctx, customerId, {
    title: 'Climatisation',
    siteAddress: customer.billingAddress,
    outdoorTempC: -5,
  });
  return { customerId, projectId };
}

export async function seedQuote(
  ctx: Context,
  content: Partial<QuoteContent> = {},
  details: Partial<CustomerDetails> = {},
) {
  const ids = await seedProject(ctx, details);
  return {
    ...ids,
    quoteId: await createQuote(ctx, ids.projectId, { lines: [line()], ...content }),
  };
}

export const business: Partial<CustomerDetails> = {
  type: 'company',
  name: 'Bâtiment Exemple',
  regNo: '000000026',
  vatNo: 'FR90000000026',
};

export const fullCompany: Company = {
  ...company,
  legal: {
    ...company.legal,
    legalForm: 'SARL au capital de 5 000 €',
    registry: 'RCS Lyon',
    insurer:
      'Assurances Exemple, 1 place Exemple, 75001 Paris. Contrat 0001, France métropolitaine.',
    mediator: 'Médiation Exemple, 2 rue Exemple, 75002 Paris, mediation.example',
    fluidCertificate: 'N° 0000001',
    wasteSite: 'Déchetterie professionnelle Exemple, Lyon',
    iban: 'FR7630006000011234567890189',
    signature: drawing,
  },
};
