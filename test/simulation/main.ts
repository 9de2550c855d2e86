import { randomBytes } from 'node:crypto';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { runSimulation } from './simulation';

const MAX_PRINTED_VIOLATIONS = 20;

const countSchema = z.coerce.number().int().positive();
const optionsSchema = z.object({
  seed: z.string().default(() => randomBytes(4).toString('hex')),
  phones: countSchema.default(200),
  records: countSchema.default(100_000),
});

function printCounts(title: string, counts: Record<string, number>): void {
  console.log(`\n${title}`);
  for (const [name, count] of Object.entries(counts)) {
    console.log(`${String(count).padStart(8)}  ${name}`);
  }
}

const { values } = parseArgs({
  options: {
    seed: { type: 'string' },
    phones: { type: 'string' },
    records: { type: 'string' },
  },
});
const { seed, phones, records } = optionsSchema.parse(values);

console.log(`Seed ${seed}: ${phones} phones, ${records} records`);
const { violations, recordCounts, faultCounts } = await runSimulation({
  seed,
  phoneCount: phones,
  recordCount: records,
  onProgress: (completedRounds, roundCount) =>
    console.log(`Round ${completedRounds} of ${roundCount}`),
});

printCounts('Records', recordCounts);
printCounts('Faults', faultCounts);
console.log(`\nSeed ${seed}: ${violations.length} violations`);
for (const violation of violations.slice(0, MAX_PRINTED_VIOLATIONS)) {
  console.log(violation);
}
process.exitCode = violations.length === 0 ? 0 : 1;
