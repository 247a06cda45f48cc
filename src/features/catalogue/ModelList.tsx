import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import type { PricedModel } from '@/domain/catalogueModel';
import { searchModels } from '@/domain/modelSearch';
import { EmptyState } from '@/ui/EmptyState';
import { List } from '@/ui/List';
import { SearchBar } from '@/ui/SearchBar';
import { TabStrip } from '@/ui/TabStrip';
import { ModelRow } from './ModelRow';

const text = {
  search: { en: 'Reference, brand or range', fr: 'Référence, marque ou gamme' },
  all: { en: 'All ranges', fr: 'Toutes les gammes' },
  empty: { en: 'No model matches', fr: 'Aucun modèle' },
  hint: {
    en: 'Try part of the reference, or add the model yourself.',
    fr: 'Essayez une partie de la référence, ou ajoutez le modèle vous-même.',
  },
};

interface Props {
  models: readonly PricedModel[];
  onPick: (model: PricedModel) => unknown;
  selected?: string | null;
  /** Shown in place of the models until something is typed. */
  beforeSearch?: ReactElement;
}

/** Models to search, and to filter by range when they are all of one brand. */
export function ModelList({ models, onPick, selected, beforeSearch }: Props): ReactElement {
  const [search, setSearch] = useState('');
  const [chosen, setRange] = useState('');
  const oneBrand = models.every(({ brand }) => brand === models[0]?.brand);
  const ranges = oneBrand ? [...new Set(models.map(({ range }) => range))] : [];
  const range = ranges.includes(chosen) ? chosen : '';
  return (
    <>
      <SearchBar label={text.search} onChange={setSearch} />
      {ranges.length > 1 && (
        <TabStrip
          value={range}
          onChange={setRange}
          tabs={[
            { value: '', label: text.all },
            ...ranges.map((value) => ({ value, label: value })),
          ]}
        />
      )}
      {beforeSearch && search === '' ? (
        beforeSearch
      ) : (
        <List
          key={range}
          items={searchModels(models, search).filter(
            (model) => range === '' || model.range === range,
          )}
          keyOf={({ id }) => id}
          extraData={selected}
          empty={<EmptyState icon={SearchX} title={text.empty} hint={text.hint} />}
          renderItem={(model) => (
            <ModelRow
              model={model}
              role={oneBrand ? undefined : `${model.brand} · ${model.range}`}
              selected={model.id === selected}
              onPress={() => onPick(model)}
            />
          )}
        />
      )}
    </>
  );
}
