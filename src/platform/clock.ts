import { getCalendars } from 'expo-localization';
import type { Clock } from '@/services/ports';

export const clock: Clock = {
  now: () => new Date(),
  timeZone: () => getCalendars()[0].timeZone ?? '',
};
