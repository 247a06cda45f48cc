import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Path } from 'react-native-svg';
import type { Problem } from '@/domain/ducts/analysis';
import { describeSize, nodeMark, sectionName } from '@/domain/ducts/names';
import { isGrille } from '@/domain/ducts/network';
import { between, distance, type Point } from '@/domain/geometry';
import { formatNumber } from '@/i18n/format';
import { getMediaUri } from '@/services/media/mediaFiles';
import { TouchSurface } from '@/ui/canvas/TouchSurface';
import { useLanguage } from '@/ui/language';
import { useQueryOnce } from '@/ui/useQuery';
import type { Designer } from './Designer';
import { Duct, Halo, paper, Stop, Tag, type Look } from './marks';
import { text } from './text';

/** The lengths on screen from which sections leave room for the nodes' marks, their own name, and their figures. */
const ROOM_PX = { marks: 36, name: 56, figures: 96 };
const LEAST_CELL_PX = 16;
const MAX_ROOM_NAME = 14;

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
  const language = useLanguage();
  const { network, analysis, selected, guide, viewport } = designer;
  const zoom = viewport.drawnZoom;
  const at = ({ x, y }: Point): Point => ({ x: x * zoom, y: y * zoom });
  const places = new Map(network.nodes.map((node) => [node.id, at(node)]));
  const keys = (problems: Problem[]): Set<string> =>
    new Set(problems.map(({ target }) => `${target?.type}${target?.id}`));
  const [errors, flags] = [keys(analysis.errors), keys(analysis.flags)];
  const over = analysis.errors.some(({ kind }) => kind === 'overPressure');
  const lengths = network.sections.map(({ fromId, toId }) => {
    const [from, to] = [places.get(fromId), places.get(toId)];
    return from && to ? distance(from, to) : 0;
  });
  const crowded =
    lengths.filter((length) => length < ROOM_PX.marks).length > Math.max(2, lengths.length / 2);
  const chosen = network.sections.find(
    ({ id }) => selected?.type === 'section' && id === selected.id,
  );
  const [haloFrom, haloTo = haloFrom] = (
    chosen ? [chosen.fromId, chosen.toId] : selected?.type === 'node' ? [selected.id] : []
  ).map((id) => places.get(id));
  const ducts: ReactElement[] = [];
  const tags: ReactElement[] = [];

  for (const { id, fromId, toId, size } of network.sections) {
    const [from, to] = [places.get(fromId), places.get(toId)];
    if (!from || !to) continue;
    const { flow, critical, branch } = analysis.sections.get(id) ?? {};
    const key = `section${id}`;
    const look: Look =
      errors.has(key) || (critical && over) ? 'error' : critical ? 'critical' : 'plain';

    ducts.push(
      <Duct
        key={id}
        x1={from.x}
        y1={from.y}
        x2={to.x}
        y2={to.y}
        look={look}
        dashed={branch?.side === 'return'}
        thin={crowded}
      />,
    );

    const length = distance(from, to);
    if (length < ROOM_PX.name || !viewport.isNear(between(from, to))) continue;
    const name = `${errors.has(key) || flags.has(key) ? '! ' : ''}${sectionName(id)}`;
    const figures = flow
      ? `\n${formatNumber(flow.velocityMs, language, 1, 'm/s')}\n${formatNumber(flow.dropPa, language, 1, 'Pa')}`
      : '';
    const words = length < ROOM_PX.figures ? name : `${name} ${describeSize(size)}${figures}`;
    tags.push(
      <Tag
        key={id}
        {...between(from, to)}
        words={words}
        look={errors.has(key) ? 'error' : flags.has(key) ? 'flagged' : 'plain'}
      />,
    );
  }

  const [start, end] = guide.map(at);
  return (
    <>
      {haloFrom && haloTo && <Halo from={haloFrom} to={haloTo} />}
      {ducts}
      {tags}
      {network.nodes.map((node) => {
        const { x, y } = at(node);
        const small = crowded || !viewport.isNear({ x, y });
        const airflow = isGrille(node) && analysis.airflows.get(node.id);
        const words = [
          node.room?.name.slice(0, MAX_ROOM_NAME),
          airflow && formatNumber(airflow, language, 0, 'm³/h'),
        ].filter(Boolean);
        return [
          !small && words.length > 0 && (
            <Tag
              key={`tag${node.id}`}
              x={x}
              y={y + 18 + 8 * words.length}
              words={words.join('\n')}
            />
          ),
          <Stop
            key={node.id}
            x={x}
            y={y}
            kind={node.kind}
            mark={nodeMark(node)}
            faulty={errors.has(`node${node.id}`)}
            small={small}
          />,
        ];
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
