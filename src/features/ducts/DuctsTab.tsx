import { router } from 'expo-router';
import Waypoints from 'lucide-react-native/icons/waypoints';
import type { ReactElement } from 'react';
import { analyse } from '@/domain/ducts/analysis';
import { withPlan } from '@/domain/ducts/editing';
import { EMPTY_NETWORK } from '@/domain/ducts/network';
import { dotted } from '@/i18n/message';
import { createNetwork, listNetworks } from '@/services/ducts/networks';
import { importPlan } from '@/services/media/media';
import type { PictureSource } from '@/services/ports';
import { Badge } from '@/ui/Badge';
import { Body } from '@/ui/Body';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Inline } from '@/ui/layout';
import { Loaded } from '@/ui/Loaded';
import { Plate } from '@/ui/Plate';
import { Row } from '@/ui/Row';
import { useServices } from '@/ui/services';
import { useQuery } from '@/ui/useQuery';
import { describePressure, text as shared } from './text';

const text = {
  grid: { en: 'Start on a grid', fr: 'Tracer sur un quadrillage' },
  library: { en: 'Import a plan', fr: 'Importer un plan' },
  camera: { en: 'Photograph it', fr: 'Le photographier' },
  empty: {
    title: { en: 'No duct network yet', fr: 'Pas encore de réseau' },
    hint: {
      en: 'Choose the ducted unit first: the network takes its pressure and airflow.',
      fr: 'Choisissez d’abord le gainable : le réseau reprend sa pression et son débit.',
    },
  },
};

export function DuctsTab({ projectId }: { projectId: string }): ReactElement {
  const ctx = useServices();
  const query = useQuery(listNetworks, projectId);
  const open = (id: string): void => router.push(`/ducts/${id}`);
  const onPlan = (source: PictureSource) => async () => {
    const plan = await importPlan(ctx, projectId, source);
    if (plan) open(await createNetwork(ctx, projectId, withPlan(EMPTY_NETWORK, plan)));
  };

  return (
    <Body
      footer={
        <>
          <Inline wrap>
            <Button grow label={text.library} onPress={onPlan('library')} />
            <Button grow label={text.camera} onPress={onPlan('camera')} />
          </Inline>
          <Button
            label={text.grid}
            variant="primary"
            onPress={async () => open(await createNetwork(ctx, projectId))}
          />
        </>
      }
    >
      <Loaded query={query}>
        {(networks) =>
          networks.length === 0 ? (
            <EmptyState icon={Waypoints} {...text.empty} />
          ) : (
            <Plate flush>
              {networks.map(({ id, network, validated }) => (
                <Row
                  key={id}
                  title={dotted(shared.network, network.unit.reference)}
                  subtitle={describePressure(analyse(network).totalPa, network.unit.availablePa)}
                  badge={
                    <Badge
                      tone={validated ? 'good' : 'neutral'}
                      label={validated ? shared.validated : shared.toValidate}
                    />
                  }
                  onPress={() => open(id)}
                />
              ))}
            </Plate>
          )
        }
      </Loaded>
    </Body>
  );
}
