import assert from 'node:assert/strict';
import { test } from 'node:test';
import { computeAttendance } from '@muster/domain/attendance/compute';
import {
  buildInputs,
  parseTime,
  type Scenario,
} from '../../domain/test/support/attendance';
import { selectSource } from '../../src/hooks/attendance/attendance-sources';

function buildSource(fetchTime: string, scenario: Scenario = {}) {
  const inputs = buildInputs(scenario);
  const updatedAt = parseTime(fetchTime);
  return { inputs, updatedAt, days: computeAttendance(inputs, updatedAt).days };
}

function buildSources(monthFetchTime: string) {
  const month = buildSource(monthFetchTime);
  const home = buildSource('02-19 12:00', { from: '2027-02-15' });
  return { month, home, fetchedDays: month.days };
}

test('a month that is newer than /home supplies every date', () => {
  const sources = buildSources('02-19 12:01');
  assert.equal(selectSource('2027-02-19', sources), sources.month);
});

test('a newer /home supplies the dates in its range', () => {
  const sources = buildSources('02-19 11:59');
  assert.equal(selectSource('2027-02-19', sources), sources.home);
});

test('an old month supplies the dates that had ended when it was fetched', () => {
  const sources = buildSources('02-03 12:00');
  assert.equal(selectSource('2027-02-02', sources), sources.month);
});

test('a date between an old month’s fetch and /home has no source', () => {
  const sources = buildSources('02-03 12:00');
  assert.equal(selectSource('2027-02-03', sources), undefined);
  assert.equal(selectSource('2027-02-14', sources), undefined);
});
