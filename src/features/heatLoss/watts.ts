import { formatNumber } from '@/i18n/format';
import { inEachLanguage, type Message } from '@/i18n/message';

export function watts(powerW: number): Message {
  return inEachLanguage((language) => formatNumber(powerW, language, 0, 'W'));
}
