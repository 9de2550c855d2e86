import type { AttendanceMode } from '@muster/domain/company/schemas';
import type { Profile } from '@muster/domain/employees/schemas';
import { homeEndpoints, type Home } from '@muster/domain/home/endpoints';
import { waitFor } from '@testing-library/react-native';
import {
  SOURCES,
  buildInputs,
  parseTime,
  type Scenario,
} from '../../../domain/test/support/attendance';
import { preferencesChanged } from '../../../src/redux/preferences-slice';
import { loadServices, stopServices } from '../../../src/services/services';
import { ANY_PATH, startFaultProxy } from '../../stand-ins/fault-proxy';
import { createTestDevice } from '../../stand-ins/test-device';
import type { setUpServer } from './server-process';

export interface CachedHomeOptions {
  /** `MM-DD HH:mm` in 2027, in the company's zone. */
  now?: string;
  mode?: AttendanceMode;
  scenario?: Scenario;
  profile?: Partial<Profile>;
  unread?: Partial<Home['unread']>;
}

const runningProxies: { stop(): Promise<void> }[] = [];

afterAll(() => Promise.all(runningProxies.map(proxy => proxy.stop())));

function buildHomeSiteScenario({ site }: Profile): Scenario {
  return {
    employment: { ...SOURCES.employment, site_id: site?.id ?? null },
    sites: site ? [{ ...site, earlier_areas: [] }] : [],
  };
}

/** A signed-in, offline phone whose app is stopped and has `options` in its cache. */
export async function createPhoneWithCachedHome(
  server: ReturnType<typeof setUpServer>,
  {
    now = '02-08 09:00',
    mode = 'location',
    scenario = {},
    ...overrides
  }: CachedHomeOptions = {},
) {
  const { email, code, serverTime } = await server.addEmployee();
  const proxy = await startFaultProxy(server.url);
  runningProxies.push(proxy);
  const device = createTestDevice(proxy.url);
  device.clock.setTime(serverTime);
  const onlineServices = await loadServices(device);
  await onlineServices.auth.signIn({ email, code });
  const home = await onlineServices.http.request(homeEndpoints.getHome, {});
  await waitFor(() => expect(onlineServices.stream.isLive()).toBe(true));
  await waitFor(() => expect(onlineServices.queryClient.isFetching()).toBe(0));
  await stopServices(device);
  device.network.setOnline(false);
  proxy.injectFault(ANY_PATH, 'drop_request');

  const services = await loadServices(device);
  const company = { ...home.profile.company, attendance_mode: mode };
  const profile = { ...home.profile, company, ...overrides.profile };
  const attendance = buildInputs({
    ...buildHomeSiteScenario(profile),
    ...scenario,
  });
  services.offlineStore.updateData({ profile, attendance });
  services.queryClient.setQueryData(
    services.queries.buildOptions(homeEndpoints.getHome, {}).queryKey,
    {
      ...home,
      profile,
      attendance,
      unread: { ...home.unread, ...overrides.unread },
    },
  );
  services.store.dispatch(
    preferencesChanged({ hasSeenPrimer: true, hasSeenTrackingPrimer: true }),
  );
  await stopServices(device);
  device.clock.setTime(parseTime(now));
  return { device, proxy, employeeId: profile.id };
}
