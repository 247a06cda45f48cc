import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import type { Catalogue } from '@/domain/catalogueModel';
import { acceptsIndoor, checkGroup, slotLimit } from '@/domain/compatibility';
import { misfit } from '@/domain/coverage';
import { MAX_SLOTS, type OutdoorGroup } from '@/domain/equipmentSet';
import { WITHOUT_PRO } from '@/domain/licence';
import { TYPE_NAMES } from '@/domain/modelLine';
import { reportCharge } from '@/domain/sizingText';
import { ModelPicker } from '@/features/catalogue/ModelPicker';
import { ModelRow } from '@/features/catalogue/ModelRow';
import { ModelSheet } from '@/features/catalogue/ModelSheet';
import { watts } from '@/features/heatLoss/watts';
import { dotted } from '@/i18n/message';
import { requireLicence } from '@/services/licence/licence';
import type { StoredRoom, Study } from '@/services/rooms/rooms';
import { Button } from '@/ui/Button';
import { Checkbox } from '@/ui/Checkbox';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { useOverlays } from '@/ui/overlays';
import { Plate } from '@/ui/Plate';
import { Row } from '@/ui/Row';
import { Select } from '@/ui/Select';
import { useServices } from '@/ui/services';
import { ChargePlate } from './ChargePlate';
import { OutdoorPicker } from './OutdoorPicker';
import type { SetDraft } from './SetDraft';
import { text } from './text';

interface Props {
  draft: SetDraft;
  group: OutdoorGroup;
  rank: number;
  catalogue: Catalogue;
  study: Study;
}

/** One outdoor unit, its slots, and what is wrong or unknown about them. */
export function GroupPlate({ draft, group, rank, catalogue, study }: Props): ReactElement {
  const { rooms, winterC, need } = study;
  const ctx = useServices();
  const { toast } = useOverlays();
  const [open, setOpen] = useState<'outdoor' | 'figures' | number | null>(null);
  const close = (): void => setOpen(null);
  const outdoor = catalogue.byId.get(group.outdoorId);
  const { broken, unknown } = checkGroup(group, catalogue.byId);
  const count = group.indoor.length;
  const roomOptions = [
    { value: '', label: text.noRoom },
    ...rooms.map(({ id, name, lossW }) => ({ value: id, label: dotted(name, watts(lossW)) })),
  ];
  const served = new Set(
    draft.set.groups.flatMap(({ indoor }) => indoor.map(({ roomId }) => roomId)),
  );
  const roomFor = (slot: number): StoredRoom | undefined =>
    rooms.find(({ id }) => (slot < count ? id === group.indoor[slot]?.roomId : !served.has(id)));
  // Past three the button stays, whatever the ports: without Pro it must lead to the paywall.
  const canAdd =
    outdoor &&
    (count < slotLimit(outdoor) || (count >= WITHOUT_PRO.indoorUnits && count < MAX_SLOTS));

  const undoable = (remove: () => Promise<void>) => async (): Promise<void> => {
    const before = draft.set;
    await remove();
    toast({ text: text.removed, undo: () => draft.change(before) });
  };

  async function addIndoor(): Promise<void> {
    await requireLicence(ctx, { need: 'indoorUnits', count: count + 1 });
    setOpen(count);
  }

  const removeOutdoor = {
    label: text.removeOutdoor,
    icon: Trash,
    onPress: undoable(() => draft.putGroup(rank, null)),
  };
  const room = typeof open === 'number' ? roomFor(open) : undefined;
  return (
    <>
      <Plate title={text.outdoor} flush>
        {outdoor ? (
          <ModelRow
            model={outdoor}
            role={outdoor.range}
            onPress={() => setOpen('outdoor')}
            action={removeOutdoor}
          />
        ) : (
          <Row title={group.outdoorId} action={removeOutdoor} />
        )}
      </Plate>
      {group.indoor.map(({ modelId, roomId }, slot) => {
        const model = catalogue.byId.get(modelId);
        const action = {
          label: text.removeIndoor,
          icon: Trash,
          onPress: undoable(() => draft.putSlot(rank, slot, null)),
        };
        return (
          <Plate key={slot} title={text.slot(slot + 1)} flush>
            {model ? (
              <ModelRow
                model={model}
                role={TYPE_NAMES[model.type]}
                onPress={() => setOpen(slot)}
                action={action}
              />
            ) : (
              <Row title={modelId} action={action} />
            )}
            {rooms.length > 0 && (
              <Column pad="s">
                <Select
                  label={text.room}
                  hideLabel
                  options={roomOptions}
                  value={roomId ?? ''}
                  onChange={(id) => draft.putSlot(rank, slot, { modelId, roomId: id || null })}
                />
              </Column>
            )}
          </Plate>
        );
      })}
      {canAdd && <Button label={text.addIndoor} icon={Plus} onPress={addIndoor} />}
      {broken.map((rule) => (
        <Notice key={rule.en} tone={count === 0 ? 'info' : 'bad'} text={rule} />
      ))}
      {broken.length === 0 && unknown.length > 0 && (
        <Notice tone="warn" text={dotted(...unknown)}>
          <Button label={text.complete} onPress={() => setOpen('figures')} />
          <Checkbox
            label={text.confirm}
            checked={group.confirmed}
            onChange={(confirmed) => draft.putGroup(rank, { ...group, confirmed })}
          />
        </Notice>
      )}
      {count > 0 && (
        <ChargePlate
          group={group}
          report={reportCharge(group, catalogue.byId, rooms)}
          onChange={(changed) => draft.putGroup(rank, changed)}
          onFigures={() => setOpen('figures')}
        />
      )}
      {open === 'outdoor' && (
        <OutdoorPicker
          brand={draft.set.brand}
          onPick={(id) => draft.putOutdoor(rank, id)}
          onClose={close}
        />
      )}
      {open === 'figures' && <ModelSheet id={group.outdoorId} onClose={close} />}
      {typeof open === 'number' && outdoor && (
        <ModelPicker
          title={room ? dotted(room.name, watts(room.lossW)) : text.indoor}
          accepts={(model) => acceptsIndoor(outdoor, model)}
          rank={
            room && winterC !== null
              ? (model) => misfit(outdoor, model, room, winterC, need)
              : undefined
          }
          newModel={{
            brand: outdoor.brand,
            type: outdoor.type === 'airWater' ? 'hydraulic' : 'wall',
            pairsWith: [outdoor.id],
          }}
          onPick={({ id }) =>
            draft.putSlot(rank, open, { modelId: id, roomId: room?.id ?? null }).then(close)
          }
          onClose={close}
        />
      )}
    </>
  );
}
