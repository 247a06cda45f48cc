import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { FIGURES } from '@/domain/catalogueFormat';
import type { PricedModel } from '@/domain/catalogueModel';
import { TYPE_NAMES } from '@/domain/modelLine';
import { common } from '@/i18n/common';
import { formatNumber } from '@/i18n/format';
import { dotted, inEachLanguage, type Message } from '@/i18n/message';
import { money } from '@/i18n/money';
import { getCatalogue } from '@/services/catalogue/catalogue';
import { withdrawOwnModel } from '@/services/catalogue/ownModels';
import type { Context } from '@/services/context';
import { found } from '@/services/found';
import { Button } from '@/ui/Button';
import { Cells } from '@/ui/Cells';
import { Column } from '@/ui/layout';
import { Loaded } from '@/ui/Loaded';
import { Notice } from '@/ui/Notice';
import { useOverlays } from '@/ui/overlays';
import { Plate } from '@/ui/Plate';
import { Screen } from '@/ui/Screen';
import { useServices } from '@/ui/services';
import { Text } from '@/ui/Text';
import { useLeaveDeleted } from '@/ui/useLeaveDeleted';
import { useQuery } from '@/ui/useQuery';
import { FIGURE_TEXT, figuresFor, refrigerantText } from './figures';
import { ModelBadge } from './ModelRow';
import { ModelSheet } from './ModelSheet';
import { priceText } from './PriceFields';

export const versionText = (version: string): Message => ({
  en: `Catalogue version ${version}`,
  fr: `Catalogue du ${version.split('.').slice(0, 3).reverse().join('/')}${version.slice(10)}`,
});

const text = {
  edit: { en: 'My prices and figures', fr: 'Mes prix et caractéristiques' },
  deleteBody: {
    en: 'It leaves the catalogue. Projects and quotes that hold it keep it.',
    fr: 'Il quitte le catalogue. Les chantiers et devis qui le contiennent le gardent.',
  },
  price: { en: 'Price', fr: 'Prix' },
  unknown: { en: 'Unknown', fr: 'Non renseigné' },
  pairs: { en: 'Compatible with', fr: 'Compatible avec' },
  source: { en: 'Source', fr: 'Source' },
  unproofed: {
    en: 'Transcribed by a language model, and mostly not proofread.',
    fr: 'Transcrit par un modèle de langage, le plus souvent sans relecture.',
  },
  mine: { en: 'Your own price.', fr: 'Votre propre prix.' },
  list: { en: 'The manufacturer’s list price.', fr: 'Prix du tarif du fabricant.' },
  observed: {
    en: 'Indicative: a web-shop price, plus your mark-up.',
    fr: 'Indicatif : un prix relevé en ligne, plus votre majoration.',
  },
  estimate: {
    en: 'Indicative: a cost estimated from the power, plus your mark-up.',
    fr: 'Indicatif : un coût estimé d’après la puissance, plus votre majoration.',
  },
};

async function getModel(
  ctx: Context,
  id: string,
): Promise<{ model: PricedModel; pairs: string[]; version: string }> {
  const { byId, models, version } = await getCatalogue(ctx);
  const model = found(byId.get(id));
  const pairs = models.filter(
    (other) => model.compatibleIndoor?.includes(other.id) || other.compatibleIndoor?.includes(id),
  );
  return { model, pairs: pairs.map(({ reference }) => reference), version };
}

function Specifications({ model }: { model: PricedModel }): ReactElement {
  const shown = FIGURES.filter(
    (figure) => model[figure] !== null || figuresFor(model.type).includes(figure),
  );
  const cells = shown.map((figure) => {
    const { label, unit } = FIGURE_TEXT[figure];
    const value = model[figure];
    return {
      label,
      value:
        value === null
          ? text.unknown
          : inEachLanguage((language) => formatNumber(value, language, 2, unit)),
    };
  });
  return (
    <Plate title={TYPE_NAMES[model.type]} aside={<ModelBadge model={model} />} flush>
      <Cells
        cells={[...cells, { label: refrigerantText, value: model.refrigerant ?? text.unknown }]}
      />
    </Plate>
  );
}

export function ModelScreen({ id }: { id: string }): ReactElement {
  const [editing, setEditing] = useState(false);
  const ctx = useServices();
  const { confirmDelete } = useOverlays();
  const leave = useLeaveDeleted();
  async function remove(reference: string): Promise<void> {
    if (!(await confirmDelete(reference, text.deleteBody))) return;
    await withdrawOwnModel(ctx, id);
    leave();
  }
  return (
    <Loaded query={useQuery(getModel, id)}>
      {({ model, pairs, version }) => {
        const { sellHt, costHt, indicative } = model.price;
        const origin =
          indicative || (model.priceKind === 'list' && sellHt === model.priceHt)
            ? text[model.priceKind]
            : text.mine;
        return (
          <Screen
            title={model.reference}
            subtitle={dotted(model.brand, model.range)}
            footer={<Button label={text.edit} icon={Pencil} onPress={() => setEditing(true)} />}
          >
            <Plate title={text.price} flush>
              <Cells
                variant="title"
                cells={[
                  {
                    label: priceText.sell,
                    value: money(sellHt, indicative),
                    testID: 'model-price',
                  },
                  {
                    label: priceText.cost,
                    value:
                      costHt === null
                        ? text.unknown
                        : money(costHt, costHt === model.priceHt && model.priceKind !== 'list'),
                  },
                ]}
              />
              <Column pad="m">
                <Text variant="small" colour="muted">
                  {origin}
                </Text>
              </Column>
            </Plate>
            <Specifications model={model} />
            {model.notes !== '' && <Notice text={model.notes} />}
            {pairs.length > 0 && (
              <Plate title={text.pairs}>
                <Text variant="small">{pairs.join(', ')}</Text>
              </Plate>
            )}
            {model.own && !model.withdrawn && (
              <Button
                label={common.delete}
                icon={Trash}
                variant="danger"
                onPress={() => remove(model.reference)}
              />
            )}
            {!model.own && (
              <Plate title={text.source}>
                <Text variant="small">{model.sources.join('\n')}</Text>
                <Text variant="small" colour="muted">
                  {dotted(versionText(version), text.unproofed)}
                </Text>
              </Plate>
            )}
            {editing && <ModelSheet id={model.id} onClose={() => setEditing(false)} />}
          </Screen>
        );
      }}
    </Loaded>
  );
}
