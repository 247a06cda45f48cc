import type { ReactElement } from 'react';
import { z } from 'zod';
import { link, withNode } from '@/domain/ducts/editing';
import { NODE_NAMES, nodeMark, nodeName } from '@/domain/ducts/names';
import { isGrille } from '@/domain/ducts/network';
import { airflowField } from '@/domain/ducts/schemas';
import { formatForField } from '@/i18n/format';
import { dotted } from '@/i18n/message';
import { ChoiceField, SelectField } from '@/ui/form/choiceFields';
import { Form } from '@/ui/form/Form';
import { NumberField } from '@/ui/form/TextField';
import { useLanguage } from '@/ui/language';
import { Select } from '@/ui/Select';
import { Sheet } from '@/ui/Sheet';
import type { Designer } from './Designer';
import { TargetFooter } from './Problems';
import { text as shared } from './text';

const KINDS = ['junction', 'supply', 'return'] as const;
const schema = z.object({
  kind: z.enum(['unit', ...KINDS]),
  roomId: z.string(),
  airflowM3h: airflowField,
});

const text = {
  kind: { en: 'Kind', fr: 'Nature' },
  room: { en: 'Room', fr: 'Pièce' },
  noRoom: { en: 'None', fr: 'Aucune' },
  shared: {
    en: 'Left empty, it takes its share of the unit’s airflow, by its room’s load.',
    fr: 'Laissé vide, il prend sa part du débit de l’unité, selon le besoin de sa pièce.',
  },
  link: { en: 'Draw a section to', fr: 'Tracer un tronçon vers' },
};

interface Props {
  designer: Designer;
  id: number;
}

export function NodeSheet({ designer, id }: Props): ReactElement | null {
  const language = useLanguage();
  const { rooms } = designer;
  const node = designer.node(id);
  if (!node) return null;
  const roomOptions = [
    { value: '', label: text.noRoom },
    ...rooms.map((room) => ({ value: room.id, label: room.name })),
  ];

  function linkTo(other: string): void {
    designer.close();
    designer.change(link(designer.content, id, Number(other)));
  }

  return (
    <Form
      schema={schema}
      initialValues={{
        kind: node.kind,
        roomId: node.room?.id ?? '',
        airflowM3h: formatForField(node.airflowM3h, language),
      }}
      onValidChange={({ roomId, ...changes }) => {
        const room =
          rooms.find((each) => each.id === roomId && changes.kind !== 'junction') ?? null;
        designer.change(withNode(designer.content, id, { ...changes, room }));
      }}
      onSubmit={designer.close}
    >
      <Sheet
        title={dotted(nodeMark(node), NODE_NAMES[node.kind])}
        onClose={designer.close}
        footer={<TargetFooter designer={designer} target={{ type: 'node', id }} />}
      >
        {isGrille(node) && (
          <>
            {rooms.length > 0 && (
              <ChoiceField name="roomId" label={text.room} options={roomOptions} />
            )}
            <NumberField
              name="airflowM3h"
              label={shared.airflow}
              unit="m³/h"
              hint={text.shared}
              placeholder={formatForField(designer.analysis.airflows.get(id) || null, language)}
            />
          </>
        )}
        {node.kind !== 'unit' && (
          <SelectField
            name="kind"
            label={text.kind}
            options={KINDS.map((value) => ({ value, label: NODE_NAMES[value] }))}
          />
        )}
        <Select
          label={text.link}
          value={null}
          options={designer.content.nodes.flatMap((other) =>
            other.id === id ? [] : { value: String(other.id), label: nodeName(other) },
          )}
          onChange={linkTo}
        />
      </Sheet>
    </Form>
  );
}
