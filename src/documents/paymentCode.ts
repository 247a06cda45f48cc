import type { Column, Content } from 'pdfmake/interfaces';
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

export function paymentCode(invoice: FrozenInvoice): Column[] {
  const qr = transferText(invoice);
  if (qr === null) return [];
  const caption: Content = {
    text: 'Scannez pour payer par virement',
    style: 'small',
    margin: [0, 3, 0, 0],
  };
  return [
    {
      width: 90,
      unbreakable: true,
      stack: [{ qr, eccLevel: 'M', fit: 90, foreground: INK }, caption],
    },
  ];
}
