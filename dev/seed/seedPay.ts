import type { SeedContext } from './SeedContext';

export const seedPay: (context: SeedContext) => Promise<void> = () => Promise.resolve();
