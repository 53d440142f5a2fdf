import type { SeedContext } from './SeedContext';

export const seedDetailChanges: (context: SeedContext) => Promise<void> = () => Promise.resolve();
