import Building from 'lucide-react-native/icons/building';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { dotted } from '@/i18n/message';
import type { CustomerSummary } from '@/services/customers/customers';
import { Row } from '@/ui/Row';

interface Props {
  customer: CustomerSummary;
  selected?: boolean;
  onPress: () => void;
}

export function CustomerRow({
  customer: { type, name, phone, billingAddress },
  ...row
}: Props): ReactElement {
  return (
    <Row
      icon={type === 'company' ? Building : User}
      title={name}
      subtitle={dotted(billingAddress.city, phone)}
      {...row}
    />
  );
}
