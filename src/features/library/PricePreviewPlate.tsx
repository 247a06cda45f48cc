import { useState, type ReactElement } from 'react';
import type { Decimal } from '@/domain/money';
import { REJECTIONS } from '@/domain/priceList';
import { dotted, inEachLanguage, type Message } from '@/i18n/message';
import { money } from '@/i18n/money';
import { lessDiscount, type PricePreview } from '@/services/library/priceImport';
import { Button } from '@/ui/Button';
import { Plate } from '@/ui/Plate';
import { Row } from '@/ui/Row';
import { TabStrip } from '@/ui/TabStrip';
import { usePaging } from '@/ui/usePaging';

const text = {
  title: { en: 'Preview, at purchase cost', fr: 'Aperçu, en coût d’achat' },
  matched: { en: 'Matched', fr: 'Reconnus' },
  others: { en: 'New', fr: 'Nouveaux' },
  rejected: { en: 'Rejected', fr: 'Rejetés' },
  more: { en: 'Show more', fr: 'Afficher la suite' },
  row: (row: number): Message => ({ en: `Row ${row}`, fr: `Ligne ${row}` }),
};

export function PricePreviewPlate({
  preview,
  discountPct,
}: {
  preview: PricePreview;
  discountPct: Decimal;
}): ReactElement {
  const [tab, setTab] = useState<keyof PricePreview>(
    preview.matched.length > 0 ? 'matched' : 'others',
  );
  const { limit, more } = usePaging(tab);
  const tabs = (['matched', 'others', 'rejected'] as const).map((value) => ({
    value,
    label: inEachLanguage((language) => `${text[value][language]} (${preview[value].length})`),
  }));
  return (
    <Plate title={text.title} flush>
      <TabStrip tabs={tabs} value={tab} onChange={setTab} />
      {preview[tab]
        .slice(0, limit)
        .map((row) =>
          'reason' in row ? (
            <Row
              key={row.row}
              title={dotted(text.row(row.row), row.reference, row.typed)}
              subtitle={REJECTIONS[row.reason]}
            />
          ) : (
            <Row
              key={row.row}
              title={row.reference}
              subtitle={row.label}
              value={money(lessDiscount(row.priceHt, discountPct))}
            />
          ),
        )}
      {preview[tab].length > limit && (
        <Button label={text.more} variant="quiet" onPress={() => more(limit)} />
      )}
    </Plate>
  );
}
