import type { Language } from '@/i18n/message';
import { defineSetting } from './settings';

export interface Preferences {
  language: Language | 'device';
  theme: 'light' | 'dark' | 'device';
}

export const preferences = defineSetting<Preferences>('preferences', {
  language: 'device',
  theme: 'device',
});
