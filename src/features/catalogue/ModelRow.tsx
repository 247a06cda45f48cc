import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import type { PricedModel } from '@/domain/catalogueModel';
import { describePower, TYPE_NAMES } from '@/domain/modelLine';
import { dotted, type Label } from '@/i18n/message';
import { money } from '@/i18n/money';
import { Badge } from '@/ui/Badge';
import type { IconAction } from '@/ui/Button';
import { Row } from '@/ui/Row';
import type { Action } from '@/ui/usePress';

const text = {
  check: { en: 'To be checked', fr: 'À vérifier' },
  own: { en: 'Mine', fr: 'Mon modèle' },
  withdrawn: { en: 'Withdrawn', fr: 'Retiré' },
};

export function ProBadge(): ReactElement {
  return <Badge label="Pro" tone="info" icon={Lock} />;
}

export function ModelBadge({ model }: { model: PricedModel }): ReactElement | null {
  if (model.withdrawn) return <Badge label={text.withdrawn} tone="warn" />;
  if (model.proOnly) return <ProBadge />;
  if (model.own) return <Badge label={text.own} />;
  return model.tier === 'C' ? <Badge label={text.check} tone="warn" /> : null;
}

interface Props {
  model: PricedModel;
  /** Says what the unit is, in place of its range and type. */
  role?: Label;
  selected?: boolean;
  onPress?: Action;
  action?: IconAction;
}

export function ModelRow({ model, role, ...row }: Props): ReactElement {
  const about = dotted(role ?? dotted(model.range, TYPE_NAMES[model.type]));
  const power = describePower(model);
  return (
    <Row
      {...row}
      title={model.reference}
      subtitle={{ en: `${about.en}\n${power.en}`, fr: `${about.fr}\n${power.fr}` }}
      value={money(model.price.sellHt, model.price.indicative)}
      badge={<ModelBadge model={model} />}
    />
  );
}
