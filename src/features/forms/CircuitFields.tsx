import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { gwpField, knownFluid, leakRuleOf, tCo2eOf, type Filling } from '@/domain/fluids';
import { massField } from '@/domain/mass';
import { measured } from '@/domain/sizingText';
import { dotted, type Message } from '@/i18n/message';
import { NumberField, TextField } from '@/ui/form/TextField';
import { Inline } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { text as shared } from './text';

const chargeField = massField('kg');

const text = {
  noCheck: { en: 'no periodic leak check', fr: 'pas de contrôle périodique' },
  every: (months: number): Message => ({
    en: `leak check every ${months} months`,
    fr: `contrôle d’étanchéité tous les ${months} mois`,
  }),
};

type Circuit = Filling & { permanentDetection: boolean };

export function describeDuty(circuit: Circuit): Message | null {
  const tCo2e = tCo2eOf(circuit);
  const rule = leakRuleOf(circuit);
  return tCo2e === null
    ? null
    : dotted(measured(tCo2e, 't CO2e', 3), rule ? text.every(rule.months) : text.noCheck);
}

/** What the form around says of its circuit, as far as it can be read. */
function useTypedCircuit(): Circuit {
  const { fluid, gwp, chargeG, permanentDetection } = useFormikContext<
    Record<keyof Filling, string> & { permanentDetection: boolean }
  >().values;
  return {
    fluid,
    permanentDetection,
    gwp: gwpField.safeParse(gwp).data ?? null,
    chargeG: chargeField.safeParse(chargeG).data ?? null,
  };
}

export function FluidFields(): ReactElement {
  const circuit = useTypedCircuit();
  const duty = describeDuty(circuit);
  return (
    <>
      <Inline>
        <TextField
          fill
          name="fluid"
          label={shared.fluid}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <NumberField fill name="chargeG" label={shared.charge} unit="kg" />
      </Inline>
      {circuit.fluid.length > 2 && !knownFluid(circuit.fluid) && (
        <NumberField name="gwp" label={shared.gwp} hint={shared.gwpHint} />
      )}
      {duty && (
        <Text variant="small" colour="muted" testID="duty">
          {duty}
        </Text>
      )}
    </>
  );
}

export function EquipmentFields(): ReactElement {
  return (
    <>
      <TextField name="equipment" label={shared.equipment} autoCorrect={false} />
      <TextField
        name="serial"
        label={shared.serial}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </>
  );
}
