import BookOpen from 'lucide-react-native/icons/book-open';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { getCatalogue } from '@/services/catalogue/catalogue';
import { Body } from '@/ui/Body';
import { EmptyState } from '@/ui/EmptyState';
import { Loaded } from '@/ui/Loaded';
import { Screen } from '@/ui/Screen';
import { SplitView, type Selection } from '@/ui/SplitView';
import { useQuery } from '@/ui/useQuery';
import { BrandList } from './BrandList';
import { ModelList } from './ModelList';
import { ModelScreen } from './ModelScreen';
import { addModelText, ModelSheet } from './ModelSheet';
import { UpdatePlate } from './UpdatePlate';

const text = {
  title: { en: 'Catalogue', fr: 'Catalogue' },
  allBrands: { en: 'All brands', fr: 'Toutes les marques' },
  choose: { en: 'Choose a model', fr: 'Choisissez un modèle' },
  chooseHint: {
    en: 'Its figures and price open here.',
    fr: 'Ses caractéristiques et son prix s’ouvriront ici.',
  },
};

function Browser({ selected, open }: Selection): ReactElement {
  const query = useQuery(getCatalogue);
  const [brand, setBrand] = useState<string | null>(null);
  const [adding, setAdding] = useState(false);
  const show = (id: string): void => open(id, { pathname: '/model', params: { id } });
  const add = { label: addModelText, icon: Plus, onPress: () => setAdding(true) };
  return (
    <Screen
      title={brand ?? text.title}
      back={false}
      scroll={false}
      actions={
        brand ? [add, { label: text.allBrands, icon: X, onPress: () => setBrand(null) }] : [add]
      }
    >
      <Loaded query={query}>
        {(catalogue) => (
          <ModelList
            key={brand}
            models={
              brand ? catalogue.models.filter((model) => model.brand === brand) : catalogue.models
            }
            selected={selected}
            onPick={({ id }) => show(id)}
            beforeSearch={
              brand ? undefined : (
                <Body>
                  <BrandList catalogue={catalogue} onPick={setBrand} />
                  <UpdatePlate version={catalogue.version} />
                </Body>
              )
            }
          />
        )}
      </Loaded>
      {adding && (
        <ModelSheet
          id={null}
          start={{ brand: brand ?? '' }}
          onSaved={show}
          onClose={() => setAdding(false)}
        />
      )}
    </Screen>
  );
}

export function CatalogueScreen(): ReactElement {
  return (
    <SplitView
      list={(selection) => <Browser {...selection} />}
      detail={(id) => <ModelScreen id={id} />}
      placeholder={<EmptyState icon={BookOpen} title={text.choose} hint={text.chooseHint} />}
    />
  );
}
