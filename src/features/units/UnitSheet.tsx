import type { ReactElement } from 'react';
import {
  installedUnitSchema,
  NEW_UNIT,
  typedUnit,
  type InstalledUnit,
} from '@/domain/installedUnit';
import { saveUnit } from '@/services/units/units';
import { CheckField } from '@/ui/form/choiceFields';
import { Form } from '@/ui/form/Form';
import { SubmitButton } from '@/ui/form/SubmitButton';
import { DateField } from '@/ui/form/TextField';
import { useLanguage } from '@/ui/language';
import { Inline } from '@/ui/layout';
import { useServices } from '@/ui/services';
import { Sheet } from '@/ui/Sheet';
import { EquipmentFields, FluidFields } from '../forms/CircuitFields';
import { text as formText } from '../forms/text';
import { unitText } from './UnitRow';

export const dateText = {
  commissionedOn: { en: 'Commissioned on', fr: 'Mis en service le' },
  lastCheckOn: { en: 'Last leak check', fr: 'Dernier contrôle' },
};

interface Props {
  customerId: string;
  /** Without one, it adds another firm's unit. */
  unit?: InstalledUnit;
  onClose: () => void;
}

export function UnitSheet({ customerId, unit, onClose }: Props): ReactElement {
  const ctx = useServices();
  return (
    <Form
      schema={installedUnitSchema}
      draftKey={`unit:${unit?.id ?? customerId}`}
      initialValues={typedUnit(unit ?? NEW_UNIT, useLanguage())}
      onSubmit={(details) => saveUnit(ctx, customerId, unit?.id ?? null, details).then(onClose)}
    >
      <Sheet title={unit?.equipment ?? unitText.add} onClose={onClose} footer={<SubmitButton />}>
        <EquipmentFields />
        <FluidFields />
        <Inline>
          <DateField fill name="commissionedOn" label={dateText.commissionedOn} />
          <DateField fill name="lastCheckOn" label={dateText.lastCheckOn} />
        </Inline>
        <CheckField name="permanentDetection" label={formText.permanent} />
      </Sheet>
    </Form>
  );
}
