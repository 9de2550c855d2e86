import type { NewEmployee } from '@muster/domain/employees/schemas';
import { addDays } from '@muster/domain/time/calendar';
import type { EmployeeActor } from '../../server/src/core/auth/actors';
import { authenticateEmployee } from '../../server/src/core/auth/authenticate';
import { insertSession } from '../../server/src/features/auth/session-queries';
import { createEmployee } from '../../server/src/features/employees/service';
import type { DemoSeed } from './demo-seed';
import { DEMO_LOGINS } from './logins';

/** How long ago the company and its approved employees were added. */
export const TENURE_DAYS = 450;

export async function createDemoEmployees({
  context,
  clock,
  today,
  admin,
  sites,
}: Omit<DemoSeed, 'employees'>): Promise<DemoSeed['employees']> {
  async function addEmployee(fields: NewEmployee): Promise<EmployeeActor> {
    const employee = await createEmployee(context, admin, fields);
    const session = await insertSession(
      context.db,
      employee.id,
      new Date(clock.now()),
    );
    return authenticateEmployee(
      context,
      context.tokens.signAccessToken(session, clock.now()),
      { access: 'employee' },
    );
  }

  function addApprovedEmployee(serialNumber: number, fields: NewEmployee) {
    return addEmployee({
      code: `E00${serialNumber}`,
      phone: `+91555010000${serialNumber}`,
      date_of_birth: `199${serialNumber}-06-15`,
      address: `${serialNumber} Example Road, Bengaluru 560001`,
      bank_account: `00001234567${serialNumber}`,
      bank_code: 'DEMO0000001',
      site_id: sites.headOffice.id,
      joined_on: addDays(today, -TENURE_DAYS),
      onboarding_status: 'approved',
      ...fields,
    });
  }

  return {
    office: await addApprovedEmployee(1, {
      email: DEMO_LOGINS.office.email,
      full_name: 'Demo Office',
    }),
    night: await addApprovedEmployee(2, {
      email: DEMO_LOGINS.night.email,
      full_name: 'Demo Night',
      site_id: sites.depot.id,
    }),
    field: await addApprovedEmployee(3, {
      email: DEMO_LOGINS.field.email,
      full_name: 'Demo Field',
      is_field: true,
    }),
    reliever: await addApprovedEmployee(6, {
      email: DEMO_LOGINS.reliever.email,
      full_name: 'Demo Reliever',
      joined_on: today,
      rostered_only: true,
    }),
    joiner: await addEmployee({
      email: DEMO_LOGINS.joiner.email,
      code: 'E004',
      site_id: sites.headOffice.id,
      joined_on: today,
    }),
    leaver: await addApprovedEmployee(5, {
      email: DEMO_LOGINS.leaver.email,
      full_name: 'Demo Leaver',
      left_on: addDays(today, -10),
    }),
  };
}
