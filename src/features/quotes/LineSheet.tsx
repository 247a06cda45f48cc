import { useFormikContext } from 'formik';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import type { z } from 'zod';
import { ZERO } from '@/domain/money';
import { figuresSchema, lineSchema } from '@/domain/quoteEditing';
import { UNITS, type PricedLine } from '@/domain/quoteLine';
import { lineHt } from '@/domain/totals';
import type { VatRate } from '@/domain/vat';
import { AmountLine, totalsText } from '@/features/documents/TotalsPlate';
import { common } from '@/i18n/common';
import { formatForField, formatMoneyForField, formatPercent } from '@/i18n/format';
import { Button } from '@/ui/Button';
import { ChoiceField, SelectField } from '@/ui/form/choiceFields';
import { Form } from '@/ui/form/Form';
import { SubmitButton } from '@/ui/form/SubmitButton';
import { NumberField, TextField } from '@/ui/form/TextField';
import { useLanguage } from '@/ui/language';
import { Column, Inline } from '@/ui/layout';
import { Sheet } from '@/ui/Sheet';

const text = {
  newLine: { en: 'New line', fr: 'Nouvelle ligne' },
  line: { en: 'Edit the line', fr: 'Modifier la ligne' },
  label: { en: 'Description', fr: 'Désignation' },
  qty: { en: 'Quantity', fr: 'Quantité' },
  unit: { en: 'Unit', fr: 'Unité' },
  price: { en: 'Unit price before tax', fr: 'Prix unitaire HT' },
  indicative: {
    en: 'An estimate: check it with your supplier.',
    fr: 'Prix indicatif : vérifiez-le auprès de votre fournisseur.',
  },
  discount: { en: 'Discount', fr: 'Remise' },
  vat: { en: 'VAT', fr: 'TVA' },
};

function LineTotal(): ReactElement {
  const figures = figuresSchema.safeParse(useFormikContext().values).data;
  return (
    <AmountLine variant="title" label={totalsText.ht} amount={figures ? lineHt(figures) : ZERO} />
  );
}

export interface LineEdit<Line> {
  line: Line;
  /** Set for a line that is not in the quote yet. One that is there changes as it is typed. */
  newLineKey?: string;
  onChange: (line: Line) => void;
  onRemove: () => void;
  onClose: () => void;
}

export function LineActions({
  isNew,
  onRemove,
}: {
  isNew: boolean;
  onRemove: () => void;
}): ReactElement {
  return (
    <Inline>
      {!isNew && (
        <Button fill label={common.delete} icon={Trash} variant="danger" onPress={onRemove} />
      )}
      <SubmitButton fill label={isNew ? common.add : common.done} />
    </Inline>
  );
}

export function LineSheet({
  line,
  rates,
  newLineKey,
  onChange,
  onRemove,
  onClose,
}: LineEdit<PricedLine> & { rates: readonly VatRate[] }): ReactElement {
  const language = useLanguage();
  function change(typed: z.output<typeof lineSchema>): void {
    onChange({ ...line, ...typed, indicative: line.indicative && typed.unitHt === line.unitHt });
  }
  return (
    <Form
      schema={lineSchema}
      draftKey={newLineKey}
      initialValues={{
        label: line.label,
        qty: formatForField(line.qty, language),
        unit: line.unit,
        unitHt: newLineKey && line.unitHt === 0 ? '' : formatMoneyForField(line.unitHt, language),
        discountPct: line.discountPct === '0' ? '' : formatForField(line.discountPct, language),
        vatRate: line.vatRate,
      }}
      onValidChange={newLineKey ? undefined : change}
      onSubmit={(typed) => {
        if (newLineKey) change(typed);
        onClose();
      }}
    >
      <Sheet
        title={newLineKey ? text.newLine : text.line}
        onClose={onClose}
        footer={
          <>
            <LineTotal />
            <LineActions isNew={Boolean(newLineKey)} onRemove={onRemove} />
          </>
        }
      >
        <TextField name="label" label={text.label} multiline autoFocus={line.label === ''} />
        <NumberField
          name="unitHt"
          label={text.price}
          unit="€"
          signed
          hint={line.indicative ? text.indicative : undefined}
          autoFocus={Boolean(newLineKey && line.label)}
        />
        <Inline align="flex-start">
          <NumberField fill name="qty" label={text.qty} />
          <Column fill>
            <SelectField
              name="unit"
              label={text.unit}
              options={UNITS.map((value) => ({ value, label: value }))}
            />
          </Column>
          <NumberField fill name="discountPct" label={text.discount} unit="%" />
        </Inline>
        {rates.length > 1 && (
          <ChoiceField
            name="vatRate"
            label={text.vat}
            options={rates.map((value) => ({ value, label: formatPercent(value, language) }))}
          />
        )}
      </Sheet>
    </Form>
  );
}
