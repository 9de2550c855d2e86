import { isDeepStrictEqual } from 'node:util';
import { listTexts, tryParse, type Sheet, type SheetRow } from '../sheet/cells';
import type { Row } from '../sheet/row';
import type { Table } from '../sheet/table';
import { findDayKind, parseShift, type NamedShifts } from '../values/shifts';
import { containsTime } from '../values/times';
import { findDateText } from './roster-grid';

const LEGEND_CAPTION = /^(legend|key|shifts?|codes?|timings?|leyenda)\b/i;

/** As in "G = 09:00-18:00", "N: Night (10 PM to 6 AM)" and "R - Rest". */
const DEFINITION = /^(?:shift )?(\p{L}[^\s=:(–-]*|\d(?= ?=)) ?[=:(–-] ?(.+)$/iu;

/** Lies between definitions, or after a caption such as "Shift codes:". */
const DEFINITION_SEPARATOR = /[,;|]|^[\p{L} ]{3,}: (?=\p{L}\S* ?[=:(–-])/u;

/** A definition is within one cell, or is a row with the name in its first cell. */
function listDefinitions(row: SheetRow) {
  const texts = listTexts(row).filter(Boolean);
  const pairs = texts
    .flatMap(text => text.split(DEFINITION_SEPARATOR))
    .map(text => DEFINITION.exec(text.trim())?.slice(1) ?? []);
  const [first = '', ...rest] = texts;
  const [time, endTime] = rest.filter(containsTime);
  pairs.push([first, time ?? rest.join()], [first, `${time}-${endTime}`]);
  return pairs.flatMap(([name = '', description = '']) => {
    const text = description.replace(/^\D+(?=\d)|[).]+$/g, '');
    const plan = tryParse(() => parseShift(text));
    return plan
      ? { key: name.toLowerCase(), plan, text: `${name}=${text}` }
      : [];
  });
}

/**
 * Returns the shifts that the `shifts` option defines, or else the rows around
 * the table or a sheet of codes. Takes a legend's rows out of `table.rows`.
 */
export function extractLegend(
  table: Table,
  sheets: Sheet[],
  hasEmployee: (row: Row) => boolean,
): NamedShifts {
  const { rows, log, context, header } = table;
  const endIndex = rows.findLastIndex(hasEmployee) + 1;
  const employeeRows = rows.slice(0, endIndex);
  const usedKeys = new Set(
    header.columns
      .filter(column => findDateText(column) || column === table.columns.shift)
      .flatMap(column => table.listValues(column, employeeRows))
      .map(text => text.toLowerCase()),
  );
  const listUsedDefinitions = (row: SheetRow) =>
    listDefinitions(row).filter(({ key }) => usedKeys.has(key));

  // "WO, 09:00-18:00" starts no legend, because it can be a row that lacks its employee.
  const startsLegend = (row: SheetRow) =>
    LEGEND_CAPTION.test(listTexts(row).join(' ').trim()) ||
    listUsedDefinitions(row).some(
      ({ key, plan }) => (findDayKind(key) ?? plan.kind) === plan.kind,
    );
  const legendIndex = rows.findIndex(
    (row, index) => index >= endIndex && startsLegend(row.source),
  );
  for (const row of legendIndex < 0 ? [] : rows.splice(legendIndex)) {
    row.addNotice(undefined, 'The row was read as a part of the legend.');
  }

  const dataRows = new Set(rows.map(row => row.source));
  const definitions = sheets
    .filter(
      item => item === header.sheet || LEGEND_CAPTION.test(item.name ?? ''),
    )
    .flatMap(sheet => sheet.rows.filter(row => !dataRows.has(row)))
    .flatMap(listUsedDefinitions)
    .filter(({ key }) => !context.shifts?.has(key));
  const shifts: NamedShifts = new Map(context.shifts);
  for (const { key, plan, text } of definitions) {
    if (!isDeepStrictEqual(shifts.get(key) ?? plan, plan)) {
      log.addError(`The legend contradicts "${text}". Use the shifts option.`);
    }
    shifts.set(key, plan);
  }
  if (definitions.length > 0) {
    const texts = definitions.map(definition => definition.text);
    log.addNotice(`The legend was read as: ${texts.join(', ')}.`);
  }
  return shifts;
}
