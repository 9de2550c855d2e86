import { HOUR_MS } from '@muster/domain/time/calendar';
import { act, screen } from '@testing-library/react-native';
import { loadServices } from '../../src/services/services';
import { ANY_PATH, startFaultProxy } from '../stand-ins/fault-proxy';
import { restorePhone } from '../stand-ins/stored-phone';
import { createTestDevice, type TestDevice } from '../stand-ins/test-device';
// Written by the services of release 1.0.0, and never edited.
import storedPhones from './fixtures/phones-1.0.0.json';
import { pressButton } from './support/buttons';
import { renderApp } from './support/render-app';
import { openScreen } from './support/running-app';
import { setUpServer } from './support/server-process';

const server = setUpServer();
let proxy: Awaited<ReturnType<typeof startFaultProxy>>;

beforeEach(async () => {
  proxy = await startFaultProxy(server.url);
});

afterEach(() => proxy.stop());

async function listOutboxPunches(device: TestDevice) {
  const { outbox } = await loadServices(device);
  return outbox.getPunches().map(({ record }) => record.type);
}

describe('a phone that is updated from 1.0 while offline', () => {
  async function startUpdatedApp(name: keyof typeof storedPhones) {
    proxy.injectFault(ANY_PATH, 'drop_request');
    const device = await restorePhone(storedPhones[name], proxy.url);
    device.clock.advanceTime(HOUR_MS);
    await renderApp(device);
    return device;
  }

  test('is still punched in, and can punch out', async () => {
    const device = await startUpdatedApp('employee');
    await screen.findByText('Punched in');

    await pressButton('Punch out');
    await pressButton('Confirm punch out');

    await screen.findByRole('button', { name: 'Punch in' });
    expect(await listOutboxPunches(device)).toEqual(['in', 'out']);
  });

  test('keeps an unsent claim with its receipts', async () => {
    await startUpdatedApp('employee');
    await screen.findByText('Punched in');

    await openScreen('ExpenseForm');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('450');
    expect(screen.getAllByText(/^(taxi|toll)\.jpg$/)).toHaveLength(2);
  });

  test('keeps a draft’s photo when the session then ends', async () => {
    const device = await startUpdatedApp('joiner');
    const { auth, drafts } = await loadServices(device);
    const draft = drafts.findDraft('onboarding', 'onboarding');

    await act(() => auth.signOut('pin_attempts_exceeded'));

    expect([...device.files.storedFiles.keys()]).toEqual([
      draft?.edits.idPhoto?.path,
    ]);
  });

  test('keeps a joiner’s unsent details', async () => {
    const { drafts } = await loadServices(await startUpdatedApp('joiner'));

    expect(drafts.getDrafts()).toMatchObject([
      { edits: { address: '1 Test Street', idPhoto: { name: 'id.jpg' } } },
    ]);
  });
});

describe('a phone that signs in while Home fails', () => {
  async function signIn() {
    const { email, code, serverTime } = await server.addEmployee();
    proxy.injectFault('/home', 'drop_request');
    const device = createTestDevice(proxy.url);
    device.clock.setTime(serverTime);
    await (await loadServices(device)).auth.signIn({ email, code });
    await renderApp(device);
    await pressButton('Continue');
    await screen.findByText('We can’t tell if you’re punched in');
    return device;
  }

  test('states no punch state, and offers neither punch as the next', async () => {
    await signIn();

    expect(screen.queryByText(/^No(t punched| punch) in$/)).toBeNull();
    expect(
      screen.queryByRole('button', { name: /^Punch (in|out)$/ }),
    ).toBeNull();
  });

  test('records the punch that the employee chooses', async () => {
    const device = await signIn();

    await pressButton('Punch');
    await pressButton('Punch out');
    await pressButton('Confirm punch out');

    await screen.findByRole('button', { name: 'Punch' });
    expect(await listOutboxPunches(device)).toEqual(['out']);
  });
});
