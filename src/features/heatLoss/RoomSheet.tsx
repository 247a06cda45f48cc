import { useFormikContext } from 'formik';
import Copy from 'lucide-react-native/icons/copy';
import { useMemo, type ReactElement } from 'react';
import { G_COEFFICIENTS } from '@/domain/building';
import { coolingTerms, roomLossW, totalW } from '@/domain/heatLoss';
import { roomSchema, typedRoom, type Room } from '@/domain/room';
import { measured } from '@/domain/sizingText';
import { common } from '@/i18n/common';
import { formatForField } from '@/i18n/format';
import { dotted } from '@/i18n/message';
import { saveRoom, type Study } from '@/services/rooms/rooms';
import { Button } from '@/ui/Button';
import { Choice } from '@/ui/Choice';
import { Form, useFormControls } from '@/ui/form/Form';
import { SubmitButton } from '@/ui/form/SubmitButton';
import { NumberField, TextField } from '@/ui/form/TextField';
import { useLanguage } from '@/ui/language';
import { Column, Inline } from '@/ui/layout';
import { Select } from '@/ui/Select';
import { useServices } from '@/ui/services';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { SurfaceFields, WindowFields } from './EnvelopeFields';
import { roomText } from './text';
import { useRoomPresets } from './useRoomPresets';
import { watts } from './watts';

const text = {
  newRoom: { en: 'New room', fr: 'Nouvelle pièce' },
  name: { en: 'Room name', fr: 'Nom de la pièce' },
  height: { en: 'Height', fr: 'Hauteur' },
  indoor: { en: 'Indoor temperature', fr: 'Température intérieure' },
  mode: { en: 'Mode', fr: 'Méthode' },
  classic: { en: 'Classic', fr: 'Classique' },
  advanced: { en: 'Advanced', fr: 'Par paroi' },
  building: { en: 'Kind of building', fr: 'Type de bâtiment' },
  coef: { en: 'Coefficient', fr: 'Coefficient G' },
  people: { en: 'People', fr: 'Occupants' },
  appliances: { en: 'Appliances', fr: 'Appareils' },
  appliancesHint: { en: 'Television 150, kitchen 500', fr: 'Télévision 150, cuisine 500' },
};

/** A stored room, or a new one that has no id, and may have no area yet. */
export type RoomStart = Omit<Room, 'areaM2'> & { id: string | null; areaM2: number | null };

interface Props {
  projectId: string;
  study: Study & { winterC: number };
  room: RoomStart;
  onDuplicate: (room: Room) => void;
  onClose: () => void;
}

function Fields({
  study: { winterC, summerC, climate },
  room: start,
  onDuplicate,
  onClose,
  schema,
}: Props & { schema: ReturnType<typeof roomSchema> }): ReactElement {
  const language = useLanguage();
  const { setFieldValue } = useFormikContext();
  const { submit } = useFormControls();
  const presets = useRoomPresets(climate.zone);
  const { values } = presets;
  // The figures do not wait for the room to have a name.
  const room = schema.safeParse({ ...values, name: values.name || '-' }).data;
  const lossW = room && roomLossW(room, winterC);
  return (
    <Sheet
      title={start.name || text.newRoom}
      onClose={onClose}
      footer={
        <Inline>
          <Column gap="none" fill>
            <Text variant="label" colour="muted">
              {dotted(
                roomText.loss,
                room && lossW !== undefined ? measured(lossW / room.areaM2, 'W/m²') : null,
              )}
            </Text>
            <Text variant="title" testID="room-loss">
              {lossW === undefined ? '—' : watts(lossW)}
            </Text>
            {room && summerC !== null && (
              <Text variant="small" colour="muted">
                {dotted(roomText.cooling, watts(totalW(coolingTerms(room, summerC))))}
              </Text>
            )}
          </Column>
          <SubmitButton />
        </Inline>
      }
    >
      <TextField name="name" label={text.name} autoFocus={start.name === ''} />
      <Inline>
        <NumberField
          fill
          name="areaM2"
          label={roomText.area}
          unit="m²"
          autoFocus={start.areaM2 === null && start.name !== ''}
        />
        <NumberField fill name="heightM" label={text.height} unit="m" />
      </Inline>
      <NumberField name="indoorTempC" label={text.indoor} unit="°C" />
      <Choice
        label={text.mode}
        hideLabel
        value={values.mode}
        onChange={presets.setMode}
        options={(['classic', 'advanced'] as const).map((value) => ({ value, label: text[value] }))}
      />
      {values.mode === 'classic' ? (
        <Inline align="flex-start">
          <Column fill>
            <Select
              label={text.building}
              value={values.coefWm3K}
              options={G_COEFFICIENTS.map(({ g, ...label }) => ({
                value: formatForField(g, language),
                label,
              }))}
              onChange={(g) => setFieldValue('coefWm3K', g)}
            />
          </Column>
          <NumberField fill name="coefWm3K" label={text.coef} unit="W/m³·K" />
        </Inline>
      ) : (
        <SurfaceFields presets={presets} room={room} />
      )}
      <WindowFields presets={presets} />
      <Inline>
        <NumberField fill name="people" label={text.people} />
        <NumberField
          fill
          name="appliancesW"
          label={text.appliances}
          hint={text.appliancesHint}
          unit="W"
        />
      </Inline>
      {start.id !== null && (
        <Button
          label={common.duplicate}
          icon={Copy}
          onPress={async () => (await submit()) && room && onDuplicate(room)}
        />
      )}
    </Sheet>
  );
}

export function RoomSheet(props: Props): ReactElement {
  const { projectId, study, room, onClose } = props;
  const ctx = useServices();
  const schema = useMemo(() => roomSchema(study.winterC), [study.winterC]);
  return (
    <Form
      schema={schema}
      draftKey={`room:${projectId}:${room.id ?? room.name}`}
      initialValues={typedRoom(room, useLanguage())}
      onSubmit={(parsed) => saveRoom(ctx, projectId, room.id, parsed).then(onClose)}
    >
      <Fields {...props} schema={schema} />
    </Form>
  );
}
