import type { Seeder } from './demo-seed';

export const seedTasks: Seeder = async () => {};
