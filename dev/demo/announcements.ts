import type { Seeder } from './demo-seed';

export const seedAnnouncements: Seeder = async () => {};
