import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { listWatchedSites } from '../src/reminders/arrival-sites';
import {
  findArrivalReminder,
  findReminderAtSite,
  listTimedReminders,
} from '../src/reminders/reminders';
import { toLocalDate, toLocalTime } from '../src/time/zone';
import {
  TIME_ZONE,
  buildInputs,
  buildLeave,
  buildPair,
  buildPunch,
  buildShift,
  parseTime,
  type Scenario,
} from './support/attendance';
import {
  DEPOT,
  MALL,
  OFFICE,
  buildSiteScenario,
  buildSiteSources,
} from './support/sites';

const FULL_DAY_LEAVE = { approved_leave: [buildLeave('2027-02-08')] };
const FIRST_HALF_LEAVE = {
  approved_leave: [buildLeave('2027-02-08', { unit: 'half', half: 'first' })],
};
const PUNCHED_IN = { punches: [buildPunch('in', '02-08 08:00')] };

describe('arrival', () => {
  const cases: [string, Scenario, string, boolean][] = [
    ['at the start of the shift window', {}, '02-08 05:00', true],
    ['before the shift window', {}, '02-08 04:59', false],
    ['after the shift', {}, '02-08 17:01', false],
    ['on a week-off', {}, '02-07 09:00', false],
    ['on full-day leave', FULL_DAY_LEAVE, '02-08 09:00', false],
    ['on half-day leave', FIRST_HALF_LEAVE, '02-08 12:50', true],
    ['while punched in', PUNCHED_IN, '02-08 09:00', false],
    [
      "after the day's work",
      { punches: buildPair('02-08 08:00', '02-08 16:30') },
      '02-08 16:45',
      false,
    ],
    ['after left_on', { left_on: '2027-02-05' }, '02-08 09:00', false],
  ];
  for (const [name, scenario, time, isExpected] of cases) {
    test(`${isExpected ? 'applies' : 'does not apply'} ${name}`, () => {
      const reminder = findArrivalReminder(
        buildInputs(scenario),
        parseTime(time),
      );
      assert.equal(reminder !== null, isExpected);
    });
  }
});

describe('arrival at one of several sites', () => {
  const nowMs = parseTime('02-08 08:00');

  function buildShiftAt(date: string, site_id: string) {
    return { ...buildShift(date, '09:00', '17:00'), site_id };
  }

  test("names any of the employee's own when the shift names none", () => {
    const scenario = buildSiteScenario({ other_site_ids: [MALL.id] });
    const reminder = findReminderAtSite(
      buildInputs(scenario),
      scenario.employment,
      MALL.id,
      nowMs,
    );
    assert.equal(reminder?.siteName, 'Mall');
  });

  test('is watched at the sites of coming shifts, but not of past ones', () => {
    const shifts = [
      buildShiftAt('2027-02-05', MALL.id),
      buildShiftAt('2027-02-09', DEPOT.id),
    ];
    assert.deepEqual(
      listWatchedSites(buildSiteSources({}, { shifts }), nowMs),
      [OFFICE, DEPOT],
    );
  });

  test("is watched at 20 sites at most, the coming shifts' first", () => {
    const sites = Array.from({ length: 30 }, (_item, index) => ({
      ...DEPOT,
      id: `site-${index}`,
    }));
    const sources = buildSiteSources(
      { site_id: null, other_site_ids: sites.map(site => site.id) },
      { sites, shifts: [buildShiftAt('2027-02-20', 'site-29')] },
    );
    const watchedSites = listWatchedSites(sources, nowMs);
    assert.deepEqual(
      [watchedSites.length, watchedSites[0]?.id],
      [20, 'site-29'],
    );
  });
});

describe('timed reminders', () => {
  /** The reminders for the shift of 8 February. */
  function describeReminders(
    scenario: Scenario,
    time = '02-08 08:30',
  ): string[] {
    return listTimedReminders(buildInputs(scenario), parseTime(time))
      .filter(({ shift }) => shift.date === '2027-02-08')
      .map(
        ({ kind, dueAtMs }) =>
          `${kind} ${toLocalDate(dueAtMs, TIME_ZONE)} ${toLocalTime(dueAtMs, TIME_ZONE)}`,
      );
  }

  test('shift start is due 10 minutes early', () => {
    assert.deepEqual(describeReminders({}), ['shift_start 2027-02-08 08:50']);
  });

  test('first-half leave moves shift start', () => {
    assert.deepEqual(describeReminders(FIRST_HALF_LEAVE), [
      'shift_start 2027-02-08 12:50',
    ]);
  });

  test('full-day leave has none', () => {
    assert.deepEqual(describeReminders(FULL_DAY_LEAVE), []);
  });

  test('a break has none', () => {
    const punches = buildPair('02-08 09:00', '02-08 13:00');
    assert.deepEqual(describeReminders({ punches }, '02-08 13:10'), []);
  });

  test('punch-out of a night shift is due the next morning', () => {
    const scenario = {
      shifts: [buildShift('2027-02-08', '22:00', '06:00')],
      punches: [buildPunch('in', '02-08 22:00')],
    };
    assert.deepEqual(describeReminders(scenario, '02-09 01:00'), [
      'punch_out 2027-02-09 06:00',
    ]);
  });

  test('a long roster yields at most 50', () => {
    const inputs = buildInputs({ to: '2027-12-31' });
    assert.equal(
      listTimedReminders(inputs, parseTime('02-08 08:00')).length,
      50,
    );
  });
});
