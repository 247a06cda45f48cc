import { router } from 'expo-router';
import { useFormikContext } from 'formik';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { optional, required } from '@/domain/fields';
import { formatInstant } from '@/i18n/format';
import type { Label } from '@/i18n/message';
import { COUNTED } from '@/services/backup/contents';
import {
  applyRestore,
  discardRestore,
  stageRestore,
  type StagedRestore,
} from '@/services/backup/restore';
import { formatDocumentNumber } from '@/services/numbering';
import { invoiceNumberField } from '@/services/numberJumps';
import { Button } from '@/ui/Button';
import { ChoiceField } from '@/ui/form/choiceFields';
import { Form } from '@/ui/form/Form';
import { SubmitButton } from '@/ui/form/SubmitButton';
import { TextField } from '@/ui/form/TextField';
import { Column, Inline } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { useOverlays } from '@/ui/overlays';
import { useServices } from '@/ui/services';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { text } from './text';
import { useProgress } from './useProgress';

const answerSchema = z.object({
  later: z.enum(['', 'no', 'yes']),
  lastIssued: optional(invoiceNumberField, null),
});

/** Screens behind this one may show records that no longer exist. */
export function startAfresh(): void {
  if (router.canDismiss()) router.dismissAll();
  router.replace('/');
}

function LaterInvoices({ lastInvoice }: StagedRestore): ReactElement {
  const { later } = useFormikContext<z.input<typeof answerSchema>>().values;
  return (
    <>
      <ChoiceField
        name="later"
        label={text.later(lastInvoice)}
        options={(['no', 'yes'] as const).map((value) => ({ value, label: text[value] }))}
      />
      {later === 'yes' && (
        <TextField
          name="lastIssued"
          label={text.lastIssued}
          hint={text.lastHint}
          placeholder={lastInvoice ?? undefined}
          autoCapitalize="characters"
        />
      )}
    </>
  );
}

function Comparison({ present, incoming }: StagedRestore): ReactElement {
  const line = (label: Label, here: Label, there: Label, loses = false): ReactElement => (
    <Inline key={JSON.stringify(label)}>
      <Text fill colour="muted">
        {label}
      </Text>
      <Text fill align="right">
        {here}
      </Text>
      <Text fill align="right" variant="strong" colour={loses ? 'bad' : 'ink'}>
        {there}
      </Text>
    </Inline>
  );
  return (
    <Column gap="xs" testID="comparison">
      {line('', text.present, text.incoming)}
      {line(text.company, present.company || '—', incoming.company || '—')}
      {COUNTED.map((name) =>
        line(
          text[name],
          String(present[name]),
          String(incoming[name]),
          incoming[name] < present[name],
        ),
      )}
    </Column>
  );
}

export function RestoreButton(): ReactElement {
  const ctx = useServices();
  const { toast } = useOverlays();
  const [run, progress] = useProgress(text.checking);
  const [staged, setStaged] = useState<StagedRestore | null>(null);
  const [applying, setApplying] = useState(false);

  async function pick(): Promise<void> {
    const file = await ctx.filePicker.pick();
    if (file) setStaged(await run((onProgress) => stageRestore(ctx, file, onProgress)));
  }

  function confirmation(restore: StagedRestore): ReactElement {
    // A device that has issued nothing cannot know what the old one issued last.
    const isNew = restore.present.invoices === 0;
    const schema = answerSchema.superRefine(({ later, lastIssued }, context) => {
      const need = required(context);
      need('later', later, text.answer);
      if (later !== 'yes') return;
      need('lastIssued', lastIssued);
      need(
        'lastIssued',
        !lastIssued ||
          formatDocumentNumber('F', lastIssued.year, lastIssued.rank) > (restore.lastInvoice ?? ''),
        text.notLater,
      );
    });

    async function apply({ later, lastIssued }: z.output<typeof schema>): Promise<void> {
      setApplying(true);
      await applyRestore(ctx, restore, later === 'yes' ? lastIssued : null).finally(() =>
        setApplying(false),
      );
      setStaged(null);
      toast({ text: text.restored });
      startAfresh();
    }

    return (
      <Form
        schema={schema}
        initialValues={{ later: isNew ? '' : 'no', lastIssued: '' }}
        onSubmit={apply}
      >
        <Sheet
          title={text.made(formatInstant(restore.createdAt))}
          onClose={
            applying
              ? undefined
              : () => discardRestore(ctx, restore.slot).then(() => setStaged(null))
          }
          footer={<SubmitButton label={text.replace} />}
        >
          <Comparison {...restore} />
          {isNew && <LaterInvoices {...restore} />}
          <Notice tone="warn" text={text.replaces} />
        </Sheet>
      </Form>
    );
  }

  return (
    <>
      <Button label={text.restore} icon={ArchiveRestore} onPress={pick} />
      {progress}
      {staged && confirmation(staged)}
    </>
  );
}
