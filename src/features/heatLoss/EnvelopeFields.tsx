import { useFormikContext } from 'formik';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import type { Behind, Building } from '@/domain/building';
import { openingsM2, type Room } from '@/domain/room';
import { measured, named } from '@/domain/sizingText';
import { inEachLanguage, type Message } from '@/i18n/message';
import { Button, IconButton } from '@/ui/Button';
import { SelectField } from '@/ui/form/choiceFields';
import { NumberField } from '@/ui/form/TextField';
import { Column, Inline } from '@/ui/layout';
import { Plate } from '@/ui/Plate';
import { Select } from '@/ui/Select';
import { Text } from '@/ui/Text';
import { optionsOf, optionText, roomText } from './text';
import type { useRoomPresets } from './useRoomPresets';

const text = {
  period: { en: 'Construction period', fr: 'Période de construction' },
  glazing: { en: 'Glazing', fr: 'Vitrage' },
  ventilation: { en: 'Ventilation', fr: 'Ventilation' },
  air: { en: 'Air changes', fr: 'Renouvellement d’air' },
  bridges: { en: 'Thermal bridges', fr: 'Ponts thermiques' },
  length: { en: 'Length', fr: 'Longueur' },
  ownArea: { en: 'Area, if known', fr: 'ou surface' },
  roomArea: { en: 'The room’s', fr: 'Celle de la pièce' },
  behind: { en: 'What lies behind', fr: 'Donne sur' },
  addWindow: { en: 'Add a window', fr: 'Ajouter une fenêtre' },
  windowArea: { en: 'Window area', fr: 'Surface de la fenêtre' },
  within: { en: 'Cut out of', fr: 'Déduite de' },
  nothing: { en: 'Nothing', fr: 'Aucune paroi' },
  orientation: { en: 'Facing', fr: 'Orientation' },
  shading: { en: 'Shading', fr: 'Protection' },
};

const titleOf = (kind: keyof typeof optionText.kind, rank: number): Message =>
  inEachLanguage((language) => `${optionText.kind[kind][language]} ${rank + 1}`);

interface Props {
  presets: ReturnType<typeof useRoomPresets>;
}

function BuildingSelect({ presets, name }: Props & { name: keyof Building }): ReactElement {
  return (
    <Select
      label={text[name]}
      options={optionsOf(name)}
      value={presets.values[name]}
      onChange={(value) => presets.setBuilding({ [name]: value })}
    />
  );
}

/** The advanced mode's fields. `room` is the form's value while it is valid. */
export function SurfaceFields({ presets, room }: Props & { room?: Room }): ReactElement {
  return (
    <>
      <BuildingSelect presets={presets} name="period" />
      <BuildingSelect presets={presets} name="ventilation" />
      <Inline>
        <NumberField fill name="airChangesPerH" label={text.air} unit="vol/h" />
        <NumberField fill name="bridgeAllowance" label={text.bridges} unit="W/m²·K" />
      </Inline>
      {presets.values.surfaces.map(({ kind, behind }, rank) => (
        <Plate
          key={rank}
          title={titleOf(kind, rank)}
          aside={
            <IconButton
              label={roomText.remove}
              icon={Trash}
              onPress={() => presets.removeSurface(rank)}
            />
          }
        >
          <Inline>
            {kind === 'wall' && (
              <NumberField fill name={`surfaces.${rank}.lengthM`} label={text.length} unit="m" />
            )}
            <NumberField
              fill
              name={`surfaces.${rank}.areaM2`}
              label={kind === 'wall' ? text.ownArea : roomText.area}
              placeholder={kind === 'roof' || kind === 'floor' ? text.roomArea : undefined}
              unit="m²"
            />
          </Inline>
          {room && openingsM2(room, rank) > 0 && (
            <Text variant="small" colour="muted">
              {named(
                'Less its windows:',
                'Fenêtres déduites :',
                measured(openingsM2(room, rank), 'm²', 2),
              )}
            </Text>
          )}
          <Select
            label={text.behind}
            options={optionsOf('behind')}
            value={behind}
            onChange={(value) => presets.setBehind(rank, value as Behind)}
          />
          <Inline>
            <NumberField fill name={`surfaces.${rank}.uValue`} label="U" unit="W/m²·K" />
            <NumberField fill name={`surfaces.${rank}.b`} label="b" />
          </Inline>
        </Plate>
      ))}
      <Inline wrap>
        {(['wall', 'roof', 'floor', 'door'] as const).map((kind) => (
          <Button
            key={kind}
            label={optionText.kind[kind]}
            icon={Plus}
            onPress={() => presets.addSurface(kind)}
          />
        ))}
      </Inline>
    </>
  );
}

/** Windows count for cooling in both modes, and for heat loss in the advanced one. */
export function WindowFields({ presets }: Props): ReactElement {
  const { setFieldValue } = useFormikContext();
  const { windows, surfaces, mode } = presets.values;
  const hosts = [
    { value: '', label: text.nothing },
    ...surfaces.map(({ kind }, rank) => ({ value: String(rank), label: titleOf(kind, rank) })),
  ];
  return (
    <>
      {windows.length > 0 && <BuildingSelect presets={presets} name="glazing" />}
      {windows.map((_, rank) => (
        <Plate
          key={rank}
          title={titleOf('window', rank)}
          aside={
            <IconButton
              label={roomText.remove}
              icon={Trash}
              onPress={() =>
                setFieldValue(
                  'windows',
                  windows.filter((_each, at) => at !== rank),
                )
              }
            />
          }
        >
          <Inline>
            <NumberField fill name={`windows.${rank}.areaM2`} label={text.windowArea} unit="m²" />
            {mode === 'advanced' && (
              <NumberField fill name={`windows.${rank}.uValue`} label="Uw" unit="W/m²·K" />
            )}
          </Inline>
          <Inline>
            {(['orientation', 'shading'] as const).map((name) => (
              <Column key={name} fill>
                <SelectField
                  name={`windows.${rank}.${name}`}
                  label={text[name]}
                  options={optionsOf(name)}
                />
              </Column>
            ))}
          </Inline>
          {mode === 'advanced' && (
            <SelectField name={`windows.${rank}.within`} label={text.within} options={hosts} />
          )}
        </Plate>
      ))}
      <Button label={text.addWindow} icon={Plus} onPress={presets.addWindow} />
    </>
  );
}
