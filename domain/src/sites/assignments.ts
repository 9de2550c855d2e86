import { addDays, toIsoInstant } from '../time/calendar';
import type { Assignment, AssignmentHistory } from './schemas';

/** On the date of a move, the new assignment applies. */
export function getAssignmentOn(
  history: AssignmentHistory,
  date: string,
): Assignment {
  return (
    history.earlier_assignments.find(({ last_date }) => date <= last_date) ??
    history
  );
}

/** The home site first. */
export function listAssignedSiteIds({
  site_id,
  other_site_ids,
}: Assignment): string[] {
  return site_id ? [...new Set([site_id, ...other_site_ids])] : other_site_ids;
}

export function isSameAssignment(left: Assignment, right: Assignment): boolean {
  return (
    left.site_id === right.site_id &&
    left.other_site_ids.join() === right.other_site_ids.join() &&
    left.rostered_only === right.rostered_only
  );
}

interface RevisionTime {
  nowMs: number;
  today: string;
  /** The date on which the employee's record was created. */
  createdOn: string;
}

/**
 * The fields of `next` that had no value so far. `rostered_only` always has one,
 * so its first value is the last that it gets on the day of creation.
 */
function getFirstValues(
  history: AssignmentHistory,
  next: Assignment,
  { today, createdOn }: RevisionTime,
): Partial<Assignment> {
  const versions = [...history.earlier_assignments, history];
  const firstValues: Partial<Assignment> = {};
  if (versions.every(version => version.site_id === null)) {
    firstValues.site_id = next.site_id;
  }
  if (versions.every(version => version.other_site_ids.length === 0)) {
    firstValues.other_site_ids = next.other_site_ids;
  }
  if (today === createdOn) {
    firstValues.rostered_only = next.rostered_only;
  }
  return firstValues;
}

/**
 * The earlier assignments once `next` replaces the current one. A first value
 * covers all earlier time; any other applies from now.
 */
export function reviseEarlierAssignments(
  history: AssignmentHistory,
  next: Assignment,
  time: RevisionTime,
): AssignmentHistory['earlier_assignments'] {
  const firstValues = getFirstValues(history, next, time);
  const earlier = history.earlier_assignments.map(version => ({
    ...version,
    ...firstValues,
  }));
  const replaced = {
    site_id: history.site_id,
    other_site_ids: history.other_site_ids,
    rostered_only: history.rostered_only,
    ...firstValues,
    ended_at: toIsoInstant(time.nowMs),
    last_date: addDays(time.today, -1),
  };
  return isSameAssignment(replaced, next) ? earlier : [...earlier, replaced];
}
