import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { moneyField, optional } from '@/domain/fields';
import { formatDecimal, formatMoneyForField } from '@/i18n/format';
import { listParts, quoteNetwork } from '@/services/ducts/validatedNetwork';
import { Form } from '@/ui/form/Form';
import { SubmitButton } from '@/ui/form/SubmitButton';
import { NumberField } from '@/ui/form/TextField';
import { useLanguage } from '@/ui/language';
import { useServices } from '@/ui/services';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { useQueryOnce } from '@/ui/useQuery';
import { text as shared } from './text';

const schema = z.object({ prices: z.array(optional(moneyField({ min: 0 }), null)) });

const text = {
  title: { en: 'Parts of the network', fr: 'Fournitures du réseau' },
  hint: {
    en: 'Selling prices before tax. Your library keeps them for the next network. One left empty is listed before the quote goes out.',
    fr: 'Prix de vente HT. Votre bibliothèque les retient pour le prochain réseau. Un prix laissé vide vous sera rappelé avant l’envoi du devis.',
  },
};

export function PartsSheet({
  id,
  onClose,
}: {
  id: string;
  onClose: () => void;
}): ReactElement | null {
  const ctx = useServices();
  const language = useLanguage();
  const parts = useQueryOnce(listParts, id).data;
  if (!parts) return null;
  return (
    <Form
      schema={schema}
      draftKey={`parts:${id}:${parts.map(({ label }) => label).join()}`}
      initialValues={{ prices: parts.map(({ unitHt }) => formatMoneyForField(unitHt, language)) }}
      onSubmit={async ({ prices }) => {
        const quoteId = await quoteNetwork(ctx, id, prices);
        onClose();
        router.push(`/quotes/${quoteId}`);
      }}
    >
      <Sheet
        title={text.title}
        onClose={onClose}
        footer={<SubmitButton label={shared.addToQuote} />}
      >
        <Text variant="small" colour="muted">
          {text.hint}
        </Text>
        {parts.map(({ label, qty, unit }, rank) => (
          <NumberField
            key={label}
            name={`prices.${rank}`}
            label={`${label} · ${formatDecimal(qty, language)} ${unit}`}
            unit={`€/${unit}`}
          />
        ))}
      </Sheet>
    </Form>
  );
}
