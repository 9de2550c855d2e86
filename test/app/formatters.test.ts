import { createI18n } from '../../src/i18n/create-i18n';
import type { Language } from '../../src/i18n/languages';
import {
  formatDate,
  formatDateRange,
  formatMonth,
} from '../../src/utils/format-date';
import {
  formatDateTime,
  formatRelativeTime,
  formatTime,
} from '../../src/utils/format-instant';
import {
  formatDecimal,
  formatDistance,
  formatDuration,
  formatFileSize,
  formatShortDuration,
} from '../../src/utils/format-quantity';
import { getInitials } from '../../src/utils/initials';

function createContext(language: Language) {
  return {
    t: createI18n(language).getFixedT(language),
    now: Date.parse('2027-01-07T14:00:00+05:30'),
    today: '2027-01-07',
    getTimeZone: () => 'Asia/Kolkata',
  };
}

const context = createContext('en');
const { t } = context;

describe('dates', () => {
  test.each([
    ['en', 'Fri 5 Mar'],
    ['hi', 'शुक्र 5 मार्च'],
    ['bn', 'শুক্র 5 মার্চ'],
    ['es', 'vie 5 mar'],
  ] as const)('a date of this year in %s is "%s"', (language, expected) => {
    expect(formatDate(createContext(language), '2027-03-05')).toBe(expected);
  });

  test('a date of another year includes the year', () => {
    expect(formatDate(context, '2026-12-31')).toBe('Thu 31 Dec 2026');
  });

  test.each([
    ['2027-01-04', '2027-01-04', '4 Jan'],
    ['2027-01-04', '2027-01-10', '4 – 10 Jan'],
    ['2027-03-29', '2027-04-04', '29 Mar – 4 Apr'],
    ['2026-12-07', '2026-12-13', '7 – 13 Dec 2026'],
    ['2026-12-28', '2027-01-03', '28 Dec 2026 – 3 Jan 2027'],
  ])('the range %s to %s is "%s"', (from, to, expected) => {
    expect(formatDateRange(context, from, to)).toBe(expected);
  });

  test('a month always includes the year', () => {
    expect(formatMonth(t, '2027-12')).toBe('December 2027');
  });
});

describe('instants', () => {
  test('a time is shown in the company time zone', () => {
    expect(formatTime(context, '2027-01-07T03:34:59Z')).toBe('09:04');
  });

  test.each([
    ['2027-01-06T18:30:00Z', 'today 00:00'],
    ['2027-01-06T18:29:00Z', 'yesterday 23:59'],
    ['2027-01-05T08:22:00Z', '5 Jan, 13:52'],
  ])('%s is "%s" in the company time zone', (instant, expected) => {
    expect(formatDateTime(context, instant)).toBe(expected);
  });

  test.each([
    ['2027-01-07T14:00:30', 'now'],
    ['2027-01-07T13:01:00', '59 min'],
    ['2027-01-07T11:30:00', '2 h'],
    ['2027-01-01T13:00:00', '6 d'],
    ['2026-12-31T14:00:00', '31 Dec 2026'],
  ])('the age of %s is "%s"', (localTime, expected) => {
    expect(formatRelativeTime(context, `${localTime}+05:30`)).toBe(expected);
  });
});

describe('quantities', () => {
  test.each([
    [0, '0h 00m'],
    [312, '5h 12m'],
    [540, '9h 00m'],
    [10_565, '176h 05m'],
  ])('a duration of %d minutes is "%s"', (minutes, expected) => {
    expect(formatDuration(t, minutes)).toBe(expected);
  });

  test.each([
    [15, '15 min'],
    [540, '9h'],
    [65, '1h 05m'],
  ])('a short duration of %d minutes is "%s"', (minutes, expected) => {
    expect(formatShortDuration(t, minutes)).toBe(expected);
  });

  test.each([
    [6, '6'],
    [4.5, '4.5'],
    [0.1 + 0.2, '0.3'],
  ])('the decimal %d is "%s"', (value, expected) => {
    expect(formatDecimal(t, value)).toBe(expected);
  });

  test('Spanish uses a decimal comma', () => {
    expect(formatDecimal(createContext('es').t, 4.5)).toBe('4,5');
  });

  test.each([
    [32.4, '32\u00a0m'],
    [999.6, '1\u00a0km'],
    [1240, '1.2\u00a0km'],
  ])('a distance of %d metres is "%s"', (meters, expected) => {
    expect(formatDistance(t, meters)).toBe(expected);
  });

  test.each([
    [1, '1 KB'],
    [98_304, '96 KB'],
    [2_500_000, '2.4 MB'],
  ])('a size of %d bytes is "%s"', (sizeBytes, expected) => {
    expect(formatFileSize(t, sizeBytes)).toBe(expected);
  });
});

test.each([
  [' demo  office employee ', 'DE'],
  ['Demo', 'D'],
  ['', ''],
])('the initials of "%s" are "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
