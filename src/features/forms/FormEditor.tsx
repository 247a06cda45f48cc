import { router } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import PenLine from 'lucide-react-native/icons/pen-line';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import type { z } from 'zod';
import { asItStands, FORMS, type TypedForm } from '@/domain/forms/form';
import { doubtsAbout } from '@/domain/forms/intervention';
import { common } from '@/i18n/common';
import { formatDate } from '@/i18n/format';
import { inEachLanguage } from '@/i18n/message';
import { today } from '@/services/context';
import { deleteForm, saveForm, type StoredForm } from '@/services/forms/forms';
import { prepareForm } from '@/services/forms/signForm';
import { Draft } from '@/ui/Draft';
import { Form } from '@/ui/form/Form';
import { SubmitButton } from '@/ui/form/SubmitButton';
import { DateField, TextField } from '@/ui/form/TextField';
import { useOverlays } from '@/ui/overlays';
import { Plate } from '@/ui/Plate';
import { Screen } from '@/ui/Screen';
import { useServices } from '@/ui/services';
import { NotSaved, useDraft } from '@/ui/useDraft';
import { useLeaveDeleted } from '@/ui/useLeaveDeleted';
import { pdfText } from '../pdf/PdfScreen';
import { AcceptanceFields, LiftingFields } from './AcceptanceFields';
import { EquipmentFields, FluidFields } from './CircuitFields';
import { InterventionFields } from './InterventionFields';
import { text as shared } from './text';

const text = {
  sign: { en: 'Sign', fr: 'Signer' },
  distributor: {
    en: 'Distributor: name, address and SIRET',
    fr: 'Distributeur : nom, adresse et SIRET',
  },
  doubt: { en: 'Is this right?', fr: 'Est-ce bien cela ?' },
  anyway: { en: 'Yes, go on', fr: 'Oui, continuer' },
  deleteTitle: { en: 'Delete this form?', fr: 'Supprimer ce document ?' },
};

function ContractFields(): ReactElement {
  return (
    <Plate>
      <FluidFields />
      <EquipmentFields />
      <TextField name="certificate" label={shared.certificate} autoCorrect={false} />
      <TextField name="distributor" label={text.distributor} multiline />
    </Plate>
  );
}

/** It saves what is typed as it goes. Signing is what checks it. */
export function FormEditor({ id, form, projectId }: StoredForm): ReactElement {
  const ctx = useServices();
  const { ask, confirmDelete } = useOverlays();
  const draft = useDraft(() => new Draft(form, (changed) => saveForm(ctx, id, changed)));
  const leave = useLeaveDeleted();
  const { kind } = form;

  async function sign(): Promise<void> {
    await draft.flush();
    await prepareForm(ctx, id);
    const filled = asItStands(draft.content);
    const doubts = filled.kind === 'intervention' ? doubtsAbout(filled.values) : [];
    const body = inEachLanguage((language) => doubts.map((doubt) => doubt[language]).join('\n\n'));
    if (
      doubts.length === 0 ||
      (await ask({ title: text.doubt, body, confirm: text.anyway, destructive: true }))
    )
      router.push(`/forms/${id}/sign`);
  }

  async function remove(): Promise<void> {
    if (!(await confirmDelete(text.deleteTitle))) return;
    await draft.flush();
    await deleteForm(ctx, id);
    leave();
  }

  return (
    <Form
      schema={FORMS[kind].complete as z.ZodType<unknown, TypedForm['typed']>}
      initialValues={form.typed}
      onChange={(typed) => draft.set({ kind, typed } as TypedForm)}
      onSubmit={sign}
    >
      <Screen
        title={FORMS[kind].name}
        actions={[
          {
            label: pdfText.preview,
            icon: Eye,
            onPress: () => draft.flush().then(() => router.push(`/forms/${id}/pdf`)),
          },
          { label: common.delete, icon: Trash, onPress: remove },
        ]}
        footer={
          <>
            <NotSaved draft={draft} />
            <SubmitButton label={text.sign} icon={PenLine} />
          </>
        }
      >
        {kind === 'intervention' && <InterventionFields />}
        {kind === 'contract' && <ContractFields />}
        {kind === 'acceptance' && projectId && <AcceptanceFields projectId={projectId} />}
        {kind === 'lifting' && <LiftingFields />}
        <DateField
          name="date"
          label={shared.date}
          hint={shared.dateHint}
          placeholder={formatDate(today(ctx))}
        />
      </Screen>
    </Form>
  );
}
