import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { listKits } from '@/services/library/kits';
import { quoteRepair } from '@/services/repairs/repairs';
import { Checkbox } from '@/ui/Checkbox';
import { Plate } from '@/ui/Plate';
import { Row } from '@/ui/Row';
import { useServices } from '@/ui/services';
import { Sheet } from '@/ui/Sheet';
import { useQueryOnce } from '@/ui/useQuery';
import { oldDwellingText } from '../quotes/VatSheet';

export const repairQuoteTitle = { en: 'Repair quote', fr: 'Devis de dépannage' };

const text = {
  urgent: {
    en: 'Urgent repair, called for by the customer',
    fr: 'Dépannage urgent, demandé par le client',
  },
  urgentHint: {
    en: 'No right to withdraw, and it can be paid today.',
    fr: 'Sans délai de rétractation, payable dès aujourd’hui.',
  },
  kits: { en: 'Start from a kit', fr: 'Partir d’un kit' },
  blank: { en: 'Blank quote', fr: 'Devis vierge' },
};

export function RepairQuoteSheet({
  projectId,
  onClose,
}: {
  projectId: string;
  onClose: () => void;
}): ReactElement | null {
  const ctx = useServices();
  const [urgent, setUrgent] = useState(false);
  const [oldDwelling, setOldDwelling] = useState(false);
  const kits = useQueryOnce(listKits).data;
  if (!kits) return null;

  async function start(kitId: string | null): Promise<void> {
    const id = await quoteRepair(ctx, projectId, { kitId, urgent, oldDwelling });
    onClose();
    router.push(`/quotes/${id}`);
  }

  return (
    <Sheet title={repairQuoteTitle} onClose={onClose}>
      <Checkbox label={text.urgent} hint={text.urgentHint} checked={urgent} onChange={setUrgent} />
      <Checkbox label={oldDwellingText} checked={oldDwelling} onChange={setOldDwelling} />
      <Plate title={text.kits} flush>
        {kits
          .filter(({ forTypes }) => forTypes.length === 0)
          .map(({ id, name }) => (
            <Row key={id} title={name} onPress={() => start(id)} />
          ))}
        <Row title={text.blank} onPress={() => start(null)} />
      </Plate>
    </Sheet>
  );
}
