const DEEP_OBJECT = JSON.parse(`${'{"a":'.repeat(500)}1${'}'.repeat(500)}`);

/** `JSON.parse` makes `__proto__` an own key, as it does on the server. */
export const PROTOTYPE_KEYS = JSON.parse(
  '{"__proto__":{"polluted":true},"constructor":{"prototype":{"polluted":true}},"toString":1}',
);

const ANY_FIELD_VALUES = [
  undefined,
  null,
  true,
  -1,
  '',
  'a\0b',
  'a\ud800',
  [],
  ['a', 'b'],
  DEEP_OBJECT,
  PROTOTYPE_KEYS,
];

const NUMBERS = [
  0,
  0.5,
  1900,
  2199,
  99_999.999,
  2 ** 31,
  2 ** 53,
  1e308,
  -1e308,
  5e-324,
];

const TEXTS = [
  ' \n\t',
  "'); DROP TABLE employees; --",
  '{"a",NULL}\\u0000$1%',
  'a\r\nBcc: other@example.com',
  '__proto__',
  'İß\u202e😀'.repeat(10),
  'x'.repeat(10_001),
];

const DATES = [
  '2027-02-30',
  '0000-01-01',
  '1900-01-01',
  '2028-02-29',
  '2199-12-31',
  '9999-12-31',
];

const INSTANTS = [
  '2027-02-30T09:00:00Z',
  '2027-02-01T23:59:60Z',
  '2027-02-01T09:00:00',
  '2027-02-01T09:00:00+23:59',
  `2027-02-01T09:00:00.${'9'.repeat(200)}Z`,
  '1900-01-01T00:00:00+14:00',
  '1900-01-02T00:00:00Z',
  '2199-12-30T00:00:00Z',
  '2199-12-31T23:59:59-12:00',
  '+275760-09-13T00:00:00Z',
];

const IDS = [
  '00000000-0000-0000-0000-000000000000',
  'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF',
];

const AMOUNTS = [
  '0',
  '0.001',
  '0.01',
  '-5',
  '1e3',
  'NaN',
  '9'.repeat(15),
  '9'.repeat(400),
];

const VALUES_BY_FORMAT: [RegExp, unknown[]][] = [
  [/^\d{4}-\d\d-\d\d$/, DATES],
  [/^\d{4}-\d\d-\d\dT/, INSTANTS],
  [/^\d{4}-\d\d$/, ['2027-13', '0000-01', '1900-01', '2199-12']],
  [/^\d\d:\d\d$/, ['00:00', '23:59', '24:00', '09:60']],
  [/^[\da-f-]{36}$/, IDS],
  [/^[\d.]+$/, AMOUNTS],
  [/^[A-Z]{3}$/, ['JPY', 'KWD', 'XXX']],
];

export const BAD_CURSORS = [
  '9'.repeat(30),
  ...['\0', '9'.repeat(30)].flatMap(sortValue =>
    [1, 2, 3].map(length =>
      Buffer.from(JSON.stringify(Array(length).fill(sortValue))).toString(
        'base64url',
      ),
    ),
  ),
];

export const BAD_PATH_SEGMENTS = [
  '%00',
  '%ED%A0%80',
  '..%2F..%2Fpackage.json',
  '__proto__',
  'x'.repeat(5000),
  ...IDS,
];

/** Wrong types, and the extremes of the format that `validValue` has. */
export function listBadValues(validValue: unknown): unknown[] {
  if (typeof validValue === 'number') {
    return [...ANY_FIELD_VALUES, ...NUMBERS];
  }
  if (typeof validValue === 'string') {
    const format = VALUES_BY_FORMAT.find(([pattern]) =>
      pattern.test(validValue),
    );
    return [...ANY_FIELD_VALUES, ...(format?.[1] ?? TEXTS)];
  }
  return ANY_FIELD_VALUES;
}

export const BAD_JSON_BODIES = [
  new Blob([], { type: 'application/json' }),
  new Blob(['{"a":'], { type: 'application/json' }),
  new Blob(['['.repeat(20_000), ']'.repeat(20_000)], {
    type: 'application/json',
  }),
  new Blob(['{}'], { type: 'application/json; charset=unknown' }),
  new Blob(['a=1'], { type: 'application/x-www-form-urlencoded' }),
];

const FILE_PART_HEADER =
  '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n';

export const BAD_MULTIPART_BODIES = [
  '--b--',
  `${FILE_PART_HEADER}cut off`,
  `${FILE_PART_HEADER}one\r\n${FILE_PART_HEADER}two\r\n--b--`,
  '--b\r\nno header\r\n\r\n\r\n--b--',
  ...['', '__proto__[polluted]', 'kind[4294967294]'].map(
    name =>
      `--b\r\nContent-Disposition: form-data; name="${name}"\r\n\r\n1\r\n${FILE_PART_HEADER}a\r\n--b--`,
  ),
].map(text => new Blob([text], { type: 'multipart/form-data; boundary=b' }));
