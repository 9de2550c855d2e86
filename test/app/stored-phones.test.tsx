import { MINUTE_MS } from '@muster/domain/time/calendar';
import { act, screen, waitFor } from '@testing-library/react-native';
import {
  listenOnLoopback,
  type LoopbackServer,
} from '../../dev/loopback-server';
import { listAttachments } from '../../src/services/drafts/draft-format';
import { isQueued } from '../../src/services/outbox/outbox-format';
import { openPointQueue } from '../../src/services/outbox/point-queue';
import { loadServices, stopServices } from '../../src/services/services';
import { restorePhone } from '../stand-ins/stored-phone';
import type { TestDevice } from '../stand-ins/test-device';
// Written by the services of release 1.1.0, and never edited.
import storedPhones from './fixtures/phones-1.1.0.json';
import { renderApp } from './support/render-app';
import { openScreen } from './support/running-app';

const PIN = '246810';

let unavailableServer: LoopbackServer;
let requestedUrls: (string | undefined)[];
let device: TestDevice;

beforeEach(async () => {
  requestedUrls = [];
  unavailableServer = await listenOnLoopback((request, response) => {
    requestedUrls.push(request.url);
    response.writeHead(503).end();
  }, 0);
});

afterEach(async () => {
  await stopServices(device);
  await unavailableServer.stop();
});

async function openPhone(name: keyof typeof storedPhones, appVersion = 'next') {
  device = await restorePhone(storedPhones[name], unavailableServer.url);
  device.system.appVersion = appVersion;
  return loadServices(device);
}

function waitForRequest(urlPattern: RegExp): Promise<void> {
  return waitFor(() =>
    expect(requestedUrls).toContainEqual(expect.stringMatching(urlPattern)),
  );
}

describe('a field employee’s phone from 1.1', () => {
  async function unlockApp() {
    const { lock } = await openPhone('fieldEmployee');
    await renderApp(device);
    await act(() => lock.unlockWithPin(PIN));
  }

  test('unlocks with its PIN, and is still punched in', async () => {
    await unlockApp();

    expect(await screen.findByText('Punched in')).toBeOnTheScreen();
  });

  test('keeps an unsent claim with its receipt', async () => {
    await unlockApp();
    await screen.findByText('Punched in');

    await openScreen('ExpenseForm');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('450');
    expect(screen.getByText('taxi.jpg')).toBeOnTheScreen();
  });

  test('keeps an unsent message', async () => {
    const { drafts } = await openPhone('fieldEmployee');

    const draft = drafts.getDrafts().find(({ kind }) => kind === 'message');
    expect(draft?.edits).toMatchObject({ body: 'The east exit is blocked' });
  });

  test('keeps its preferences', async () => {
    const { store } = await openPhone('fieldEmployee');

    expect(store.getState().preferences).toMatchObject({
      theme: 'light',
      language: 'en',
      hasSeenTrackingPrimer: true,
    });
  });

  test('still corrects its slow clock', async () => {
    const { clock } = await openPhone('fieldEmployee');

    expect(clock.isAnchored()).toBe(true);
    expect(Math.round(clock.getOffsetMs() / MINUTE_MS)).toBe(10);
  });

  test('keeps its queued punches, with their selfies and verified times', async () => {
    const { outbox } = await openPhone('fieldEmployee');

    expect(outbox.getPunches().filter(isQueued)).toMatchObject(
      ['out', 'in'].map(type => ({
        record: { type, time_verified: true },
        selfieFile: expect.any(String),
      })),
    );
  });

  test('keeps its queued points', async () => {
    const { auth } = await openPhone('fieldEmployee');

    const pointQueue = openPointQueue(
      device.storage.stores.outbox,
      String(auth.getEmployeeId()),
      () => {},
    );
    expect(pointQueue.readBatch()).toHaveLength(6);
  });

  test('keeps the day’s tracking log', async () => {
    const { store } = await openPhone('fieldEmployee');

    await waitFor(() =>
      expect(store.getState().tracking.status).toMatchObject({ pointCount: 6 }),
    );
  });

  test('can send its archived punch again', async () => {
    const { outbox } = await openPhone('fieldEmployee');

    outbox.resendPunches();

    const archivedPunches = [...device.storage.stores.outbox.items]
      .filter(([key]) => key.includes('/archive/'))
      .map(([, text]) => JSON.parse(text));
    expect(archivedPunches).toMatchObject([
      { record: { type: 'in' }, nextStep: 'resend' },
    ]);
  });

  test('sends its read mark once online', async () => {
    await openPhone('fieldEmployee');

    device.network.setOnline(true);

    await waitForRequest(/^\/tasks\/[\w-]+\/read/);
  });

  test('restores every cached query for the version that stored it', async () => {
    const { queryClient } = await openPhone('fieldEmployee', '1.1.0');

    const queries = Object.values(storedPhones.fieldEmployee.stores.cache).map(
      text => JSON.parse(text),
    );
    expect(
      queries.map(query => queryClient.getQueryData(query.queryKey)),
    ).toEqual(queries.map(query => query.state.data));
  });

  test('drops its cached queries after an update', async () => {
    await openPhone('fieldEmployee');

    expect(device.storage.stores.cache.getAllKeys()).toEqual([]);
  });
});

test('a joiner’s phone from 1.1 keeps the unsent details and photo', async () => {
  const { drafts } = await openPhone('joiner');

  expect(drafts.getDrafts()).toMatchObject([
    { edits: { address: '1 Test Street' } },
  ]);
  expect(
    drafts
      .getDrafts()
      .flatMap(listAttachments)
      .map(({ path }) => device.files.storedFiles.has(path)),
  ).toEqual([true]);
});

describe('a phone from 1.1 that signed out offline', () => {
  test('still awaits its sign-in code', async () => {
    const { store } = await openPhone('signedOut');

    expect(store.getState().auth.pendingCode?.email).toMatch(/@example\.com$/);
  });

  test('keeps the employee’s preferences for their return', async () => {
    const { store } = await openPhone('signedOut');

    const { savedByEmployee } = store.getState().preferences;
    expect(Object.values(savedByEmployee)).toMatchObject([
      { areNotificationsEnabled: false },
    ]);
  });

  test('ends its session once online', async () => {
    await openPhone('signedOut');

    device.network.setOnline(true);

    await waitForRequest(/^\/auth\/sign-out/);
  });
});
