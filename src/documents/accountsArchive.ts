import { zipSync } from 'fflate';
import { KIND_NAMES, type FrozenInvoice } from '@/domain/frozenDocument';
import { negate, sum, type Cents } from '@/domain/money';
import { MEANS_NAMES, type JournalEntry } from '@/domain/payment';
import { formatDate, formatForField, formatMoneyForField } from '@/i18n/format';
import { csv } from './csv';

const euros = (amount: Cents): string => formatMoneyForField(amount, 'fr');

export function accountsArchive(
  invoices: readonly { document: FrozenInvoice; pdf: Uint8Array }[],
  payments: readonly (JournalEntry & { number: string; buyerName: string })[],
): Uint8Array<ArrayBuffer> {
  const sales = invoices.flatMap(
    ({ document: { kind, number, issueDate, buyer, totals, mentions } }) =>
      totals.byRate.map(({ rate, base, vat }) => [
        formatDate(issueDate),
        number,
        KIND_NAMES[kind].fr,
        buyer.name,
        formatForField(rate, 'fr'),
        ...[base, vat, sum([base, vat])].map((amount) =>
          euros(kind === 'creditNote' ? negate(amount) : amount),
        ),
        mentions.find(({ key }) => key === 'vatExemption')?.text ?? '',
      ]),
  );
  const journal = payments.map((entry) => [
    entry.rank,
    formatDate(entry.date),
    entry.number,
    entry.buyerName,
    MEANS_NAMES[entry.means].fr,
    euros(entry.amount),
    entry.reverses ?? '',
    entry.hash,
  ]);
  const files = {
    'ventes.csv': csv(
      ['Date', 'Numéro', 'Type', 'Client', 'Taux de TVA', 'Base HT', 'TVA', 'TTC', 'Exonération'],
      sales,
    ),
    'paiements.csv': csv(
      [
        'Écriture',
        'Date',
        'Facture',
        'Client',
        'Moyen',
        'Montant',
        'Annule l’écriture',
        'Empreinte',
      ],
      journal,
    ),
    ...Object.fromEntries(
      invoices.map(({ document, pdf }) => [`factures/${document.number}.pdf`, pdf]),
    ),
  };
  return zipSync(files, { level: 0 }) as Uint8Array<ArrayBuffer>;
}
