import assert from 'node:assert/strict';
import { test } from 'node:test';
import { namedShiftsSchema } from '../src/features/imports/values/named-shifts';
import { parseLines, readErrors, readRecords } from './support/import-sheets';

const GRID_HEADER = 'code|2027-02-12|2027-02-13|2027-02-14';

function parseRoster(definitions: string, ...lines: string[]) {
  const shifts = namedShiftsSchema.parse(definitions);
  return parseLines('roster', lines, { shifts });
}

test('a grid of names gives the same shifts as a grid of times', () => {
  const { records } = parseRoster(
    'G=09:00-18:00, Night Shift = 10 PM - 6 AM; R=WO,',
    GRID_HEADER,
    '007|g|NIGHT SHIFT|R',
  );
  assert.deepEqual(
    records,
    readRecords('roster', GRID_HEADER, '007|09:00-18:00|22:00-06:00|WO'),
  );
});

test("a list's shift column takes a name", () => {
  const { records } = parseRoster(
    'A=06:00-14:00, A+=06:00-16:00',
    'code|date|shift',
    '007|2027-02-12|A+',
  );
  assert.equal(records[0]?.end_time, '16:00');
});

test("a row's own times win over its shift's", () => {
  const { records } = parseRoster(
    'G=09:00-18:00',
    'code|date|shift|start|end',
    '007|2027-02-12|G|10:00|19:00',
  );
  assert.equal(records[0]?.start_time, '10:00');
});

test('a defined name wins over a built-in one', () => {
  const { records } = parseRoster('H=09:00-13:00', GRID_HEADER, '007|H|WO|WO');
  assert.equal(records[0]?.kind, 'work');
});

test('times beside the name of a day off are an error', () => {
  const { issues } = parseRoster(
    'R=WO',
    'code|date|shift|start|end',
    '007|2027-02-12|R|10:00|19:00',
  );
  assert.match(issues.errors[0]?.message ?? '', /both week_off and work/);
});

test('an undefined name is an error that points to the option', () => {
  assert.match(
    readErrors('roster', GRID_HEADER, '007|G'),
    /^2, 2027-02-12: "G" is not a shift.*shifts option/,
  );
});

const GRID = [GRID_HEADER, '007|G|N|WO'];
const legends = {
  'in the title': ['Shifts: G = 09:00-18:00, N = 10 PM to 6 AM', ...GRID],
  'in a footnote': [
    ...GRID,
    'Legend: G - General (09:00-18:00); N - Night (22:00-06:00)',
  ],
  'in rows under the grid': [
    ...GRID,
    'G|09:00-18:00',
    'N|22:00-06:00',
    'X|Unused',
  ],
  'in a table under the grid': [
    ...GRID,
    'Shift|Name|From|To',
    'A|Early|06:00|14:00',
    'G|General|09:00|18:00',
    'N|Night|22:00|06:00',
  ],
};
for (const [description, lines] of Object.entries(legends)) {
  test(`a legend ${description} defines the names`, () => {
    assert.deepEqual(
      readRecords('roster', ...lines),
      readRecords('roster', GRID_HEADER, '007|09:00-18:00|22:00-06:00|WO'),
    );
  });
}

test("a legend's row wins over a built-in name", () => {
  const [shift] = readRecords(
    'roster',
    GRID_HEADER,
    '007|H|G|WO',
    'G|09:00-18:00',
    'H|09:00-13:00',
  );
  assert.equal(shift.end_time, '13:00');
});

test('a row without its employee does not redefine a week-off', () => {
  assert.match(
    readErrors('roster', GRID_HEADER, '007|WO', '|WO|09:00-18:00'),
    /^3, code: .*is required/,
  );
});

test('the shifts option wins over the legend', () => {
  const { records } = parseRoster('G=10:00-19:00', ...legends['in the title']);
  assert.equal(records[0].start_time, '10:00');
});

test('a legend that gives a name two meanings is an error', () => {
  assert.match(
    readErrors('roster', 'G=08:00-17:00', ...legends['in a footnote']),
    /legend contradicts/,
  );
});

test("an unknown employee's row is not taken for a legend", () => {
  assert.match(
    readErrors('roster', GRID_HEADER, '007|WO', 'K9|09:00-18:00'),
    /^3, code: No employee/,
  );
});

const invalidDefinitions = {
  G: /does not define a shift/,
  '=WO': /does not define a shift/,
  'G=09:00-18:00 N=22:00-06:00': /does not define a shift/,
  '-=WO': /marks a blank cell/,
  'G=9-6': /AM or PM/,
  'G=WO, g=H': /defined twice/,
};
for (const [text, expected] of Object.entries(invalidDefinitions)) {
  test(`the definitions "${text}" are refused`, () => {
    assert.throws(() => namedShiftsSchema.parse(text), expected);
  });
}
