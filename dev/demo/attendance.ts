import type { Seeder } from './demo-seed';

export const seedAttendance: Seeder = async () => {};
