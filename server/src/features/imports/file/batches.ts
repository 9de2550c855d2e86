import { constants, deflateSync, inflateSync } from 'node:zlib';
import { groupBy } from '@muster/domain/collections/group-by';

// Records leave the parser process compressed, so that the server holds one
// batch at a time and answers other requests between batches.

const BATCH_SIZE = 1000;

/** An employee's records share a batch, so that a roster refreshes a phone once. */
export function serializeBatches(records: object[]): Uint8Array[] {
  const batches: object[][] = [];
  const groups = groupBy(records, (record, index) =>
    'employee_id' in record ? record.employee_id : index,
  );
  for (const group of groups.values()) {
    const lastBatch = batches.at(-1);
    if (lastBatch && lastBatch.length + group.length <= BATCH_SIZE) {
      lastBatch.push(...group);
    } else {
      batches.push(group);
    }
  }
  return batches.map(batch =>
    deflateSync(JSON.stringify(batch), { level: constants.Z_BEST_SPEED }),
  );
}

export function deserializeBatch<Item>(batch: Uint8Array): Item[] {
  return JSON.parse(inflateSync(batch).toString());
}
