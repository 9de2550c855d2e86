import type { Seeder } from './demo-seed';

export const seedLeave: Seeder = async () => {};
