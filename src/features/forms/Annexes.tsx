import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { ANNEX_KINDS, FORMS, type AnnexKind } from '@/domain/forms/form';
import type { Message } from '@/i18n/message';
import { listAnnexes, type FormSummary } from '@/services/forms/formLists';
import { startForm, type NewForm } from '@/services/forms/forms';
import { listProjectUnits } from '@/services/units/units';
import { Checkbox } from '@/ui/Checkbox';
import { Column } from '@/ui/layout';
import { Plate } from '@/ui/Plate';
import { Row } from '@/ui/Row';
import { useServices } from '@/ui/services';
import { useQuery } from '@/ui/useQuery';
import type { QuoteDraft } from '../quotes/QuoteDraft';
import { useUnitChoice } from '../units/useUnitChoice';
import { FormRow } from './FormRow';
import { text as shared } from './text';

const HINTS: Partial<Record<AnnexKind, string>> = {
  intervention: 'Cerfa 15497*04',
  contract: 'Cerfa 15498*02',
};

export const NEW_FORM: Record<AnnexKind, Message> = {
  intervention: { en: 'New intervention sheet', fr: 'Nouvelle fiche d’intervention' },
  contract: { en: 'New assembly contract', fr: 'Nouveau contrat d’assemblage' },
  acceptance: { en: 'New acceptance report', fr: 'Nouveau procès-verbal de réception' },
};

/** Gives the function that opens a form, starting it first if need be. */
export function useOpenForm(): (start: NewForm, id?: string | null) => Promise<void> {
  const ctx = useServices();
  return async (start, id) => router.push(`/forms/${id ?? (await startForm(ctx, start))}`);
}

interface QuoteProps {
  quoteId: string;
  projectId: string;
  draft: QuoteDraft;
}

/** The checkboxes that append each form to a quote's PDF, and the way to fill those forms in. */
export const QuoteAnnexes = observer(function QuoteAnnexes({
  quoteId,
  projectId,
  draft,
}: QuoteProps): ReactElement {
  const open = useOpenForm();
  const { annexes } = draft.content;
  const forms = useQuery(listAnnexes, projectId, quoteId, annexes).data ?? [];
  return (
    <Plate title={shared.annexes} flush>
      <Column pad="m" gap="none">
        {ANNEX_KINDS.map((kind) => (
          <Checkbox
            key={kind}
            label={FORMS[kind].name}
            hint={HINTS[kind]}
            checked={annexes.includes(kind)}
            onChange={(on) =>
              draft.update({
                annexes: ANNEX_KINDS.filter((each) =>
                  each === kind ? on : annexes.includes(each),
                ),
              })
            }
          />
        ))}
      </Column>
      {annexes.flatMap((kind) =>
        forms
          .filter((form) => form.kind === kind)
          .map((form, rank) => (
            <FormRow
              key={kind + rank}
              form={form}
              onPress={() =>
                draft
                  .flush()
                  .then(() => open({ kind, projectId, quoteId, unitId: form.unitId }, form.id))
              }
            />
          )),
      )}
    </Plate>
  );
});

export function ProjectAnnexes({
  projectId,
  forms,
}: {
  projectId: string;
  forms: FormSummary[];
}): ReactElement {
  const ctx = useServices();
  const open = useOpenForm();
  const [askUnit, unitSheet] = useUnitChoice();

  async function start(kind: AnnexKind): Promise<void> {
    await askUnit({
      units: kind === 'acceptance' ? [] : await listProjectUnits(ctx, projectId),
      onPick: (unitId) => open({ kind, projectId, unitId }),
    });
  }

  return (
    <Plate title={shared.annexes} flush>
      {forms.map((form) => (
        <FormRow key={form.id} form={form} />
      ))}
      {ANNEX_KINDS.map((kind) => (
        <Row
          key={kind}
          icon={Plus}
          title={NEW_FORM[kind]}
          subtitle={HINTS[kind]}
          onPress={() => start(kind)}
        />
      ))}
      {unitSheet}
    </Plate>
  );
}
