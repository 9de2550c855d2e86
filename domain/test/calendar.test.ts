import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { MAX_DATE, MIN_DATE } from '../src/api/fields';
import { DAY_MS, listDates, toIsoInstant } from '../src/time/calendar';

test('toIsoInstant equals toISOString for every valid time', () => {
  fc.assert(
    fc.property(fc.date({ noInvalidDate: true }), date => {
      assert.equal(toIsoInstant(date.getTime()), date.toISOString());
    }),
  );
});

test('toIsoInstant drops a fraction of a millisecond', () => {
  assert.equal(toIsoInstant(DAY_MS - 0.25), '1970-01-01T23:59:59.999Z');
});

test('toIsoInstant throws for an invalid time', () => {
  assert.throws(() => toIsoInstant(NaN), RangeError);
});

test('listDates stays right for more dates than are cached', () => {
  const dates = listDates(MIN_DATE, MAX_DATE);

  const expected = dates.map((_date, index) =>
    new Date(Date.parse(MIN_DATE) + index * DAY_MS).toISOString().slice(0, 10),
  );
  assert.deepEqual(dates, expected);
  assert.equal(dates.at(-1), MAX_DATE);
});
