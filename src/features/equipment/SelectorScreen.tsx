import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import type { Catalogue } from '@/domain/catalogueModel';
import { checkSet } from '@/domain/compatibility';
import { coverageOf } from '@/domain/coverage';
import { totalLossW } from '@/domain/heatLoss';
import { describeCoverage, FLAG_NAMES, measured } from '@/domain/sizingText';
import { watts } from '@/features/heatLoss/watts';
import { common } from '@/i18n/common';
import { getCatalogue } from '@/services/catalogue/catalogue';
import { deleteSet, quoteSet, saveSet } from '@/services/equipment/equipmentSets';
import { getSet, type StoredSet } from '@/services/equipment/storedSets';
import { requireLicence } from '@/services/licence/licence';
import { getStudy } from '@/services/rooms/rooms';
import { Badge } from '@/ui/Badge';
import { Button } from '@/ui/Button';
import { Loaded } from '@/ui/Loaded';
import { goBack } from '@/ui/navigation';
import { useOverlays } from '@/ui/overlays';
import { Plate } from '@/ui/Plate';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { useServices } from '@/ui/services';
import { useQuery, useQueryOnce } from '@/ui/useQuery';
import { GroupPlate } from './GroupPlate';
import { OutdoorPicker } from './OutdoorPicker';
import { SetDraft } from './SetDraft';
import { text } from './text';
import { RatioGauge } from './Verdict';

const Selector = observer(function Selector({
  id,
  projectId,
  set,
  catalogue,
}: StoredSet & { catalogue: Catalogue }): ReactElement {
  const ctx = useServices();
  const { confirmDelete } = useOverlays();
  const [draft] = useState(() => new SetDraft(set, (changed) => saveSet(ctx, id, changed)));
  const [adding, setAdding] = useState(false);
  const study = useQuery(getStudy, projectId).data;
  const { rooms = [], winterC = null, need = 'both' } = study ?? {};
  const coverage =
    winterC === null ? [] : coverageOf(draft.set, catalogue.byId, rooms, winterC, need);
  const { brand, groups } = draft.set;
  const check = checkSet(draft.set, catalogue.byId);

  async function addOutdoor(): Promise<void> {
    await requireLicence(ctx, { need: 'outdoorUnits', count: groups.length + 1 });
    setAdding(true);
  }

  async function remove(): Promise<void> {
    if (!(await confirmDelete(text.deleteTitle, text.deleteBody))) return;
    await deleteSet(ctx, id);
    goBack();
  }

  return (
    <Screen
      title={brand}
      subtitle={rooms.length > 0 ? text.needs(watts(totalLossW(rooms))) : undefined}
      actions={[{ label: common.delete, icon: Trash, onPress: remove }]}
      footer={
        <>
          <RatioGauge {...check} />
          <Button
            label={text.addToQuote}
            variant="primary"
            disabled={check.obstacle !== null}
            onPress={async () => router.replace(`/quotes/${await quoteSet(ctx, id)}`)}
          />
        </>
      }
    >
      {study &&
        groups.map((group, rank) => (
          <GroupPlate
            key={rank}
            draft={draft}
            group={group}
            rank={rank}
            catalogue={catalogue}
            study={study}
          />
        ))}
      {coverage.length > 0 && (
        <Plate title={text.given} flush>
          {coverage.map((each) => (
            <Row
              key={each.roomId}
              testID="coverage"
              title={rooms.find(({ id: roomId }) => roomId === each.roomId)?.name ?? text.wholeHome}
              subtitle={describeCoverage(each)}
              value={Number.isFinite(each.cover) ? measured(each.cover * 100, '%') : undefined}
              badge={each.flag ? <Badge tone="warn" label={FLAG_NAMES[each.flag]} /> : undefined}
            />
          ))}
        </Plate>
      )}
      <Button label={text.addOutdoor} icon={Plus} variant="quiet" onPress={addOutdoor} />
      {adding && (
        <OutdoorPicker
          brand={brand}
          onPick={(outdoorId) => draft.putOutdoor(groups.length, outdoorId)}
          onClose={() => setAdding(false)}
        />
      )}
    </Screen>
  );
});

export function SelectorScreen({ id }: { id: string }): ReactElement {
  const catalogue = useQuery(getCatalogue);
  return (
    <Loaded query={useQueryOnce(getSet, id)}>
      {(stored) => (
        <Loaded query={catalogue}>{(models) => <Selector {...stored} catalogue={models} />}</Loaded>
      )}
    </Loaded>
  );
}
