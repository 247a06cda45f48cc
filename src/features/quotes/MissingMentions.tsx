import { router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import type { Parties } from '@/domain/freeze';
import { missingMentions, type MissingMention } from '@/domain/legal/missingMentions';
import type { QuoteContent } from '@/domain/quote';
import type { Message } from '@/i18n/message';
import { Plate } from '@/ui/Plate';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

const text = {
  title: (count: number): Message => ({
    en: `Mandatory mentions missing: ${count}`,
    fr: `Mentions manquantes : ${count}`,
  }),
  hint: {
    en: 'The law asks for these. You can still go on without them.',
    fr: 'La loi les demande. Vous pouvez tout de même continuer sans elles.',
  },
};

interface Props extends Omit<Parties, 'project'> {
  content: QuoteContent;
  /** Without it, what only a quote must say is left out. */
  onConditions?: () => void;
}

export function MissingMentions({
  company,
  customer,
  content,
  onConditions,
}: Props): ReactElement | null {
  const [open, setOpen] = useState(false);
  const missing = missingMentions(company, customer, content).filter(
    ({ place }) => onConditions ?? place !== 'quote',
  );
  function goTo({ place }: MissingMention): void {
    setOpen(false);
    if (place === 'quote') onConditions?.();
    else
      router.push(
        place === 'company'
          ? '/company'
          : place === 'customer'
            ? `/customers/${customer.id}`
            : `/legal?field=${place}`,
      );
  }
  if (missing.length === 0) return null;
  return (
    <Plate flush>
      <Row
        selected
        icon={TriangleAlert}
        title={text.title(missing.length)}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={text.title(missing.length)} onClose={() => setOpen(false)}>
          <Text colour="muted">{text.hint}</Text>
          <Plate flush>
            {missing.map((mention) => (
              <Row key={mention.label.en} title={mention.label} onPress={() => goTo(mention)} />
            ))}
          </Plate>
        </Sheet>
      )}
    </Plate>
  );
}
