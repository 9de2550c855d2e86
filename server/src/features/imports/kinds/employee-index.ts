import { groupBy } from '@muster/domain/collections/group-by';
import type { StoredEmployee } from '../import-context';
import { CellError } from '../sheet/cells';
import { toComparisonKey } from '../sheet/synonyms';
import { stripLeadingZeros } from '../values/text';

export type EmployeeIndex = ReturnType<typeof createEmployeeIndex>;

export const LOST_ZEROS_NOTICE =
  'The code lost its leading zeros, and was matched to the one that it fits.';

function getOnlyMatch(reference: string, matches: StoredEmployee[] = []) {
  if (matches.length > 1) {
    const codes = matches.map(({ code }) => code ?? 'no code').join(', ');
    throw new CellError(
      `"${reference}" matches several employees (${codes}). Write the exact code.`,
    );
  }
  return matches.at(0);
}

/** Each lookup throws a `CellError` when several employees match. */
export function createEmployeeIndex(employees: StoredEmployee[]) {
  const byCode = groupBy(employees, ({ code }) => code && code.toLowerCase());
  const byShortCode = groupBy(employees, ({ code }) =>
    code ? stripLeadingZeros(code) : null,
  );
  const byEmail = groupBy(employees, ({ email }) => email);
  const byName = groupBy(employees, ({ full_name }) =>
    full_name ? toComparisonKey(full_name) : null,
  );

  return {
    /** Finds "007" by "7" as well, unless another employee's code is "7". */
    findByCode(code: string) {
      const matches = byCode.get(code.toLowerCase()) ?? byShortCode.get(code);
      return getOnlyMatch(code, matches);
    },
    /** A former employee's address can have passed to an active one. */
    findByEmail(email: string) {
      const matches = byEmail.get(email.toLowerCase());
      return matches?.find(item => item.active) ?? getOnlyMatch(email, matches);
    },
    findByName(name: string) {
      return getOnlyMatch(name, byName.get(toComparisonKey(name)));
    },
  };
}
