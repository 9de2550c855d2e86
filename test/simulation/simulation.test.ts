import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runSimulation } from './simulation';

const EXPECTED_FAULTS = [
  'app killed',
  'clock changed',
  'database connections cut',
  'phone offline',
  'phone rebooted',
  'reply delayed',
  'reply dropped',
  'request delayed',
  'request dropped',
  'request repeated',
  'server killed',
  'socket dropped',
  'token expired',
];

const { violations, faultCounts, recordCounts } = await runSimulation({
  seed: 'short',
  phoneCount: 12,
  recordCount: 1200,
});

test('no record or change is lost, duplicated, misdated or misdelivered', () => {
  assert.deepEqual(violations, []);
});

test('the run injects every kind of fault', () => {
  assert.deepEqual(
    EXPECTED_FAULTS.filter(name => !faultCounts[name]),
    [],
  );
});

test('the run has records from a boot without an anchor', () => {
  assert.ok(recordCounts['records with an unverified time'] > 0);
});
