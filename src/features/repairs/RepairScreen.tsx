import { router } from 'expo-router';
import HardHat from 'lucide-react-native/icons/hard-hat';
import { useState, type ReactElement } from 'react';
import { FORMS } from '@/domain/forms/form';
import { dotted, type Label } from '@/i18n/message';
import { money } from '@/i18n/money';
import { moveProject } from '@/services/projects/projectMoves';
import { getRepair, type Repair } from '@/services/repairs/repairs';
import { Button } from '@/ui/Button';
import { toneGlyphs } from '@/ui/Icon';
import { Loaded } from '@/ui/Loaded';
import { goBack } from '@/ui/navigation';
import { Plate } from '@/ui/Plate';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { useServices } from '@/ui/services';
import { Sheet } from '@/ui/Sheet';
import type { Action } from '@/ui/usePress';
import { useQuery } from '@/ui/useQuery';
import { StatusBadge } from '../documents/status';
import { useOpenForm } from '../forms/Annexes';
import { text as quoteText } from '../quotes/text';
import { EntrySearch } from '../troubleshooting/TroubleshootingScreen';
import { UnitRow, unitText } from '../units/UnitRow';
import { RepairQuoteSheet, repairQuoteTitle } from './RepairQuoteSheet';

const text = {
  diagnose: { en: 'Troubleshoot', fr: 'Diagnostic' },
  diagnoseHint: { en: 'By error code or symptom', fr: 'Par code erreur ou symptôme' },
  quoteHint: { en: 'From a kit, signed on the spot', fr: 'Depuis un kit, signé sur place' },
  sheetHint: { en: 'If fluid was handled', fr: 'Si du fluide a été manipulé' },
  invoice: { en: 'Invoice and payment', fr: 'Facture et paiement' },
  invoiceHint: { en: 'Issued when the quote is signed', fr: 'Émise à la signature du devis' },
  close: { en: 'Close the call', fr: 'Clôturer le dépannage' },
};

interface Step {
  title: Label;
  subtitle: Label;
  done: boolean;
  badge?: ReactElement;
  onPress?: Action;
}

function Steps({
  project,
  customer,
  unit,
  diagnosis,
  quote,
  invoice,
  sheets,
}: Repair): ReactElement {
  const ctx = useServices();
  const openForm = useOpenForm();
  const [open, setOpen] = useState<'search' | 'quote' | null>(null);
  const close = (): void => setOpen(null);
  const projectId = project.id;
  const sheet = sheets.at(-1);

  const quoting: Step = {
    title: repairQuoteTitle,
    subtitle: quote ? dotted(quote.number, money(quote.totalTtc)) : text.quoteHint,
    done: quote?.status === 'signed',
    badge: quote ? <StatusBadge status={quote.status} /> : undefined,
    onPress: () => (quote ? router.push(`/quotes/${quote.id}`) : setOpen('quote')),
  };
  const paying: Step = {
    title: text.invoice,
    subtitle: invoice ? dotted(invoice.number, money(invoice.totalTtc)) : text.invoiceHint,
    done: invoice?.status === 'paid',
    badge: invoice ? <StatusBadge status={invoice.status} /> : undefined,
    onPress: invoice ? () => router.push(`/invoices/${invoice.id}`) : undefined,
  };
  const steps: Step[] = [
    {
      title: text.diagnose,
      subtitle: diagnosis ?? text.diagnoseHint,
      done: diagnosis !== null,
      onPress: () => setOpen('search'),
    },
    quoting,
    {
      title: FORMS.intervention.name,
      subtitle: sheet?.number ?? text.sheetHint,
      done: Boolean(sheet?.number),
      onPress: () =>
        openForm({ kind: 'intervention', projectId, unitId: unit?.id ?? null }, sheet?.id),
    },
    paying,
  ];
  const next = !quoting.done ? quoting : invoice && !paying.done ? paying : null;
  const finish = (): Promise<void> => moveProject(ctx, projectId, 'closed').then(() => goBack());

  return (
    <Screen
      title={unitText.repair}
      subtitle={customer.name}
      actions={[
        {
          label: quoteText.openProject,
          icon: HardHat,
          onPress: () => router.push(`/projects/${projectId}`),
        },
      ]}
      footer={
        project.status !== 'closed' && (
          <Button
            variant="primary"
            label={next?.title ?? text.close}
            onPress={next?.onPress ?? finish}
          />
        )
      }
    >
      {unit && (
        <Plate flush>
          <UnitRow unit={unit} />
        </Plate>
      )}
      <Plate flush>
        {steps.map(({ done, ...step }, rank) => (
          <Row key={rank} icon={toneGlyphs[done ? 'good' : 'neutral']} {...step} />
        ))}
      </Plate>
      {next && project.status !== 'closed' && (
        <Button variant="quiet" label={text.close} onPress={finish} />
      )}
      {open === 'quote' && <RepairQuoteSheet projectId={projectId} onClose={close} />}
      {open === 'search' && (
        <Sheet title={text.diagnose} scroll={false} onClose={close}>
          <EntrySearch
            equipment={unit?.equipment}
            selected={null}
            onPick={(id) => [
              close(),
              router.push({ pathname: '/fault', params: { id, projectId } }),
            ]}
          />
        </Sheet>
      )}
    </Screen>
  );
}

export function RepairScreen({ id }: { id: string }): ReactElement {
  return <Loaded query={useQuery(getRepair, id)}>{(repair) => <Steps {...repair} />}</Loaded>;
}
