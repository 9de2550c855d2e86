import { groupBy } from '../collections/group-by';
import { getEnclosingRange } from '../time/date-range';
import { listYearEntries, sortEntries, type LeaveAccount } from './account';
import { isEntryDue } from './balance';
import { sumHours } from './hours';
import type { LeaveEntry } from './ledger-schemas';

function mergeEntries(entries: [LeaveEntry, ...LeaveEntry[]]): LeaveEntry {
  const { from, to } = getEnclosingRange(entries);
  return { ...entries[0], date: from, end_date: to, hours: sumHours(entries) };
}

/** One entry for a request's charges, and one for each run of cancelled dates. */
function mergeRequestEntries(entries: LeaveEntry[]): LeaveEntry[] {
  const keptDates = [...groupBy(entries, entry => entry.date)]
    .filter(([, dateEntries]) => sumHours(dateEntries) !== 0)
    .map(([date]) => date);
  // The cancelled dates of one run are followed by the same kept date.
  const groups = groupBy(entries, ({ kind, date }) =>
    kind === 'cancellation' ? keptDates.find(kept => kept > date) : kind,
  );
  return [...groups.values()].map(mergeEntries);
}

/** The entries that add up to the balance of `year`, oldest first. */
export function buildStatement(
  account: LeaveAccount,
  year: number,
  today: string,
): LeaveEntry[] {
  const entries = listYearEntries(account, year).filter(entry =>
    isEntryDue(entry, today),
  );
  const entriesByRequest = groupBy(entries, entry => entry.leave_request_id);
  return sortEntries(
    [...entriesByRequest].flatMap(([requestId, group]) =>
      requestId ? mergeRequestEntries(group) : group,
    ),
  );
}
