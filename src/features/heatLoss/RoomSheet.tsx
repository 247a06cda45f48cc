import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { roomLossW } from '@/domain/heatLoss';
import { roomSchema, type Room, type TypedRoom } from '@/domain/room';
import { formatForField } from '@/i18n/format';
import { saveRoom } from '@/services/rooms/rooms';
import { Form } from '@/ui/form/Form';
import { SubmitButton } from '@/ui/form/SubmitButton';
import { NumberField, TextField } from '@/ui/form/TextField';
import { useLanguage } from '@/ui/language';
import { Column, Inline } from '@/ui/layout';
import { useServices } from '@/ui/services';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { watts } from './watts';

const text = {
  newRoom: { en: 'New room', fr: 'Nouvelle pièce' },
  name: { en: 'Room name', fr: 'Nom de la pièce' },
  area: { en: 'Area', fr: 'Surface' },
  height: { en: 'Height', fr: 'Hauteur' },
  indoor: { en: 'Indoor temperature', fr: 'Température intérieure' },
  coef: { en: 'Coefficient', fr: 'Coefficient G' },
  coefHint: {
    en: 'Usual coefficients: RE2020 0.4 · RT2012 0.5 · RT2005 0.8 · 1980s 1.1 · 1970s 1.3 · uninsulated 1.8',
    fr: 'G usuels : RE2020 0,4 · RT2012 0,5 · RT2005 0,8 · années 80 1,1 · années 70 1,3 · non isolé 1,8',
  },
  loss: { en: 'Heat loss', fr: 'Déperditions' },
};

/** A stored room, or a new one that has no id and no area yet. */
export type RoomStart = Omit<Room, 'areaM2'> & { id: string | null; areaM2: number | null };

function LiveLoss({ outdoorTempC }: { outdoorTempC: number }): ReactElement {
  const { values } = useFormikContext<TypedRoom>();
  // The figure does not wait for the room to have a name.
  const room = roomSchema(outdoorTempC).safeParse({ ...values, name: '-' }).data;
  return (
    <Column gap="none" fill>
      <Text variant="label" colour="muted">
        {text.loss}
      </Text>
      <Text variant="title" testID="room-loss">
        {room ? watts(roomLossW(room, outdoorTempC)) : '—'}
      </Text>
    </Column>
  );
}

interface Props {
  projectId: string;
  outdoorTempC: number;
  room: RoomStart;
  onClose: () => void;
}

export function RoomSheet({ projectId, outdoorTempC, room, onClose }: Props): ReactElement {
  const ctx = useServices();
  const language = useLanguage();
  return (
    <Form
      schema={roomSchema(outdoorTempC)}
      draftKey={`room:${projectId}:${room.id ?? room.name}`}
      initialValues={{
        name: room.name,
        areaM2: formatForField(room.areaM2, language),
        heightM: formatForField(room.heightM, language),
        indoorTempC: formatForField(room.indoorTempC, language),
        coefWm3K: formatForField(room.coefWm3K, language),
      }}
      onSubmit={async (parsed) => {
        await saveRoom(ctx, projectId, room.id, parsed);
        onClose();
      }}
    >
      <Sheet
        title={room.name || text.newRoom}
        onClose={onClose}
        footer={
          <Inline>
            <LiveLoss outdoorTempC={outdoorTempC} />
            <SubmitButton fill />
          </Inline>
        }
      >
        <TextField name="name" label={text.name} autoFocus={room.name === ''} />
        <Inline align="flex-start">
          <NumberField
            name="areaM2"
            label={text.area}
            unit="m²"
            autoFocus={room.id === null && room.name !== ''}
            fill
          />
          <NumberField name="heightM" label={text.height} unit="m" fill />
        </Inline>
        <Inline align="flex-start">
          <NumberField name="coefWm3K" label={text.coef} unit="W/m³·K" fill />
          <NumberField name="indoorTempC" label={text.indoor} unit="°C" fill />
        </Inline>
        <Text variant="small" colour="muted">
          {text.coefHint}
        </Text>
      </Sheet>
    </Form>
  );
}
