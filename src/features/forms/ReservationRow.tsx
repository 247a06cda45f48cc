import type { ReactElement } from 'react';
import { formatDate } from '@/i18n/format';
import type { Reservation } from '@/services/forms/reservations';
import { Badge } from '@/ui/Badge';
import { Row } from '@/ui/Row';
import { text } from './text';

export function ReservationRow({
  text: words,
  deadline,
  liftedOn,
}: Omit<Reservation, 'rank'>): ReactElement {
  return (
    <Row
      title={words}
      value={formatDate(liftedOn ?? deadline ?? '')}
      badge={
        <Badge tone={liftedOn ? 'good' : 'warn'} label={liftedOn ? text.lifted : text.toLift} />
      }
    />
  );
}
