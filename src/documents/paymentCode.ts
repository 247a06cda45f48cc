import type { Content } from 'pdfmake/interfaces';
import type { FrozenInvoice } from '@/domain/frozenDocument';
import { centsToDecimal } from '@/domain/money';
import { leftToPay } from '@/domain/quote';
import { INK } from './style';

/** The text of a SEPA credit transfer code (EPC069-12, version 002), or null if nothing is to be paid. */
export function transferText(invoice: FrozenInvoice): string | null {
  const { seller, number, kind } = invoice;
  const amount = leftToPay(invoice.totals, invoice.subsidies);
  if (!seller.legal.iban || kind === 'creditNote' || amount <= 0) return null;
  const name = [...seller.name.replace(/\s+/g, ' ')].slice(0, 70).join('');
  return [
    'BCD',
    '002',
    '1',
    'SCT',
    '',
    name,
    seller.legal.iban,
    `EUR${centsToDecimal(amount)}`,
    '',
    '',
    number,
  ].join('\n');
}

export function paymentCode(invoice: FrozenInvoice): Content[] {
  const qr = transferText(invoice);
  if (qr === null) return [];
  const caption: Content = {
    text: 'Pour payer par virement, scannez ce code avec l’application de votre banque.',
    style: 'small',
    margin: [10, 30, 0, 0],
  };
  return [
    {
      unbreakable: true,
      margin: [0, 4, 0, 0],
      columns: [
        { width: 'auto', stack: [{ qr, eccLevel: 'M', fit: 90, foreground: INK }] },
        caption,
      ],
    },
  ];
}
