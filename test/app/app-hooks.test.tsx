import { regularizationEndpoints } from '@muster/domain/regularizations/endpoints';
import { toIsoInstant } from '@muster/domain/time/calendar';
import { QueryClientProvider } from '@tanstack/react-query';
import {
  act,
  cleanupAsync,
  configure,
  renderHook,
  waitFor,
} from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { useApiMutation } from '../../src/hooks/api/useApiMutation';
import { usePagedQuery } from '../../src/hooks/api/usePagedQuery';
import { usePermission } from '../../src/hooks/app/usePermission';
import { ServicesContext } from '../../src/hooks/app/useServices';
import { useSignOut } from '../../src/hooks/auth/useSignOut';
import { ToastContext } from '../../src/hooks/feedback/useToast';
import { loadServices, stopServices } from '../../src/services/services';
import type { Services } from '../../src/services/types';
import { startFaultProxy } from '../stand-ins/fault-proxy';
import { createTestDevice, type TestDevice } from '../stand-ins/test-device';
import { setUpServer } from './support/server-process';

const PUNCH_PATH = '/punches/batch';

configure({ asyncUtilTimeout: 20_000 });

const server = setUpServer();
let proxy: Awaited<ReturnType<typeof startFaultProxy>>;
let device: TestDevice;
let services: Services;

beforeEach(async () => {
  const { email, code, serverTime } = await server.addEmployee();
  proxy = await startFaultProxy(server.url);
  // Without the stream, only the hooks under test cause requests.
  proxy.injectFault('/stream', 'drop_request');
  device = createTestDevice(proxy.url);
  device.clock.setTime(serverTime);
  services = await loadServices(device);
  await services.auth.signIn({ email, code });
});

afterEach(async () => {
  await cleanupAsync();
  await stopServices(device);
  await proxy.stop();
});

function Providers({ children }: { children: ReactNode }) {
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>
        <ToastContext value={jest.fn()}>{children}</ToastContext>
      </QueryClientProvider>
    </ServicesContext>
  );
}

function renderAppHook<Result>(useHook: () => Result) {
  return renderHook(useHook, { wrapper: Providers }).result;
}

async function addPunch(): Promise<void> {
  const takenAt = toIsoInstant(device.clock.now());
  await services.outbox.addPunch({
    id: crypto.randomUUID(),
    type: 'in',
    taken_at: takenAt,
    lat: 13,
    lng: 77,
    accuracy_m: 8,
  });
  await services.outbox.flush();
}

describe('useSignOut', () => {
  test('uploads the outbox and signs out without asking', async () => {
    proxy.injectFault(PUNCH_PATH, 'drop_request', 1);
    await addPunch();
    const hook = renderAppHook(useSignOut);
    await act(hook.current.requestSignOut);
    expect(proxy.listRequests(PUNCH_PATH)).toHaveLength(1);
    expect(services.auth.getEmployeeId()).toBeNull();
  });

  test('asks when the outbox cannot be uploaded', async () => {
    proxy.injectFault(PUNCH_PATH, 'drop_request');
    await addPunch();
    const hook = renderAppHook(useSignOut);
    await act(hook.current.requestSignOut);
    expect(hook.current.step).toBe('confirming');
    expect(services.auth.getEmployeeId()).not.toBeNull();
  });
});

describe('data hooks', () => {
  const { createRegularization, listRegularizations } = regularizationEndpoints;

  function buildRequest(date: string) {
    const body = {
      date,
      punch_type: 'in' as const,
      proposed_time: `${date}T09:00:00+05:30`,
      reason: 'Forgot to punch',
    };
    return { body };
  }

  function useRegularizations() {
    const { data, fetchNextPage } = usePagedQuery(listRegularizations, {
      query: { limit: 1 },
    });
    const { mutate, error } = useApiMutation(createRegularization);
    return { data, fetchNextPage, mutate, error };
  }

  test('a paged query joins its pages', async () => {
    await services.http.request(
      createRegularization,
      buildRequest('2027-02-01'),
    );
    await services.http.request(
      createRegularization,
      buildRequest('2027-02-04'),
    );
    const hook = renderAppHook(useRegularizations);
    await waitFor(() => expect(hook.current.data).toHaveLength(1));
    void hook.current.fetchNextPage();
    await waitFor(() =>
      expect(hook.current.data?.map(item => item.date)).toEqual([
        '2027-02-04',
        '2027-02-01',
      ]),
    );
  });

  test('a mutation refreshes the queries that depend on its changes', async () => {
    const hook = renderAppHook(useRegularizations);
    await waitFor(() => expect(hook.current.data).toEqual([]));
    hook.current.mutate(buildRequest('2027-02-01'));
    await waitFor(() => expect(hook.current.data).toHaveLength(1));
  });

  test('an offline mutation fails without a request', async () => {
    const hook = renderAppHook(useRegularizations);
    await waitFor(() => expect(hook.current.data).toEqual([]));
    device.network.setOnline(false);
    hook.current.mutate(buildRequest('2027-02-01'));
    await waitFor(() =>
      expect(hook.current.error).toMatchObject({ code: 'network_unreachable' }),
    );
    expect(proxy.listRequests('/regularizations')).toHaveLength(1);
  });
});

test('usePermission sees a grant that was made in the system settings', async () => {
  device.permissions.statuses.camera = 'blocked';
  const hook = renderAppHook(() => usePermission('camera'));
  await waitFor(() => expect(hook.current.status).toBe('blocked'));

  device.permissions.statuses.camera = 'granted';
  device.lifecycle.setState('active');
  await waitFor(() => expect(hook.current.status).toBe('granted'));
});
