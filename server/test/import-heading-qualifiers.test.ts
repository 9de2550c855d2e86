import assert from 'node:assert/strict';
import { test } from 'node:test';
import { stripFormatHint } from '../src/features/imports/sheet/heading-qualifiers';
import { parseLines } from './support/import-sheets';

function listIgnoredColumns(...lines: string[]): string[] {
  const { issues, summary } = parseLines('employees', lines);
  assert.deepEqual(issues.errors, []);
  return summary.ignored_columns;
}

for (const hint of [
  'DD/MM/YYYY',
  'hh:mm',
  'Y/N',
  'optional',
  '10 digits',
  'as per bank',
  'in Rs.',
  'EUR',
  'A-B',
]) {
  test(`"(${hint})" is a format hint`, () => {
    assert.equal(stripFormatHint(`Heading(${hint})`), 'Heading');
  });
}

test('a column whose bracket changes its meaning is ignored', () => {
  assert.deepEqual(
    listIgnoredColumns(
      'Email|Name (Nominee)|Email (Manager)|Account No (Old)',
      'e007@example.com|Test Nominee|manager@example.com|0012345678',
    ),
    ['Name (Nominee)', 'Email (Manager)', 'Account No (Old)'],
  );
});

test("the columns under another person's group heading are ignored", () => {
  assert.deepEqual(
    listIgnoredColumns(
      'Employee||Emergency contact||Bank',
      'Code|Full Name|Name|Phone|IFSC',
      '007|Test|Test Contact|9800000999|TEST0000001',
    ),
    ['Name', 'Phone'],
  );
});

for (const title of [
  '|List of managers',
  '|Mother Example Ltd',
  'Depot||Supervisor: Test',
]) {
  test(`the title "${title}" hides no column`, () => {
    assert.deepEqual(
      listIgnoredColumns(title, '|Code|Name', '|007|Test Employee'),
      [],
    );
  });
}
