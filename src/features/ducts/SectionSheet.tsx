import { useField } from 'formik';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { damperPa } from '@/domain/ducts/analysis';
import { withMaterial, withSection } from '@/domain/ducts/editing';
import { nodeName, sectionName } from '@/domain/ducts/names';
import { drawnLengthM } from '@/domain/ducts/network';
import { sectionSchema } from '@/domain/ducts/schemas';
import { MATERIALS, ROUND_SIZES_MM } from '@/domain/ducts/tables';
import { keysOf } from '@/domain/keys';
import { measured, named } from '@/domain/sizingText';
import { formatForField } from '@/i18n/format';
import { dotted } from '@/i18n/message';
import { Button } from '@/ui/Button';
import { CheckField, ChoiceField, SelectField } from '@/ui/form/choiceFields';
import { Form } from '@/ui/form/Form';
import { NumberField } from '@/ui/form/TextField';
import { useLanguage } from '@/ui/language';
import { Column, Inline } from '@/ui/layout';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import type { Designer } from './Designer';
import { FittingsField } from './FittingsField';
import { TargetFooter } from './Problems';
import { describeFlow, describePressure, text as shared } from './text';

const text = {
  shape: { en: 'Shape', fr: 'Forme' },
  round: { en: 'Round', fr: 'Circulaire' },
  rect: { en: 'Rectangular', fr: 'Rectangulaire' },
  diameter: { en: 'Diameter', fr: 'Diamètre' },
  usual: { en: 'Standard diameters', fr: 'Diamètres courants' },
  width: { en: 'Width', fr: 'Largeur' },
  height: { en: 'Height', fr: 'Hauteur' },
  locked: { en: 'Lock this size', fr: 'Verrouiller cette dimension' },
  material: { en: 'Material', fr: 'Matériau' },
  forAll: { en: 'Use it for the whole network', fr: 'L’appliquer à tout le réseau' },
  roughness: { en: 'Roughness', fr: 'Rugosité' },
  zeta: { en: 'Extra ζ', fr: 'ζ en plus' },
  empty: {
    en: 'A field left empty follows the drawing, the grilles or the material.',
    fr: 'Un champ laissé vide suit le tracé, les bouches ou le matériau.',
  },
};

interface Props {
  designer: Designer;
  id: number;
}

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

/** The standard diameters around the one that the section had. */
function UsualDiameters({ around }: { around: number }): ReactElement | null {
  if (useField<string>('shape')[0].value !== 'round') return null;
  const first = Math.max(0, ROUND_SIZES_MM.findLastIndex((size) => size <= around) - 2);
  return (
    <ChoiceField
      name="diameterMm"
      label={text.usual}
      hideLabel
      options={ROUND_SIZES_MM.slice(first, first + 5).map((size) => ({
        value: String(size),
        label: `Ø${size}`,
      }))}
    />
  );
}

const MaterialForAll = observer(function MaterialForAll({
  designer,
  id,
}: Props): ReactElement | null {
  const { sections } = designer.content;
  const section = sections.find((each) => each.id === id);
  if (!section || sections.every(({ material }) => material === section.material)) return null;
  return (
    <Button
      variant="quiet"
      label={text.forAll}
      onPress={() => designer.change(withMaterial(designer.content, section))}
    />
  );
});

const Results = observer(function Results({ designer, id }: Props): ReactElement | null {
  const result = designer.analysis.sections.get(id);
  if (!result) return null;
  const damper = damperPa(designer.analysis, result);
  return (
    <Column gap="none">
      <Text variant="strong" testID="section-flow">
        {dotted(
          describeFlow(result),
          damper !== null &&
            damper >= 0.05 &&
            named(shared.damper.en, shared.damper.fr, measured(damper, 'Pa', 1)),
        )}
      </Text>
      <Text variant="small" colour="muted">
        {dotted(
          shared.critical,
          describePressure(designer.analysis.totalPa, designer.content.unit.availablePa),
        )}
      </Text>
    </Column>
  );
});

export function SectionSheet({ designer, id }: Props): ReactElement | null {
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
        <UsualDiameters around={(size.shape === 'round' ? size.diameterMm : size.widthMm) ?? 0} />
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
        <MaterialForAll designer={designer} id={id} />
        <FittingsField />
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
