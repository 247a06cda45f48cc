import type { FrozenInvoice } from '@/domain/frozenDocument';
import { cents } from '@/domain/money';
import { MEANS_NAMES, type JournalEntry } from '@/domain/payment';
import { formatDate, formatMoney } from '@/i18n/format';
import type { LoadFont } from './fonts';
import { footerOf, parties } from './heading';
import { render } from './render';
import { cells, stamp } from './style';

export function renderReceipt(
  invoice: FrozenInvoice,
  entry: JournalEntry,
  load: LoadFont,
): Promise<Uint8Array<ArrayBuffer>> {
  const title = `${entry.amount < 0 ? 'Remboursement' : 'Reçu de paiement'} n° ${entry.rank}`;
  const facts = {
    Facture: invoice.number,
    Date: formatDate(entry.date),
    Moyen: MEANS_NAMES[entry.means].fr,
    Montant: formatMoney(cents(Math.abs(entry.amount)), 'fr'),
  };
  return render(
    {
      title,
      footer: footerOf(invoice.seller),
      content: [
        { text: title, style: 'title', margin: [0, 0, 0, 12] },
        parties(invoice),
        cells(
          Object.entries(facts).map(([label, value]) => [
            stamp(label),
            { text: value, style: 'name' },
          ]),
        ),
        { text: `Empreinte de l’écriture : ${entry.hash}`, style: 'small' },
      ],
    },
    load,
  );
}
