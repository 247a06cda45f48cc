import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import type { z } from 'zod';
import { perFigure } from '@/domain/catalogueFormat';
import { INDOOR_TYPES, OUTDOOR_TYPES, type CatalogueModel } from '@/domain/catalogueModel';
import { TYPE_NAMES } from '@/domain/modelLine';
import { kindOf, modelEntrySchema, ownModelSchema, type ModelFacts } from '@/domain/ownModel';
import { compact } from '@/domain/search';
import { formatForField, formatMoneyForField } from '@/i18n/format';
import { dotted } from '@/i18n/message';
import { getCatalogue } from '@/services/catalogue/catalogue';
import { getModelRecord, saveModel } from '@/services/catalogue/ownModels';
import { CheckListField, SelectField } from '@/ui/form/choiceFields';
import { Form } from '@/ui/form/Form';
import { SubmitButton } from '@/ui/form/SubmitButton';
import { NumberField, TextField } from '@/ui/form/TextField';
import { useLanguage } from '@/ui/language';
import { Inline } from '@/ui/layout';
import { Plate } from '@/ui/Plate';
import { useServices } from '@/ui/services';
import { Sheet } from '@/ui/Sheet';
import { useQuery, useQueryOnce } from '@/ui/useQuery';
import { FIGURE_TEXT, figuresFor, refrigerantText } from './figures';
import { PriceFields } from './PriceFields';

type Typed = z.input<typeof modelEntrySchema>;
export type NewModel = Partial<Pick<ModelFacts, 'brand' | 'type' | 'pairsWith'>>;

export const addModelText = { en: 'Add a missing model', fr: 'Ajouter un modèle manquant' };

const text = {
  brand: { en: 'Brand', fr: 'Marque' },
  range: { en: 'Range', fr: 'Gamme' },
  reference: { en: 'Reference', fr: 'Référence' },
  type: { en: 'Type', fr: 'Type' },
  figures: { en: 'From the manufacturer’s manual', fr: 'D’après la notice du fabricant' },
  pairs: { en: 'Compatible with', fr: 'Compatible avec' },
};

function Pairings(): ReactElement | null {
  const { values } = useFormikContext<Typed>();
  const brand = compact(values.brand);
  const catalogue = useQuery(getCatalogue).data;
  const sameBrand = catalogue?.brands.find(({ name }) => compact(name) === brand)?.name;
  const others =
    catalogue?.models.filter(
      (model) => model.brand === sameBrand && model.kind !== kindOf(values.type),
    ) ?? [];
  if (others.length === 0) return null;
  return (
    <Plate title={text.pairs}>
      <CheckListField
        name="pairsWith"
        options={others.map(({ id, reference, range }) => ({
          value: id,
          label: dotted(reference, range),
        }))}
      />
    </Plate>
  );
}

function Gaps({ published }: { published: CatalogueModel | null }): ReactElement | null {
  const gaps = figuresFor(useFormikContext<Typed>().values.type).filter(
    (figure) => !published?.[figure],
  );
  if (gaps.length === 0 && published?.refrigerant) return null;
  return (
    <Plate title={text.figures}>
      {gaps.map((figure) => (
        <NumberField key={figure} name={figure} {...FIGURE_TEXT[figure]} />
      ))}
      {!published?.refrigerant && (
        <TextField name="refrigerant" label={refrigerantText} autoCapitalize="characters" />
      )}
    </Plate>
  );
}

interface Props {
  /** Null adds a model. */
  id: string | null;
  start?: NewModel;
  onSaved?: (id: string) => unknown;
  onClose: () => void;
}

/** The installer's own model, or their prices and the missing figures of a published one. */
export function ModelSheet({ id, start, onSaved, onClose }: Props): ReactElement | null {
  const ctx = useServices();
  const language = useLanguage();
  const record = useQueryOnce(getModelRecord, id).data;
  if (!record) return null;
  const { published, facts, price } = record;
  const named = published ?? facts;
  const initialValues: Typed = {
    ...perFigure((figure) => formatForField(facts?.[figure] ?? null, language)),
    brand: named?.brand ?? '',
    range: named?.range ?? 'Mes modèles',
    reference: named?.reference ?? '',
    type: named?.type ?? 'wall',
    refrigerant: facts?.refrigerant ?? '',
    pairsWith: facts?.pairsWith ?? [],
    costHt: formatMoneyForField(price.costHt, language),
    sellHt: formatMoneyForField(price.sellHt, language),
    ...start,
  };
  return (
    <Form
      schema={published ? modelEntrySchema : ownModelSchema}
      draftKey={`model:${id ?? ''}`}
      initialValues={initialValues}
      onSubmit={async (entry) => {
        const saved = await saveModel(ctx, id, entry);
        onClose();
        await onSaved?.(saved);
      }}
    >
      <Sheet title={named?.reference ?? addModelText} onClose={onClose} footer={<SubmitButton />}>
        {!published && (
          <>
            <TextField
              name="reference"
              label={text.reference}
              autoCapitalize="characters"
              autoCorrect={false}
            />
            <Inline>
              <TextField fill name="brand" label={text.brand} />
              <TextField fill name="range" label={text.range} />
            </Inline>
            <SelectField
              name="type"
              label={text.type}
              options={[...OUTDOOR_TYPES, ...INDOOR_TYPES].map((value) => ({
                value,
                label: TYPE_NAMES[value],
              }))}
            />
          </>
        )}
        <PriceFields />
        <Gaps published={published} />
        {(!published || (published.kind === 'outdoor' && !published.compatibleIndoor)) && (
          <Pairings />
        )}
      </Sheet>
    </Form>
  );
}
