import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { isExpired, type Quote } from '@/domain/quote';
import { StatusBadge } from '@/features/documents/status';
import { formatDate, formatInstant } from '@/i18n/format';
import { today } from '@/services/context';
import { listCopies } from '@/services/quotes/quoteCopies';
import { Badge } from '@/ui/Badge';
import { Cells } from '@/ui/Cells';
import { Inline } from '@/ui/layout';
import { Plate } from '@/ui/Plate';
import { Row } from '@/ui/Row';
import { useServices } from '@/ui/services';
import { useQuery } from '@/ui/useQuery';
import { text } from './text';

/** The subject, the status and the dates. */
export function QuoteSummary({
  quote,
  onEdit,
}: {
  quote: Quote;
  onEdit?: () => void;
}): ReactElement {
  const ctx = useServices();
  const { status, revision, content } = quote;
  const badges = (
    <Inline gap="xs">
      {revision > 1 && <Badge label={text.revision(revision)} icon={FileText} />}
      <StatusBadge status={status} />
      {isExpired(status, content.validUntil, today(ctx)) && <StatusBadge status="expired" />}
    </Inline>
  );
  return (
    <Plate title={text.subject} aside={badges} flush>
      <Row title={content.subject} onPress={onEdit} />
      <Cells
        cells={[
          { label: text.validUntil, value: formatDate(content.validUntil), onPress: onEdit },
          { label: text.completion, value: formatDate(content.completionDate), onPress: onEdit },
        ]}
      />
    </Plate>
  );
}

export function SentCopies({ quoteId }: { quoteId: string }): ReactElement | null {
  const copies =
    useQuery(listCopies, quoteId).data?.filter(({ purpose }) => purpose === 'sent') ?? [];
  if (copies.length === 0) return null;
  return (
    <Plate title={text.copies} flush>
      {copies.map(({ id, revision, at }) => (
        <Row
          key={id}
          icon={FileText}
          title={text.revision(revision)}
          subtitle={formatInstant(at)}
          onPress={() => router.push(`/quotes/${quoteId}/pdf?copy=${id}`)}
        />
      ))}
    </Plate>
  );
}
