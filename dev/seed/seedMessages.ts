import type { SeedContext } from './SeedContext';

export const seedMessages: (context: SeedContext) => Promise<void> = () => Promise.resolve();
