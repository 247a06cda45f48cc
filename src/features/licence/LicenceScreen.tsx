import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { limitText, type LicenceLimit } from '@/domain/licence';
import { getLicenceStatus } from '@/services/licence/licence';
import { Loaded } from '@/ui/Loaded';
import { Notice } from '@/ui/Notice';
import { Plate } from '@/ui/Plate';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { useQuery } from '@/ui/useQuery';
import { describeLicence, licenceTitle } from './text';

const text = {
  lifetime: { en: 'One-time purchase', fr: 'Achat unique' },
  lifetimeGives: {
    en: 'Quotes, invoices and the eight base brands, for good.',
    fr: 'Devis, factures et les huit marques de base, sans limite de durée.',
  },
  pro: { en: 'Pro subscription', fr: 'Abonnement Pro' },
  proGives: {
    en: 'Several outdoor units, indoor units 4 and 5, unlimited projects and studies, and the extra brands. It needs the one-time purchase first.',
    fr: 'Plusieurs groupes extérieurs, 4e et 5e unités intérieures, chantiers et bilans illimités, marques supplémentaires. Il demande d’abord l’achat unique.',
  },
  notOnSale: {
    en: 'This version sells nothing yet. Your data always stays readable and exportable.',
    fr: 'Cette version ne propose pas encore d’achat. Vos données restent toujours lisibles et exportables.',
  },
};

export function LicenceScreen(): ReactElement {
  const { limit } = useLocalSearchParams<{ limit?: LicenceLimit }>();
  const query = useQuery(getLicenceStatus);
  return (
    <Screen title={licenceTitle}>
      {limit && <Notice tone="warn" title={limitText[limit]} />}
      <Loaded query={query}>
        {(status) => <Text variant="title">{describeLicence(status)}</Text>}
      </Loaded>
      <Plate title={text.lifetime}>
        <Text>{text.lifetimeGives}</Text>
      </Plate>
      <Plate title={text.pro}>
        <Text>{text.proGives}</Text>
      </Plate>
      <Notice text={text.notOnSale} />
    </Screen>
  );
}
