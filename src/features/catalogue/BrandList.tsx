import type { ReactElement } from 'react';
import type { Catalogue } from '@/domain/catalogueModel';
import { plural } from '@/i18n/message';
import { Plate } from '@/ui/Plate';
import { Row } from '@/ui/Row';
import { ProBadge } from './ModelRow';

const brandsTitle = { en: 'Brands', fr: 'Marques' };

export function BrandList({
  catalogue,
  onPick,
}: {
  catalogue: Catalogue;
  onPick: (brand: string) => unknown;
}): ReactElement {
  return (
    <Plate title={brandsTitle} flush>
      {catalogue.brands.map(({ name, proOnly }) => {
        const count = catalogue.models.filter(({ brand }) => brand === name).length;
        const subtitle = plural(
          count,
          { en: '1 model', fr: '1 modèle' },
          { en: `${count} models`, fr: `${count} modèles` },
        );
        return (
          <Row
            key={name}
            title={name}
            subtitle={subtitle}
            badge={proOnly ? <ProBadge /> : undefined}
            onPress={() => onPick(name)}
          />
        );
      })}
    </Plate>
  );
}
