import type { SeedContext } from './SeedContext';

export const seedWorkSites: (context: SeedContext) => Promise<void> = () => Promise.resolve();
