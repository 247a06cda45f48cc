import type { ReactElement } from 'react';
import { OUTCOMES } from '@/domain/forms/acceptance';
import type { FilledForm } from '@/domain/forms/form';
import { NATURES } from '@/domain/forms/intervention';
import { describeMass } from '@/domain/mass';
import { formatDate } from '@/i18n/format';
import { dotted, type Label } from '@/i18n/message';
import { Cells, type Cell } from '@/ui/Cells';
import { Plate } from '@/ui/Plate';
import { Row } from '@/ui/Row';
import { describeFilling } from '../units/UnitRow';
import { text as shared } from './text';

const text = {
  outcome: { en: 'Acceptance', fr: 'Réception' },
};

function cellsOf({ kind, values }: FilledForm): Cell[] {
  if (kind === 'lifting') return [];
  if (kind === 'acceptance')
    return [{ label: text.outcome, value: OUTCOMES[values.outcome || 'refused'] }];
  const fluid = { label: shared.fluid, value: describeFilling(values) };
  if (kind === 'contract') return [fluid];
  return [
    fluid,
    { label: shared.charged, value: describeMass(values.chargedG) },
    { label: shared.recovered, value: describeMass(values.recoveredG) },
  ];
}

function rowsOf({ kind, values }: FilledForm): { title: Label; subtitle: Label }[] {
  switch (kind) {
    case 'intervention':
      return [
        {
          title: values.equipment,
          subtitle: dotted(...values.natures.map((nature) => NATURES[nature])),
        },
      ];
    case 'contract':
      return [{ title: values.equipment, subtitle: values.distributor }];
    case 'acceptance':
      return values.reason ? [{ title: values.reason, subtitle: shared.reason }] : [];
    case 'lifting':
      return values.reservations.map(({ text: title, lifted }) => ({
        title,
        subtitle: lifted ? shared.lifted : shared.toLift,
      }));
  }
}

/** What a form comes to, for those who sign it and once they have. */
export function FormFacts({ form }: { form: FilledForm }): ReactElement {
  return (
    <Plate flush testID="form-facts">
      <Cells
        cells={[
          { label: shared.date, value: formatDate(form.values.date ?? '') },
          ...cellsOf(form),
        ]}
      />
      {rowsOf(form).map((row, rank) => (
        <Row key={rank} {...row} />
      ))}
    </Plate>
  );
}
