import { useLocalSearchParams } from 'expo-router';
import Undo from 'lucide-react-native/icons/undo-2';
import { observer } from 'mobx-react-lite';
import { memo, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Image, Path, Rect } from 'react-native-svg';
import type { Point } from '@/domain/geometry';
import { keysOf } from '@/domain/keys';
import { common } from '@/i18n/common';
import { addMedia } from '@/services/media/media';
import { getSketch, sketchDraft, type Sketch, type Stroke } from '@/services/media/sketches';
import { Button } from '@/ui/Button';
import { capture } from '@/ui/canvas/capture';
import type { Tool } from '@/ui/canvas/Gesture';
import { strokeOutline } from '@/ui/canvas/stroke';
import { TouchSurface } from '@/ui/canvas/TouchSurface';
import { Viewport } from '@/ui/canvas/Viewport';
import { Choice } from '@/ui/Choice';
import { Draft } from '@/ui/Draft';
import { Loaded } from '@/ui/Loaded';
import { goBack } from '@/ui/navigation';
import { Screen } from '@/ui/Screen';
import { useServices } from '@/ui/services';
import { useColours } from '@/ui/theme';
import { pens, space } from '@/ui/tokens';
import { NotSaved, useDraft } from '@/ui/useDraft';
import { useQueryOnce } from '@/ui/useQuery';
import { mediaText } from './text';

/** As shares of the picture's longer side. */
const WIDTHS = { thin: 0.004, medium: 0.009, thick: 0.02 };
/** The sheet's longer side on screen before zooming. */
const SHEET_DP = 640;

const text = {
  undo: { en: 'Undo the last stroke', fr: 'Annuler le dernier trait' },
  colour: { en: 'Colour', fr: 'Couleur' },
  width: { en: 'Width', fr: 'Épaisseur' },
  black: { en: 'Black', fr: 'Noir' },
  red: { en: 'Red', fr: 'Rouge' },
  blue: { en: 'Blue', fr: 'Bleu' },
  green: { en: 'Green', fr: 'Vert' },
  white: { en: 'White', fr: 'Blanc' },
  thin: { en: 'Thin', fr: 'Fin' },
  medium: { en: 'Medium', fr: 'Moyen' },
  thick: { en: 'Thick', fr: 'Épais' },
};

const SteadyPath = memo(Path);
const Ground = memo(function Ground({ ground, width, height }: Sketch): ReactElement {
  const { paper } = useColours();
  return ground ? (
    <Image href={ground} width={width} height={height} />
  ) : (
    <Rect width={width} height={height} fill={paper} />
  );
});

interface Props {
  projectId: string;
  over: string | null;
  sketch: Sketch;
}

const Pad = observer(function Pad({ projectId, over, sketch }: Props): ReactElement {
  const ctx = useServices();
  const { width, height } = sketch;
  const longest = Math.max(width, height);
  const stored = sketchDraft(projectId, over);
  const draft = useDraft(
    () =>
      new Draft(sketch.strokes, (strokes) =>
        strokes.length > 0 ? stored.set(ctx, { strokes }) : stored.clear(ctx),
      ),
  );
  const [viewport] = useState(
    () => new Viewport(() => ({ x: 0, y: 0, width, height, side: space.s })),
  );
  const [pen, setPen] = useState<keyof typeof pens>(over ? 'red' : 'black');
  const [nib, setNib] = useState<keyof typeof WIDTHS>('medium');
  const [wet, setWet] = useState<Stroke | null>(null);
  const svg = useRef<Svg>(null);

  const strokeOf = (points: Point[]): Stroke => ({
    colour: pens[pen],
    path: strokeOutline(points, WIDTHS[nib] * longest, 0),
  });
  const keep = (points: Point[]): void => draft.set([...draft.content, strokeOf(points)]);
  const tool: Tool = {
    tap: (point) => keep([point]),
    grab(start) {
      const points = [start];
      return {
        move(point) {
          points.push(point);
          setWet(strokeOf(points));
        },
        end(point) {
          if (point) keep(points);
          setWet(null);
        },
      };
    },
  };

  async function save(): Promise<void> {
    if (!svg.current) return;
    await addMedia(ctx, projectId, 'sketch', {
      uri: await capture(svg.current, { width, height }),
      opaque: true,
    });
    draft.set([]);
    await draft.flush();
    goBack();
  }

  const laidOut = SHEET_DP / longest;
  const { offset, zoom } = viewport;
  const blank = draft.content.length === 0;
  return (
    <Screen
      title={mediaText.sketch}
      scroll={false}
      actions={[
        {
          label: text.undo,
          icon: Undo,
          disabled: blank,
          onPress: () => draft.set(draft.content.slice(0, -1)),
        },
      ]}
      footer={
        <>
          <NotSaved draft={draft} />
          <Choice
            label={text.colour}
            hideLabel
            value={pen}
            onChange={setPen}
            options={keysOf(pens).map((value) => ({
              value,
              label: text[value],
              swatch: pens[value],
            }))}
          />
          <Choice
            label={text.width}
            hideLabel
            value={nib}
            onChange={setNib}
            options={keysOf(WIDTHS).map((value) => ({ value, label: text[value] }))}
          />
          <Button label={common.save} variant="primary" disabled={blank} onPress={save} />
        </>
      }
    >
      <TouchSurface label={mediaText.sketch} viewport={viewport} tool={tool}>
        <View
          style={{
            position: 'absolute',
            transformOrigin: 'left top',
            transform: [
              { translateX: offset.x },
              { translateY: offset.y },
              { scale: zoom / laidOut },
            ],
          }}
        >
          <Svg
            ref={svg}
            width={width * laidOut}
            height={height * laidOut}
            viewBox={`0 0 ${width} ${height}`}
          >
            <Ground {...sketch} />
            {[...draft.content, ...(wet ? [wet] : [])].map(({ path, colour }, rank) => (
              <SteadyPath key={rank} d={path} fill={colour} />
            ))}
          </Svg>
        </View>
      </TouchSurface>
    </Screen>
  );
});

export function SketchScreen(): ReactElement {
  const { projectId, over = null } = useLocalSearchParams<{ projectId: string; over?: string }>();
  return (
    <Loaded query={useQueryOnce(getSketch, projectId, over)}>
      {(sketch) => <Pad projectId={projectId} over={over} sketch={sketch} />}
    </Loaded>
  );
}
