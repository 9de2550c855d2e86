import { assessPunch } from '@muster/domain/punches/assessment';
import type {
  AdminPunch,
  Punch,
  PunchRecord,
  PunchRejectionCode,
} from '@muster/domain/punches/schemas';
import type { Schedule } from '@muster/domain/schedule/work-date';
import type { SiteSources } from '@muster/domain/sites/punch-sites';
import type { BatchFacts } from './batch-queries';
import type { BatchEntry, ParsedBatch } from './parse-batch';

type Outcome =
  | { kind: 'new'; row: AdminPunch & Punch }
  /** The employee's own id, stored before or seen earlier in this batch. */
  | { kind: 'repeated'; row: AdminPunch }
  | { kind: 'refused'; row: AdminPunch | null; code: PunchRejectionCode };

export type CheckedEntry = Outcome & Pick<BatchEntry, 'sentId'>;

function toSiteSources(
  { employment, sites, replaced_plans }: BatchFacts,
  { plans, timezone }: Schedule,
): SiteSources {
  return {
    plans,
    timezone,
    employment,
    sites: [...sites, ...replaced_plans.map(plan => plan.site)],
    replacedPlans: replaced_plans,
  };
}

/** Applies every check but the punch order, to each entry in request order. */
export function checkRecords(
  batch: ParsedBatch,
  facts: BatchFacts,
  schedule: Schedule,
): CheckedEntry[] {
  const context = {
    rules: facts.rules,
    siteSources: toSiteSources(facts, schedule),
    correctionMs: batch.correctionMs,
    nowMs: batch.nowMs,
  };
  const ownersByPunchId = new Map(
    facts.lookups.map(lookup => [lookup.id, lookup.stored?.employee_id]),
  );
  const usageBySelfiePath = new Map(
    facts.lookups.map(lookup => [lookup.selfie_path, lookup.is_selfie_used]),
  );

  /** A restore loses the upload together with the punch that is sent again. */
  function dropLostSelfie(record: PunchRecord): PunchRecord {
    const { selfie_pending, selfie_path = null } = record;
    return selfie_pending && usageBySelfiePath.get(selfie_path) === null
      ? { ...record, selfie_path: null }
      : record;
  }

  function checkNewRecord(record: PunchRecord, sentRow: AdminPunch): Outcome {
    const { punch, rejectionCode } = assessPunch(record, context);
    const row = { ...sentRow, ...punch };
    if (row.selfie_path) {
      const isSelfieUsed = usageBySelfiePath.get(row.selfie_path);
      if (isSelfieUsed === null) {
        // The path may be someone else's, so the refusal must not link to it.
        row.selfie_path = null;
        return { kind: 'refused', row, code: 'selfie_not_found' };
      }
      if (isSelfieUsed) {
        return { kind: 'refused', row, code: 'selfie_already_used' };
      }
    }
    if (rejectionCode) {
      return { kind: 'refused', row, code: rejectionCode };
    }
    ownersByPunchId.set(row.id, facts.employeeId);
    usageBySelfiePath.set(row.selfie_path, true);
    return { kind: 'new', row };
  }

  function checkEntry({ record, row }: BatchEntry): Outcome {
    if (!record || !row) {
      return { kind: 'refused', row, code: 'invalid_record' };
    }
    const ownerId = ownersByPunchId.get(row.id);
    if (ownerId === undefined) {
      return checkNewRecord(dropLostSelfie(record), row);
    }
    return ownerId === facts.employeeId
      ? { kind: 'repeated', row }
      : { kind: 'refused', row, code: 'invalid_record' };
  }

  return batch.entries.map(entry => ({
    sentId: entry.sentId,
    ...checkEntry(entry),
  }));
}
