import type { Cents } from '@/domain/money';
import { formatMoney } from './format';
import { inEachLanguage, type Message } from './message';

/** An amount as a label. An indicative one is marked "≈". */
export function money(amount: Cents, indicative = false): Message {
  return inEachLanguage(
    (language) => `${indicative ? '≈\u00a0' : ''}${formatMoney(amount, language)}`,
  );
}
