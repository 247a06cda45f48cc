import type { ReactElement } from 'react';
import { wordsSchema } from '@/domain/quoteEditing';
import type { WordsLine } from '@/domain/quoteLine';
import { Form } from '@/ui/form/Form';
import { TextField } from '@/ui/form/TextField';
import { Sheet } from '@/ui/Sheet';
import { LineActions, type LineEdit } from './LineSheet';
import { text } from './text';

export function WordsSheet({
  line,
  newLineKey,
  onChange,
  onRemove,
  onClose,
}: LineEdit<WordsLine>): ReactElement {
  const change = (typed: { label: string }): void => onChange({ ...line, ...typed });
  return (
    <Form
      schema={wordsSchema}
      draftKey={newLineKey}
      initialValues={{ label: line.label }}
      onValidChange={newLineKey ? undefined : change}
      onSubmit={(typed) => {
        if (newLineKey) change(typed);
        onClose();
      }}
    >
      <Sheet
        title={text[line.kind]}
        onClose={onClose}
        footer={<LineActions isNew={Boolean(newLineKey)} onRemove={onRemove} />}
      >
        <TextField
          name="label"
          label={text[line.kind]}
          hideLabel
          multiline={line.kind === 'text'}
          autoFocus
        />
      </Sheet>
    </Form>
  );
}
