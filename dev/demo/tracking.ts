import type { Seeder } from './demo-seed';

export const seedTracking: Seeder = async () => {};
