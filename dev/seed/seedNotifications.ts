import type { SeedContext } from './SeedContext';

export const seedNotifications: (context: SeedContext) => Promise<void> = () => Promise.resolve();
