import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { checkSet } from '@/domain/compatibility';
import { modelIdsOf, newGroup } from '@/domain/equipmentSet';
import { BrandList } from '@/features/catalogue/BrandList';
import { getCatalogue } from '@/services/catalogue/catalogue';
import { createSet, requireSetAllowed } from '@/services/equipment/equipmentSets';
import { listSets } from '@/services/equipment/storedSets';
import { Body } from '@/ui/Body';
import { Loaded } from '@/ui/Loaded';
import { Plate } from '@/ui/Plate';
import { Row } from '@/ui/Row';
import { useServices } from '@/ui/services';
import { Text } from '@/ui/Text';
import { useQuery } from '@/ui/useQuery';
import { OutdoorPicker } from './OutdoorPicker';
import { Proposals } from './Proposals';
import { text } from './text';
import { VerdictBadge } from './Verdict';

export function EquipmentTab({ projectId }: { projectId: string }): ReactElement {
  const ctx = useServices();
  const sets = useQuery(listSets, projectId).data ?? [];
  const query = useQuery(getCatalogue);
  const [brand, setBrand] = useState<string | null>(null);

  async function pickBrand(name: string): Promise<void> {
    await requireSetAllowed(ctx, { brand: '', groups: [] }, { brand: name, groups: [] });
    setBrand(name);
  }

  return (
    <Loaded query={query}>
      {(catalogue) => (
        <Body>
          {sets.length > 0 && (
            <Plate title={text.sets} flush>
              {sets.map(({ id, set }) => (
                <Row
                  key={id}
                  title={set.brand}
                  subtitle={modelIdsOf(set)
                    .map((modelId) => catalogue.byId.get(modelId)?.reference ?? modelId)
                    .join(' + ')}
                  badge={<VerdictBadge verdict={checkSet(set, catalogue.byId).verdict} />}
                  onPress={() => router.push(`/equipment/${id}`)}
                />
              ))}
            </Plate>
          )}
          <Proposals projectId={projectId}>
            <Text colour="muted">{sets.length > 0 ? text.another : text.start}</Text>
            <BrandList catalogue={catalogue} onPick={pickBrand} />
          </Proposals>
          {brand && (
            <OutdoorPicker
              brand={brand}
              onPick={async (outdoorId) =>
                router.push(
                  `/equipment/${await createSet(ctx, projectId, { brand, groups: [newGroup(outdoorId)] })}`,
                )
              }
              onClose={() => setBrand(null)}
            />
          )}
        </Body>
      )}
    </Loaded>
  );
}
