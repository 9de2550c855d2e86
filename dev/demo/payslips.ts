import type { Seeder } from './demo-seed';

export const seedPayslips: Seeder = async () => {};
