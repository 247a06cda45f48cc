import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Path } from 'react-native-svg';
import type { Problem } from '@/domain/ducts/analysis';
import { nodeMark } from '@/domain/ducts/names';
import { holds } from '@/domain/geometry';
import { getMediaUri } from '@/services/media/mediaFiles';
import { TouchSurface } from '@/ui/canvas/TouchSurface';
import { useQueryOnce } from '@/ui/useQuery';
import type { Designer } from './Designer';
import { Duct, Halo, paper, Stop, Tag } from './marks';
import { text } from './text';

const LEAST_CELL_PX = 16;

interface Props {
  designer: Designer;
}

const Plan = observer(function Plan({ designer, id }: Props & { id: string }): ReactElement | null {
  const { offset, zoom } = designer.viewport;
  const { width = 0, height = 0 } = designer.content.plan ?? {};
  const uri = useQueryOnce(getMediaUri, id, 'full').data;
  const place = { left: offset.x, top: offset.y, width: width * zoom, height: height * zoom };
  return uri ? (
    <Image
      aria-hidden
      testID="plan"
      source={{ uri }}
      resizeMethod="none"
      style={[styles.plan, place]}
    />
  ) : null;
});

/** A line every metre, or every five where that would be too dense. */
const Grid = observer(function Grid({ designer }: Props): ReactElement {
  const { offset, zoom, width, height } = designer.viewport;
  let cell = (designer.content.pointsPerMetre ?? 1) * zoom;
  while (cell < LEAST_CELL_PX) cell *= 5;
  let path = '';
  for (let x = offset.x % cell; x < width; x += cell) path += `M${x} 0V${height}`;
  for (let y = offset.y % cell; y < height; y += cell) path += `M0 ${y}H${width}`;
  return <Path d={path} stroke={paper.pressed} />;
});

const Network = observer(function Network({ designer }: Props): ReactElement {
  const { network, analysis, selected, guide, viewport } = designer;
  const { places, crowded, labels } = designer.layout;
  const keys = (problems: Problem[]): Set<string> =>
    new Set(problems.map(({ target }) => `${target?.type}${target?.id}`));
  const [errors, flags] = [keys(analysis.errors), keys(analysis.flags)];
  const over = analysis.errors.some(({ kind }) => kind === 'overPressure');
  const chosen = network.sections.find(
    ({ id }) => selected?.type === 'section' && id === selected.id,
  );
  const [haloFrom, haloTo = haloFrom] = (
    chosen ? [chosen.fromId, chosen.toId] : selected?.type === 'node' ? [selected.id] : []
  ).map((id) => places.get(id));
  const [start, end] = guide.map(viewport.laidOut);
  const { frame } = viewport;

  return (
    <>
      {haloFrom && haloTo && <Halo from={haloFrom} to={haloTo} />}
      {network.sections.map(({ id, fromId, toId }) => {
        const [from, to] = [places.get(fromId), places.get(toId)];
        const { critical, branch } = analysis.sections.get(id) ?? {};
        const faulty = errors.has(`section${id}`) || (critical && over);
        return (
          from &&
          to && (
            <Duct
              key={id}
              x1={from.x}
              y1={from.y}
              x2={to.x}
              y2={to.y}
              look={faulty ? 'error' : critical ? 'critical' : 'plain'}
              dashed={branch?.side === 'return'}
              thin={crowded}
            />
          )
        );
      })}
      {labels.map((label) => {
        const key = label.type + label.id;
        return (
          <Tag
            key={key}
            {...label}
            look={errors.has(key) ? 'error' : flags.has(key) ? 'flagged' : 'plain'}
          />
        );
      })}
      {network.nodes.map((node) => {
        const at = places.get(node.id) ?? node;
        return (
          <Stop
            key={node.id}
            x={at.x}
            y={at.y}
            kind={node.kind}
            mark={nodeMark(node)}
            faulty={errors.has(`node${node.id}`)}
            small={crowded || !holds(frame, at, 1)}
          />
        );
      })}
      {start && <Circle cx={start.x} cy={start.y} r={6} fill={paper.info} />}
      {start && end && (
        <Line x1={start.x} y1={start.y} x2={end.x} y2={end.y} stroke={paper.info} strokeWidth={3} />
      )}
    </>
  );
});

/** Panning and pinching change this one transform. */
const Placed = observer(function Placed({ designer }: Props): ReactElement {
  const { offset, zoom, drawnZoom } = designer.viewport;
  return (
    <G transform={`translate(${offset.x} ${offset.y}) scale(${zoom / drawnZoom})`}>
      <Network designer={designer} />
    </G>
  );
});

export const NetworkDrawing = observer(function NetworkDrawing({ designer }: Props): ReactElement {
  const { plan } = designer.content;
  return (
    <TouchSurface label={text.drawing} viewport={designer.viewport} tool={designer}>
      <View style={styles.paper}>
        {plan && <Plan designer={designer} id={plan.id} />}
        <Svg width="100%" height="100%" style={styles.lines}>
          {!plan && <Grid designer={designer} />}
          {designer.viewport.width > 0 && <Placed designer={designer} />}
        </Svg>
      </View>
    </TouchSurface>
  );
});

const styles = StyleSheet.create({
  paper: { flex: 1, backgroundColor: paper.plate },
  plan: { position: 'absolute', opacity: 0.6 },
  lines: { position: 'absolute' },
});
