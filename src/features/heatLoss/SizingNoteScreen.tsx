import type { ReactElement } from 'react';
import { PdfScreen } from '@/features/pdf/PdfScreen';
import { getSizingNotePdf } from '@/services/rooms/sizingNote';
import { useQueryOnce } from '@/ui/useQuery';
import { useRouteId } from '@/ui/useRouteId';

export function SizingNoteScreen(): ReactElement {
  return <PdfScreen query={useQueryOnce(getSizingNotePdf, useRouteId())} />;
}
