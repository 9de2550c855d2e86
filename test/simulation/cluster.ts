import assert from 'node:assert/strict';
import { join } from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { startServerProcess } from '../../bench/support/server-process';
import { createTemporaryDatabase } from '../../dev/database';
import { closeContext, createContext } from '../../server/src/core/context';
import { SERVER_DIRECTORY } from '../../server/src/paths';
import { readSettings } from '../../server/src/core/settings';
import { createTestEnvironment } from '../../server/test/support/test-environment';
import { startTcpProxy } from '../stand-ins/tcp-proxy';

export const SERVER_COUNT = 2;
const DATABASE_OUTAGE_MS = 200;

export type Cluster = Awaited<ReturnType<typeof startCluster>>;

/** Release server processes that share a database, a mail server and a media directory. */
export async function startCluster() {
  const { environment, mailCatcher, removeEnvironment } =
    await createTestEnvironment(createTemporaryDatabase);
  const databaseProxy = await startTcpProxy(environment.DATABASE_URL);
  const startServer = () =>
    startServerProcess([join(SERVER_DIRECTORY, 'dist/main.js')], {
      ...environment,
      HOST: '127.0.0.1',
      LOG_LEVEL: 'info',
      DATABASE_URL: databaseProxy.url,
      // Beside a job thread, the tests' size would leave reads one connection.
      DATABASE_POOL_SIZE: '11',
    });
  const servers = await Promise.all(
    Array.from({ length: SERVER_COUNT }, startServer),
  );
  const context = createContext(readSettings(environment));

  function getServer(index: number) {
    const server = servers[index];
    assert.ok(server, `No server has index ${index}.`);
    return server;
  }

  function assertServersRunning(): void {
    assert.ok(
      servers.every(server => server.isRunning()),
      'A server process exited without being killed.',
    );
  }

  return {
    /** Connects to the database directly, so no fault affects it. */
    context,
    mailCatcher,
    getServerUrl: (index: number) => getServer(index).url,
    assertServersRunning,
    async killAndRestartServer(index: number): Promise<void> {
      assertServersRunning();
      await getServer(index).stop('SIGKILL');
      servers[index] = await startServer();
    },
    async cutDatabaseConnections(): Promise<void> {
      databaseProxy.setMode('refusing');
      await delay(DATABASE_OUTAGE_MS);
      databaseProxy.setMode('forwarding');
    },
    async stop(): Promise<void> {
      await Promise.all(servers.map(server => server.stop('SIGKILL')));
      await Promise.all([databaseProxy.stop(), closeContext(context)]);
      await removeEnvironment();
    },
  };
}
