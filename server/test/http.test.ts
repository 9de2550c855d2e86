import assert from 'node:assert/strict';
import { once } from 'node:events';
import { connect, type Socket } from 'node:net';
import { finished } from 'node:stream/promises';
import { after, describe, it } from 'node:test';
import { createContext } from '../src/core/context';
import { prepareDatabase } from '../src/prepare-database';
import { startServer } from '../src/server';
import { readSettings } from '../src/core/settings';
import { assertError } from './support/assert-error';
import { lockTable } from './support/database-faults';
import { createTestClient } from './support/test-client';
import { startTestServer } from './support/test-server';
import { waitUntil } from './support/wait-until';

const DASHBOARD_ORIGIN = 'https://dashboard.example.com';
const server = await startTestServer({
  environment: { ALLOWED_ORIGINS: `${DASHBOARD_ORIGIN}/` },
});
const company = await server.createCompany();
after(() => server.stop());

function sendHttp10Request(path: string): Socket {
  const socket = connect(Number(new URL(server.url).port), '127.0.0.1');
  socket.write(
    `GET ${path} HTTP/1.0\r\nauthorization: Bearer ${company.adminKey}\r\n\r\n`,
  );
  return socket;
}

describe('settings', () => {
  it('names every missing or invalid variable', () => {
    assert.throws(
      () => readSettings({ SECRET_KEY: 'short', PORT: '70000', MAIL_FROM: '' }),
      {
        message: [
          'Invalid settings:',
          'DATABASE_URL is not set',
          'SMTP_URL is not set',
          'MAIL_FROM is not set',
          'SECRET_KEY must have 32 characters or more',
          'MEDIA_DIR is not set',
          'PORT must be an integer from 0 to 65535',
        ].join('\n  '),
      },
    );
  });

  it('refuses a SECRET_KEY that cannot decrypt the stored bank details', async () => {
    await company.addEmployee({ bank_account: '0098765432' });
    const { settings, db, logger } = server.context;
    const context = createContext(
      { ...settings, SECRET_KEY: 'x'.repeat(32) },
      { db, logger },
    );
    await assert.rejects(prepareDatabase(context), /SECRET_KEY/);
  });
});

describe('errors', () => {
  it('answers an unknown route with 404', async () => {
    assertError(await server.anonymous.get('/unknown'), 404, 'not_found');
  });

  it('answers malformed JSON with 400', async () => {
    const response = await fetch(`${server.url}/auth/verify`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: '{',
    });
    assert.equal(response.status, 400);
  });

  it('answers invalid percent-encoding with 400', async () => {
    assertError(
      await company.admin.get('/admin/employees/%E0%A4'),
      400,
      'invalid_request',
    );
  });

  it('answers a cursor of another list with 400', async () => {
    const cursor = Buffer.from('["head office"]').toString('base64url');
    assertError(
      await company.admin.get(`/admin/audit?cursor=${cursor}`),
      400,
      'invalid_request',
    );
  });

  it('answers an oversized body with 413', async () => {
    assertError(
      await server.anonymous.post('/auth/verify', {
        email: 'a'.repeat(300_000),
      }),
      413,
      'payload_too_large',
    );
  });
});

describe('headers', () => {
  it('logs a request under the id that it answers with', async () => {
    const requestId = (await server.anonymous.get('/health')).headers.get(
      'x-request-id',
    )!;
    const logLine = await waitUntil(() =>
      server.logLines.find(line => line.includes(requestId)),
    );
    assert.equal(JSON.parse(logLine).route, '/health');
  });

  it('compresses a read for a client that accepts gzip', async () => {
    const { getAccessToken } = await company.addEmployee();
    const response = await fetch(`${server.url}/home`, {
      headers: {
        authorization: `Bearer ${getAccessToken()}`,
        'accept-encoding': 'gzip',
      },
    });
    assert.equal(response.headers.get('content-encoding'), 'gzip');
  });

  it('lets a browser run nothing that it answers with', async () => {
    const { headers } = await server.anonymous.get('/health');
    assert.deepEqual(
      ['content-security-policy', 'x-content-type-options'].map(name =>
        headers.get(name),
      ),
      ["default-src 'none';frame-ancestors 'none'", 'nosniff'],
    );
  });

  it('forbids caching', async () => {
    assert.equal(
      (await company.admin.get('/admin/company')).headers.get('cache-control'),
      'no-store',
    );
  });

  it('allows only the origins in ALLOWED_ORIGINS', async () => {
    const getAllowedOrigin = async (origin: string) =>
      (
        await fetch(`${server.url}/health`, { headers: { origin } })
      ).headers.get('access-control-allow-origin');
    assert.equal(await getAllowedOrigin(DASHBOARD_ORIGIN), DASHBOARD_ORIGIN);
    assert.equal(await getAllowedOrigin('https://other.example.com'), null);
  });
});

describe('a request that its client abandons', () => {
  it('is logged without a status', async t => {
    const lock = await lockTable(
      t,
      server.environment,
      'shifts',
      'ACCESS EXCLUSIVE',
    );
    const socket = sendHttp10Request('/admin/shifts');
    await lock.waitForWaiter('relation');

    socket.resetAndDestroy();

    const logLine = await waitUntil(() =>
      server.logLines.find(line => /admin\/shifts.*aborted/.test(line)),
    );
    assert.equal(JSON.parse(logLine).status, undefined);
  });
});

describe('a download that fails part-way', () => {
  it('resets the connection, so that an HTTP/1.0 client sees the failure', async t => {
    await company.addEmployee();
    const lock = await lockTable(
      t,
      server.environment,
      'regularizations',
      'ACCESS EXCLUSIVE',
    );
    const socket = sendHttp10Request('/admin/exports/attendance?month=2027-02');
    await once(socket, 'data');
    await lock.waitForWaiter('relation');

    const failure = assert.rejects(finished(socket), { code: 'ECONNRESET' });
    await server.context.db.query(
      `SELECT pg_cancel_backend(pid) FROM pg_stat_activity
      WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    );
    await failure;
  });
});

describe('stopping', () => {
  it('finishes a request that is in flight', async () => {
    let finishVerification: (() => void) | undefined;
    const mailer = {
      ...server.context.mailer,
      verifyConnection: () =>
        new Promise<void>(resolve => (finishVerification = resolve)),
    };
    const slowServer = await startServer({ ...server.context, mailer });
    const request = createTestClient(
      `http://127.0.0.1:${slowServer.port}`,
    ).post('/auth/request-link', { email: 'unknown@example.com' });
    const finishRequest = await waitUntil(() => finishVerification);

    const stopping = slowServer.stop();
    finishRequest();

    assert.equal((await request).status, 202);
    await stopping;
  });
});
