import { deflateSync, inflateSync } from 'node:zlib';
import { groupBy } from '@muster/domain/collections/group-by';
import type { ImportKind } from '@muster/domain/imports/schemas';
import { splitIntoBatches } from '../../../core/split-into-batches';

// Records leave the parser process compressed, so that the server holds one
// batch at a time and answers other requests between batches.

const MEAN_BATCH_SIZE = 500;
/** A shift is a small record, and each batch of them takes a dozen statements. */
const MEAN_ROSTER_BATCH_SIZE = 2000;

/** An employee's records share a batch, so that a roster refreshes a phone once. */
export function serializeBatches(kind: ImportKind, records: object[]) {
  const groups = groupBy(records, (record, index) =>
    'employee_id' in record ? record.employee_id : index,
  );
  const size = kind === 'roster' ? MEAN_ROSTER_BATCH_SIZE : MEAN_BATCH_SIZE;
  const groupCount = Math.ceil((size * groups.size) / records.length);
  const batches = splitIntoBatches([...groups.values()], groupCount);
  return [...batches].map(batch => deflateSync(JSON.stringify(batch.flat())));
}

export function deserializeBatch<Item>(batch: Uint8Array): Item[] {
  return JSON.parse(inflateSync(batch).toString());
}
