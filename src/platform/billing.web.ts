import { createSimulatedStore } from './simulatedStore';
import { vault } from './vault';

export const billing = createSimulatedStore(vault);
