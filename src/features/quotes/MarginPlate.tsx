import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import { marginOf } from '@/domain/library';
import type { Cents } from '@/domain/money';
import type { PricedLine } from '@/domain/quoteLine';
import { formatNumber } from '@/i18n/format';
import { dotted, inEachLanguage, type Message } from '@/i18n/message';
import { money } from '@/i18n/money';
import { Plate } from '@/ui/Plate';
import { Row } from '@/ui/Row';

const text = {
  margin: { en: 'Margin', fr: 'Marge' },
  uncosted: (count: number): Message => ({
    en: `Lines left out for want of a cost: ${count}`,
    fr: `Lignes sans coût connu, non comptées : ${count}`,
  }),
};

/** Closed until it is tapped: the customer is often looking at this screen. */
export function MarginPlate({
  lines,
  discountHt,
}: {
  lines: readonly PricedLine[];
  discountHt: Cents;
}): ReactElement {
  const [shown, setShown] = useState(false);
  const margin = shown ? marginOf(lines, discountHt) : null;
  const share =
    margin &&
    margin.soldHt > 0 &&
    inEachLanguage((language) =>
      formatNumber((100 * margin.marginHt) / margin.soldHt, language, 1, '%'),
    );
  return (
    <Plate flush>
      <Row
        icon={shown ? EyeOff : Eye}
        title={text.margin}
        subtitle={
          margin ? dotted(share, margin.uncosted > 0 && text.uncosted(margin.uncosted)) : undefined
        }
        value={margin ? money(margin.marginHt) : undefined}
        onPress={() => setShown(!shown)}
      />
    </Plate>
  );
}
