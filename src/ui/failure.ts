import { Refusal } from '@/domain/refusal';
import type { Message } from '@/i18n/message';

const FULL_DISK = /disk is full|SQLITE_FULL|ENOSPC|no space left|quota/i;

const text = {
  full: {
    en: 'The device is out of storage, so this was not saved. Free some space, then try again.',
    fr: 'L’appareil n’a plus d’espace libre : rien n’a été enregistré. Libérez de la place, puis réessayez.',
  },
  unexpected: (detail: string): Message => ({
    en: `That did not work. What was already saved is safe: try again. (${detail})`,
    fr: `L’opération a échoué. Ce qui était déjà enregistré est intact : réessayez. (${detail})`,
  }),
};

/** What the user reads about anything that was thrown. */
export function describeFailure(error: unknown): Message {
  if (error instanceof Refusal) return error.reason;
  const detail = error instanceof Error ? error.message : String(error);
  return FULL_DISK.test(detail) ? text.full : text.unexpected(detail);
}
