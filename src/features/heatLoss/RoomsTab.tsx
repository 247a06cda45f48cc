import { router } from 'expo-router';
import Bath from 'lucide-react-native/icons/bath';
import BedDouble from 'lucide-react-native/icons/bed-double';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import FileText from 'lucide-react-native/icons/file-text';
import LampDesk from 'lucide-react-native/icons/lamp-desk';
import Plus from 'lucide-react-native/icons/plus';
import Sofa from 'lucide-react-native/icons/sofa';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { totalLossW } from '@/domain/heatLoss';
import { FIRST_ROOM, nextRoomName } from '@/domain/room';
import { named } from '@/domain/sizingText';
import { formatNumber } from '@/i18n/format';
import { inEachLanguage, type Message } from '@/i18n/message';
import {
  getStudy,
  removeRoom,
  restoreRoom,
  type StoredRoom,
  type Study,
} from '@/services/rooms/rooms';
import { Badge } from '@/ui/Badge';
import { Body } from '@/ui/Body';
import { Button } from '@/ui/Button';
import { Cells } from '@/ui/Cells';
import { useT } from '@/ui/language';
import { Column, Inline } from '@/ui/layout';
import { Loaded } from '@/ui/Loaded';
import { Notice } from '@/ui/Notice';
import { useOverlays } from '@/ui/overlays';
import { Plate } from '@/ui/Plate';
import { Row } from '@/ui/Row';
import { useServices } from '@/ui/services';
import { Text } from '@/ui/Text';
import { useQuery } from '@/ui/useQuery';
import { ClimateSheet, describeClimate } from './ClimateSheet';
import { RoomSheet, type RoomStart } from './RoomSheet';
import { TermsChart } from './TermsChart';
import { roomText } from './text';
import { watts } from './watts';

const text = {
  add: { en: 'Add a room', fr: 'Ajouter une pièce' },
  other: { en: 'Other room', fr: 'Autre pièce' },
  rooms: { en: 'Rooms', fr: 'Pièces' },
  empty: { en: 'No rooms yet', fr: 'Aucune pièce' },
  emptyHint: {
    en: 'Tap a room above and enter its area to get the power it needs.',
    fr: 'Touchez une pièce ci-dessus et saisissez sa surface pour obtenir la puissance nécessaire.',
  },
  total: { en: 'Total heat loss', fr: 'Déperditions totales' },
  next: { en: 'Choose equipment', fr: 'Choisir le matériel' },
  tooCold: { en: 'Check the temperature', fr: 'Température à revoir' },
  where: { en: 'Where the heat goes', fr: 'Où part la chaleur' },
  note: { en: 'Sizing note', fr: 'Note de dimensionnement' },
  remove: (name: string): Message => ({ en: `Remove ${name}`, fr: `Retirer ${name}` }),
  removed: (name: string): Message => ({ en: `${name} removed`, fr: `Pièce retirée : ${name}` }),
  figures: (room: StoredRoom): Message =>
    inEachLanguage((language) =>
      [
        formatNumber(room.areaM2, language, 2, 'm²'),
        formatNumber(room.indoorTempC, language, 1, '°C'),
        formatNumber(room.lossW / room.areaM2, language, 0, 'W/m²'),
      ].join(' · '),
    ),
};

const KINDS = [
  { icon: Sofa, label: { en: 'Living room', fr: 'Séjour' } },
  { icon: BedDouble, label: { en: 'Bedroom', fr: 'Chambre' } },
  { icon: CookingPot, label: { en: 'Kitchen', fr: 'Cuisine' } },
  { icon: LampDesk, label: { en: 'Office', fr: 'Bureau' } },
  { icon: Bath, label: { en: 'Bathroom', fr: 'Salle de bains' } },
];

function Rooms({ projectId, study }: { projectId: string; study: Study }): ReactElement {
  const { rooms, winterC } = study;
  const [climateOpen, setClimateOpen] = useState(false);
  const ctx = useServices();
  const overlays = useOverlays();
  const t = useT();
  const [editing, setEditing] = useState<RoomStart | null>(null);

  function start(name: string): void {
    if (winterC === null) return setClimateOpen(true);
    const { surfaces, windows, ...building } = rooms.at(-1) ?? FIRST_ROOM;
    const wall = surfaces
      .filter(({ kind }) => kind === 'wall')
      .slice(0, 1)
      .map((each) => ({ ...each, lengthM: null, areaM2: null }));
    const { people, appliancesW } = FIRST_ROOM;
    setEditing({
      ...building,
      surfaces: wall,
      windows: [],
      people,
      appliancesW,
      id: null,
      name,
      areaM2: null,
    });
  }

  async function remove(room: StoredRoom): Promise<void> {
    const removed = await removeRoom(ctx, room.id);
    overlays.toast({ text: text.removed(room.name), undo: () => restoreRoom(ctx, removed) });
  }

  return (
    <Body
      footer={
        <Inline>
          <Column gap="none" fill>
            <Text variant="label" colour="muted">
              {text.total}
            </Text>
            <Text variant="title" testID="total-loss">
              {watts(totalLossW(rooms))}
            </Text>
          </Column>
          <Button
            label={text.next}
            variant={rooms.length > 0 ? 'primary' : undefined}
            onPress={() => router.setParams({ tab: 'equipment' })}
          />
        </Inline>
      }
    >
      <Plate flush>
        <Row
          icon={Thermometer}
          selected={winterC === null}
          {...describeClimate(study)}
          onPress={() => setClimateOpen(true)}
        />
      </Plate>
      <Plate title={text.add} flush>
        <Cells
          columns={3}
          cells={[
            ...KINDS.map((kind) => ({
              ...kind,
              onPress: () => start(nextRoomName(t(kind.label), rooms)),
            })),
            { icon: Plus, label: text.other, onPress: () => start('') },
          ]}
        />
      </Plate>
      {rooms.length === 0 ? (
        <Notice title={text.empty} text={text.emptyHint} />
      ) : (
        <Plate title={text.rooms} flush>
          {rooms.map((room) => (
            <Row
              key={room.id}
              testID="room"
              title={room.name}
              subtitle={text.figures(room)}
              value={watts(room.lossW)}
              badge={
                room.lossW === 0 ? (
                  <Badge tone="warn" label={text.tooCold} />
                ) : (
                  <Text variant="small" colour="muted">
                    {named('cooling ≈', 'froid ≈', watts(room.coolingW))}
                  </Text>
                )
              }
              onPress={() => setEditing(room)}
              action={{ label: text.remove(room.name), icon: Trash, onPress: () => remove(room) }}
            />
          ))}
        </Plate>
      )}
      <TermsChart title={text.where} terms={study.losses} />
      <TermsChart title={roomText.cooling} terms={study.gains} />
      {rooms.length > 0 && (
        <Button
          label={text.note}
          icon={FileText}
          onPress={() => router.push(`/sizing-note/${projectId}`)}
        />
      )}
      {climateOpen && (
        <ClimateSheet projectId={projectId} study={study} onClose={() => setClimateOpen(false)} />
      )}
      {editing && winterC !== null && (
        <RoomSheet
          projectId={projectId}
          study={{ ...study, winterC }}
          room={editing}
          onClose={() => setEditing(null)}
          onDuplicate={(room) =>
            setEditing({ ...room, id: null, name: nextRoomName(room.name, [...rooms, room]) })
          }
        />
      )}
    </Body>
  );
}

export function RoomsTab({ projectId }: { projectId: string }): ReactElement {
  return (
    <Loaded query={useQuery(getStudy, projectId)}>
      {(study) => <Rooms projectId={projectId} study={study} />}
    </Loaded>
  );
}
