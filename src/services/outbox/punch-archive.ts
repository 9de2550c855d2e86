import { DAY_MS } from '@muster/domain/time/calendar';
import type { Files } from '../../device/files';
import type { KeyValueStore } from '../../device/storage';
import {
  listKeys,
  parseStoredJson,
  tryWriteJson,
} from '../storage/stored-value';
import {
  archivedPunchSchema,
  buildKeyPrefix,
  isSelfieDue,
  type ArchivedPunch,
} from './outbox-format';
import { deleteSelfieFile } from './selfie-file';

const RETENTION_MS = 14 * DAY_MS;

/**
 * One employee's punches that the server has stored. They are kept with their
 * selfies, because a restored backup can lack them.
 */
export function openPunchArchive(
  outboxStore: KeyValueStore,
  employeeId: string,
  files: Files,
  onChange: () => void,
) {
  const keyPrefix = buildKeyPrefix(employeeId, 'archive');
  const punchesById = new Map(
    listKeys(outboxStore, keyPrefix)
      .flatMap(
        key =>
          parseStoredJson(outboxStore.getItem(key), archivedPunchSchema) ?? [],
      )
      .sort((a, b) => a.answeredAt - b.answeredAt)
      .map(punch => [punch.record.id, punch]),
  );
  const getPunches = () => [...punchesById.values()];

  /** A failed write is harmless: after a restart, the previous step is repeated. */
  function savePunch(punch: ArchivedPunch): void {
    tryWriteJson(outboxStore, keyPrefix + punch.record.id, punch);
    punchesById.set(punch.record.id, punch);
    onChange();
  }

  const listIdlePunches = () =>
    getPunches().filter(punch => punch.nextStep === null);

  function requestResend(): void {
    for (const punch of listIdlePunches()) {
      savePunch({ ...punch, nextStep: 'resend', selfieUploadCount: 0 });
    }
  }

  /** The file goes first, so that a kill leaves no photo that nothing refers to. */
  async function removeExpiredPunches(nowMs: number): Promise<void> {
    for (const { record, selfieFile, answeredAt } of listIdlePunches()) {
      if (nowMs - answeredAt > RETENTION_MS) {
        await deleteSelfieFile(files, selfieFile);
        outboxStore.removeItem(keyPrefix + record.id);
        punchesById.delete(record.id);
      }
    }
  }

  /** Keeps the selfies that the server still lacks. */
  async function deleteUploadedSelfies(): Promise<void> {
    for (const { selfieFile } of listIdlePunches()) {
      await deleteSelfieFile(files, selfieFile);
    }
  }

  return {
    getPunches,
    countDueSelfies: () => getPunches().filter(isSelfieDue).length,
    savePunch,
    requestResend,
    removeExpiredPunches,
    deleteUploadedSelfies,
  };
}

export type PunchArchive = ReturnType<typeof openPunchArchive>;
