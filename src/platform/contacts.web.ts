import type { Contacts } from '@/services/ports';

/** Desktop browsers and Node have no address book. */
export const contacts: Contacts = { pick: async () => 'unavailable' };
