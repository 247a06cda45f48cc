import type { ReactElement } from 'react';
import type { QuoteStatus } from '@/domain/quote';
import type { Message } from '@/i18n/message';
import type { InvoiceStatus } from '@/services/invoices/balances';
import { Badge } from '@/ui/Badge';
import type { Tone } from '@/ui/tokens';

export const STATUSES: Record<
  QuoteStatus | InvoiceStatus | 'expired' | 'overdue' | 'withdrawn',
  { label: Message; tone: Tone }
> = {
  draft: { label: { en: 'Draft', fr: 'Brouillon' }, tone: 'neutral' },
  sent: { label: { en: 'Sent', fr: 'Envoyé' }, tone: 'info' },
  signed: { label: { en: 'Signed', fr: 'Signé' }, tone: 'good' },
  refused: { label: { en: 'Refused', fr: 'Refusé' }, tone: 'bad' },
  expired: { label: { en: 'Expired', fr: 'Expiré' }, tone: 'warn' },
  withdrawn: { label: { en: 'Withdrawn', fr: 'Rétracté' }, tone: 'bad' },
  issued: { label: { en: 'Issued', fr: 'À encaisser' }, tone: 'info' },
  overdue: { label: { en: 'Overdue', fr: 'En retard' }, tone: 'warn' },
  paid: { label: { en: 'Paid', fr: 'Payée' }, tone: 'good' },
  cancelled: { label: { en: 'Cancelled', fr: 'Annulée' }, tone: 'bad' },
  creditNote: { label: { en: 'Credit note', fr: 'Avoir' }, tone: 'neutral' },
};

export function StatusBadge({ status }: { status: keyof typeof STATUSES }): ReactElement {
  return <Badge {...STATUSES[status]} />;
}
