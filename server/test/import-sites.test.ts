import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import { parseLines, readErrors, readRecords } from './support/import-sheets';

const SITES = [
  { id: 'id-depot', name: 'Depot' },
  { id: 'id-gate', name: 'Gate 2, North Yard' },
  { id: 'id-mall', name: 'Mall' },
];
const DEPOT_HOLIDAY = {
  date: '2027-02-12',
  name: 'Fair',
  site_ids: ['id-depot'],
};

describe('a staff list', () => {
  const sites = SITES.map(site => ({ ...site, id: randomUUID() }));
  const [depot, gate, mall] = sites.map(site => site.id);
  const cases = { 'Mall, Depot': [depot, mall], All: [depot, gate, mall] };
  for (const [cell, siteIds] of Object.entries(cases)) {
    it(`reads "${cell}" as other sites`, () => {
      const { records } = parseLines(
        'employees',
        ['code|Other sites', `007|${cell}`],
        { sites },
      );
      assert.deepEqual(records[0].fields.other_site_ids, siteIds.sort());
    });
  }

  it('marks those who work only when rostered', () => {
    const [{ fields }] = readRecords(
      'employees',
      'code|rostered_only',
      '007|Y',
    );
    assert.equal(fields.rostered_only, true);
  });
});

describe("a roster's site column", () => {
  it('names the site of each row, and is blank for the home site', () => {
    const shifts = readRecords(
      'roster',
      'employee|date|shift|Location',
      '007|2027-02-12|09:00-17:00|DEPOT',
      '007|2027-02-13|09:00-17:00|',
    );
    assert.deepEqual(
      shifts.map(shift => shift.site_id),
      ['id-depot', null],
    );
  });

  it('is refused with the name of an unknown site', () => {
    assert.match(
      readErrors(
        'roster',
        'employee|date|shift|site',
        '007|2027-02-12|work|Harbour',
      ),
      /^2, site: There is no site named "Harbour"/,
    );
  });

  it('gives a reliever one row of a grid for each site', () => {
    const shifts = readRecords(
      'roster',
      'employee|site|2027-02-12|2027-02-13',
      '007|Depot|work|',
      '007|||work',
    );
    assert.deepEqual(
      shifts.map(shift => [shift.date, shift.site_id]),
      [
        ['2027-02-12', 'id-depot'],
        ['2027-02-13', null],
      ],
    );
  });

  it('does not put a reliever at two sites on one date', () => {
    assert.equal(
      readErrors(
        'roster',
        'employee|site|2027-02-12',
        '007|Depot|work',
        '007||work',
      ),
      '3, 2027-02-12: Repeats the employee and date of row 2.',
    );
  });

  it("decides whether a site's holiday is worked", () => {
    const { records } = parseLines(
      'roster',
      [
        'employee|date|shift|site',
        '007|2027-02-12|work|Depot',
        '008|2027-02-12|work|Mall',
      ],
      { sites: SITES, holidays: [DEPOT_HOLIDAY] },
    );
    assert.deepEqual(
      records.map(shift => shift.works_on_holiday),
      [true, undefined],
    );
  });
});

describe("a holiday list's site column", () => {
  const cases: [cell: string, siteIds: string[]][] = [
    ['Depot', ['id-depot']],
    ['mall, depot', ['id-depot', 'id-mall']],
    ['Depot / Mall', ['id-depot', 'id-mall']],
    ['Gate 2, North Yard', ['id-gate']],
    ['Gate 2, North Yard; Mall', ['id-gate', 'id-mall']],
    ['All locations', []],
    ['', []],
  ];
  for (const [cell, siteIds] of cases) {
    it(`reads "${cell}"`, () => {
      const { records } = parseLines(
        'holidays',
        ['Date|Name|Location', `2027-06-24|Fair|${cell}`],
        { sites: SITES },
      );
      assert.deepEqual(records, [
        { date: '2027-06-24', name: 'Fair', site_ids: siteIds },
      ]);
    });
  }

  it('is refused with the name of an unknown site', () => {
    assert.match(
      readErrors(
        'holidays',
        'date|name|site',
        '2027-06-24|Fair|Depot, Harbour',
      ),
      /^2, site: There is no site named "Harbour"/,
    );
  });

  it('reports a date that stays a holiday of the whole company', () => {
    const { issues } = parseLines(
      'holidays',
      ['date|name|site', '2027-02-12|Fair|Depot'],
      {
        holidays: [{ ...DEPOT_HOLIDAY, site_ids: [] }],
      },
    );
    assert.match(
      issues.notices[0]?.message ?? '',
      /already a holiday at every site/,
    );
  });
});

describe('two rows of a holiday list on one date', () => {
  it('are two holidays when their names differ', () => {
    const holidays = readRecords(
      'holidays',
      'date|name',
      '2027-04-14|Founders Day',
      '2027-04-14|Harvest Day',
    );
    assert.equal(holidays.length, 2);
  });

  it('are refused when they are the same', () => {
    assert.equal(
      readErrors(
        'holidays',
        'date|name',
        '2027-04-14|Harvest Day',
        '2027-04-14|harvest day',
      ),
      '3, date: Repeats the holiday of row 2.',
    );
  });
});
