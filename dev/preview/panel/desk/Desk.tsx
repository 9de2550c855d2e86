import { useState, type ComponentType } from 'react';
import { Tabs } from '../parts/Tabs';
import { AdvancesDesk } from './AdvancesDesk';
import { AnnouncementsDesk } from './AnnouncementsDesk';
import { CompanyDesk } from './CompanyDesk';
import { EmployeesDesk } from './EmployeesDesk';
import { ExpensesDesk } from './ExpensesDesk';
import { HolidaysDesk } from './HolidaysDesk';
import { LeaveDesk } from './LeaveDesk';
import { OnboardingDesk } from './OnboardingDesk';
import { PayslipsDesk } from './PayslipsDesk';
import { PunchesDesk } from './PunchesDesk';
import { RegularizationsDesk } from './RegularizationsDesk';
import { RosterDesk } from './RosterDesk';
import { SignInsDesk } from './SignInsDesk';
import { SitesDesk } from './SitesDesk';
import { TasksDesk } from './TasksDesk';
import { TicketsDesk } from './TicketsDesk';
import { TimesheetsDesk } from './TimesheetsDesk';
import { TrackingDesk } from './TrackingDesk';

const DESKS: Record<string, ComponentType> = {
  Punches: PunchesDesk,
  Regularizations: RegularizationsDesk,
  Roster: RosterDesk,
  Sites: SitesDesk,
  Holidays: HolidaysDesk,
  Leave: LeaveDesk,
  Timesheets: TimesheetsDesk,
  Payslips: PayslipsDesk,
  Expenses: ExpensesDesk,
  Advances: AdvancesDesk,
  Tracking: TrackingDesk,
  Onboarding: OnboardingDesk,
  Tasks: TasksDesk,
  Announcements: AnnouncementsDesk,
  Tickets: TicketsDesk,
  Employees: EmployeesDesk,
  'Sign-ins': SignInsDesk,
  Company: CompanyDesk,
};

/** Stands in for the company's dashboard, through the same admin routes. */
export function Desk() {
  const [deskName, setDeskName] = useState('Punches');
  const SelectedDesk = DESKS[deskName];

  return (
    <div className="desk">
      <Tabs
        label="Desk"
        names={Object.keys(DESKS)}
        selectedName={deskName}
        onSelect={setDeskName}
      />
      <div className="stack">{SelectedDesk && <SelectedDesk />}</div>
    </div>
  );
}
