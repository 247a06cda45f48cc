import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Need } from '@/domain/coverage';
import { TYPE_NAMES } from '@/domain/modelLine';
import { measured, named } from '@/domain/sizingText';
import { dotted, type Message } from '@/i18n/message';
import { money } from '@/i18n/money';
import { createSet } from '@/services/equipment/equipmentSets';
import type { ComparedProposal } from '@/services/equipment/proposals';
import { saveNeed } from '@/services/rooms/rooms';
import { Button } from '@/ui/Button';
import { Choice } from '@/ui/Choice';
import { Column, Inline } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { Plate } from '@/ui/Plate';
import { Select } from '@/ui/Select';
import { useServices } from '@/ui/services';
import { Text } from '@/ui/Text';
import { space } from '@/ui/tokens';
import { VerdictBadge } from './Verdict';

const UNIT_TYPES = ['wall', 'console', 'cassette', 'ducted'] as const;

const text = {
  need: { en: 'Need', fr: 'Besoin' },
  heating: { en: 'Heating', fr: 'Chaud' },
  cooling: { en: 'Cooling', fr: 'Froid' },
  both: { en: 'Both', fr: 'Chaud et froid' },
  type: { en: 'Type of unit', fr: 'Type d’unité' },
  adopt: { en: 'Adopt', fr: 'Retenir' },
  beforeTax: { en: 'Equipment, before tax', fr: 'Matériel HT' },
};

function Card({
  proposal,
  projectId,
}: {
  proposal: ComparedProposal;
  projectId: string;
}): ReactElement {
  const ctx = useServices();
  const { set, green, priceHt, indicative, references, ratioPct, cover, scop, seer } = proposal;
  return (
    <View style={styles.card}>
      <Plate title={set.brand} testID="proposal">
        <Column gap="xs">
          <Text variant="label" colour="muted">
            {text.beforeTax}
          </Text>
          <Text variant="figure">{money(priceHt, indicative)}</Text>
          <Inline>
            <VerdictBadge verdict={green ? 'compatible' : 'unverified'} />
          </Inline>
          <Text variant="small">
            {dotted(
              named('Coverage', 'Couverture', measured(cover * 100, '%')),
              ratioPct !== null && named('ratio', 'taux', measured(ratioPct, '%')),
            )}
          </Text>
          <Text variant="small">
            {dotted(
              named('SCOP', 'SCOP', scop ? measured(scop, '', 2) : dotted('?')),
              named('SEER', 'SEER', seer ? measured(seer, '', 2) : dotted('?')),
            )}
          </Text>
        </Column>
        <Button
          label={text.adopt}
          variant="primary"
          onPress={async () => router.push(`/equipment/${await createSet(ctx, projectId, set)}`)}
        />
        <Text variant="small" colour="muted">
          {references.join('\n')}
        </Text>
      </Plate>
    </View>
  );
}

export type UnitType = (typeof UNIT_TYPES)[number];

interface Props {
  projectId: string;
  need: Need;
  unitType: UnitType;
  onUnitType: (type: UnitType) => void;
  proposals: ComparedProposal[];
  why: Message | null;
}

export function Proposals({
  projectId,
  need,
  unitType,
  onUnitType,
  proposals,
  why,
}: Props): ReactElement {
  const ctx = useServices();
  return (
    <>
      <Choice
        label={text.need}
        hideLabel
        value={need}
        options={(['both', 'heating', 'cooling'] as const).map((value) => ({
          value,
          label: text[value],
        }))}
        onChange={(value) => saveNeed(ctx, projectId, value)}
      />
      <Select
        label={text.type}
        hideLabel
        value={unitType}
        options={UNIT_TYPES.map((value) => ({ value, label: TYPE_NAMES[value] }))}
        onChange={onUnitType}
      />
      {why && <Notice text={why} />}
      {proposals.length > 0 && (
        <ScrollView horizontal contentContainerStyle={styles.cards}>
          {proposals.map((proposal) => (
            <Card key={proposal.set.brand} proposal={proposal} projectId={projectId} />
          ))}
        </ScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({ cards: { gap: space.s }, card: { width: 236 } });
