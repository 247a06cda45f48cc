import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { DocumentRow } from '@/features/documents/DocumentRow';
import type { DocumentSummary } from '@/services/documents/documentLists';
import { shareReminder } from '@/services/documents/reminders';
import { Plate } from '@/ui/Plate';
import { useServices } from '@/ui/services';

const text = {
  title: { en: 'To follow up', fr: 'À relancer' },
  remind: { en: 'Send a reminder', fr: 'Envoyer une relance' },
};

export function ToChase({ documents }: { documents: DocumentSummary[] }): ReactElement | null {
  const ctx = useServices();

  if (documents.length === 0) return null;
  return (
    <Plate title={text.title} flush>
      {documents.map((document) => (
        <DocumentRow
          key={document.id}
          document={document}
          action={{
            label: text.remind,
            icon: BellRing,
            onPress: () => shareReminder(ctx, document),
          }}
        />
      ))}
    </Plate>
  );
}
