import type { DateRange } from '@muster/domain/api/fields';
import type { ZoneHistory } from '@muster/domain/company/zone-history';
import { addDays } from '@muster/domain/time/calendar';
import { getPayPeriod } from '@muster/domain/timesheets/periods';
import type { PeriodState } from '@muster/domain/timesheets/schemas';
import type { Actor } from '../../core/auth/actors';
import type { Database } from '../../core/db/query';
import { MAX_REACH_DAYS } from './changed-date-queries';
import { getPayCalendar, type CompanyCalendar } from './period-queries';

/** One pay period of one company, as a transaction sees it at `nowMs`. */
export interface PeriodScope {
  db: Database;
  calendar: CompanyCalendar;
  period: PeriodState;
  zoneHistory: ZoneHistory;
  nowMs: number;
  /**
   * The closed dates, if this is the first open period. The `recent` ones are
   * always recomputed: a duty may have been running, or a punch racing, at the closing.
   */
  adjustable?: { all: DateRange; recent: DateRange };
}

/** What an open period computes for everyone: its own dates, and the recent closed ones. */
export function getComputedRange({
  period,
  adjustable,
}: PeriodScope): DateRange {
  return { from: adjustable?.recent.from ?? period.from, to: period.to };
}

export function getPeriodState(
  calendar: CompanyCalendar,
  month: string,
): PeriodState {
  const closed = calendar.closedPeriods.find(period => period.month === month);
  return {
    ...getPayPeriod(calendar, month),
    status: closed ? 'closed' : 'open',
    closed_at: closed?.closed_at ?? null,
  };
}

export async function loadPeriodScope(
  db: Database,
  actor: Actor,
  month: string,
  nowMs: number,
): Promise<PeriodScope> {
  const calendar = await getPayCalendar(db, actor.companyId);
  const period = getPeriodState(calendar, month);
  const [first] = calendar.closedPeriods;
  const to = addDays(period.from, -1);
  const adjustable =
    first && calendar.closedPeriods.at(-1)?.to === to
      ? {
          all: { from: first.from, to },
          recent: { from: addDays(to, -MAX_REACH_DAYS), to },
        }
      : undefined;
  const { zoneHistory } = actor;
  return { db, calendar, period, zoneHistory, nowMs, adjustable };
}
