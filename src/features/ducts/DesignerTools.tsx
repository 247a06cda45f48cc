import AirVent from 'lucide-react-native/icons/air-vent';
import ArrowDownFromLine from 'lucide-react-native/icons/arrow-down-from-line';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import GitFork from 'lucide-react-native/icons/git-fork';
import Pointer from 'lucide-react-native/icons/pointer';
import Spline from 'lucide-react-native/icons/spline';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Message } from '@/i18n/message';
import type { Option } from '@/ui/Choice';
import { TabStrip } from '@/ui/TabStrip';
import { Text } from '@/ui/Text';
import { themed } from '@/ui/theme';
import { space } from '@/ui/tokens';
import { ToolBar } from '@/ui/ToolBar';
import type { Designer, ToolName } from './Designer';
import { NetworkDrawing } from './NetworkDrawing';

const TOOLS: Option<ToolName>[] = [
  { value: 'select', label: { en: 'Select', fr: 'Choisir' }, icon: Pointer },
  { value: 'unit', label: { en: 'Unit', fr: 'Unité' }, icon: AirVent },
  { value: 'junction', label: { en: 'Junction', fr: 'Dérivation' }, icon: GitFork },
  { value: 'supply', label: { en: 'Supply', fr: 'Bouche' }, icon: ArrowDownFromLine },
  { value: 'return', label: { en: 'Return', fr: 'Reprise' }, icon: ArrowUpToLine },
  { value: 'link', label: { en: 'Section', fr: 'Gaine' }, icon: Spline },
];

const HINTS: Record<ToolName, Message> = {
  select: {
    en: 'Tap to edit. Drag a point to move it.',
    fr: 'Touchez pour modifier, glissez pour déplacer.',
  },
  unit: { en: 'Tap where the unit goes.', fr: 'Touchez l’emplacement de l’unité.' },
  junction: {
    en: 'Tap a free spot, or a section to cut it.',
    fr: 'Touchez le plan, ou une gaine pour la couper.',
  },
  supply: {
    en: 'Each grille joins the ringed point.',
    fr: 'Chaque bouche se relie au point entouré.',
  },
  return: {
    en: 'Each return joins the ringed point.',
    fr: 'Chaque reprise se relie au point entouré.',
  },
  link: { en: 'Drag from one point to another.', fr: 'Glissez d’un point à un autre.' },
  scale: {
    en: 'Tap both ends of a length that you know.',
    fr: 'Touchez les deux bouts d’une longueur connue.',
  },
};

const text = {
  tools: { en: 'Tools', fr: 'Outils' },
  noRoom: { en: 'No room', fr: 'Sans pièce' },
};

/** The drawing, with what the tool in hand does, and the tools. */
export const DesignerTools = observer(function DesignerTools({
  designer,
}: {
  designer: Designer;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.pane}>
      <NetworkDrawing designer={designer} />
      {designer.tool === 'supply' && designer.rooms.length > 0 && (
        <TabStrip
          tabs={[
            ...designer.rooms.map(({ id, name }) => ({ value: id, label: name })),
            { value: '', label: text.noRoom },
          ]}
          value={designer.room?.id ?? ''}
          onChange={designer.serve}
        />
      )}
      <Text variant="small" align="center" style={styles.hint}>
        {HINTS[designer.tool]}
      </Text>
      <ToolBar
        label={text.tools}
        options={TOOLS}
        value={designer.tool}
        onChange={designer.choose}
      />
    </View>
  );
});

const useStyles = themed((colours) => ({
  pane: { flex: 2, minWidth: 0 },
  hint: { padding: space.xs, backgroundColor: colours.infoWash },
}));
