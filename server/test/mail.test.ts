import assert from 'node:assert/strict';
import { after, describe, it, type TestContext } from 'node:test';
import { MINUTE_MS } from '@muster/domain/time/calendar';
import type { SMTPServerOptions } from 'smtp-server';
import { startMailCatcher } from '../../dev/mail/mail-catcher';
import { createSmtpMailer } from '../src/core/mail/mailer';
import { startServer } from '../src/server';
import { assertError } from './support/assert-error';
import { createTestClient, requireSuccess } from './support/test-client';
import { startTestServer } from './support/test-server';

const server = await startTestServer();
const { context } = server;
const company = await server.createCompany();
after(() => server.stop());

/** A second HTTP server, whose SMTP server behaves as `options` say. */
async function startWithSmtp(
  t: TestContext,
  options: SMTPServerOptions,
  authority = '127.0.0.1',
) {
  const catcher = await startMailCatcher(0, options);
  const mailer = createSmtpMailer({
    ...context.settings,
    SMTP_URL: `smtp://${authority}:${catcher.port}`,
  });
  const httpServer = await startServer({ ...context, mailer });
  t.after(async () => {
    await httpServer.stop();
    mailer.close();
    await catcher.stop();
  });
  const client = createTestClient(`http://127.0.0.1:${httpServer.port}`);
  return {
    requestCode: (email: unknown) =>
      client.post('/auth/request-link', { email }),
    async listRecipients(): Promise<string[]> {
      await context.backgroundTasks.waitForTasks();
      return catcher.mails.map(mail => mail.to).sort();
    },
  };
}

/** An SMTP hook that refuses its first call with `responseCode`. */
function refuseOnce(responseCode: number, onRefusal?: () => void) {
  let callCount = 0;
  return (...args: unknown[]) => {
    const callback = args.at(-1) as (error?: Error) => void;
    if (++callCount > 1) {
      return callback();
    }
    onRefusal?.();
    callback(Object.assign(new Error('Refused'), { responseCode }));
  };
}

describe('sign-in codes', () => {
  it('all arrive through a mail server that allows 10 connections', async t => {
    const smtp = await startWithSmtp(t, { maxClients: 10 });
    const emails = Array.from(
      { length: 100 },
      (_item, index) => `crew-${index}@example.com`,
    );
    const rows = emails.map(email => `${email},Test Employee`);
    await requireSuccess(
      company.admin.upload(
        '/admin/imports/employees',
        ['Email,Name', ...rows].join('\n'),
      ),
    );

    await Promise.all(
      emails.map(email => requireSuccess(smtp.requestCode(email))),
    );

    assert.deepEqual(await smtp.listRecipients(), emails.sort());
  });

  for (const [hook, responseCode] of [
    ['onRcptTo', 451],
    ['onConnect', 421],
  ] as const) {
    it(`arrive after a ${responseCode}`, async t => {
      const smtp = await startWithSmtp(t, { [hook]: refuseOnce(responseCode) });
      const { email } = await company.addEmployee();
      await requireSuccess(smtp.requestCode(email));
      assert.deepEqual(await smtp.listRecipients(), [email]);
    });
  }

  it('are not sent again after a 550', async t => {
    const smtp = await startWithSmtp(t, { onRcptTo: refuseOnce(550) });
    await smtp.requestCode((await company.addEmployee()).email);
    assert.deepEqual(await smtp.listRecipients(), []);
  });

  it('are not sent again once they have expired', async t => {
    const smtp = await startWithSmtp(t, {
      onRcptTo: refuseOnce(451, () => server.clock.advanceTime(11 * MINUTE_MS)),
    });
    await smtp.requestCode((await company.addEmployee()).email);
    assert.deepEqual(await smtp.listRecipients(), []);
  });

  it('open no SMTP connection past the rate limit', async t => {
    let connectionCount = 0;
    const smtp = await startWithSmtp(t, {
      onConnect(_session, callback) {
        connectionCount += 1;
        callback();
      },
    });
    for (let index = 0; index < 5; index++) {
      await context.rateLimits.consumeCode(
        context.secrets.hashText('limited@example.com'),
      );
    }
    assertError(
      await smtp.requestCode('limited@example.com'),
      429,
      'rate_limited',
    );
    assert.equal(connectionCount, 0);
  });
});

describe('a password for a mail server without STARTTLS', () => {
  async function requestThrough(t: TestContext, host: string) {
    const passwords: unknown[] = [];
    const options: SMTPServerOptions = {
      disabledCommands: ['STARTTLS'],
      onAuth({ username, password }, _session, callback) {
        passwords.push(password);
        callback(null, { user: username });
      },
    };
    const smtp = await startWithSmtp(t, options, `muster:secret@${host}`);
    const { status } = await smtp.requestCode('nobody@example.com');
    return { status, passwords };
  }

  it('is sent to loopback', async t => {
    assert.deepEqual(await requestThrough(t, '127.0.0.1'), {
      status: 202,
      passwords: ['secret'],
    });
  });

  it('is sent to no other host', async t => {
    // Not a loopback name, although it reaches the test's own listener.
    assert.deepEqual(await requestThrough(t, '0.0.0.0'), {
      status: 503,
      passwords: [],
    });
    assert.match(server.logLines.join(), /STARTTLS/);
  });
});
