import { hasValues } from '@muster/domain/api/changed-values';
import { createConflictError } from '../errors';

/**
 * Refuses an edit that was made from `previous` values which `record` no longer
 * holds. The retry of a `patch` that has been applied passes.
 */
export function assertCurrentDraft(
  record: object,
  previous: object = {},
  patch: object = {},
): void {
  if (
    !hasValues(record, previous) &&
    !hasValues(record, { ...previous, ...patch })
  ) {
    throw createConflictError({
      code: 'stale_draft',
      message:
        'The record no longer holds the values in previous. Read it again.',
    });
  }
}
