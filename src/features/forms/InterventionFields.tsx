import { useFormikContext } from 'formik';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { leakRuleOf } from '@/domain/fluids';
import { asItStands } from '@/domain/forms/form';
import { LEAK_RESULTS, NATURES, WASTES, type TypedIntervention } from '@/domain/forms/intervention';
import { keysOf } from '@/domain/keys';
import { MASS_UNITS, describeMass } from '@/domain/mass';
import { Button } from '@/ui/Button';
import { Cells } from '@/ui/Cells';
import { CheckField, CheckListField, ChoiceField, SelectField } from '@/ui/form/choiceFields';
import { DateField, NumberField, TextField } from '@/ui/form/TextField';
import { Column, Inline } from '@/ui/layout';
import { Plate } from '@/ui/Plate';
import { EquipmentFields, FluidFields } from './CircuitFields';
import { text as shared } from './text';

const text = {
  nameplate: { en: 'The charge matches the nameplate', fr: 'Charge vérifiée sur la plaque' },
  unit: { en: 'Quantities in', fr: 'Quantités en' },
  added: { en: 'Added', fr: 'Ajouté' },
  recovered: { en: 'Recovered', fr: 'Récupéré' },
  more: { en: 'Recycled, reclaimed or reused fluid', fr: 'Fluide recyclé, régénéré ou réutilisé' },
  virgin: { en: 'Added, virgin', fr: 'Ajouté, vierge' },
  recycled: { en: 'Added, recycled', fr: 'Ajouté, recyclé' },
  reclaimed: { en: 'Added, reclaimed', fr: 'Ajouté, régénéré' },
  treatment: { en: 'Recovered, for treatment', fr: 'Récupéré, à traiter' },
  reuse: { en: 'Recovered, for reuse', fr: 'Récupéré, à réutiliser' },
  leakCheck: { en: 'Leak check', fr: 'Contrôle d’étanchéité' },
  none: { en: 'Not done', fr: 'Non fait' },
  tight: { en: 'No leak', fr: 'Aucune fuite' },
  leaks: { en: 'Leak found', fr: 'Fuite' },
  place: (rank: number) => ({
    en: `Location of leak ${rank}`,
    fr: `Localisation de la fuite ${rank}`,
  }),
  repaired: (rank: number) => ({ en: `Leak ${rank} repaired`, fr: `Fuite ${rank} réparée` }),
  detector: { en: 'Leak detector', fr: 'Détecteur de fuite' },
  detectorCheckedOn: { en: 'Checked on', fr: 'Contrôlé le' },
  nature: { en: 'What was done', fr: 'Nature de l’intervention' },
  otherNature: { en: 'What else', fr: 'Précisez' },
  handled: { en: 'Fluid handled', fr: 'Fluide manipulé' },
  totalCharged: { en: 'Total charged', fr: 'Total chargé' },
  totalRecovered: { en: 'Total recovered', fr: 'Total récupéré' },
  newFluid: { en: 'New fluid, if it changed', fr: 'Nouveau fluide, en cas de changement' },
  containers: { en: 'Bottles', fr: 'Bouteilles' },
  bsff: { en: 'BSFF number (Trackdéchets), if known', fr: 'N° de BSFF (Trackdéchets), si connu' },
  waste: { en: 'Transport class', fr: 'Dénomination ADR' },
  byFluid: { en: 'As for the fluid', fr: 'Selon le fluide' },
  wasteName: { en: 'Its name', fr: 'Sa dénomination' },
  destination: {
    en: 'Destination: name, SIRET and address',
    fr: 'Destination : nom, SIRET et adresse',
  },
  notes: { en: 'Observations', fr: 'Observations' },
};

