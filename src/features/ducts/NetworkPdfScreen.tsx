import type { ReactElement } from 'react';
import { getNetworkPdf } from '@/services/ducts/validatedNetwork';
import { useQueryOnce } from '@/ui/useQuery';
import { useRouteId } from '@/ui/useRouteId';
import { PdfScreen } from '../pdf/PdfScreen';

export function NetworkPdfScreen(): ReactElement {
  return <PdfScreen query={useQueryOnce(getNetworkPdf, useRouteId())} />;
}
