import { toComparisonKey, type Column } from './cells';
import type { Header } from './header';
import { addError, type IssueLog } from './issue-log';

/** A field's own name wins over a synonym, so "Site" wins over "Location". */
export function assignColumns<Field extends string>(
  { row, matches }: Pick<Header<Field>, 'row' | 'matches'>,
  log: IssueLog,
): Partial<Record<Field, Column>> {
  const exactMatches = matches.filter(
    ({ field, column }) =>
      toComparisonKey(column.heading) === toComparisonKey(field),
  );
  const synonymMatches = matches.filter(
    ({ field }) => !exactMatches.some(match => match.field === field),
  );

  const columns: Partial<Record<Field, Column>> = {};
  for (const { field, column } of [...exactMatches, ...synonymMatches]) {
    const assignedColumn = columns[field];
    if (assignedColumn) {
      addError(
        log,
        { row, column },
        `This column and "${assignedColumn.heading}" both mean ${field}. Remove or rename one.`,
      );
    }
    columns[field] ??= column;
  }
  return columns;
}

/** Each of `requirements` lists fields, of which the header must have one. */
export function checkRequiredColumns<Field extends string>(
  { row, matches }: Header<Field>,
  requirements: Field[][],
  log: IssueLog,
): boolean {
  const unmetRequirements = requirements.filter(
    fields => !matches.some(match => fields.includes(match.field)),
  );
  for (const fields of unmetRequirements) {
    const names = fields.map(field => `"${field}"`).join(' or ');
    addError(log, { row }, `A column named ${names} is required.`);
  }
  return unmetRequirements.length === 0;
}
