import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CATALOGUE_START_TIME, seedUsers } from './catalogue/users';
import { groupScenarios, walkScenarios } from './catalogue/walk';
import { listAxeFaults, listSmallTargets } from './support/accessibility';
import { setUpHarness } from './support/harness';

const harness = await setUpHarness({ startTime: CATALOGUE_START_TIME });
const users = await seedUsers(harness);

for (const [userName, scenarios] of groupScenarios()) {
  test(`the screens of the ${userName} user have no accessibility fault`, async () => {
    const faults: string[] = [];

    const failures = await walkScenarios({
      harness,
      createUser: users[userName],
      scenarios,
      phoneOptions: { state: { isScreenReaderEnabled: true } },
      async visitState(stateId, { page }) {
        const stateFaults = [
          ...(await listAxeFaults(page)),
          ...(await listSmallTargets(page)),
        ];
        faults.push(...stateFaults.map(fault => `${stateId}: ${fault}`));
      },
    });

    assert.deepEqual([...failures, ...faults], []);
  });
}
