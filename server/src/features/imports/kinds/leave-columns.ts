import type { Column } from '../sheet/header';
import { askAboutColumn } from '../sheet/questions';
import { createSynonymLookup, toComparisonKey } from '../sheet/synonyms';
import type { Table } from '../sheet/table';
import { createChoiceParser, type NamedRecord } from '../values/choices';
import { QUANTITY_TEXT } from '../values/numbers';
import { IDENTIFIER_HEADING, LEAVE_QUANTITY_HEADINGS } from './headings';

const UNIT = /(?<![a-z])(?:in |no\.? of )?(day|hour|hr)s?(?![a-z])/gi;

const isQuantityText = (text: string) => QUANTITY_TEXT.test(text);
const findQuantity = createSynonymLookup(LEAVE_QUANTITY_HEADINGS);

export const parseUnit = createChoiceParser({ days: 'day', hours: 'hour, hr' });

export type QuantityColumn = ReturnType<typeof parseHeading> & {
  column: Column;
};

/** Finds a leave type, a quantity and a unit in a text such as "Sick leave taken (days)". */
function parseHeading(text: string, leaveTypes: NamedRecord[]) {
  const toKey = (name: string) => toComparisonKey(name.replace(UNIT, ''));
  const key = toKey(text);
  const [type] = leaveTypes
    .map(item => ({ ...item, key: toKey(item.name).replace(/\Bleave$/, '') }))
    .filter(item => key.includes(item.key))
    .sort((left, right) => right.key.length - left.key.length);
  const rest = key.replace(type?.key ?? '', '').replace(/leaves?/, '');
  const unitWord = [...text.matchAll(UNIT)].at(-1)?.[1];
  const unit = unitWord && parseUnit(unitWord);
  return { type, quantity: findQuantity(rest), unit };
}

/** The answers that supply what a heading leaves open. */
function listCompletions(
  { type, quantity, unit }: QuantityColumn,
  typeNames: string[],
): string[] {
  const names = type ? [type.name] : typeNames;
  const quantities = quantity
    ? [quantity]
    : Object.keys(LEAVE_QUANTITY_HEADINGS);
  const fields = (unit ? [unit] : ['days', 'hours']).flatMap(unitName =>
    quantities.map(name => `${name}_${unitName}`),
  );
  return names.flatMap(name =>
    fields.map(field => `${name.replace(/[,=]/g, '')} ${field}`.trim()),
  );
}

/**
 * Returns the columns whose quantity and unit are known and, without a `type`
 * column, their leave type. Asks about every other column of numbers.
 */
export function listQuantityColumns(table: Table): QuantityColumn[] {
  const isGrid = !table.columns.type;
  const types = isGrid ? table.context.leaveTypes : [];
  const typeNames = isGrid ? types.map(type => type.name) : [''];
  const candidates = table.listUnassignedColumns().map(column => {
    const { answer, heading, group } = column;
    const own = parseHeading(answer ?? heading, types);
    const { type, quantity, unit } = parseHeading(group, types);
    return {
      column,
      type: own.type ?? parseHeading(heading, types).type ?? type,
      quantity: own.quantity ?? (own.type && quantity),
      unit: own.unit ?? unit,
    };
  });

  return candidates.flatMap(candidate => {
    const { column, type, quantity } = candidate;
    // A unit that a leave type's other columns agree on applies to this one too.
    const units = candidates
      .filter(other => other.quantity && other.type?.id === type?.id)
      .flatMap(other => other.unit ?? []);
    const isShared = !table.columns.unit && new Set(units).size === 1;
    const unit = candidate.unit ?? (isShared ? units[0] : undefined);
    if (quantity && (unit || table.columns.unit) && (type || !isGrid)) {
      return { ...candidate, unit };
    }
    const hasNumbers = table.listValues(column).some(isQuantityText);
    if (hasNumbers && !IDENTIFIER_HEADING.test(column.heading)) {
      const answers = listCompletions(candidate, typeNames);
      askAboutColumn(table, column, 'numbers of unclear kind or unit', answers);
    }
    return [];
  });
}
