import { router } from 'expo-router';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { EXAMPLE_ID } from '@/domain/example';
import type { ProjectStatus } from '@/domain/project';
import { dotted, type Message } from '@/i18n/message';
import type { ProjectSummary } from '@/services/projects/projectList';
import { Badge } from '@/ui/Badge';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Row } from '@/ui/Row';
import type { Tone } from '@/ui/tokens';

export const newJobText = { en: 'New job', fr: 'Nouveau chantier' };

export const projectListText = {
  search: { en: 'Customer, town or title', fr: 'Client, ville ou intitulé' },
  choose: { en: 'Choose a project', fr: 'Choisissez un chantier' },
};

const text = {
  example: { en: 'Example', fr: 'Exemple' },
  empty: { en: 'No projects here', fr: 'Aucun chantier ici' },
  hint: {
    en: '“New job” takes the customer and the site in one form.',
    fr: '« Nouveau chantier » crée le client et son chantier en un seul formulaire.',
  },
};

const STATUSES: Record<ProjectStatus, { label: Message; tone: Tone }> = {
  survey: { label: { en: 'Survey', fr: 'Étude' }, tone: 'neutral' },
  quoted: { label: { en: 'Quoted', fr: 'Devis envoyé' }, tone: 'info' },
  won: { label: { en: 'Won', fr: 'Gagné' }, tone: 'good' },
  installed: { label: { en: 'Installed', fr: 'Installé' }, tone: 'good' },
  closed: { label: { en: 'Closed', fr: 'Clôturé' }, tone: 'neutral' },
  lost: { label: { en: 'Lost', fr: 'Perdu' }, tone: 'bad' },
};

export function ProjectBadge({ status }: { status: ProjectStatus }): ReactElement {
  return <Badge {...STATUSES[status]} />;
}

interface Props {
  project: ProjectSummary;
  /** In a customer's own file, where their name says nothing. */
  byTitle?: boolean;
  selected?: boolean;
  onPress?: () => unknown;
}

export function ProjectRow({
  project,
  byTitle,
  selected,
  onPress = () => router.push(`/projects/${project.id}`),
}: Props): ReactElement {
  const { customerName, title, siteAddress, status } = project;
  return (
    <Row
      title={byTitle ? title : customerName}
      subtitle={dotted(!byTitle && title, siteAddress.city)}
      badge={
        project.id === EXAMPLE_ID ? (
          <Badge tone="warn" label={text.example} />
        ) : (
          <ProjectBadge status={status} />
        )
      }
      selected={selected}
      onPress={onPress}
    />
  );
}

export function NoProjects(): ReactElement {
  return <EmptyState icon={HardHat} title={text.empty} hint={text.hint} />;
}

export function NewJobButton(): ReactElement {
  return (
    <Button
      label={newJobText}
      icon={Plus}
      variant="primary"
      onPress={() => router.push('/new-job')}
    />
  );
}
