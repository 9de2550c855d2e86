import assert from 'node:assert/strict';
import { test, type TestContext } from 'node:test';
import { MAX_FIX_AGE_MS } from '../../src/services/punch/evidence';
import { watchFreshPosition } from '../../src/services/punch/position-watch';
import { createTestDevice } from '../stand-ins/test-device';

const FIX = { lat: 12.97, lng: 77.59, accuracyMeters: 8, isMocked: false };

function startWatch({ mock }: TestContext) {
  mock.timers.enable({ apis: ['setTimeout'] });
  const device = createTestDevice('');
  const watchPosition = mock.method(
    device.position,
    'watchPosition',
    () => () => {},
  );
  const readings: string[] = [];
  watchFreshPosition(device, reading =>
    readings.push(typeof reading === 'string' ? reading : 'fix'),
  );
  const observer = watchPosition.mock.calls[0]?.arguments[0];
  assert.ok(observer);
  return { observer, readings };
}

test('a search without a result times out', context => {
  const { readings } = startWatch(context);
  context.mock.timers.tick(MAX_FIX_AGE_MS);
  assert.deepEqual(readings, ['unavailable']);
});

test('a fix expires when no other follows it', context => {
  const { observer, readings } = startWatch(context);
  observer.onFix(FIX);
  context.mock.timers.tick(MAX_FIX_AGE_MS);
  assert.deepEqual(readings, ['fix', 'unavailable']);
});

test('a brief loss of signal keeps the fix', context => {
  const { observer, readings } = startWatch(context);
  observer.onFix(FIX);
  observer.onFailure('unavailable');
  assert.deepEqual(readings, ['fix']);
});

test('the timeout does not replace a more specific failure', context => {
  const { observer, readings } = startWatch(context);
  observer.onFailure('services_disabled');
  context.mock.timers.tick(MAX_FIX_AGE_MS);
  assert.deepEqual(readings, ['services_disabled']);
});
