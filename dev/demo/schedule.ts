import type { Seeder } from './demo-seed';

export const seedSchedule: Seeder = async () => {};
