import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isDeepStrictEqual } from 'node:util';
import allYears from 'moment-timezone/data/packed/latest.json';
import moment from 'moment-timezone/moment-timezone.js';
import { buildZoneData } from '../scripts/zone-data';
import { MAX_YEAR, MIN_YEAR } from '../src/api/fields';
import { MINUTE_MS, toIsoInstant } from '../src/time/calendar';
import { toLocalTime } from '../src/time/zone';
import zoneData from '../src/time/zone-data.json';

test('zone-data.json is built from the installed moment-timezone', () => {
  assert.ok(
    isDeepStrictEqual(zoneData, buildZoneData()),
    'zone-data.json is outdated. Run `npm run zones`.',
  );
});

test('every zone keeps each of its offsets in the supported years', () => {
  const firstMs = Date.UTC(MIN_YEAR, 0, 1);
  const lastMs = Date.UTC(MAX_YEAR + 1, 0, 1);
  for (const packedZone of allYears.zones) {
    const { name, untils, offsets } = moment.tz.unpack(packedZone);
    offsets.forEach((offset, index) => {
      const startMs = Math.max(untils[index - 1] ?? firstMs, firstMs);
      const endMs = Math.min((untils[index] ?? Infinity) - 1, lastMs);
      for (const epochMs of startMs <= endMs ? [startMs, endMs] : []) {
        const expected = toIsoInstant(epochMs - offset * MINUTE_MS).slice(
          11,
          16,
        );
        assert.equal(
          toLocalTime(epochMs, name),
          expected,
          `${name} at ${epochMs}`,
        );
      }
    });
  }
});
