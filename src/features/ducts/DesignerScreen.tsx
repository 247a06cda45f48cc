import Fan from 'lucide-react-native/icons/fan';
import ListIcon from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import Redo from 'lucide-react-native/icons/redo-2';
import Ruler from 'lucide-react-native/icons/ruler';
import Split from 'lucide-react-native/icons/split';
import Trash from 'lucide-react-native/icons/trash';
import Undo from 'lucide-react-native/icons/undo-2';
import Waypoints from 'lucide-react-native/icons/waypoints';
import { observer } from 'mobx-react-lite';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { shareByLoads } from '@/domain/ducts/editing';
import { common } from '@/i18n/common';
import {
  deleteNetwork,
  getNetworkFile,
  saveNetwork,
  type NetworkFile,
} from '@/services/ducts/networks';
import { useLanguage } from '@/ui/language';
import { Loaded } from '@/ui/Loaded';
import { goBack } from '@/ui/navigation';
import { useOverlays } from '@/ui/overlays';
import { Screen } from '@/ui/Screen';
import { useServices } from '@/ui/services';
import { themed, useIsWide } from '@/ui/theme';
import { useActionMenu } from '@/ui/useActionMenu';
import { useDraft } from '@/ui/useDraft';
import { useQuery } from '@/ui/useQuery';
import { Designer } from './Designer';
import { DesignerFooter } from './DesignerFooter';
import { DesignerTools } from './DesignerTools';
import { NetworkList } from './NetworkList';
import { NodeSheet } from './NodeSheet';
import { PartsSheet } from './PartsSheet';
import { PlanSheet, ScaleSheet } from './PlanSheets';
import { ProblemsSheet } from './Problems';
import { SectionSheet } from './SectionSheet';
import { text as shared } from './text';
import { UnitSheet } from './UnitSheet';

const text = {
  undo: { en: 'Undo the change', fr: 'Annuler la modification' },
  redo: { en: 'Redo', fr: 'Refaire' },
  list: { en: 'Show the list', fr: 'Afficher la liste' },
  drawing: { en: 'Show the drawing', fr: 'Afficher le tracé' },
  share: { en: 'Share the airflow by room loads', fr: 'Répartir le débit selon les pièces' },
  deleteTitle: { en: 'Delete this network?', fr: 'Supprimer ce réseau ?' },
};

const Panel = observer(function Panel({
  designer,
  file,
}: {
  designer: Designer;
  file: NetworkFile;
}): ReactElement | null {
  const { panel, selected } = designer;
  const id = selected?.id ?? 0;
  switch (panel) {
    case 'section':
      return <SectionSheet key={id} designer={designer} id={id} />;
    case 'node':
      return <NodeSheet key={id} designer={designer} id={id} />;
    case 'unit':
      return <UnitSheet designer={designer} units={file.units} />;
    case 'problems':
      return <ProblemsSheet designer={designer} />;
    case 'scale':
      return <ScaleSheet designer={designer} />;
    case 'plan':
      return <PlanSheet designer={designer} projectId={file.projectId} />;
    case 'parts':
      return <PartsSheet id={file.id} onClose={designer.close} />;
    case null:
      return null;
  }
});

const Workspace = observer(function Workspace({ file }: { file: NetworkFile }): ReactElement {
  const ctx = useServices();
  const styles = useStyles();
  const wide = useIsWide();
  const { confirmDelete } = useOverlays();
  const [listing, setListing] = useState(false);
  const language = useLanguage();
  const { id } = file;
  const designer = useDraft(
    () => new Designer(file, language, (network) => saveNetwork(ctx, id, network)),
  );
  const { content } = designer;
  const validated = useMemo(
    () => file.validated && JSON.stringify(file.network) === JSON.stringify(content),
    [file, content],
  );

  async function remove(): Promise<void> {
    if (!(await confirmDelete(text.deleteTitle))) return;
    await deleteNetwork(ctx, id);
    goBack();
  }

  const { action, menu } = useActionMenu([
    !wide && {
      label: listing ? text.drawing : text.list,
      icon: listing ? Waypoints : ListIcon,
      onPress: () => setListing(!listing),
    },
    { label: shared.unit, icon: Fan, onPress: () => designer.open('unit') },
    { label: shared.plan, icon: MapIcon, onPress: () => designer.open('plan') },
    {
      label: shared.scale,
      icon: Ruler,
      onPress: () => [setListing(false), designer.choose('scale')],
    },
    {
      label: text.share,
      icon: Split,
      onPress: () => designer.change(shareByLoads(designer.content)),
    },
    { label: common.delete, icon: Trash, danger: true, onPress: remove },
  ]);

  return (
    <Screen
      title={shared.tab}
      subtitle={content.unit.reference}
      scroll={false}
      actions={[
        {
          label: text.undo,
          icon: Undo,
          disabled: designer.past.length === 0,
          onPress: designer.undo,
        },
        {
          label: text.redo,
          icon: Redo,
          disabled: designer.future.length === 0,
          onPress: designer.redo,
        },
        action,
      ]}
      footer={<DesignerFooter id={id} designer={designer} validated={validated} />}
    >
      <View style={styles.panes}>
        {(wide || !listing) && <DesignerTools designer={designer} />}
        {(wide || listing) && (
          <View style={[styles.list, wide && styles.beside]}>
            <NetworkList designer={designer} />
          </View>
        )}
      </View>
      {menu}
      <Panel designer={designer} file={file} />
    </Screen>
  );
});

export function DesignerScreen({ id }: { id: string }): ReactElement {
  return (
    <Loaded query={useQuery(getNetworkFile, id)}>{(file) => <Workspace file={file} />}</Loaded>
  );
}

const useStyles = themed((colours) => ({
  panes: { flex: 1, flexDirection: 'row' },
  list: { flex: 1, minWidth: 0 },
  beside: { borderLeftWidth: 1, borderColor: colours.outline },
}));
