import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  createAmountParser,
  toAmount,
} from '../src/features/imports/values/amounts';
import type { Cell } from '../src/features/imports/sheet/cells';
import { createDateParser } from '../src/features/imports/values/dates';
import { createMonthParser } from '../src/features/imports/values/months';
import { parseShift } from '../src/features/imports/values/shifts';
import { parseIdentifier } from '../src/features/imports/values/text';

const OPTIONS = { today: '2027-02-08' };

function parseDate(text: string, ...otherTexts: string[]) {
  return createDateParser([text, ...otherTexts], OPTIONS)(text);
}

function parseAmount(cell: Cell, ...otherTexts: string[]) {
  return toAmount(
    createAmountParser([cell, ...otherTexts], 'INR')(cell),
    'INR',
  );
}

describe('dates', () => {
  for (const text of [
    '2027-01-26',
    '2027/1/26',
    '20270126',
    '26.01.2027',
    '1/26/27',
    '26-JAN-27',
    'Jan-26-27',
    'Tues 1/26/2027',
    "Jan 26 '27",
    'Tuesday, January 26th, 2027',
    '26 de enero de 2027',
    '२६ जनवरी २०२७',
    '2027-01-26T00:00:00.000Z',
    '1/26/2027 12:00:00 AM',
  ]) {
    test(`${text} is 26 January 2027`, () => {
      assert.equal(parseDate(text), '2027-01-26');
    });
  }

  for (const text of [
    '29/02/2027',
    '26 Jan',
    '46413',
    '2027-01-25T18:30:00Z',
    '26-27 Jan 2027',
    'Oct 28-29',
    'January 14 & 15',
  ]) {
    test(`${text} is refused`, () => {
      assert.throws(() => parseDate(text), /no such date|not a date/);
    });
  }

  test('another date settles the column as month first', () => {
    assert.equal(parseDate('03/04/2026', '11/23/2026'), '2026-03-04');
  });

  test('an ISO date settles no order', () => {
    assert.throws(() => parseDate('03/04/2026', '2026-11-23'), /date order/);
  });

  test("a date against the column's order is refused", () => {
    assert.throws(
      () => parseDate('11/23/2026', '24/11/2026', '25/11/2026'),
      /day first/,
    );
  });

  test('a two-digit year far ahead belongs to the last century', () => {
    assert.equal(parseDate('15-Mar-68'), '1968-03-15');
  });
});

describe('months', () => {
  for (const text of [
    '2026-12',
    '202612',
    '12/2026',
    "Dec '26",
    'December 2026',
    '31/12/2026',
  ]) {
    test(`${text} is December 2026`, () => {
      assert.equal(createMonthParser([text], OPTIONS)(text), '2026-12');
    });
  }

  test('a day within the month is refused', () => {
    assert.throws(
      () => createMonthParser(['12/15/2026'], OPTIONS)('12/15/2026'),
      /whole month/,
    );
  });

  test('two numbers of two digits are refused', () => {
    assert.throws(
      () => createMonthParser(['11/12'], OPTIONS)('11/12'),
      /not a whole month/,
    );
  });
});

describe('amounts', () => {
  for (const text of [
    '123456.5',
    '1,23,456.50',
    '123,456.50',
    '123.456,50',
    '123 456,50',
    "123'456.50",
    '₹ 1,23,456.50',
    'Rs. 1,23,456.50/-',
    '123456.50 INR',
    '?1,23,456.50',
    '१२३४५६.५०',
  ]) {
    test(`${text} is 123456.50`, () => {
      assert.equal(parseAmount(text), '123456.50');
    });
  }

  const refusals = {
    '-500': /negative/,
    '(500.00)': /negative/,
    $500: /in INR/,
    '12%': /not a number/,
    '1.2E+05': /not an amount/,
    '1.250': /could be/,
    '12 34': /not a number/,
  };
  for (const [text, message] of Object.entries(refusals)) {
    test(`${text} is refused`, () => {
      assert.throws(() => parseAmount(text), message);
    });
  }

  test('13,75 is refused in a file that writes 1,23,456.50', () => {
    assert.throws(() => parseAmount('13,75', '1,23,456.50'), /other numbers/);
  });

  test('a decimal comma elsewhere makes the point a thousands separator', () => {
    assert.equal(parseAmount('1.250', '13,75'), '1250.00');
  });

  test("a number cell's binary error does not change the rounding", () => {
    const cell = { value: 1.005 - Number.EPSILON, text: '1.01' };
    assert.equal(parseAmount(cell), '1.01');
  });

  for (const text of ['$100.00', '100.00 USD']) {
    test(`a number cell that shows ${text} is refused`, () => {
      const cell = { value: 100, text };
      assert.throws(() => parseAmount(cell), /in INR/);
    });
  }

  for (const text of ['₹100.00', 'INR 100', '100.00 Dr']) {
    test(`a number cell that shows ${text} is 100.00`, () => {
      const cell = { value: 100, text };
      assert.equal(parseAmount(cell), '100.00');
    });
  }

  test('a currency with three decimals keeps them', () => {
    assert.equal(
      toAmount(createAmountParser(['350.125'], 'KWD')('350.125'), 'KWD'),
      '350.125',
    );
  });
});

describe('shifts', () => {
  test('a time that could be decimal hours is refused', () => {
    assert.throws(() => parseShift('9.50-17.50'), /hours or minutes/);
  });

  for (const text of [
    '09:00-18:00',
    '9:00 AM – 6:00 PM',
    '9am to 6pm',
    '9 a.m. - 6 p.m.',
    '0900-1800',
    '9.00-18.00',
    '9-18',
    '09:00:00-18:00:00',
  ]) {
    test(`${text} is 09:00 to 18:00`, () => {
      assert.deepEqual(parseShift(text), {
        kind: 'work',
        start_time: '09:00',
        end_time: '18:00',
      });
    });
  }

  for (const text of ['4 PM - 12 AM', '16:00-24:00']) {
    test(`${text} ends at midnight`, () => {
      assert.equal(parseShift(text).end_time, '00:00');
    });
  }

  for (const text of ['WO', 'w/o', 'Week Off', 'OFF']) {
    test(`${text} is a week-off`, () => {
      assert.deepEqual(parseShift(text), { kind: 'week_off' });
    });
  }

  for (const text of ['9-6', '9:00-6:00', '09:00-06:00', '2-10', '2-10 PM']) {
    test(`${text} asks for AM or PM`, () => {
      assert.throws(() => parseShift(text), /AM or PM/);
    });
  }

  for (const text of ['Night', '09:00-13:00, 14:00-18:00']) {
    test(`${text} is refused`, () => {
      assert.throws(() => parseShift(text), /not a shift/);
    });
  }
});

for (const text of ["'007", '="007"']) {
  test(`the identifier ${text} is 007`, () => {
    assert.equal(parseIdentifier(text), '007');
  });
}
