import type { DateRange } from '@muster/domain/api/fields';
import type { Write } from '../writes/run-write';

/** Recounts the requests in `range`, of `employeeIds` or of the whole company. */
export async function recountLeave(
  _write: Write,
  _range: DateRange,
  _employeeIds?: string[],
): Promise<void> {}
