import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import type { DiagnosticEntry } from '@/domain/diagnostics';
import { because } from '@/domain/fields';
import { ProjectPicker } from '@/features/projects/ProjectPicker';
import { common } from '@/i18n/common';
import { dotted, type Message } from '@/i18n/message';
import { getEntry, saveChecklist } from '@/services/catalogue/troubleshooting';
import { formDraft } from '@/services/formDrafts';
import { CheckField } from '@/ui/form/choiceFields';
import { Form } from '@/ui/form/Form';
import { SubmitButton } from '@/ui/form/SubmitButton';
import { Loaded } from '@/ui/Loaded';
import { goBack } from '@/ui/navigation';
import { Notice } from '@/ui/Notice';
import { useOverlays } from '@/ui/overlays';
import { Plate } from '@/ui/Plate';
import { Screen } from '@/ui/Screen';
import { useServices } from '@/ui/services';
import { Text } from '@/ui/Text';
import { useQueryOnce } from '@/ui/useQuery';

const text = {
  symptom: { en: 'Symptom', fr: 'Symptôme' },
  general: {
    en: 'General guidance, not the manufacturer’s. The unit’s service manual comes first.',
    fr: 'Conseils généraux, qui ne viennent pas du fabricant. Le manuel de service de l’appareil prime.',
  },
  causes: { en: 'Likely causes', fr: 'Causes probables' },
  checks: { en: 'Checks, in order', fr: 'Contrôles, dans l’ordre' },
  save: { en: 'Save to a project', fr: 'Enregistrer dans un chantier' },
  saved: { en: 'Saved to the history', fr: 'Ajouté à l’historique' },
  none: {
    en: 'Tick the checks that you made first.',
    fr: 'Cochez d’abord les contrôles effectués.',
  },
  source: (source: string): Message => ({
    en: `Source of the code: ${source}`,
    fr: `Source du code : ${source}`,
  }),
  unsure: { en: 'to be checked', fr: 'à vérifier' },
};

const schema = z
  .object({ ticked: z.array(z.boolean()) })
  .refine(({ ticked }) => ticked.includes(true), because(text.none));

function Checklist({ entry }: { entry: DiagnosticEntry }): ReactElement {
  const ctx = useServices();
  const { toast } = useOverlays();
  const { projectId: repairId } = useLocalSearchParams<{ projectId?: string }>();
  const [done, setDone] = useState<string[] | null>(null);
  const { id, title, fault, causes, checks } = entry;
  const draftKey = `checklist:${id}`;

  async function save(projectId: string, made: string[]): Promise<void> {
    await saveChecklist(ctx, projectId, entry, made);
    await formDraft(draftKey).clear(ctx);
    setDone(null);
    toast({ text: text.saved });
  }

  return (
    <Form
      schema={schema}
      draftKey={draftKey}
      initialValues={{ ticked: checks.map(() => false) }}
      onSubmit={({ ticked }) => {
        const made = checks.filter((_, index) => ticked[index]);
        if (repairId) return save(repairId, made).then(() => goBack());
        setDone(made);
        return false;
      }}
    >
      <Screen
        title={fault ? `${fault.brand} ${fault.code}` : text.symptom}
        subtitle={fault?.range}
        footer={<SubmitButton label={repairId ? common.save : text.save} />}
      >
        <Text variant="title">{title}</Text>
        <Notice text={text.general} />
        <Plate title={text.causes}>
          {causes.map((cause) => (
            <Text key={cause}>{cause}</Text>
          ))}
        </Plate>
        <Plate title={text.checks}>
          {checks.map((check, index) => (
            <CheckField key={check} name={`ticked.${index}`} label={`${index + 1}. ${check}`} />
          ))}
        </Plate>
        {fault && (
          <Text variant="small" colour="muted">
            {dotted(text.source(fault.source), fault.tier === 'C' && text.unsure)}
          </Text>
        )}
        {done && (
          <ProjectPicker
            onPick={(projectId) => save(projectId, done)}
            onClose={() => setDone(null)}
          />
        )}
      </Screen>
    </Form>
  );
}

export function FaultScreen({ id }: { id: string }): ReactElement {
  return (
    <Loaded query={useQueryOnce(getEntry, id)}>{(entry) => <Checklist entry={entry} />}</Loaded>
  );
}
