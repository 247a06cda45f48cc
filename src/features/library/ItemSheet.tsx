import type { ReactElement } from 'react';
import { itemSchema, type LibraryItem } from '@/domain/library';
import { UNITS } from '@/domain/quoteLine';
import { PriceFields } from '@/features/catalogue/PriceFields';
import { formatMoneyForField } from '@/i18n/format';
import { deleteItem, saveItem } from '@/services/library/items';
import { ChoiceField, SelectField } from '@/ui/form/choiceFields';
import { Form } from '@/ui/form/Form';
import { TextField } from '@/ui/form/TextField';
import { useLanguage } from '@/ui/language';
import { useServices } from '@/ui/services';
import { Sheet } from '@/ui/Sheet';
import { SaveOrDelete } from './SaveOrDelete';
import { libraryText } from './text';

const text = {
  kind: { en: 'Kind', fr: 'Nature' },
  labour: { en: 'Labour', fr: 'Main-d’œuvre' },
  supply: { en: 'Supply', fr: 'Fourniture' },
  unit: { en: 'Unit', fr: 'Unité' },
};

export function ItemSheet({
  item,
  onClose,
}: {
  item?: LibraryItem;
  onClose: () => void;
}): ReactElement {
  const ctx = useServices();
  const language = useLanguage();
  const {
    id = '',
    kind = 'supply',
    label = '',
    reference = '',
    unit = 'u',
    costHt = null,
    sellHt = null,
  } = item ?? {};
  return (
    <Form
      schema={itemSchema}
      draftKey={`item:${id}`}
      initialValues={{
        kind,
        label,
        reference,
        unit,
        costHt: formatMoneyForField(costHt, language),
        sellHt: formatMoneyForField(sellHt, language),
      }}
      onSubmit={(details) => saveItem(ctx, id || null, details).then(onClose)}
    >
      <Sheet
        title={label || libraryText.newItem}
        onClose={onClose}
        footer={
          <SaveOrDelete name={item?.label} onDelete={() => deleteItem(ctx, id).then(onClose)} />
        }
      >
        <ChoiceField
          name="kind"
          label={text.kind}
          hideLabel
          options={(['labour', 'supply'] as const).map((value) => ({ value, label: text[value] }))}
        />
        <TextField name="label" label={libraryText.label} />
        <PriceFields />
        <SelectField
          name="unit"
          label={text.unit}
          options={UNITS.map((value) => ({ value, label: value }))}
        />
        <TextField
          name="reference"
          label={libraryText.reference}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Sheet>
    </Form>
  );
}
