import type { Endpoint } from '@muster/domain/api/endpoint';

// No pattern is derived from the endpoints, so a wrong declaration fails.
const PUBLIC_PATH =
  /^\/(health|auth\/(request-link|verify|activate|refresh|sign-out))$/;
const JOINER_WRITE_PATH =
  /^\/me\/onboarding$|^\/device-tokens$|^\/sessions\/|\/(read(-all)?|seen)$/;
const LEAVER_READ_PATH =
  /^\/(me|home|changes|attendance|regularizations|timesheets|payslips|expense-claims|advances(?!\/eligibility)|media)(\/|$)/;
const LEAVER_PATH =
  /^\/(tickets|notifications|sessions|device-tokens|punches\/batch|location-points\/batch)(\/|$)/;

export function isPublicRoute({ path }: Endpoint): boolean {
  return PUBLIC_PATH.test(path);
}

export function isForbiddenToJoiner({ method, path }: Endpoint): boolean {
  return method !== 'GET' && !JOINER_WRITE_PATH.test(path);
}

export function isForbiddenToLeaver({ method, path }: Endpoint): boolean {
  return (
    !LEAVER_PATH.test(path) &&
    !(method === 'GET' && LEAVER_READ_PATH.test(path))
  );
}
