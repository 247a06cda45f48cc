import Lock from 'lucide-react-native/icons/lock';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { damperPa, type Target } from '@/domain/ducts/analysis';
import { describeSize, NODE_NAMES, nodeMark, nodeName, sectionName } from '@/domain/ducts/names';
import {
  GRID_POINTS_PER_METRE,
  isGrille,
  type DuctNode,
  type NodeKind,
} from '@/domain/ducts/network';
import { measured, named } from '@/domain/sizingText';
import { dotted } from '@/i18n/message';
import { Badge } from '@/ui/Badge';
import { Button } from '@/ui/Button';
import { Column } from '@/ui/layout';
import { List } from '@/ui/List';
import { Row } from '@/ui/Row';
import { Select } from '@/ui/Select';
import type { Designer } from './Designer';
import { describeFlow, text as shared } from './text';

/** A node added without the drawing is set this far from the one before, and turned so as not to hide another. */
const STEP = { metres: 3, radians: 2.4 };

const text = {
  addUnit: { en: 'Add the unit', fr: 'Ajouter l’unité' },
  add: {
    junction: { en: 'Add a junction from', fr: 'Ajouter une dérivation depuis' },
    supply: { en: 'Add a supply grille from', fr: 'Ajouter une bouche depuis' },
    return: { en: 'Add a return grille from', fr: 'Ajouter une reprise depuis' },
  },
  error: { en: 'Error', fr: 'Erreur' },
  flag: { en: 'Too fast', fr: 'Trop rapide' },
  critical: { en: 'Critical', fr: 'Critique' },
};

const Item = observer(function Item({
  designer,
  type,
  id,
}: Target & { designer: Designer }): ReactElement | null {
  const { content, analysis } = designer;
  const [error, flag] = [analysis.errors, analysis.flags].map((problems) =>
    problems.some(({ target }) => target?.type === type && target.id === id),
  );
  const result = type === 'section' ? analysis.sections.get(id) : undefined;
  const row = {
    testID: type,
    onPress: () => designer.show({ type, id }),
    badge: error ? (
      <Badge tone="bad" label={text.error} />
    ) : flag ? (
      <Badge tone="warn" label={text.flag} />
    ) : result?.critical ? (
      <Badge tone="info" label={text.critical} />
    ) : undefined,
  };

  if (type === 'node') {
    const node = designer.node(id);
    return node ? (
      <Row
        {...row}
        title={nodeName(node)}
        subtitle={dotted(
          NODE_NAMES[node.kind],
          isGrille(node) && measured(analysis.airflows.get(id) ?? 0, 'm³/h'),
        )}
      />
    ) : null;
  }
  const section = content.sections.find((each) => each.id === id);
  if (!section) return null;
  const ends = [section.fromId, section.toId]
    .flatMap((end) => designer.node(end) ?? [])
    .map(nodeMark);
  const lengthM = result?.branch.lengthM;
  const damper = result && damperPa(analysis, result);
  return (
    <Row
      {...row}
      icon={section.locked ? Lock : undefined}
      title={dotted(
        sectionName(id),
        ends.join(' – '),
        describeSize(section.size),
        lengthM ? measured(lengthM, 'm', 2) : null,
      )}
      subtitle={
        result &&
        dotted(
          describeFlow(result),
          damper ? named(shared.damper.en, shared.damper.fr, measured(damper, 'Pa', 1)) : null,
        )
      }
    />
  );
});

/** Edits the same network without the drawing. */
export const NetworkList = observer(function NetworkList({
  designer,
}: {
  designer: Designer;
}): ReactElement {
  const { nodes, sections, pointsPerMetre } = designer.content;
  const step = STEP.metres * (pointsPerMetre ?? GRID_POINTS_PER_METRE);
  const starts = nodes
    .filter((node) => !isGrille(node))
    .map((node) => ({ value: String(node.id), label: nodeName(node) }));

  function add(kind: NodeKind, from: DuctNode | undefined): void {
    const angle = STEP.radians * nodes.length;
    const { x, y } = from ?? { x: step, y: step };
    designer.add(kind, { x: x + step * Math.cos(angle), y: y + step * Math.sin(angle) }, from);
    designer.viewport.fit();
    const section = designer.content.sections.at(-1);
    if (from && section) designer.open('section', { type: 'section', id: section.id });
  }

  return (
    <List
      items={[
        ...sections.map(({ id }): Target => ({ type: 'section', id })),
        ...nodes.map(({ id }): Target => ({ type: 'node', id })),
      ]}
      keyOf={({ type, id }) => type + id}
      renderItem={(target) => <Item designer={designer} {...target} />}
      footer={
        <Column pad="m">
          {designer.node(0) ? (
            (['supply', 'junction', 'return'] as const).map((kind) => (
              <Select
                key={kind}
                label={text.add[kind]}
                value={null}
                options={starts}
                onChange={(id) => add(kind, designer.node(Number(id)))}
              />
            ))
          ) : (
            <Button label={text.addUnit} onPress={() => add('unit', undefined)} />
          )}
        </Column>
      }
    />
  );
});