function Quantities(): ReactElement {
  const { unit, recycledG, reclaimedG, reuseG } = useFormikContext<TypedIntervention>().values;
  const [detailed, setDetailed] = useState(recycledG + reclaimedG + reuseG !== '');
  return (
    <>
      <ChoiceField
        name="unit"
        label={text.unit}
        options={MASS_UNITS.map((value) => ({ value, label: value }))}
      />
      <Inline align="flex-start">
        <Column fill>
          <NumberField name="virginG" label={detailed ? text.virgin : text.added} unit={unit} />
          {detailed && <NumberField name="recycledG" label={text.recycled} unit={unit} />}
          {detailed && <NumberField name="reclaimedG" label={text.reclaimed} unit={unit} />}
        </Column>
        <Column fill>
          <NumberField
            name="treatmentG"
            label={detailed ? text.treatment : text.recovered}
            unit={unit}
          />
          {detailed && <NumberField name="reuseG" label={text.reuse} unit={unit} />}
        </Column>
      </Inline>
      {!detailed && (
        <Button variant="quiet" icon={Plus} label={text.more} onPress={() => setDetailed(true)} />
      )}
    </>
  );
}

/** The six fields of every sheet come first. The others show only where they apply. */
export function InterventionFields(): ReactElement | null {
  const typed = useFormikContext<TypedIntervention>().values;
  const { kind, values: sheet } = asItStands({ kind: 'intervention', typed });
  if (kind !== 'intervention') return null;
  const { chargedG, recoveredG, treatmentG, leakCheck } = sheet;

  return (
    <>
      <Plate>
        <FluidFields />
        <CheckField name="nameplate" label={text.nameplate} />
        <Quantities />
        <ChoiceField
          name="leakCheck"
          label={text.leakCheck}
          options={LEAK_RESULTS.map((value) => ({ value, label: text[value] }))}
        />
        <TextField name="certificate" label={shared.certificate} autoCorrect={false} />
        <EquipmentFields />
      </Plate>
      {(leakCheck !== 'none' || leakRuleOf(sheet)) && (
        <Plate title={text.leakCheck}>
          {leakCheck === 'leaks' &&
            typed.leaks.map(
              ({ place }, rank) =>
                (rank === 0 || place !== '' || typed.leaks[rank - 1]?.place !== '') && (
                  <Column key={rank} gap="none">
                    <TextField name={`leaks.${rank}.place`} label={text.place(rank + 1)} />
                    {place !== '' && (
                      <CheckField name={`leaks.${rank}.repaired`} label={text.repaired(rank + 1)} />
                    )}
                  </Column>
                ),
            )}
          {leakCheck !== 'none' && (
            <Inline>
              <TextField fill name="detector" label={text.detector} />
              <DateField fill name="detectorCheckedOn" label={text.detectorCheckedOn} />
            </Inline>
          )}
          <CheckField name="permanentDetection" label={shared.permanent} />
        </Plate>
      )}
      {chargedG + recoveredG > 0 && (
        <Plate title={text.handled} flush>
          <Cells
            cells={[
              {
                label: text.totalCharged,
                value: describeMass(chargedG),
                testID: 'charged',
              },
              { label: text.totalRecovered, value: describeMass(recoveredG) },
            ]}
          />
          <Column pad="m">
            {chargedG > 0 && (
              <TextField name="newFluid" label={text.newFluid} autoCapitalize="characters" />
            )}
            {recoveredG > 0 && <TextField name="containers" label={text.containers} />}
            {treatmentG > 0 && (
              <>
                <TextField name="bsff" label={text.bsff} autoCapitalize="characters" />
                <SelectField
                  name="waste"
                  label={text.waste}
                  options={[
                    { value: '', label: text.byFluid },
                    ...keysOf(WASTES).map((value) => ({ value, label: WASTES[value] })),
                  ]}
                />
                {typed.waste.startsWith('other') && (
                  <TextField name="wasteName" label={text.wasteName} />
                )}
                <TextField name="destination" label={text.destination} />
              </>
            )}
          </Column>
        </Plate>
      )}
      <Plate title={text.nature}>
        <Column gap="none">
          <CheckListField
            name="natures"
            options={keysOf(NATURES).map((value) => ({ value, label: NATURES[value] }))}
          />
        </Column>
        {typed.natures.includes('other') && (
          <TextField name="otherNature" label={text.otherNature} />
        )}
        <TextField name="notes" label={text.notes} multiline />
      </Plate>
    </>
  );
}
