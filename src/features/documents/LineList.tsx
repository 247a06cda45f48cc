import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FrozenLine } from '@/domain/frozenDocument';
import type { Cents } from '@/domain/money';
import { isPriced, type QuoteLine } from '@/domain/quoteLine';
import { lineHt } from '@/domain/totals';
import { formatDecimal, formatMoney, formatPercent } from '@/i18n/format';
import { dotted, inEachLanguage } from '@/i18n/message';
import { money } from '@/i18n/money';
import { Column } from '@/ui/layout';
import { List } from '@/ui/List';
import { Row } from '@/ui/Row';
import { size } from '@/ui/tokens';
import type { Action } from '@/ui/usePress';

type Line = QuoteLine | FrozenLine;

export function LineRow({
  line,
  subtotal,
  onPress,
}: {
  line: Line;
  subtotal?: Cents;
  onPress?: Action;
}): ReactElement {
  if (!isPriced(line))
    return (
      <Row
        title={line.label}
        selected={line.kind === 'section'}
        value={subtotal === undefined ? undefined : money(subtotal)}
        onPress={onPress}
      />
    );
  const { qty, unit, unitHt, discountPct, vatRate } = line;
  const figures = dotted(
    inEachLanguage(
      (language) =>
        `${formatDecimal(qty, language)}\u00a0${unit} × ${formatMoney(unitHt, language)}`,
    ),
    discountPct !== '0' && inEachLanguage((language) => `−${formatPercent(discountPct, language)}`),
    vatRate !== '0' && {
      en: `VAT\u00a0${formatPercent(vatRate, 'en')}`,
      fr: `TVA\u00a0${formatPercent(vatRate, 'fr')}`,
    },
  );
  const [title = '', ...details] = line.label.split('\n');
  const subtitle = inEachLanguage((language) => [...details, figures[language]].join('\n'));
  const value = 'totalHt' in line ? money(line.totalHt) : money(lineHt(line), line.indicative);
  return <Row testID="line" title={title} subtitle={subtitle} value={value} onPress={onPress} />;
}

interface Props<Item> {
  lines: readonly Item[];
  header: ReactNode;
  footer: ReactNode;
  empty?: ReactElement;
  renderLine?: (line: Item) => ReactElement;
  extraData?: unknown;
}

/** A document on screen: what stands above its lines, the lines, and what stands below. */
export function LineList<Item extends Line>({
  lines,
  header,
  footer,
  renderLine = (line) => <LineRow line={line} />,
  ...list
}: Props<Item>): ReactElement {
  return (
    <View style={styles.column}>
      <List
        {...list}
        items={lines}
        keyOf={({ id }) => id}
        renderItem={renderLine}
        header={<Column pad="m">{header}</Column>}
        footer={<Column pad="m">{footer}</Column>}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: size.column, alignSelf: 'center' },
});
