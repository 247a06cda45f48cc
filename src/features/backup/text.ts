import { plural, type Message } from '@/i18n/message';

export const text = {
  title: { en: 'Backup', fr: 'Sauvegarde' },
  why: {
    en: 'Your records exist only on this device. A backup is one file with all of them, photos included, but not your licence. Keep it somewhere else, and safe: it is not encrypted.',
    fr: 'Vos données n’existent que sur cet appareil. Une sauvegarde les réunit en un fichier, photos comprises, mais sans votre licence. Rangez-le ailleurs, en lieu sûr : il n’est pas chiffré.',
  },
  last: { en: 'Last backup', fr: 'Dernière sauvegarde' },
  never: { en: 'Never', fr: 'Jamais' },
  since: (count: number): Message =>
    plural(
      count,
      {
        en: '1 document issued since the last backup',
        fr: '1 document émis depuis la dernière sauvegarde',
      },
      {
        en: `${count} documents issued since the last backup`,
        fr: `${count} documents émis depuis la dernière sauvegarde`,
      },
    ),
  backUp: { en: 'Back up now', fr: 'Sauvegarder maintenant' },
  writing: { en: 'Writing the backup', fr: 'Écriture de la sauvegarde' },
  unreadable: (count: number): Message => ({
    en: `Pictures that can no longer be read on this device: ${count}. The backup holds everything else.`,
    fr: `Images devenues illisibles sur cet appareil : ${count}. La sauvegarde contient tout le reste.`,
  }),
  keptTitle: { en: 'Did you save the file?', fr: 'Avez-vous enregistré le fichier ?' },
  keptBody: {
    en: 'Sharing seems to have been cancelled. A backup counts only once it has left this device.',
    fr: 'Le partage semble avoir été annulé. Une sauvegarde ne compte qu’une fois sortie de cet appareil.',
  },
  kept: { en: 'Yes, it is saved', fr: 'Oui, il est enregistré' },
  restore: { en: 'Restore a backup', fr: 'Restaurer une sauvegarde' },
  checking: { en: 'Checking the backup', fr: 'Vérification de la sauvegarde' },
  wait: { en: 'Keep the app open.', fr: 'Laissez l’application ouverte.' },
  made: (at: string): Message => ({ en: `Backup of ${at}`, fr: `Sauvegarde du ${at}` }),
  replaces: {
    en: 'It replaces everything on this device. You can undo that until you issue a document or record a payment.',
    fr: 'Elle remplace tout ce que contient cet appareil. Vous pourrez revenir en arrière tant que vous n’aurez ni émis de document ni saisi de paiement.',
  },
  present: { en: 'Here now', fr: 'Ici' },
  incoming: { en: 'Backup', fr: 'Sauvegarde' },
  company: { en: 'Company', fr: 'Entreprise' },
  customers: { en: 'Customers', fr: 'Clients' },
  projects: { en: 'Projects', fr: 'Chantiers' },
  quotes: { en: 'Quotes', fr: 'Devis' },
  invoices: { en: 'Invoices', fr: 'Factures' },
  payments: { en: 'Payments', fr: 'Paiements' },
  forms: { en: 'Forms', fr: 'Fiches et PV' },
  media: { en: 'Pictures', fr: 'Photos' },
  later: (last: string | null): Message => ({
    en: last ? `Were invoices issued after ${last}?` : 'Were invoices issued after this backup?',
    fr: last
      ? `Avez-vous émis des factures après la ${last} ?`
      : 'Avez-vous émis des factures après cette sauvegarde ?',
  }),
  no: { en: 'No', fr: 'Non' },
  yes: { en: 'Yes', fr: 'Oui' },
  answer: { en: 'Answer this first.', fr: 'Répondez d’abord à cette question.' },
  lastIssued: { en: 'Number of the last one', fr: 'Numéro de la dernière' },
  lastHint: {
    en: 'Numbering goes on from there, and the jump is recorded.',
    fr: 'La numérotation reprend après, et le saut est consigné.',
  },
  notLater: {
    en: 'This one is not after the backup’s last invoice.',
    fr: 'Ce numéro ne suit pas la dernière facture de la sauvegarde.',
  },
  replace: { en: 'Replace my data', fr: 'Remplacer mes données' },
  restored: { en: 'Backup restored', fr: 'Sauvegarde restaurée' },
  undo: { en: 'Undo the restore', fr: 'Annuler la restauration' },
  undoBody: {
    en: 'The data from before the restore comes back. What you changed since is lost.',
    fr: 'Les données d’avant la restauration reviennent. Vos modifications depuis seront perdues.',
  },
  undone: { en: 'Restore undone', fr: 'Restauration annulée' },
  jumps: { en: 'Invoices issued on another device', fr: 'Factures émises sur un autre appareil' },
};
