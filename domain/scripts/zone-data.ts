import moment from 'moment-timezone/moment-timezone-utils.js';
import allYears from 'moment-timezone/data/packed/latest.json';
import { MAX_YEAR, MIN_YEAR } from '../src/api/fields';

/** moment-timezone's data, without the years that the date schemas refuse. */
export function buildZoneData(): moment.PackedZoneBundle {
  const { filterYears, pack, unpack } = moment.tz;
  return {
    version: allYears.version,
    zones: allYears.zones.map(zone =>
      pack(filterYears(unpack(zone), MIN_YEAR - 1, MAX_YEAR + 1)),
    ),
    links: allYears.links,
  };
}
