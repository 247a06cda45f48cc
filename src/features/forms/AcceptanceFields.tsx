import { useField, useFormikContext } from 'formik';
import Camera from 'lucide-react-native/icons/camera';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { z } from 'zod';
import {
  BLANK_RESERVATION,
  MAX_PHOTOS,
  MAX_RESERVATIONS,
  OUTCOMES,
  type liftingSchema,
  type TypedAcceptance,
} from '@/domain/forms/acceptance';
import { keysOf } from '@/domain/keys';
import { common } from '@/i18n/common';
import type { Message } from '@/i18n/message';
import { importPhotos } from '@/services/media/media';
import type { PictureSource } from '@/services/ports';
import { Button, IconButton } from '@/ui/Button';
import { CheckField, ChoiceField } from '@/ui/form/choiceFields';
import { DateField, TextField } from '@/ui/form/TextField';
import { Inline } from '@/ui/layout';
import { useOverlays } from '@/ui/overlays';
import { Plate } from '@/ui/Plate';
import { useServices } from '@/ui/services';
import { mediaText } from '../media/text';
import { Thumbnail } from '../media/Thumbnail';
import { text as shared } from './text';

const text = {
  outcome: { en: 'The customer accepts the work', fr: 'Réception des travaux' },
  reservation: (rank: number): Message => ({ en: `Reservation ${rank}`, fr: `Réserve ${rank}` }),
  what: { en: 'What is to be mended', fr: 'Ce qui est à reprendre' },
  deadline: { en: 'Deadline', fr: 'À lever avant le' },
  add: { en: 'Add a reservation', fr: 'Ajouter une réserve' },
  removePhoto: { en: 'Take this photo off the report', fr: 'Retirer cette photo du procès-verbal' },
  remove: { en: 'Take off', fr: 'Retirer' },
  removed: { en: 'Removed from the report', fr: 'Retiré du procès-verbal' },
  lifted: { en: 'Tick those that are lifted', fr: 'Cochez celles qui sont levées' },
};

function Photos({ name, projectId }: { name: string; projectId: string }): ReactElement {
  const ctx = useServices();
  const { toast } = useOverlays();
  const [{ value: ids }, , { setValue }] = useField<string[]>(name);

  function add(source: PictureSource): Promise<void> {
    const all = [...ids];
    return importPhotos(ctx, projectId, source, ({ id }) => {
      all.push(id);
      void setValue(all.slice(0, MAX_PHOTOS));
    });
  }

  function remove(id: string): void {
    void setValue(ids.filter((each) => each !== id));
    toast({ text: text.removed, undo: () => setValue(ids) });
  }

  return (
    <Inline wrap>
      {ids.map((id) => (
        <View key={id} style={styles.photo}>
          <Thumbnail
            id={id}
            label={text.removePhoto}
            caption={text.remove}
            onPress={() => remove(id)}
          />
        </View>
      ))}
      <Button
        label={mediaText.camera}
        icon={Camera}
        disabled={ids.length >= MAX_PHOTOS}
        onPress={() => add('camera')}
      />
      <Button
        label={mediaText.library}
        icon={ImagePlus}
        disabled={ids.length >= MAX_PHOTOS}
        onPress={() => add('library')}
      />
    </Inline>
  );
}

export function AcceptanceFields({ projectId }: { projectId: string }): ReactElement {
  const { toast } = useOverlays();
  const { values, setFieldValue } = useFormikContext<TypedAcceptance>();
  const { outcome, reservations } = values;
  const put = (list: TypedAcceptance['reservations']): void =>
    void setFieldValue('reservations', list);

  function remove(rank: number): void {
    put(reservations.filter((_, other) => other !== rank));
    toast({ text: text.removed, undo: () => put(reservations) });
  }

  return (
    <>
      <Plate>
        <ChoiceField
          name="outcome"
          label={text.outcome}
          options={keysOf(OUTCOMES).map((value) => ({ value, label: OUTCOMES[value] }))}
        />
        {outcome === 'refused' && <TextField name="reason" label={shared.reason} multiline />}
      </Plate>
      {outcome === 'reserved' &&
        reservations.map((_, rank) => (
          <Plate
            key={rank}
            title={text.reservation(rank + 1)}
            aside={
              reservations.length > 1 && (
                <IconButton label={common.delete} icon={Trash} onPress={() => remove(rank)} />
              )
            }
          >
            <TextField name={`reservations.${rank}.text`} label={text.what} multiline />
            <DateField name={`reservations.${rank}.deadline`} label={text.deadline} />
            <Photos name={`reservations.${rank}.photoIds`} projectId={projectId} />
          </Plate>
        ))}
      {outcome === 'reserved' && reservations.length < MAX_RESERVATIONS && (
        <Button
          label={text.add}
          icon={Plus}
          onPress={() => put([...reservations, BLANK_RESERVATION])}
        />
      )}
    </>
  );
}

export function LiftingFields(): ReactElement {
  const { reservations } = useFormikContext<z.input<typeof liftingSchema>>().values;
  return (
    <Plate title={shared.reservations}>
      {reservations.map(({ rank, text: words }, index) => (
        <CheckField
          key={rank}
          name={`reservations.${index}.lifted`}
          label={`${rank + 1}. ${words}`}
          hint={index === 0 ? text.lifted : undefined}
        />
      ))}
    </Plate>
  );
}

const styles = StyleSheet.create({ photo: { width: 88 } });
