import { groupBy } from '@muster/domain/collections/group-by';
import { CellError } from '../sheet/cells';
import { stripLeadingZeros } from '../values/text';
import type { StoredEmployee } from './definition';

export type EmployeeIndex = ReturnType<typeof createEmployeeIndex>;

function getOnlyMatch(reference: string, matches: StoredEmployee[] = []) {
  if (matches.length > 1) {
    const codes = matches.map(({ code }) => code ?? 'no code').join(', ');
    throw new CellError(
      `"${reference}" matches several employees (${codes}). Write the exact code.`,
    );
  }
  return matches[0];
}

/** Each lookup throws a `CellError` when several employees match. */
export function createEmployeeIndex(employees: StoredEmployee[]) {
  const byCode = groupBy(employees, ({ code }) => code && code.toLowerCase());
  const byStrippedCode = groupBy(
    employees,
    ({ code }) => code && stripLeadingZeros(code),
  );
  const byEmail = groupBy(employees, ({ email }) => email);

  return {
    /** Finds "007" by "7" as well, unless another employee's code is "7". */
    findByCode(code: string): StoredEmployee | undefined {
      return getOnlyMatch(
        code,
        byCode.get(code.toLowerCase()) ?? byStrippedCode.get(code),
      );
    },
    /** A former employee's address can have passed to an active one. */
    findByEmail(email: string): StoredEmployee | undefined {
      const matches = byEmail.get(email.toLowerCase());
      return (
        matches?.find(match => match.active) ?? getOnlyMatch(email, matches)
      );
    },
  };
}
