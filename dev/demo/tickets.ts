import type { Seeder } from './demo-seed';

export const seedTickets: Seeder = async () => {};
