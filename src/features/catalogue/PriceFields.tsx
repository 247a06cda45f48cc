import type { ReactElement } from 'react';
import { NumberField } from '@/ui/form/TextField';
import { Inline } from '@/ui/layout';
import { Text } from '@/ui/Text';

export const priceText = {
  cost: { en: 'Purchase cost', fr: 'Coût d’achat HT' },
  sell: { en: 'Selling price', fr: 'Prix de vente HT' },
  hint: {
    en: 'With no selling price, your mark-up is added to the cost.',
    fr: 'Sans prix de vente, votre majoration s’ajoute au coût.',
  },
};

export function PriceFields(): ReactElement {
  return (
    <>
      <Inline>
        <NumberField fill name="costHt" label={priceText.cost} unit="€" />
        <NumberField fill name="sellHt" label={priceText.sell} unit="€" />
      </Inline>
      <Text variant="small" colour="muted">
        {priceText.hint}
      </Text>
    </>
  );
}
