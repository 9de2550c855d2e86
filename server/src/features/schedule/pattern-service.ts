import type { Page, PageQuery } from '@muster/domain/api/pagination';
import type {
  EmployeePattern,
  NewShiftPattern,
  PatternStart,
  ShiftPattern,
} from '@muster/domain/schedule/pattern-schemas';
import type {
  NewShiftTerms,
  ShiftTerms,
} from '@muster/domain/schedule/schemas';
import type { AdminActor } from '../../core/auth/actors';
import type { Context } from '../../core/context';
import { mapConstraintErrors } from '../../core/db/errors';
import { assertEmployeesExist } from '../../core/db/references';
import {
  createConflictError,
  createUnknownReferenceError,
  requireRecord,
} from '../../core/errors';
import { runWrite } from '../../core/writes/run-write';
import { changePlans } from '../plan-changes/change-plans';
import { buildScopeFrom } from '../plan-changes/scopes';
import { assertSitesExist } from '../sites/service';
import {
  deletePatternRow,
  insertPattern,
  listEmployeePatternRows,
  replacePatternsFrom,
} from './pattern-queries';

/** Only a work day keeps its times and site, as with a shift. */
function toShiftTerms({
  kind,
  start_time = null,
  end_time = null,
  site_id = null,
}: NewShiftTerms): ShiftTerms {
  return kind === 'work'
    ? { kind, start_time, end_time, site_id }
    : { kind, start_time: null, end_time: null, site_id: null };
}

export function createPattern(
  context: Context,
  actor: AdminActor,
  { name, days, works_on_holidays = false }: NewShiftPattern,
): Promise<ShiftPattern> {
  return runWrite(context, actor, async write => {
    await assertSitesExist(
      write,
      days.flatMap(day => day.site_id ?? []),
      'site_id',
    );
    const fields = { name, days: days.map(toShiftTerms), works_on_holidays };
    const pattern = await mapConstraintErrors(
      insertPattern(write.db, actor.companyId, fields),
      {
        shift_patterns_name_key: () =>
          createConflictError({
            code: 'pattern_name_taken',
            message: 'Another pattern has this name.',
            field: 'name',
          }),
      },
    );
    write.recordChange(
      'shift_pattern',
      { id: pattern.id, employee_id: null },
      'create',
      fields,
    );
    return pattern;
  });
}

export function deletePattern(
  context: Context,
  actor: AdminActor,
  id: string,
): Promise<void> {
  return runWrite(context, actor, async write => {
    const pattern = await mapConstraintErrors(
      deletePatternRow(write.db, actor.companyId, id),
      {
        employee_patterns_pattern_fkey: () =>
          createConflictError({
            code: 'pattern_in_use',
            message:
              "The pattern is part of an employee's past or coming roster.",
          }),
      },
    );
    write.recordChange(
      'shift_pattern',
      { id, employee_id: null },
      'delete',
      requireRecord(pattern, 'pattern'),
    );
  });
}

export async function listEmployeePatterns(
  { db }: Context,
  actor: AdminActor,
  employeeId: string,
  query: PageQuery,
): Promise<Page<EmployeePattern>> {
  await assertEmployeesExist(db, actor.companyId, [employeeId]);
  return listEmployeePatternRows(db, employeeId, query);
}

/** Sets or ends the pattern of `employeeIds`, which must be distinct. */
export function assignPattern(
  context: Context,
  actor: AdminActor,
  employeeIds: string[],
  start: PatternStart,
): Promise<void> {
  const { pattern_id: patternId, starts_on: startsOn } = start;
  return runWrite(context, actor, async write => {
    await assertEmployeesExist(write.db, actor.companyId, employeeIds);
    await changePlans(write, buildScopeFrom(write, startsOn, employeeIds), () =>
      mapConstraintErrors(
        replacePatternsFrom(write.db, actor.companyId, employeeIds, start),
        {
          employee_patterns_pattern_fkey: () =>
            createUnknownReferenceError(
              'pattern',
              String(patternId),
              'pattern_id',
            ),
        },
      ),
    );
    for (const employeeId of employeeIds) {
      write.recordChange(
        'employee',
        { id: employeeId, employee_id: employeeId },
        'assign_pattern',
        start,
      );
    }
  });
}
