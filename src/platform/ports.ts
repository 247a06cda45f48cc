import type { Ports } from '@/services/ports';
import { clock } from './clock';
import { contacts } from './contacts';
import { databases } from './databases';
import { fonts } from './fonts';
import { hashing } from './hashing';
import { images } from './images';
import { outbox } from './outbox';
import { vault } from './vault';

/** Metro takes the `.web.ts` side of a port where there is one. The others serve web too. */
export const ports: Ports = { clock, contacts, databases, fonts, hashing, images, outbox, vault };
