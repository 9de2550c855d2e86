import type { NewShift, RosterDay } from '@muster/domain/schedule/schemas';
import type { Site } from '@muster/domain/sites/schemas';
import { requireSuccess, type TestClient } from './test-client';
import { TEST_SITE, type TestCompany } from './test-company';

const METERS_PER_DEGREE = 111_195;

/** Adds a site that lies `distanceM` north of the company's first. */
export function addSite(
  { admin }: TestCompany,
  name: string,
  distanceM = 5000,
): Promise<Site> {
  const lat = TEST_SITE.lat + distanceM / METERS_PER_DEGREE;
  return requireSuccess(
    admin.post('/admin/sites', { ...TEST_SITE, name, lat }),
  );
}

/** Each shift is a work day unless it says otherwise. */
export function sendShifts(
  { admin }: TestCompany,
  employee: { id: string },
  ...shifts: Partial<NewShift>[]
) {
  return admin.put('/admin/shifts', {
    shifts: shifts.map(shift => ({
      employee_id: employee.id,
      kind: 'work',
      ...shift,
    })),
  });
}

export async function fetchRoster(
  employee: TestClient,
  from: string,
  to = from,
): Promise<RosterDay[]> {
  return (await requireSuccess(employee.get(`/roster?from=${from}&to=${to}`)))
    .items;
}
