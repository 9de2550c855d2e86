import type { Site } from '@muster/domain/sites/schemas';
import { requireSuccess } from './test-client';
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
