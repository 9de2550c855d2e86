import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_DATE, MIN_DATE } from '../src/api/fields';
import { DAY_MS, listDates } from '../src/time/calendar';

test('listDates stays right for more dates than are cached', () => {
  const dates = listDates(MIN_DATE, MAX_DATE);

  const expected = dates.map((_date, index) =>
    new Date(Date.parse(MIN_DATE) + index * DAY_MS).toISOString().slice(0, 10),
  );
  assert.deepEqual(dates, expected);
  assert.equal(dates.at(-1), MAX_DATE);
});
