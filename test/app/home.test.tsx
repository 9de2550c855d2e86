import { act, screen, waitFor } from '@testing-library/react-native';
import {
  buildHoliday,
  buildLeave,
  buildPair,
  buildProposal,
  buildPunch,
  buildShift,
} from '../../domain/test/support/attendance';
import { navigationRef } from '../../src/navigation/navigation-ref';
import { unlocked } from '../../src/redux/auth-slice';
import {
  buildKey,
  buildKeyPrefix,
} from '../../src/services/outbox/outbox-format';
import { loadServices } from '../../src/services/services';
import { ANY_PATH } from '../stand-ins/fault-proxy';
import { pressButton } from './support/buttons';
import {
  createPhoneWithCachedHome,
  type CachedHomeOptions,
} from './support/cached-home';
import { renderApp } from './support/render-app';
import { setUpServer } from './support/server-process';

const MONDAY = '2027-02-08';
const MONDAY_IN = buildPunch('in', '02-08 09:00');

const server = setUpServer();

async function renderHome(options?: CachedHomeOptions): Promise<void> {
  const { device } = await createPhoneWithCachedHome(server, options);
  await renderApp(device);
  // An incomplete profile starts on Onboarding.
  act(() => navigationRef.navigate('Tabs'));
  await screen.findByText('Roster');
}

describe('the shift card', () => {
  test.each<[string, CachedHomeOptions, string[]]>([
    [
      'before the shift',
      { now: '02-08 08:35' },
      ['Not in yet', '09:00 – 17:00', 'Starts in 25 min'],
    ],
    [
      'punched in',
      { now: '02-08 14:12', scenario: { punches: [MONDAY_IN] } },
      ['Punched in', '5h 12m', 'of 8h'],
    ],
    [
      'a break',
      {
        now: '02-08 13:20',
        scenario: { punches: buildPair('02-08 09:00', '02-08 13:00') },
      },
      ['Punched out', '4h of the shift left'],
    ],
    [
      'an early departure',
      {
        now: '02-08 17:10',
        scenario: { punches: buildPair('02-08 09:00', '02-08 16:30') },
      },
      ['7h 30m', 'Left 30 min early'],
    ],
    [
      'a week-off',
      { now: '02-13 11:00' },
      ['Week-off', 'Next: Mon 15 Feb, 09:00'],
    ],
    [
      'a holiday',
      { scenario: { holidays: [buildHoliday(MONDAY)] } },
      ['Holiday', 'Test Holiday'],
    ],
    [
      'leave',
      { scenario: { approved_leave: [buildLeave(MONDAY)] } },
      ['On leave', 'Casual · Full day'],
    ],
    [
      'a night shift after midnight',
      {
        now: '02-09 05:30',
        scenario: {
          shifts: [buildShift(MONDAY, '22:00', '06:00')],
          punches: [buildPunch('in', '02-08 22:20')],
        },
      },
      ['22:00 – 06:00', '7h 10m', '10 min late'],
    ],
    [
      'the day just finished, after a punch out past midnight',
      {
        now: '02-09 00:35',
        scenario: { punches: [MONDAY_IN, buildPunch('out', '02-09 00:30')] },
      },
      ['Punched out', '15h 30m'],
    ],
    ['no site', { profile: { site: null } }, ['No site assigned']],
  ])('shows %s', async (_name, options, expectedTexts) => {
    await renderHome(options);
    expectedTexts.forEach(text =>
      expect(screen.getByText(text)).toBeOnTheScreen(),
    );
  });
});

describe('an "in" without an "out" for 20 hours', () => {
  const flagged = { now: '02-09 08:55', scenario: { punches: [MONDAY_IN] } };
  const promptTitle = 'No punch out for Mon 8 Feb';

  test('allows the next punch in', async () => {
    await renderHome(flagged);
    expect(screen.getByRole('button', { name: 'Punch in' })).toBeEnabled();
  });

  test('opens Regularize with the end of that shift', async () => {
    await renderHome(flagged);
    await pressButton('Regularize');
    expect(await screen.findByLabelText('17:00')).toBeOnTheScreen();
  });

  test('is still prompted after the next punch in', async () => {
    const punches = [MONDAY_IN, buildPunch('in', '02-09 08:50')];
    await renderHome({ ...flagged, scenario: { punches } });
    expect(screen.getByText(promptTitle)).toBeOnTheScreen();
  });

  test('is not prompted once a regularization is pending', async () => {
    await renderHome({
      ...flagged,
      scenario: {
        punches: [MONDAY_IN],
        pending_regularizations: [buildProposal('out', '02-08 17:00')],
      },
    });
    expect(screen.queryByText(promptTitle)).toBeNull();
  });
});

