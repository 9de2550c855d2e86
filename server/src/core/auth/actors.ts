interface CompanyScope {
  companyId: string;
  timeZone: string;
}

export interface EmployeeActor extends CompanyScope {
  kind: 'employee';
  employeeId: string;
  sessionId: string;
  isApproved: boolean;
}

export interface AdminActor extends CompanyScope {
  kind: 'admin';
  /** Shown in the audit log: the key's name, or the command line's user. */
  name: string;
  /** Null for the command line. */
  adminKeyId: string | null;
}

/** The authenticated caller of a service. */
export type Actor = EmployeeActor | AdminActor;
