import { setTimeout as delay } from 'node:timers/promises';
import pLimit from 'p-limit';
import { createTestClient } from '../../server/test/support/test-client';
import { waitUntil } from '../../server/test/support/wait-until';
import { injectClockFaults } from './clock-faults';
import { SERVER_COUNT, type Cluster } from './cluster';
import type { FaultCounter } from './fault-counter';
import type { Participant } from './invariants';
import { createRandom } from './random';
import { addRecord } from './workload';

export const RECORDS_PER_ROUND = 25;
/** More would stall this process, and so its networks and database proxy, for seconds. */
const MAX_RECORDING_PHONES = 16;
const MAX_PAUSE_MS = 150;
const FLUSH_PROBABILITY = 0.2;
const TASK_PROBABILITY = 0.02;

interface RoundOptions {
  cluster: Cluster;
  adminKey: string;
  participants: Participant[];
  faultCounter: FaultCounter;
  seed: string;
}

/**
 * Each phone adds its next records and the admin makes changes. Meanwhile the
 * database connections are cut once, and one server is killed.
 */
export async function runRound(
  { cluster, adminKey, participants, faultCounter, seed }: RoundOptions,
  roundIndex: number,
): Promise<void> {
  const killedIndex = roundIndex % SERVER_COUNT;
  const startIndex = roundIndex * RECORDS_PER_ROUND;
  const listRoundRecords = ({ records }: Participant) =>
    records.slice(startIndex, startIndex + RECORDS_PER_ROUND);
  let addedCount = 0;

  /** A write can fail at any step; the database shows whether it took effect. */
  async function postAsAdmin(serverIndex: number, path: string, body: object) {
    const serverUrl = cluster.getServerUrl(serverIndex);
    const admin = createTestClient(serverUrl, () => adminKey);
    await Promise.allSettled([admin.post(path, body)]);
  }

  async function addRecords(participant: Participant, phoneIndex: number) {
    const random = createRandom(`${seed}/round/${roundIndex}/${phoneIndex}`);
    const { phone } = participant;
    phone.changeConnectivity();
    for (const record of listRoundRecords(participant)) {
      await delay(random.drawInteger(MAX_PAUSE_MS));
      await injectClockFaults(participant, random, faultCounter);
      await addRecord(phone, record);
      addedCount += 1;
      if (random.drawBoolean(FLUSH_PROBABILITY)) {
        await phone.flushNewRecord();
      }
      if (random.drawBoolean(TASK_PROBABILITY)) {
        await postAsAdmin(random.drawInteger(SERVER_COUNT), '/admin/tasks', {
          employee_id: phone.employeeId,
          title: 'Test task',
        });
      }
    }
  }

  const limit = pLimit(MAX_RECORDING_PHONES);
  const phonesDone = Promise.all(
    participants.map((participant, index) =>
      limit(addRecords, participant, index),
    ),
  ).finally(() => {
    addedCount = Infinity;
  });

  async function injectServerFaults(): Promise<void> {
    const random = createRandom(`${seed}/round/${roundIndex}`);
    const recordCount = participants.flatMap(listRoundRecords).length;
    const cutAtCount = random.drawInteger(recordCount / 2);
    const killAtCount = cutAtCount + random.drawInteger(recordCount / 2);

    await waitUntil(() => addedCount >= cutAtCount, Infinity);
    faultCounter.countFault('database connections cut');
    await cluster.cutDatabaseConnections();

    await waitUntil(() => addedCount >= killAtCount, Infinity);
    // The kill falls during the delivery of this company-wide change.
    await postAsAdmin(killedIndex, '/admin/announcements', {
      title: `Test announcement ${roundIndex}`,
      body: 'Test body',
    });
    faultCounter.countFault('server killed');
    await cluster.killAndRestartServer(killedIndex);
  }

  const faultsDone = injectServerFaults();
  // A failure must not leave a server starting while the cluster stops.
  await Promise.allSettled([phonesDone, faultsDone]);
  await Promise.all([phonesDone, faultsDone]);
}
