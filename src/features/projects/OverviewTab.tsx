import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { addressOnOneLine } from '@/domain/address';
import { EXAMPLE_ID } from '@/domain/example';
import type { ProjectStatus } from '@/domain/project';
import { measured } from '@/domain/sizingText';
import { watts } from '@/features/heatLoss/watts';
import { money } from '@/i18n/money';
import { removeExample } from '@/services/projects/example';
import {
  getProjectTotals,
  type ProjectFile,
  type ProjectTotals,
} from '@/services/projects/projectFile';
import { moveProject } from '@/services/projects/projectMoves';
import { Body } from '@/ui/Body';
import { Button } from '@/ui/Button';
import { Cells } from '@/ui/Cells';
import { Notice } from '@/ui/Notice';
import { Plate } from '@/ui/Plate';
import { Row } from '@/ui/Row';
import { useServices } from '@/ui/services';
import { useLeaveDeleted } from '@/ui/useLeaveDeleted';
import { useQuery } from '@/ui/useQuery';
import { continueRepair } from '../repairs/BackToRepair';
import { projectText } from './ProjectFields';
import { ProjectBadge } from './ProjectRow';

export const stepText = {
  repair: continueRepair,
  rooms: { en: 'Enter the rooms', fr: 'Saisir les pièces' },
  equipment: { en: 'Choose equipment', fr: 'Choisir le matériel' },
  documents: { en: 'See the documents', fr: 'Voir les documents' },
  installed: { en: 'Mark installed', fr: 'Marquer comme installé' },
  closed: { en: 'Close the project', fr: 'Clôturer le chantier' },
  reopened: { en: 'Reopen the project', fr: 'Rouvrir le chantier' },
};

const text = {
  example: {
    en: 'This is an example to look around in. It uses no number, and cannot be signed.',
    fr: 'Ceci est un exemple à explorer. Il ne consomme aucun numéro, et ne peut pas être signé.',
  },
  removeExample: { en: 'Remove the example', fr: 'Retirer l’exemple' },
  project: { en: 'Project', fr: 'Chantier' },
  noAddress: { en: 'Add the address', fr: 'Ajouter l’adresse' },
  loss: { en: 'Heat loss', fr: 'Déperditions' },
  outdoors: { en: 'Outdoors', fr: 'Température de base' },
  amounts: { en: 'Totals with tax', fr: 'Montants TTC' },
  pending: { en: 'Awaiting signature', fr: 'Devis en cours' },
  signed: { en: 'Signed', fr: 'Signé' },
  invoiced: { en: 'Invoiced', fr: 'Facturé' },
  due: { en: 'Left to collect', fr: 'Reste à encaisser' },
};

function nextStep(
  status: ProjectStatus,
  { quoteCount, lossW, due, signed, invoiced }: ProjectTotals,
): keyof typeof stepText {
  if (status === 'closed') return 'reopened';
  if (status === 'won') return 'installed';
  if (signed > 0 && due === 0 && invoiced >= signed) return 'closed';
  if (quoteCount > 0) return 'documents';
  return lossW > 0 ? 'equipment' : 'rooms';
}

export function OverviewTab({
  project,
  customer,
  isRepair,
  onEdit,
}: ProjectFile & { onEdit: () => void }): ReactElement | null {
  const ctx = useServices();
  const leave = useLeaveDeleted();
  const totals = useQuery(getProjectTotals, project.id).data;
  if (!totals) return null;
  const step =
    isRepair && project.status !== 'closed' ? 'repair' : nextStep(project.status, totals);
  const take = (): unknown =>
    step === 'installed' || step === 'closed' || step === 'reopened'
      ? moveProject(ctx, project.id, step)
      : step === 'repair'
        ? router.push(`/repairs/${project.id}`)
        : router.setParams({ tab: step });
  return (
    <Body footer={<Button label={stepText[step]} variant="primary" onPress={take} />}>
      {project.id === EXAMPLE_ID && (
        <Notice tone="warn" text={text.example}>
          <Button label={text.removeExample} onPress={() => removeExample(ctx).then(leave)} />
        </Notice>
      )}
      <Plate title={text.project} aside={<ProjectBadge status={project.status} />} flush>
        <Row
          icon={User}
          title={customer.name}
          subtitle={customer.phone}
          onPress={() => router.push(`/customers/${customer.id}`)}
        />
        <Row
          icon={MapPin}
          title={projectText.site}
          subtitle={addressOnOneLine(project.siteAddress) || text.noAddress}
          onPress={onEdit}
        />
        <Cells
          variant="title"
          cells={[
            {
              label: text.loss,
              value: watts(totals.lossW),
              onPress: () => router.setParams({ tab: 'rooms' }),
            },
            {
              label: text.outdoors,
              value: totals.winterC === null ? '—' : measured(totals.winterC, '°C', 1),
              onPress: onEdit,
            },
          ]}
        />
      </Plate>
      <Plate title={text.amounts} flush>
        <Cells
          variant="title"
          cells={(['pending', 'signed', 'invoiced', 'due'] as const).map((name) => ({
            label: text[name],
            value: money(totals[name]),
            testID: `project-${name}`,
          }))}
        />
      </Plate>
    </Body>
  );
}
