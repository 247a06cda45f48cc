import { measured } from '@/domain/sizingText';
import type { Message } from '@/i18n/message';

export function watts(powerW: number): Message {
  return measured(powerW, 'W');
}
