import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { sharePdf, type DocumentFile } from '@/services/pdf';
import { Button } from '@/ui/Button';
import { Inline } from '@/ui/layout';
import { Loaded } from '@/ui/Loaded';
import { PdfView } from '@/ui/PdfView';
import { Screen } from '@/ui/Screen';
import { useServices } from '@/ui/services';
import type { Action } from '@/ui/usePress';
import type { Query } from '@/ui/useQuery';

export const pdfText = {
  preview: { en: 'Preview PDF', fr: 'Aperçu PDF' },
  print: { en: 'Print', fr: 'Imprimer' },
  share:
    Platform.OS === 'web'
      ? { en: 'Download PDF', fr: 'Télécharger' }
      : { en: 'Share PDF', fr: 'Partager' },
};

interface Props {
  query: Query<DocumentFile>;
  /** Takes the place of plain sharing. */
  onShare?: Action;
}

export function PdfScreen({ query, onShare }: Props): ReactElement {
  const ctx = useServices();
  const file = query.data;
  return (
    <Screen
      title={pdfText.preview}
      subtitle={file?.name}
      scroll={false}
      footer={
        file && (
          <Inline>
            <Button
              fill
              label={pdfText.print}
              icon={Printer}
              onPress={() => ctx.outbox.print(file)}
            />
            <Button
              fill
              label={pdfText.share}
              icon={Share}
              variant="primary"
              onPress={onShare ?? (() => sharePdf(ctx, file))}
            />
          </Inline>
        )
      }
    >
      <Loaded query={query}>{({ bytes }) => <PdfView bytes={bytes} />}</Loaded>
    </Screen>
  );
}
