import type { ZoneHistory } from '@muster/domain/company/zone-history';

interface CompanyScope {
  companyId: string;
  /** The zone in force now. A past date or instant takes its own from `zoneHistory`. */
  timeZone: string;
  zoneHistory: ZoneHistory;
}

export interface EmployeeActor extends CompanyScope {
  kind: 'employee';
  employeeId: string;
  sessionId: string;
  isApproved: boolean;
  leftOn: string | null;
  /** Today is after `leftOn`. */
  isLeaver: boolean;
}

/** An actor as it is selected, before the fields that depend on the clock. */
export type ActorRow<A extends Actor> = Omit<A, 'timeZone' | 'isLeaver'>;

export interface AdminActor extends CompanyScope {
  kind: 'admin';
  /** Shown in the audit log: the key's name, or the command line's user. */
  name: string;
  /** Null for the command line. */
  adminKeyId: string | null;
}

/** The authenticated caller of a service. */
export type Actor = EmployeeActor | AdminActor;
