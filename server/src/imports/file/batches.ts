import { deserialize, serialize } from 'node:v8';
import { constants, deflateSync, inflateSync } from 'node:zlib';
import type { RecordByKind } from '@muster/domain/imports/parse-sheets';
import type { ImportKind } from '@muster/domain/imports/schemas';

// Records leave the parser process serialized, so that the server decodes one
// batch at a time and answers other requests between batches.

const BATCH_SIZE = 1000;

type ImportedRecord = RecordByKind[ImportKind];

function groupByEmployee(
  records: ImportedRecord[],
): Iterable<ImportedRecord[]> {
  const groups = new Map<string | number, ImportedRecord[]>();
  for (const [index, record] of records.entries()) {
    const key = 'employee_id' in record ? record.employee_id : index;
    const group = groups.get(key) ?? [];
    group.push(record);
    groups.set(key, group);
  }
  return groups.values();
}

/** Compressed, because both processes copy the whole message several times. */
function serializeBatch(batch: ImportedRecord[]): Uint8Array {
  return deflateSync(serialize(batch), { level: constants.Z_BEST_SPEED });
}

/** An employee's records share a batch, so that a roster refreshes a phone once. */
export function serializeBatches(records: ImportedRecord[]): Uint8Array[] {
  const batches: Uint8Array[] = [];
  let batch: ImportedRecord[] = [];
  for (const group of groupByEmployee(records)) {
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
  return deserialize(inflateSync(batch));
}
