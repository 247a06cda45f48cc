// The parts of the drawing, in screen pixels. Each takes plain values, so only one that changed redraws.
import { memo, type ReactElement } from 'react';
import { Circle, G, Line, Rect, Text } from 'react-native-svg';
import { LABEL_LINE_PX, type DuctLabel } from '@/domain/ducts/labels';
import type { NodeKind } from '@/domain/ducts/network';
import type { Point } from '@/domain/geometry';
import { palettes, typeScale } from '@/ui/tokens';

/** A plan is white paper in both themes. */
export const paper = palettes.light;
const LABEL = {
  fontFamily: typeScale.label.fontFamily,
  fontSize: 13,
  textAnchor: 'middle',
} as const;

export type Look = 'plain' | 'critical' | 'flagged' | 'error';
const INKS: Record<Look, string> = {
  plain: paper.muted,
  critical: paper.accent,
  flagged: paper.warn,
  error: paper.bad,
};

interface DuctProps {
  x1: number;
  y1: number;
  x2: number;
  y2: number;
  look: Look;
  dashed: boolean;
  thin: boolean;
}

export const Duct = memo(function Duct({ look, dashed, thin, ...ends }: DuctProps): ReactElement {
  const width = (look === 'plain' ? 4 : 8) / (thin ? 2 : 1);
  return (
    <Line
      {...ends}
      testID={`duct-${look}`}
      stroke={INKS[look]}
      strokeWidth={width}
      strokeDasharray={dashed ? '12 6' : undefined}
    />
  );
});

/** The halo of what is selected. A node's has both ends in one place. */
export function Halo({ from, to }: { from: Point; to: Point }): ReactElement {
  const paint = { stroke: paper.info, strokeOpacity: 0.3, strokeLinecap: 'round' } as const;
  return (
    <Line
      x1={from.x}
      y1={from.y}
      x2={to.x + 0.01}
      y2={to.y}
      strokeWidth={from === to ? 54 : 24}
      {...paint}
    />
  );
}

export const Tag = memo(function Tag({
  x,
  y,
  width,
  height,
  words,
  toX,
  toY,
  look,
}: DuctLabel & { look: Look }): ReactElement {
  const wash = {
    plain: paper.plate,
    critical: paper.plate,
    flagged: paper.warnWash,
    error: paper.badWash,
  }[look];
  return (
    <G transform={`translate(${x + width / 2} ${y})`}>
      <Line x1={0} y1={height / 2} x2={toX - x - width / 2} y2={toY - y} stroke={paper.outline} />
      <Rect
        x={-width / 2}
        width={width}
        height={height}
        fill={wash}
        stroke={look === 'plain' ? paper.outline : INKS[look]}
      />
      {words.split('\n').map((line, rank) => (
        <Text key={rank} {...LABEL} y={LABEL_LINE_PX * (rank + 1) - 1} fill={paper.ink}>
          {line}
        </Text>
      ))}
    </G>
  );
});

interface StopProps extends Point {
  kind: NodeKind;
  mark: string;
  faulty: boolean;
  /** A dot, for a drawing seen from far. */
  small: boolean;
}

export const Stop = memo(function Stop({
  x,
  y,
  kind,
  mark,
  faulty,
  small,
}: StopProps): ReactElement {
  const ink = faulty ? paper.bad : kind === 'supply' || kind === 'return' ? paper.info : paper.ink;
  if (small && kind !== 'unit')
    return <Circle cx={x} cy={y} r={3.5} fill={ink} testID={`stop-${mark}`} />;
  const hollow = kind === 'return' || kind === 'junction';
  const paint = { fill: hollow ? paper.plate : ink, stroke: ink, strokeWidth: 2 };
  return (
    <G transform={`translate(${x} ${y})`} testID={`stop-${mark}`}>
      {kind === 'junction' ? (
        <Circle r={13} {...paint} />
      ) : kind === 'unit' ? (
        <Rect x={-21} y={-15} width={42} height={30} {...paint} />
      ) : (
        <Rect x={-14} y={-14} width={28} height={28} {...paint} />
      )}
      <Text {...LABEL} y={4.5} fill={hollow ? ink : paper.plate}>
        {mark}
      </Text>
    </G>
  );
});
