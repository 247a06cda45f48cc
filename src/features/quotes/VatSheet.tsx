import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import type { Parties } from '@/domain/freeze';
import { JOB_KINDS, JOB_RATES, type JobKind } from '@/domain/legal/jobRates';
import { withVat } from '@/domain/quoteEditing';
import { common } from '@/i18n/common';
import { formatPercent } from '@/i18n/format';
import type { Message } from '@/i18n/message';
import { Button } from '@/ui/Button';
import { Checkbox } from '@/ui/Checkbox';
import { Choice } from '@/ui/Choice';
import { Notice } from '@/ui/Notice';
import { Sheet } from '@/ui/Sheet';
import type { QuoteDraft } from './QuoteDraft';

export const vatTitle = { en: 'VAT for this job', fr: 'TVA du chantier' };

export function describeRates(job: JobKind | null): Message {
  if (!job) return { en: 'Two questions set the rates', fr: 'Deux questions fixent les taux' };
  const { equipment, labour } = JOB_RATES[job];
  return {
    en: `Equipment ${formatPercent(equipment, 'en')}, labour ${formatPercent(labour, 'en')}`,
    fr: `Matériel ${formatPercent(equipment, 'fr')}, main-d’œuvre ${formatPercent(labour, 'fr')}`,
  };
}

export const oldDwellingText = {
  en: 'A dwelling finished over two years ago',
  fr: 'Logement achevé depuis plus de deux ans',
};

const text = {
  reverse: { en: 'Subcontracted work (reverse charge)', fr: 'Sous-traitance (autoliquidation)' },

  oldHint: {
    en: 'With no rebuilding, and no gain in floor area above 10 %.',
    fr: 'Sans remise à neuf, ni surface agrandie de plus de 10 %.',
  },
  work: { en: 'The work', fr: 'Nature des travaux' },
  install: { en: 'Air conditioning or air/air heat pump', fr: 'Climatisation ou PAC air/air' },
  repair: { en: 'Maintenance or repair', fr: 'Entretien ou réparation' },
  qualifying: { en: 'Heat pump that qualifies for 5.5 %', fr: 'PAC éligible à 5,5 %' },
  otherPump: { en: 'Another heat pump, not air/air', fr: 'Autre PAC, hors air/air' },
  criteria: {
    en: 'Check the criteria. Air/air up to 12 kW: fixed, reversible, remote digital control, permitted refrigerant, class A++ (single) or A+ (multi) in both modes. Air/water: seasonal efficiency of 126 % (low temperature) or 111 %, with a sizing note.',
    fr: 'Vérifiez les critères. Air/air jusqu’à 12 kW : fixe, réversible, pilotable à distance, fluide autorisé, classe A++ (mono) ou A+ (multi) en chaud et en froid. Air/eau : efficacité saisonnière de 126 % (basse température) ou 111 %, avec note de dimensionnement.',
  },
  applies: {
    en: 'An answer sets the rate of every line. You can still change any of them.',
    fr: 'Une réponse fixe le taux de toutes les lignes. Chacune reste modifiable.',
  },
};

export const VatSheet = observer(function VatSheet({
  draft,
  company,
  customer,
  onClose,
}: Omit<Parties, 'project'> & { draft: QuoteDraft; onClose: () => void }): ReactElement {
  const { job, vatTreatment } = draft.content;
  const answer = (answers: Parameters<typeof withVat>[1]): void =>
    draft.update(withVat(draft.content, answers, company));
  const old = job !== null && job !== 'recent';
  const reverse = vatTreatment === 'reverseCharge';
  return (
    <Sheet
      title={vatTitle}
      onClose={onClose}
      footer={<Button label={common.done} variant="primary" onPress={onClose} />}
    >
      {(customer.type === 'company' || reverse) && (
        <Checkbox
          label={text.reverse}
          checked={reverse}
          onChange={(on) => answer({ vatTreatment: on ? 'reverseCharge' : company.vatRegime })}
        />
      )}
      {vatTreatment === 'mainland' && (
        <>
          <Checkbox
            label={oldDwellingText}
            hint={text.oldHint}
            checked={old}
            onChange={(on) => answer({ job: on ? 'install' : 'recent' })}
          />
          {old && (
            <Choice
              label={text.work}
              value={job}
              options={JOB_KINDS.flatMap((value) =>
                value === 'recent' ? [] : [{ value, label: text[value] }],
              )}
              onChange={(kind) => answer({ job: kind })}
            />
          )}
          {job === 'qualifying' && <Notice tone="warn" text={text.criteria} />}
          <Notice title={describeRates(job)} text={text.applies} />
        </>
      )}
    </Sheet>
  );
});
