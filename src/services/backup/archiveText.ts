import type { Message } from '@/i18n/message';

export const MAX_ARCHIVE_GB = 64;
export const MAX_ENTRY_MB = 64;

const refused = (en: string, fr: string): Message => ({
  en: `${en} Nothing was changed.`,
  fr: `${fr} Rien n’a été modifié.`,
});

export const archiveText = {
  foreign: (name: string): Message =>
    refused(
      `“${name}” is not a backup of this app.`,
      `« ${name} » n’est pas une sauvegarde de cette application.`,
    ),
  cutOff: refused(
    'This backup is cut off: copy it again in full.',
    'Cette sauvegarde est incomplète : recopiez-la en entier.',
  ),
  altered: refused(
    'This backup was altered or damaged: use another copy.',
    'Cette sauvegarde a été modifiée ou abîmée : utilisez une autre copie.',
  ),
  outside: refused(
    'This archive holds an entry that points outside a backup.',
    'Cette archive contient une entrée qui sort du cadre d’une sauvegarde.',
  ),
  newer: refused(
    'This backup comes from a newer version: update the app first.',
    'Cette sauvegarde vient d’une version plus récente : mettez d’abord l’application à jour.',
  ),
  tooBig: refused(
    `A backup holds ${MAX_ARCHIVE_GB} GB at most, and ${MAX_ENTRY_MB} MB in any one entry.`,
    `Une sauvegarde contient ${MAX_ARCHIVE_GB} Go au plus, et ${MAX_ENTRY_MB} Mo par entrée.`,
  ),
};
