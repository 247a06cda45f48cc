import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { negate } from '@/domain/money';
import { formatDate } from '@/i18n/format';
import { dotted } from '@/i18n/message';
import { money } from '@/i18n/money';
import type { DocumentSummary } from '@/services/documents/documentLists';
import type { IconAction } from '@/ui/Button';
import { Row } from '@/ui/Row';
import { StatusBadge, STATUSES } from './status';

export function documentPath({ kind, id }: DocumentSummary): string {
  return `/${kind === 'quote' ? 'quotes' : 'invoices'}/${id}`;
}

interface Props {
  document: DocumentSummary;
  selected?: boolean;
  action?: IconAction;
  onPress?: () => void;
}

export function DocumentRow({
  document,
  selected,
  action,
  onPress = () => router.push(documentPath(document)),
}: Props): ReactElement {
  const { kind, number, customerName, issueDate, totalTtc, status } = document;
  const late =
    document.kind === 'quote'
      ? document.withdrawnAt
        ? 'withdrawn'
        : document.expired && 'expired'
      : document.overdue && 'overdue';
  return (
    <Row
      title={number}
      subtitle={dotted(
        customerName,
        formatDate(issueDate),
        late === 'expired' && STATUSES[status].label,
      )}
      value={money(kind === 'creditNote' ? negate(totalTtc) : totalTtc)}
      badge={<StatusBadge status={late || status} />}
      selected={selected}
      action={action}
      onPress={onPress}
    />
  );
}
