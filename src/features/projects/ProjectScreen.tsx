import { router, useLocalSearchParams } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState, type ReactElement } from 'react';
import { projectSchema, type Project } from '@/domain/project';
import { ProjectDocumentsTab } from '@/features/documents/ProjectDocumentsTab';
import { EquipmentTab } from '@/features/equipment/EquipmentTab';
import { RoomsTab } from '@/features/heatLoss/RoomsTab';
import { common } from '@/i18n/common';
import { formatForField } from '@/i18n/format';
import { getProjectFile, type ProjectFile } from '@/services/projects/projectFile';
import {
  deleteProject,
  moveProject,
  requireProjectDeletable,
} from '@/services/projects/projectMoves';
import { updateProject } from '@/services/projects/projects';
import { AddressFields } from '@/ui/form/AddressFields';
import { Form } from '@/ui/form/Form';
import { SubmitButton } from '@/ui/form/SubmitButton';
import { useLanguage } from '@/ui/language';
import { Loaded } from '@/ui/Loaded';
import { useOverlays } from '@/ui/overlays';
import { Screen } from '@/ui/Screen';
import { useServices } from '@/ui/services';
import { Sheet } from '@/ui/Sheet';
import { TabStrip } from '@/ui/TabStrip';
import { useActionMenu } from '@/ui/useActionMenu';
import { useLeaveDeleted } from '@/ui/useLeaveDeleted';
import { useQuery } from '@/ui/useQuery';
import { DuctsTab } from '../ducts/DuctsTab';
import { text as ductText } from '../ducts/text';
import { MediaTab } from '../media/MediaTab';
import { mediaText } from '../media/text';
import { HistoryTab, historyTitle } from './HistoryTab';
import { OverviewTab, stepText } from './OverviewTab';
import { ProjectFields } from './ProjectFields';

const TABS = [
  { value: 'overview', label: { en: 'Overview', fr: 'Résumé' }, Tab: null },
  { value: 'rooms', label: { en: 'Rooms & heat loss', fr: 'Pièces' }, Tab: RoomsTab },
  { value: 'equipment', label: { en: 'Equipment', fr: 'Matériel' }, Tab: EquipmentTab },
  { value: 'ducts', label: ductText.tab, Tab: DuctsTab },
  { value: 'media', label: mediaText.title, Tab: MediaTab },
  { value: 'documents', label: { en: 'Documents', fr: 'Documents' }, Tab: ProjectDocumentsTab },
  { value: 'history', label: historyTitle, Tab: HistoryTab },
] as const;

const text = {
  edit: { en: 'Edit the project', fr: 'Modifier le chantier' },
  deleteTitle: { en: 'Delete this project?', fr: 'Supprimer ce chantier ?' },
  deleteBody: {
    en: 'Its rooms, equipment, ducts, photos and unsigned quotes go with it.',
    fr: 'Ses pièces, son matériel, ses gaines, ses photos et ses devis non signés seront supprimés.',
  },
};

function EditSheet({ project, onClose }: { project: Project; onClose: () => void }): ReactElement {
  const ctx = useServices();
  const { id, title, siteAddress, outdoorTempC } = project;
  return (
    <Form
      schema={projectSchema}
      draftKey={`project:${id}`}
      initialValues={{
        title,
        siteAddress,
        outdoorTempC: formatForField(outdoorTempC, useLanguage()),
      }}
      onSubmit={(details) => updateProject(ctx, id, details).then(onClose)}
    >
      <Sheet title={text.edit} onClose={onClose} footer={<SubmitButton />}>
        <ProjectFields />
        <AddressFields name="siteAddress" />
      </Sheet>
    </Form>
  );
}

function SiteFile(file: ProjectFile): ReactElement {
  const { project, customer } = file;
  const ctx = useServices();
  const { confirmDelete } = useOverlays();
  const leave = useLeaveDeleted();
  const [editing, setEditing] = useState(false);
  const { tab } = useLocalSearchParams<{ tab?: string }>();
  const { value, Tab } = TABS.find((each) => each.value === tab) ?? TABS[0];
  const { id, status } = project;

  async function remove(): Promise<void> {
    await requireProjectDeletable(ctx, id);
    if (!(await confirmDelete(text.deleteTitle, text.deleteBody))) return;
    await deleteProject(ctx, id);
    leave();
  }

  const closing = status === 'closed' ? 'reopened' : 'closed';
  const { action, menu } = useActionMenu([
    { label: text.edit, icon: Pencil, onPress: () => setEditing(true) },
    status === 'won' && {
      label: stepText.installed,
      icon: Wrench,
      onPress: () => moveProject(ctx, id, 'installed'),
    },
    { label: stepText[closing], icon: Archive, onPress: () => moveProject(ctx, id, closing) },
    { label: common.delete, icon: Trash, danger: true, onPress: remove },
  ]);
  return (
    <Screen title={customer.name} subtitle={project.title} scroll={false} actions={[action]}>
      <TabStrip tabs={TABS} value={value} onChange={(next) => router.setParams({ tab: next })} />
      {Tab ? <Tab projectId={id} /> : <OverviewTab {...file} onEdit={() => setEditing(true)} />}
      {menu}
      {editing && <EditSheet project={project} onClose={() => setEditing(false)} />}
    </Screen>
  );
}

export function ProjectScreen({ id }: { id: string }): ReactElement {
  return <Loaded query={useQuery(getProjectFile, id)}>{(file) => <SiteFile {...file} />}</Loaded>;
}
