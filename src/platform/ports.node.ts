import { join } from 'node:path';
import type { Ports } from '@/services/ports';
import { createCatalogueHost } from './catalogueHost.node';
import { clock } from './clock.node';
import { contacts } from './contacts.web';
import { createDatabases } from './databases.node';
import { createFilePicker } from './filePicker.node';
import { createFiles } from './files.node';
import { fonts } from './fonts.node';
import { hashing } from './hashing.node';
import { images } from './images.node';
import { createOutbox } from './outbox.node';
import { createSimulatedStore } from './simulatedStore';
import { createVault } from './vault.node';

/** A device whose storage is one existing folder, for tools and tests. */
export function createPorts(folder: string, catalogueUrl: string | null = null): Ports {
  const vault = createVault(folder);
  return {
    billing: createSimulatedStore(vault),
    catalogueHost: createCatalogueHost(catalogueUrl),
    clock,
    contacts,
    databases: createDatabases(folder),
    filePicker: createFilePicker(null),
    files: createFiles(folder),
    fonts,
    hashing,
    images,
    outbox: createOutbox(join(folder, 'outbox')),
    vault,
  };
}
