import {
  listStretchEvents,
  pairPunches,
  type PunchEvent,
  type Stretch,
} from '../punches/pairing';
import type { Punch } from '../punches/schemas';
import type { ProposedPunch } from '../regularizations/schemas';
import { getWorkDate, listWorkShifts } from '../schedule/work-date';
import type { AttendanceInputs } from './schemas';

/** The records that belong to one date, each list oldest first. */
export interface DayRecords {
  stretches: Stretch[];
  punches: Punch[];
  extraPunches: Punch[];
  proposals: ProposedPunch[];
}

export function createEmptyDayRecords(): DayRecords {
  return { stretches: [], punches: [], extraPunches: [], proposals: [] };
}

/** Pairs the punches, and files each stretch under the date of its "in". */
export function groupRecordsByDate(
  inputs: AttendanceInputs,
): Map<string, DayRecords> {
  const shifts = listWorkShifts(inputs.plans, inputs.timezone);
  const punchesById = new Map(inputs.punches.map(punch => [punch.id, punch]));
  const recordsByDate = new Map<string, DayRecords>();

  function getDayRecords(event: PunchEvent): DayRecords {
    const date = getWorkDate(shifts, event.atMs, inputs.timezone);
    const records = recordsByDate.get(date) ?? createEmptyDayRecords();
    recordsByDate.set(date, records);
    return records;
  }

  function listPunches(events: PunchEvent[]): Punch[] {
    return events
      .filter(event => event.source !== 'pending')
      .flatMap(event => punchesById.get(event.id) ?? []);
  }

  function listProposals(events: PunchEvent[]): ProposedPunch[] {
    return events
      .filter(event => event.source === 'pending')
      .flatMap(event =>
        inputs.pending_regularizations.filter(({ id }) => id === event.id),
      );
  }

  const { stretches, extras } = pairPunches(inputs);
  for (const stretch of stretches) {
    const events = listStretchEvents(stretch);
    const records = getDayRecords(stretch.in);
    records.stretches.push(stretch);
    records.punches.push(...listPunches(events));
    records.proposals.push(...listProposals(events));
  }
  for (const extra of extras) {
    getDayRecords(extra).extraPunches.push(...listPunches([extra]));
  }
  return recordsByDate;
}
