import { constants, deflateSync, inflateSync } from 'node:zlib';
import { groupBy } from '@muster/domain/collections/group-by';
import type { RecordByKind } from '../parse-sheets';
import type { ImportKind } from '@muster/domain/imports/schemas';

// Records leave the parser process serialized, so that the server decodes one
// batch at a time and answers other requests between batches.

const BATCH_SIZE = 1000;

type ImportedRecord = RecordByKind[ImportKind];

/** Compressed, because both processes copy the whole message several times. */
function serializeBatch(batch: ImportedRecord[]): Uint8Array {
  return deflateSync(JSON.stringify(batch), { level: constants.Z_BEST_SPEED });
}

/** An employee's records share a batch, so that a roster refreshes a phone once. */
export function serializeBatches(records: ImportedRecord[]): Uint8Array[] {
  const batches: Uint8Array[] = [];
  let batch: ImportedRecord[] = [];
  const groups = groupBy(records, (record, index) =>
    'employee_id' in record ? record.employee_id : index,
  );
  for (const group of groups.values()) {
    group.forEach(record => batch.push(record));
    if (batch.length >= BATCH_SIZE) {
      batches.push(serializeBatch(batch));
      batch = [];
    }
  }
  return batch.length > 0 ? [...batches, serializeBatch(batch)] : batches;
}

export function deserializeBatch<Kind extends ImportKind>(
  batch: Uint8Array,
): RecordByKind[Kind][] {
  return JSON.parse(inflateSync(batch).toString());
}
