import { openURL } from 'expo-linking';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import {
  licenceAllows,
  limitText,
  ownsLifetime,
  proNeedsLifetime,
  type LicenceLimit,
  type LicenceStatus,
} from '@/domain/licence';
import type { Product } from '@/domain/purchases';
import { common } from '@/i18n/common';
import type { Message } from '@/i18n/message';
import type { Context } from '@/services/context';
import { getLicenceStatus } from '@/services/licence/licence';
import { buy, getOffers, restorePurchases, syncPurchases } from '@/services/licence/store';
import type { StoreOffers } from '@/services/ports';
import { Badge } from '@/ui/Badge';
import { Button } from '@/ui/Button';
import { describeFailure } from '@/ui/failure';
import { Loaded } from '@/ui/Loaded';
import { goBack } from '@/ui/navigation';
import { Notice } from '@/ui/Notice';
import { useOverlays } from '@/ui/overlays';
import { Plate } from '@/ui/Plate';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { useServices } from '@/ui/services';
import { Text } from '@/ui/Text';
import { useQuery, useQueryOnce } from '@/ui/useQuery';
import { privacyTitle } from '../settings/PrivacyScreen';
import { describeLicence, licenceTitle, text } from './text';

const TERMS_URL = Platform.select({
  ios: 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/',
  android: 'https://play.google.com/about/play-terms/',
});

/** The count is only there to ask again. */
const askOffers = (ctx: Context, _attempt: number): Promise<StoreOffers> => getOffers(ctx);

function Paywall({ status }: { status: LicenceStatus }): ReactElement {
  const ctx = useServices();
  const { ask, toast } = useOverlays();
  const { limit } = useLocalSearchParams<{ limit?: LicenceLimit }>();
  const [attempt, setAttempt] = useState(0);
  const { data: prices, error } = useQueryOnce(askOffers, attempt);
  const owned = { lifetime: ownsLifetime(status), pro: status.tier === 'pro' };
  const isLifted = (now: LicenceStatus): boolean =>
    limit !== undefined && licenceAllows(now, { need: limit, count: Infinity });

  async function announce(done: Message): Promise<void> {
    toast({ text: done });
    if (isLifted(await getLicenceStatus(ctx))) goBack();
  }

  async function purchase(product: Product): Promise<void> {
    const outcome = await buy(ctx, product);
    if (outcome === 'bought') await announce(text.bought);
    if (outcome === 'pending') void ask({ title: text.pending, body: text.pendingBody });
  }

  async function restore(): Promise<void> {
    if (await restorePurchases(ctx)) await announce(text.restored);
    else void ask({ title: text.restore, body: text.nothing });
  }

  const badge = (product: Product): ReactElement | false =>
    owned[product] && <Badge tone="good" label={text.owned} />;
  return (
    <Screen title={licenceTitle} subtitle={describeLicence(status)}>
      {limit && limit in limitText && !isLifted(status) && (
        <Notice tone="warn" title={limitText[limit]} />
      )}
      {ctx.billing.simulated && <Notice text={text.simulated} />}
      <Plate title={text.lifetime} aside={badge('lifetime')}>
        <Text>{text.lifetimeGives}</Text>
        {!owned.lifetime && (
          <Button
            label={text.buy(prices?.lifetime)}
            variant="primary"
            disabled={!prices?.lifetime}
            onPress={() => purchase('lifetime')}
          />
        )}
      </Plate>
      <Plate title={text.pro} aside={badge('pro')}>
        <Text>{text.proGives}</Text>
        {owned.pro ? (
          <Button
            label={ctx.billing.simulated ? text.end : text.manage}
            onPress={() => ctx.billing.manage().then(() => syncPurchases(ctx))}
          />
        ) : (
          <Button
            label={text.subscribe(prices?.pro)}
            variant="primary"
            disabled={!owned.lifetime || !prices?.pro}
            onPress={() => purchase('pro')}
          />
        )}
        {!owned.lifetime && <Text variant="strong">{proNeedsLifetime}</Text>}
        <Text variant="small" colour="muted">
          {text.renewal}
        </Text>
      </Plate>
      {(error !== undefined || (prices && !(prices.lifetime && prices.pro))) && (
        <Notice tone="warn" text={error === undefined ? text.notOnSale : describeFailure(error)}>
          <Button label={common.retry} onPress={() => setAttempt(attempt + 1)} />
        </Notice>
      )}
      <Plate flush>
        <Row title={text.restore} onPress={restore} />
        <Row title={privacyTitle} onPress={() => router.push('/privacy')} />
        {TERMS_URL && <Row title={text.terms} onPress={() => openURL(TERMS_URL)} />}
      </Plate>
      <Text variant="small" colour="muted">
        {text.always}
      </Text>
    </Screen>
  );
}

export function LicenceScreen(): ReactElement {
  return (
    <Loaded query={useQuery(getLicenceStatus)}>{(status) => <Paywall status={status} />}</Loaded>
  );
}