describe('an "in" that is open after its shift', () => {
  const scenario = { punches: [MONDAY_IN] };
  const promptTitle = 'Still punched in for Mon 8 Feb';

  test('is not prompted for 2 hours', async () => {
    await renderHome({ now: '02-08 18:50', scenario });
    expect(screen.queryByText(promptTitle)).toBeNull();
  });

  test('is prompted after 2 hours', async () => {
    await renderHome({ now: '02-08 19:00', scenario });
    expect(screen.getByText(promptTitle)).toBeOnTheScreen();
  });
});

test('an "out" without an "in" opens Regularize with the start of that shift', async () => {
  const punches = [buildPunch('out', '02-08 17:05')];
  await renderHome({ now: '02-09 08:55', scenario: { punches } });
  await pressButton('Regularize');
  expect(await screen.findByLabelText('09:00')).toBeOnTheScreen();
});

describe('before approval', () => {
  test('the punch button is disabled, with the reason', async () => {
    await renderHome({ profile: { onboarding_status: 'pending_review' } });
    expect(screen.getByText('Waiting for approval')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Punch in' })).toBeDisabled();
  });

  test('a draft profile links to Onboarding', async () => {
    await renderHome({ profile: { onboarding_status: 'draft' } });
    await pressButton('Add your details');
    expect(navigationRef.getRootState()?.routes.slice(-1)).toMatchObject([
      { name: 'Onboarding' },
    ]);
  });

  test('a rejected profile shows the reviewer’s note', async () => {
    await renderHome({
      profile: { onboarding_status: 'rejected', reviewer_note: 'Blurred ID' },
    });
    expect(screen.getByText('Reviewer’s note: Blurred ID')).toBeOnTheScreen();
  });
});

test('the tiles, the bell and the announcements show their unread counts', async () => {
  await renderHome({
    unread: { tasks: 2, tickets: 1, notifications: 3, announcements: 4 },
  });
  [
    'Tasks, 2 unread',
    'Support, 1 unread',
    'Notifications, 3 unread',
    'See all · 4 new',
  ].forEach(name =>
    expect(screen.getByRole('button', { name })).toBeOnTheScreen(),
  );
});

describe('a cold start', () => {
  const punchedIn = { scenario: { punches: [MONDAY_IN] } };

  test('offline shows "Punched in" on the first frame after unlock', async () => {
    const { device } = await createPhoneWithCachedHome(server, punchedIn);
    device.unlock.result = 'cancelled';
    await renderApp(device);
    await screen.findByRole('button', { name: 'Unlock', disabled: false });
    const { store } = await loadServices(device);

    act(() => {
      store.dispatch(unlocked());
    });

    expect(screen.getByText('Punched in')).toBeOnTheScreen();
  });

  test('online shows the cached Home, then refreshes it with one request', async () => {
    const { device, proxy } = await createPhoneWithCachedHome(
      server,
      punchedIn,
    );
    let releaseResponse = () => {};
    const release = new Promise<void>(resolve => {
      releaseResponse = resolve;
    });
    proxy.injectFault('/home', () => release);
    proxy.removeFault(ANY_PATH);
    proxy.forwardedRequests.length = 0;
    device.network.setOnline(true);

    await renderApp(device);
    await screen.findByText('Punched in');
    releaseResponse();
    await screen.findByText('Not punched in');

    const { stream } = await loadServices(device);
    await waitFor(() => expect(stream.isLive()).toBe(true));
    // The timesheets are fetched for offline use, once Home has loaded.
    const paths = proxy
      .listPaths()
      .filter(path => !path.startsWith('/timesheets/'));
    expect(paths).toEqual(['/home']);
  });
});

describe('a stored punch that is unreadable', () => {
  async function openPendingUploads(): Promise<void> {
    const { device, employeeId } = await createPhoneWithCachedHome(server);
    const key = buildKey(buildKeyPrefix(employeeId, 'punch'), 0, MONDAY_IN.id);
    device.storage.stores.outbox.setItem(key, '{"version":');
    await renderApp(device);
    await pressButton('1 unreadable');
  }

  test('is reported in Pending uploads', async () => {
    await openPendingUploads();
    expect(
      await screen.findByText('1 saved punch can’t be read'),
    ).toBeOnTheScreen();
  });

  test('can be dismissed', async () => {
    await openPendingUploads();
    await pressButton('Dismiss');
    expect(await screen.findByText('Everything is uploaded')).toBeOnTheScreen();
  });
});

test.each([
  ['02-08 23:00', 'In 22:00'],
  ['02-09 01:00', 'In yesterday 22:00'],
])('at %s the header says "%s"', async (now, expectedText) => {
  await renderHome({
    now,
    scenario: { punches: [buildPunch('in', '02-08 22:00')] },
  });
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
