import type { SeedContext } from './SeedContext';

export const seedCorrections: (context: SeedContext) => Promise<void> = () => Promise.resolve();
