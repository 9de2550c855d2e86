import { setTimeout as delay } from 'node:timers/promises';
import { sumBy } from '@muster/domain/collections/sum-by';
import { MINUTE_MS } from '@muster/domain/time/calendar';
import {
  getCursorRange,
  sequencePendingChanges,
} from '../../server/src/features/changes/queries';
import { createTestCompany } from '../../server/test/support/test-company';
import { startCluster, type Cluster } from './cluster';
import { createFaultCounter } from './fault-counter';
import {
  listStoredRecords,
  listViolations,
  type Participant,
} from './invariants';
import { RECORDS_PER_ROUND, runRound } from './rounds';
import { startSimulatedPhone } from './simulated-phone';
import { planRecords } from './workload';

/** Repeats over the phones: three right clocks, a slow one and a fast one. */
const CLOCK_SKEW_MINUTES = [0, 0, 0, -52, 37];
const CONVERGENCE_TIMEOUT_MS = 2 * MINUTE_MS;
const CONVERGENCE_POLL_MS = 250;

interface SimulationOptions {
  seed: string;
  phoneCount: number;
  recordCount: number;
  onProgress?(completedRounds: number, roundCount: number): void;
}

/** Ends the faults, and returns the violations that remain at the timeout. */
async function waitForConvergence(
  { context }: Cluster,
  participants: Participant[],
  startCursor: string,
): Promise<string[]> {
  const deadline = performance.now() + CONVERGENCE_TIMEOUT_MS;

  async function pollViolations(participant: Participant): Promise<string[]> {
    const violations = await listViolations(
      context.db,
      participant,
      startCursor,
    );
    if (violations.length === 0 || performance.now() > deadline) {
      return violations;
    }
    await delay(CONVERGENCE_POLL_MS);
    return pollViolations(participant);
  }

  participants.forEach(({ phone }) => phone.disableFaults());
  const violations: string[] = [];
  for (const participant of participants) {
    violations.push(...(await pollViolations(participant)));
  }
  return violations;
}

async function countRecords({ context }: Cluster, participants: Participant[]) {
  const rows = [];
  for (const { phone } of participants) {
    rows.push(...(await listStoredRecords(context.db, phone.employeeId)));
  }
  const records = participants.flatMap(participant => participant.records);
  const punches = records.filter(record => record.kind !== 'point');
  const refusedCount = punches.filter(punch => punch.isInaccurate).length;
  return {
    'valid punches': punches.length - refusedCount,
    'punches to refuse': refusedCount,
    points: records.length - punches.length,
    'records with an unverified time': rows.filter(row => !row.is_verified)
      .length,
    'changes received': sumBy(
      participants,
      ({ phone }) => phone.receivedCursors.size,
    ),
  };
}

/** Needs the release server that `npm run server:build` makes. */
export async function runSimulation({
  seed,
  phoneCount,
  recordCount,
  onProgress,
}: SimulationOptions) {
  const recordsPerPhone = Math.ceil(recordCount / phoneCount);
  const roundCount = Math.ceil(recordsPerPhone / RECORDS_PER_ROUND);
  const faultCounter = createFaultCounter();
  const participants: Participant[] = [];
  const cluster = await startCluster();
  const { context } = cluster;
  try {
    const { adminKey, addEmployee } = await createTestCompany(
      context,
      cluster.getServerUrl(0),
      { attendance_mode: 'selfie_location' },
    );
    for (let index = 0; index < phoneCount; index++) {
      const phone = await startSimulatedPhone({
        cluster,
        employee: await addEmployee({ is_field: true }),
        faultCounter,
        seed: `${seed}/faults/${index}`,
      });
      const records = planRecords(`${seed}/records/${index}`, recordsPerPhone);
      const skewMinutes = CLOCK_SKEW_MINUTES[index % CLOCK_SKEW_MINUTES.length];
      phone.device.clock.errorMs = (skewMinutes ?? 0) * MINUTE_MS;
      participants.push({ phone, records, changesClock: index % 2 === 1 });
      await phone.signIn();
    }
    await sequencePendingChanges(context.db);
    const startCursor = String((await getCursorRange(context.db)).latest);

    participants.forEach(({ phone }) => phone.enableFaults());
    for (let index = 0; index < roundCount; index++) {
      await runRound(
        { cluster, adminKey, participants, faultCounter, seed },
        index,
      );
      onProgress?.(index + 1, roundCount);
    }

    const violations = await waitForConvergence(
      cluster,
      participants,
      startCursor,
    );
    cluster.assertServersRunning();
    return {
      violations,
      recordCounts: await countRecords(cluster, participants),
      faultCounts: faultCounter.getCounts(),
    };
  } finally {
    await Promise.allSettled(participants.map(({ phone }) => phone.stop()));
    await cluster.stop();
  }
}
