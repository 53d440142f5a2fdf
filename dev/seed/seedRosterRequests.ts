import type { SeedContext } from './SeedContext';

export const seedRosterRequests: (context: SeedContext) => Promise<void> = () => Promise.resolve();
