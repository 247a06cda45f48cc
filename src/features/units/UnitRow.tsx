import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { InstalledUnit, UnitDetails } from '@/domain/installedUnit';
import { describeMass } from '@/domain/mass';
import { formatDate } from '@/i18n/format';
import { dotted, type Message } from '@/i18n/message';
import { today } from '@/services/context';
import { Badge } from '@/ui/Badge';
import { Row } from '@/ui/Row';
import { useServices } from '@/ui/services';

export const unitText = {
  installed: { en: 'Installed equipment', fr: 'Équipements installés' },
  add: { en: 'Add a unit', fr: 'Ajouter un équipement' },
  repair: { en: 'Repair call', fr: 'Dépannage' },
  checksDue: { en: 'Leak checks due', fr: 'Contrôles d’étanchéité à faire' },
  dismantled: { en: 'Dismantled', fr: 'Démantelé' },
};

export function describeFilling({
  fluid,
  chargeG,
}: Pick<UnitDetails, 'fluid' | 'chargeG'>): Message {
  return dotted(fluid, chargeG !== null && describeMass(chargeG));
}

export function UnitRow({
  unit,
}: {
  unit: InstalledUnit & { customerName?: string };
}): ReactElement {
  const { id, equipment, nextCheckOn, dismantledOn, customerName = null } = unit;
  const late = today(useServices()) > (nextCheckOn ?? '');
  return (
    <Row
      title={equipment}
      subtitle={dotted(customerName, describeFilling(unit))}
      badge={
        dismantledOn ? (
          <Badge label={unitText.dismantled} />
        ) : nextCheckOn ? (
          <Badge tone={late ? 'warn' : 'info'} label={formatDate(nextCheckOn)} />
        ) : undefined
      }
      onPress={() => router.push(`/units/${id}`)}
    />
  );
}
