// SEED
import { createStore } from 'zustand/vanilla';

export const createSyncService = (..._: unknown[]) => ({ arrivals: createStore(() => 0) });
