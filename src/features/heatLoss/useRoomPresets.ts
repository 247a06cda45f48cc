import { useFormikContext } from 'formik';
import {
  BEHIND,
  BRIDGE_ALLOWANCE,
  glazingOf,
  presetAirChanges,
  presetU,
  type Behind,
  type Building,
} from '@/domain/building';
import { FIRST_ROOM, type TypedRoom } from '@/domain/room';
import { readNumber } from '@/domain/typedValues';
import { formatForField } from '@/i18n/format';
import { useLanguage } from '@/ui/language';

type TypedSurface = TypedRoom['surfaces'][number];

const USUALLY_BEHIND = {
  wall: 'outside',
  roof: 'attic',
  floor: 'ground',
  door: 'outside',
  window: 'outside',
} as const;

const read = (typed: string): number => Number(readNumber(typed)?.value ?? 0);

interface RoomPresets {
  values: TypedRoom;
  setMode(mode: TypedRoom['mode']): void;
  setBuilding(changes: Partial<Building>): void;
  setBehind(rank: number, behind: Behind): void;
  addSurface(kind: TypedSurface['kind']): void;
  removeSurface(rank: number): void;
  addWindow(): void;
}

/** The changes to a room's form that fill other fields in. Each rewrites only the values that depend on it. */
export function useRoomPresets(zone: string | null): RoomPresets {
  const { values, setValues } = useFormikContext<TypedRoom>();
  const language = useLanguage();
  const typed = (value: number): string => formatForField(value, language);
  const change = (changes: Partial<TypedRoom>): void => void setValues({ ...values, ...changes });
  const air = (room: TypedRoom): string =>
    typed(presetAirChanges(room, read(room.heightM) || FIRST_ROOM.heightM));

  function withU(surface: TypedSurface, room: TypedRoom): TypedSurface {
    const { kind, behind } = surface;
    if (kind === 'door' || kind === 'window') return surface;
    const perimeterM = room.surfaces.reduce((total, { lengthM }) => total + read(lengthM), 0);
    const shapeM = (2 * read(room.areaM2)) / (perimeterM || 4 * Math.sqrt(read(room.areaM2)) || 1);
    return { ...surface, uValue: typed(presetU(room, zone, kind, behind, shapeM)) };
  }

  function newSurface(kind: TypedSurface['kind']): TypedSurface {
    const behind = USUALLY_BEHIND[kind];
    return withU(
      { kind, behind, b: typed(BEHIND[behind]), lengthM: '', areaM2: '', uValue: '' },
      values,
    );
  }

  return {
    values,
    setMode(mode) {
      if (mode === 'classic' || values.surfaces.length > 0) return change({ mode });
      const windows = values.windows.map((each) => ({ ...each, within: '0' }));
      change({
        mode,
        windows,
        surfaces: [newSurface('wall')],
        airChangesPerH: air(values),
        bridgeAllowance: typed(BRIDGE_ALLOWANCE),
      });
    },
    setBuilding(changes) {
      const room = { ...values, ...changes };
      change({
        ...changes,
        ...(changes.period && {
          surfaces: room.surfaces.map((surface) => withU(surface, room)),
          bridgeAllowance: typed(BRIDGE_ALLOWANCE),
        }),
        ...(changes.glazing
          ? {
              windows: room.windows.map((each) => ({
                ...each,
                uValue: typed(glazingOf(room).uValue),
              })),
            }
          : { airChangesPerH: air(room) }),
      });
    },
    setBehind(rank, behind) {
      const moved = (surface: TypedSurface): TypedSurface => ({
        ...surface,
        behind,
        b: typed(BEHIND[behind]),
      });
      change({
        surfaces: values.surfaces.map((surface, at) =>
          at !== rank
            ? surface
            : surface.kind === 'wall'
              ? moved(surface)
              : withU(moved(surface), values),
        ),
      });
    },
    addSurface: (kind) => change({ surfaces: [...values.surfaces, newSurface(kind)] }),
    removeSurface(rank) {
      const shift = (within: string): string =>
        within === '' || Number(within) === rank
          ? ''
          : String(Number(within) - Number(Number(within) > rank));
      change({
        surfaces: values.surfaces.filter((_, at) => at !== rank),
        windows: values.windows.map((each) => ({ ...each, within: shift(each.within) })),
      });
    },
    addWindow() {
      const wall = values.surfaces.findIndex(({ kind }) => kind === 'wall');
      change({
        windows: [
          ...values.windows,
          {
            areaM2: '',
            uValue: typed(glazingOf(values).uValue),
            within: wall < 0 ? '' : String(wall),
            orientation: 'S',
            shading: 'none',
          },
        ],
      });
    },
  };
}
