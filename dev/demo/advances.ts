import type { Seeder } from './demo-seed';

export const seedAdvances: Seeder = async () => {};
