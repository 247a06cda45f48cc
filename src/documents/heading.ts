import type { Content } from 'pdfmake/interfaces';
import { addressLines, addressOnOneLine, type Address } from '@/domain/address';
import { KIND_NAMES, type FrozenDocument } from '@/domain/frozenDocument';
import { describeRegNo } from '@/domain/identifiers';
import { jpegUri } from '@/domain/jpegUri';
import { formatDate } from '@/i18n/format';
import { ACCENT, cells, stamp, TEXT_WIDTH, textLines } from './style';

function identifiers({ regNo, vatNo }: { regNo: string; vatNo: string }): string[] {
  return [regNo && describeRegNo(regNo), vatNo && `TVA ${vatNo}`].filter(Boolean);
}

function party(label: string, who: FrozenDocument['seller' | 'buyer'], address: Address): Content {
  return [
    stamp(label),
    { text: who.name, style: 'strong', fontSize: 11, margin: [0, 2, 0, 1] },
    textLines([
      'legal' in who && who.legal.legalForm,
      ...addressLines(address),
      who.phone,
      who.email,
      ...identifiers(who),
    ]),
  ];
}

export function parties(
  { seller, buyer }: Pick<FrozenDocument, 'seller' | 'buyer'>,
  [firm, client]: [string, string] = ['Entreprise', 'Client'],
): Content {
  const customer = buyer.type === 'company' ? buyer : { ...buyer, regNo: '', vatNo: '' };
  return cells([
    party(firm, seller, seller.address),
    party(client, customer, buyer.billingAddress),
  ]);
}

export function footerOf(seller: FrozenDocument['seller']): string {
  const { name, address, legal } = seller;
  return [name, legal.legalForm, addressOnOneLine(address), legal.registry, ...identifiers(seller)]
    .filter(Boolean)
    .join(' · ');
}

function facts(document: FrozenDocument): [string, string][] {
  const date: [string, string] = ['Date', formatDate(document.issueDate)];
  const completion: [string, string] = [
    document.completionDate > document.issueDate ? 'Fin des travaux prévue' : 'Fin des travaux',
    formatDate(document.completionDate),
  ];
  if (document.kind === 'quote')
    return [date, ['Valable jusqu’au', formatDate(document.validUntil)], completion];
  const cited = document.cites.map(({ number, issueDate }): [string, string] => [
    document.kind === 'creditNote' ? 'Facture d’origine' : 'Facture d’acompte',
    `${number} du ${formatDate(issueDate)}`,
  ]);
  if (document.kind === 'creditNote') return [date, ...cited];
  const quote: [string, string][] = document.quote ? [['Devis', document.quote.number]] : [];
  return [date, ['Échéance', formatDate(document.dueDate)], completion, ...quote, ...cited];
}

/** The firm, the title, the dates, both parties and the site. */
export function heading(document: FrozenDocument, logo: Uint8Array | null): Content[] {
  const { seller, siteAddress, subject } = document;
  const revision =
    document.kind === 'quote' && document.revision > 1 ? ` · révision ${document.revision}` : '';
  const site = siteAddress ? addressLines(siteAddress) : [];
  return [
    {
      columnGap: 16,
      columns: [
        logo
          ? { stack: [{ image: jpegUri(logo), fit: [170, 54] }] }
          : { text: seller.name, style: 'title', fontSize: 18, margin: [0, 6, 0, 0] },
        {
          width: 'auto',
          alignment: 'right',
          stack: [
            { text: KIND_NAMES[document.kind].fr.toUpperCase(), style: 'title' },
            { text: `N° ${document.number}${revision}`, style: 'name', fontSize: 12 },
          ],
        },
      ],
    },
    {
      canvas: [{ type: 'rect', x: 0, y: 0, w: TEXT_WIDTH, h: 3, color: ACCENT }],
      margin: [0, 8, 0, 10],
    },
    cells(
      facts(document).map(([label, value]) => [stamp(label), { text: value, style: 'strong' }]),
    ),
    parties(document),
    { text: subject, style: 'name', margin: [0, 2, 0, 1] },
    { text: site.length > 0 ? `Lieu des travaux : ${site.join(', ')}` : '', margin: [0, 0, 0, 8] },
  ];
}
