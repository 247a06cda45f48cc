import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import type { Catalogue } from '@/domain/catalogueModel';
import { checkSet } from '@/domain/compatibility';
import { modelIdsOf, newGroup } from '@/domain/equipmentSet';
import { BrandList } from '@/features/catalogue/BrandList';
import { getCatalogue } from '@/services/catalogue/catalogue';
import type { Context } from '@/services/context';
import { createSet, requireSetAllowed } from '@/services/equipment/equipmentSets';
import { getProposals } from '@/services/equipment/proposals';
import { listSets, type StoredSet } from '@/services/equipment/storedSets';
import { Body } from '@/ui/Body';
import { Loaded } from '@/ui/Loaded';
import { Plate } from '@/ui/Plate';
import { Row } from '@/ui/Row';
import { useServices } from '@/ui/services';
import { Text } from '@/ui/Text';
import { useQuery } from '@/ui/useQuery';
import { OutdoorPicker } from './OutdoorPicker';
import { Proposals, type UnitType } from './Proposals';
import { text } from './text';
import { VerdictBadge } from './Verdict';

type Equipment = Awaited<ReturnType<typeof getProposals>> & {
  sets: StoredSet[];
  catalogue: Catalogue;
};

async function getEquipment(
  ctx: Context,
  projectId: string,
  unitType: UnitType,
): Promise<Equipment> {
  return {
    sets: await listSets(ctx, projectId),
    catalogue: await getCatalogue(ctx),
    ...(await getProposals(ctx, projectId, unitType)),
  };
}

export function EquipmentTab({ projectId }: { projectId: string }): ReactElement {
  const ctx = useServices();
  const [unitType, setUnitType] = useState<UnitType>('wall');
  const query = useQuery(getEquipment, projectId, unitType);
  const [brand, setBrand] = useState<string | null>(null);

  async function pickBrand(name: string): Promise<void> {
    await requireSetAllowed(ctx, { brand: '', groups: [] }, { brand: name, groups: [] });
    setBrand(name);
  }

  return (
    <Loaded query={query}>
      {({ sets, catalogue, ...proposed }) => (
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
          <Proposals
            {...proposed}
            projectId={projectId}
            unitType={unitType}
            onUnitType={setUnitType}
          />
          <Text colour="muted">{sets.length > 0 ? text.another : text.start}</Text>
          <BrandList catalogue={catalogue} onPick={pickBrand} />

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
