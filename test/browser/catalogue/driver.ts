import assert from 'node:assert/strict';
import { requireSuccess } from '../../../server/test/support/test-client';
import type { TestServer } from '../../../server/test/support/test-server';
import { createI18n } from '../../../src/i18n/create-i18n';
import type { Language } from '../../../src/i18n/languages';
import type { Phone } from '../support/phone';
import { createEmployeeClient, type User } from './users';

export type Driver = ReturnType<typeof createDriver>;

/** Finds controls by translation key, so that a scenario runs in any language. */
export function createDriver(
  server: TestServer,
  phone: Phone,
  user: User,
  language: Language,
) {
  const i18n = createI18n(language);

  function translate(key: string, values?: Record<string, unknown>): string {
    assert.ok(i18n.exists(key, values), `Unknown translation key ${key}.`);
    return i18n.t(key, { ...values, defaultValue: key });
  }

  return {
    server,
    phone,
    user,
    translate,
    getButton: (labelKey: string) => phone.getButton(translate(labelKey)),
    getField: (labelKey: string) => phone.getField(translate(labelKey)).first(),
    waitForText: (key: string) => phone.waitForText(translate(key)),
    waitForAlert: () => phone.page.getByRole('alert').first().waitFor(),

    /** Returns the user's first record at `listPath`, or the first with `status`. */
    async findRecord(listPath: string, status?: string) {
      const client = await createEmployeeClient(server, user.id);
      const { items } = await requireSuccess(client.get(listPath));
      const record = items.find(
        (item: { status?: string }) => !status || item.status === status,
      );
      assert.ok(record, `${listPath} has no record with status ${status}.`);
      return record;
    },
  };
}
