import type { Ports } from '@/services/ports';
import { billing } from './billing';
import { catalogueHost } from './catalogueHost';
import { clock } from './clock';
import { contacts } from './contacts';
import { databases } from './databases';
import { filePicker } from './filePicker';
import { files } from './files';
import { fonts } from './fonts';
import { hashing } from './hashing';
import { images } from './images';
import { outbox } from './outbox';
import { vault } from './vault';

/** Metro takes the `.web.ts` side of a port where there is one. The others serve web too. */
export const ports: Ports = {
  billing,
  catalogueHost,
  clock,
  contacts,
  databases,
  filePicker,
  files,
  fonts,
  hashing,
  images,
  outbox,
  vault,
};
