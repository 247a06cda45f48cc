import { useFormikContext } from 'formik';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import type { z } from 'zod';
import type { DuctUnit } from '@/domain/ducts/network';
import { unitSchema } from '@/domain/ducts/schemas';
import { LOSS_NAMES, type FixedLoss } from '@/domain/ducts/tables';
import { measured } from '@/domain/sizingText';
import { common } from '@/i18n/common';
import { formatForField } from '@/i18n/format';
import type { Language } from '@/i18n/message';
import { Cells } from '@/ui/Cells';
import { Choice } from '@/ui/Choice';
import { Form } from '@/ui/form/Form';
import { SubmitButton } from '@/ui/form/SubmitButton';
import { NumberField } from '@/ui/form/TextField';
import { useLanguage } from '@/ui/language';
import { Inline } from '@/ui/layout';
import { Plate } from '@/ui/Plate';
import { Sheet } from '@/ui/Sheet';
import type { Designer } from './Designer';
import { text as shared } from './text';

type Typed = z.input<typeof unitSchema>;

const text = {
  ofProject: { en: 'The project’s ducted unit', fr: 'Gainable du chantier' },
  available: { en: 'Available pressure', fr: 'Pression disponible' },
  max: { en: 'Maximum pressure', fr: 'Pression maximale' },
  airflow: { en: 'Unit’s airflow', fr: 'Débit de l’unité' },
  fixed: { en: 'Fixed losses', fr: 'Pertes fixes' },
  ifDrawn: { en: 'Counted once a return is drawn.', fr: 'Comptée si une reprise est tracée.' },
  supply: { en: 'Supply', fr: 'Soufflage' },
  return: { en: 'Return', fr: 'Reprise' },
};

function typedUnit(
  { reference, availablePa, maxPa, airflowM3h }: DuctUnit,
  language: Language,
): Typed['unit'] {
  return {
    reference,
    availablePa: formatForField(availablePa, language),
    maxPa: formatForField(maxPa, language),
    airflowM3h: formatForField(airflowM3h, language),
  };
}

function ProjectUnits({ units }: { units: DuctUnit[] }): ReactElement {
  const language = useLanguage();
  const { values, setFieldValue } = useFormikContext<Typed>();
  const byReference = new Map(units.map((unit) => [unit.reference, typedUnit(unit, language)]));
  return (
    <Choice
      label={text.ofProject}
      value={values.unit.reference}
      options={[...byReference.keys()].map((value) => ({ value, label: value }))}
      onChange={(reference) => setFieldValue('unit', byReference.get(reference))}
    />
  );
}

export const UnitSheet = observer(function UnitSheet({
  designer,
  units,
}: {
  designer: Designer;
  units: DuctUnit[];
}): ReactElement {
  const language = useLanguage();
  const { unit, fixedLosses } = designer.content;
  const { worst, fixedPa, totalPa } = designer.analysis;
  const typed = (name: FixedLoss): string => formatForField(fixedLosses[name], language);
  const loss = (name: FixedLoss): ReactElement => (
    <NumberField
      fill
      name={`fixedLosses.${name}`}
      label={LOSS_NAMES[name]}
      unit="Pa"
      hint={name === 'returnGrille' && !worst.return ? text.ifDrawn : undefined}
    />
  );
  return (
    <Form
      schema={unitSchema}
      initialValues={{
        unit: typedUnit(unit, language),
        fixedLosses: {
          supplyGrille: typed('supplyGrille'),
          plenum: typed('plenum'),
          filter: typed('filter'),
          returnGrille: typed('returnGrille'),
        },
      }}
      onValidChange={(changes) => designer.change({ ...designer.content, ...changes })}
      onSubmit={designer.close}
    >
      <Sheet
        title={shared.unit}
        onClose={designer.close}
        footer={<SubmitButton label={common.done} />}
      >
        {units.length > 0 && <ProjectUnits units={units} />}
        <Inline>
          <NumberField fill name="unit.availablePa" label={text.available} unit="Pa" />
          <NumberField fill name="unit.maxPa" label={text.max} unit="Pa" />
        </Inline>
        <NumberField name="unit.airflowM3h" label={text.airflow} unit="m³/h" />
        <Plate title={text.fixed}>
          <Inline>
            {loss('supplyGrille')}
            {loss('plenum')}
          </Inline>
          <Inline>
            {loss('filter')}
            {loss('returnGrille')}
          </Inline>
        </Plate>
        <Plate flush>
          <Cells
            cells={[
              { label: text.supply, value: measured(worst.supply?.pathPa ?? 0, 'Pa', 1) },
              { label: text.return, value: measured(worst.return?.pathPa ?? 0, 'Pa', 1) },
              { label: text.fixed, value: measured(fixedPa, 'Pa', 1) },
              { label: shared.critical, value: measured(totalPa, 'Pa', 1) },
            ]}
          />
        </Plate>
      </Sheet>
    </Form>
  );
});
