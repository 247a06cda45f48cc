import type { ReactElement } from 'react';
import { CompanyScreen } from '@/features/company/CompanyScreen';

export default function Route(): ReactElement {
  return <CompanyScreen welcome />;
}
