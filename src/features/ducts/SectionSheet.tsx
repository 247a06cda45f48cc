import { useField } from 'formik';
import Minus from 'lucide-react-native/icons/minus';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { damperPa } from '@/domain/ducts/analysis';
import { withSection } from '@/domain/ducts/editing';
import { nodeName, sectionName } from '@/domain/ducts/names';
import { drawnLengthM, type DuctSection } from '@/domain/ducts/network';
import { sectionSchema } from '@/domain/ducts/schemas';
import { FITTINGS, MATERIALS, type Fitting } from '@/domain/ducts/tables';
import { keysOf } from '@/domain/keys';
import { measured, named } from '@/domain/sizingText';
import { formatForField } from '@/i18n/format';
import { dotted, inEachLanguage } from '@/i18n/message';
import { CheckField, ChoiceField, SelectField } from '@/ui/form/choiceFields';
import { Form } from '@/ui/form/Form';
import { NumberField } from '@/ui/form/TextField';
import { useLanguage } from '@/ui/language';
import { Inline } from '@/ui/layout';
import { Plate } from '@/ui/Plate';
import { Row } from '@/ui/Row';
import { Select } from '@/ui/Select';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import type { Designer } from './Designer';
import { TargetFooter } from './Problems';
import { describeFlow, text as shared } from './text';

const text = {
  shape: { en: 'Shape', fr: 'Forme' },
  round: { en: 'Round', fr: 'Circulaire' },
  rect: { en: 'Rectangular', fr: 'Rectangulaire' },
  diameter: { en: 'Diameter', fr: 'Diamètre' },
  width: { en: 'Width', fr: 'Largeur' },
  height: { en: 'Height', fr: 'Hauteur' },
  locked: { en: 'Lock this size', fr: 'Verrouiller cette dimension' },
  material: { en: 'Material', fr: 'Matériau' },
  roughness: { en: 'Roughness', fr: 'Rugosité' },
  addFitting: { en: 'Add a fitting', fr: 'Ajouter un accessoire' },
  removeFitting: { en: 'Remove one', fr: 'En retirer un' },
  zeta: { en: 'Extra ζ', fr: 'ζ en plus' },
  empty: {
    en: 'A field left empty follows the drawing, the grilles or the material.',
    fr: 'Un champ laissé vide suit le tracé, les bouches ou le matériau.',
  },
};

function SizeFields(): ReactElement {
  return useField<string>('shape')[0].value === 'round' ? (
    <NumberField fill name="diameterMm" label={text.diameter} unit="mm" />
  ) : (
    <>
      <NumberField fill name="widthMm" label={text.width} />
      <NumberField fill name="heightMm" label={text.height} unit="mm" />
    </>
  );
}

function Fittings(): ReactElement {
  const [{ value: counts }, , { setValue }] = useField<DuctSection['fittings']>('fittings');
  const zeta = (key: Fitting): ReturnType<typeof named> =>
    named('ζ', 'ζ', measured(FITTINGS[key].zeta, '', 2));

  function count(key: Fitting, by: 1 | -1): void {
    const { [key]: before = 0, ...others } = counts;
    void setValue(before + by > 0 ? { ...counts, [key]: before + by } : others);
  }

  return (
    <>
      {keysOf(counts).length > 0 && (
        <Plate flush>
          {keysOf(counts).map((key) => (
            <Row
              key={key}
              title={inEachLanguage(
                (language) => `${counts[key]} × ${FITTINGS[key].name[language]}`,
              )}
              subtitle={zeta(key)}
              action={{ label: text.removeFitting, icon: Minus, onPress: () => count(key, -1) }}
            />
          ))}
        </Plate>
      )}
      <Select
        label={text.addFitting}
        value={null}
        options={keysOf(FITTINGS).map((value) => ({
          value,
          label: dotted(FITTINGS[value].name, zeta(value)),
        }))}
        onChange={(key) => count(key, 1)}
      />
    </>
  );
}

const Results = observer(function Results({
  designer,
  id,
}: {
  designer: Designer;
  id: number;
}): ReactElement | null {
  const result = designer.analysis.sections.get(id);
  if (!result) return null;
  const damper = damperPa(designer.analysis, result);
  return (
    <Text variant="strong" testID="section-flow">
      {dotted(
        describeFlow(result),
        damper !== null &&
          damper >= 0.05 &&
          named(shared.damper.en, shared.damper.fr, measured(damper, 'Pa', 1)),
      )}
    </Text>
  );
});

export function SectionSheet({
  designer,
  id,
}: {
  designer: Designer;
  id: number;
}): ReactElement | null {
  const language = useLanguage();
  const [{ content, analysis }] = useState(() => ({
    content: designer.content,
    analysis: designer.analysis,
  }));
  const section = content.sections.find((each) => each.id === id);
  const [from, to] = [section?.fromId, section?.toId].map((end) =>
    content.nodes.find((node) => node.id === end),
  );
  if (!section || !from || !to) return null;
  const typed = (value: number | null | undefined): string =>
    formatForField(value ?? null, language);
  const { size } = section;

  return (
    <Form
      schema={sectionSchema}
      initialValues={{
        shape: size.shape,
        diameterMm: typed(size.shape === 'round' ? size.diameterMm : null),
        widthMm: typed(size.shape === 'rect' ? size.widthMm : null),
        heightMm: typed(size.shape === 'rect' ? size.heightMm : null),
        locked: section.locked,
        material: section.material,
        fittings: section.fittings,
        lengthM: typed(section.lengthM),
        roughnessMm: typed(section.roughnessMm),
        airflowM3h: typed(section.airflowM3h),
        zeta: typed(section.zeta || null),
      }}
      onValidChange={(changes) => designer.change(withSection(designer.content, id, changes))}
      onSubmit={designer.close}
    >
      <Sheet
        title={dotted(sectionName(id), `${nodeName(from)} – ${nodeName(to)}`)}
        onClose={designer.close}
        footer={
          <>
            <Results designer={designer} id={id} />
            <TargetFooter designer={designer} target={{ type: 'section', id }} />
          </>
        }
      >
        <Inline>
          <NumberField
            fill
            name="lengthM"
            label={shared.length}
            unit="m"
            placeholder={typed(drawnLengthM(content, from, to))}
          />
          <SizeFields />
        </Inline>
        <ChoiceField
          name="shape"
          label={text.shape}
          hideLabel
          options={(['round', 'rect'] as const).map((value) => ({ value, label: text[value] }))}
        />
        <CheckField name="locked" label={text.locked} />
        <SelectField
          name="material"
          label={text.material}
          options={keysOf(MATERIALS).map((value) => ({ value, label: MATERIALS[value].name }))}
        />
        <Fittings />
        <Inline>
          <NumberField fill name="zeta" label={text.zeta} />
          <NumberField
            fill
            name="airflowM3h"
            label={shared.airflow}
            unit="m³/h"
            placeholder={typed(analysis.sections.get(id)?.branch.airflowM3h)}
          />
          <NumberField fill name="roughnessMm" label={text.roughness} unit="mm" />
        </Inline>
        <Text variant="small" colour="muted">
          {text.empty}
        </Text>
      </Sheet>
    </Form>
  );
}
