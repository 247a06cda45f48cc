import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import type { PricedModel } from '@/domain/catalogueModel';
import type { Message } from '@/i18n/message';
import { getCatalogue } from '@/services/catalogue/catalogue';
import { found } from '@/services/found';
import { requireLicence } from '@/services/licence/licence';
import { Button } from '@/ui/Button';
import { Loaded } from '@/ui/Loaded';
import { useServices } from '@/ui/services';
import { Sheet } from '@/ui/Sheet';
import { useQuery } from '@/ui/useQuery';
import { ModelList } from './ModelList';
import { addModelText, ModelSheet, type NewModel } from './ModelSheet';

const text = {
  title: { en: 'Catalogue', fr: 'Catalogue' },
};

interface Props {
  title?: Message;
  accepts?: (model: PricedModel) => boolean;
  /** Models with a lower rank come first. */
  rank?: (model: PricedModel) => number;
  /** What a missing model starts from, should the installer add it. */
  newModel?: NewModel;
  onPick: (model: PricedModel) => unknown;
  onClose: () => void;
}

export function ModelPicker({
  title = text.title,
  accepts = () => true,
  rank = () => 0,
  newModel,
  onPick,
  onClose,
}: Props): ReactElement {
  const ctx = useServices();
  const query = useQuery(getCatalogue);
  const [adding, setAdding] = useState(false);
  async function pick(model: PricedModel): Promise<void> {
    if (model.proOnly) await requireLicence(ctx, { need: 'proBrand' });
    await onPick(model);
  }
  return (
    <Sheet
      title={title}
      scroll={false}
      onClose={onClose}
      footer={<Button label={addModelText} icon={Plus} onPress={() => setAdding(true)} />}
    >
      <Loaded query={query}>
        {({ models }) => (
          <ModelList
            models={models.filter(accepts).sort((a, b) => rank(a) - rank(b))}
            onPick={pick}
          />
        )}
      </Loaded>
      {adding && (
        <ModelSheet
          id={null}
          start={newModel}
          onClose={() => setAdding(false)}
          onSaved={async (id) => pick(found((await getCatalogue(ctx)).byId.get(id)))}
        />
      )}
    </Sheet>
  );
}
