import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { getStorePrefix } from '../../dev/preview/device/storage';
import {
  buildKey,
  buildKeyPrefix,
} from '../../src/services/outbox/outbox-format';
import { setUpHarness } from './support/harness';

const harness = await setUpHarness();
const company = await harness.server.createCompany();

test('Home reports a damaged punch until it is dismissed', async () => {
  const { id } = await company.addEmployee();
  const phone = await harness.openPhone({ employeeId: id });
  await phone.page.getByRole('tab', { name: 'Home' }).waitFor();
  const punchKey = buildKey(buildKeyPrefix(id, 'punch'), 0, randomUUID());
  await phone.page.evaluate(
    key => localStorage.setItem(key, '{"version":1,"seq'),
    getStorePrefix('outbox') + punchKey,
  );
  await phone.page.reload();

  await phone.getButton('1 unreadable').click();
  await phone.page.getByText('1 saved punch can’t be read').waitFor();
  await phone.getButton('Dismiss').click();
  await phone.page.getByText('Everything is uploaded').waitFor();
});
