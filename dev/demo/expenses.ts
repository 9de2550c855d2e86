import type { Seeder } from './demo-seed';

export const seedExpenses: Seeder = async () => {};
