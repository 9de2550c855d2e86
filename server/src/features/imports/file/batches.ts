import { deflateSync, inflateSync } from 'node:zlib';
import { groupBy } from '@muster/domain/collections/group-by';
import { splitIntoBatches } from '../../../core/split-into-batches';

// Records leave the parser process compressed, so that the server holds one
// batch at a time and answers other requests between batches.

const MEAN_BATCH_SIZE = 300;

/** An employee's records share a batch, so that a roster refreshes a phone once. */
export function serializeBatches(records: object[]): Uint8Array[] {
  const groups = groupBy(records, (record, index) =>
    'employee_id' in record ? record.employee_id : index,
  );
  const groupCount = Math.ceil(
    (MEAN_BATCH_SIZE * groups.size) / records.length,
  );
  const batches = splitIntoBatches([...groups.values()], groupCount);
  return [...batches].map(batch => deflateSync(JSON.stringify(batch.flat())));
}

export function deserializeBatch<Item>(batch: Uint8Array): Item[] {
  return JSON.parse(inflateSync(batch).toString());
}
