import { Refusal } from '@/domain/refusal';
import type { Databases } from '@/services/ports';
import { openOpSqlite } from './opSqlite';

/** Long enough for the page that a reload replaces to let go. */
const LOCK_WAIT_MS = 2000;

const text = {
  otherTab: {
    en: 'The app is already open in another tab. Close that tab, then try again.',
    fr: 'L’application est déjà ouverte dans un autre onglet. Fermez-le, puis réessayez.',
  },
};

let owningTab = false;

/** The browser's file system lets one tab hold the database. The lock lasts as long as the page. */
function becomeOwningTab(): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request('hvac-quoting-database', { signal: AbortSignal.timeout(LOCK_WAIT_MS) }, () => {
        owningTab = true;
        // Without this, a browser that is short of space may erase the data.
        void navigator.storage.persist();
        resolve();
        return new Promise(() => undefined);
      })
      .catch(() => reject(new Refusal(text.otherTab)));
  });
}

export const databases: Databases = {
  async open(name) {
    if (!owningTab) await becomeOwningTab();
    return openOpSqlite(name);
  },
};
