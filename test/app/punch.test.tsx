import { setTimeout as delay } from 'node:timers/promises';
import { act, screen, waitFor, within } from '@testing-library/react-native';
import { useEffect } from 'react';
import { buildPunch } from '../../domain/test/support/attendance';
import { NAVIGATION_GRACE_MS } from '../../src/components/feedback/ToastProvider';
import type { ViewfinderProps } from '../../src/device/camera';
import { RESOURCES } from '../../src/i18n/resources';
import { navigationRef } from '../../src/navigation/navigation-ref';
import { uploadStarted } from '../../src/redux/uploads-slice';
import { PunchFooter } from '../../src/screens/punch/PunchFooter';
import {
  MAX_FIX_AGE_MS,
  MAX_SELFIE_AGE_MS,
} from '../../src/services/punch/evidence';
import { loadServices } from '../../src/services/services';
import type { TestDevice } from '../stand-ins/test-device';
import { findEnabledButton, pressButton } from './support/buttons';
import {
  createPhoneWithCachedHome,
  type CachedHomeOptions,
} from './support/cached-home';
import { renderApp } from './support/render-app';
import { setUpServer } from './support/server-process';

const CONFIRM = 'Confirm punch in';
const OUTSIDE_FIX = {
  lat: 12.99,
  lng: 77.5946,
  accuracyMeters: 8,
  isMocked: false,
};

type DeviceSetup = (device: TestDevice) => void;

const server = setUpServer();

async function openPunchScreen(
  options: CachedHomeOptions,
  setUpDevice?: DeviceSetup,
): Promise<TestDevice> {
  const { device } = await createPhoneWithCachedHome(server, options);
  setUpDevice?.(device);
  await renderApp(device);
  await pressButton(/^Punch (in|out)$/);
  return device;
}

async function listStoredPunches(device: TestDevice) {
  const { outbox } = await loadServices(device);
  return outbox.getPunches().map(punch => punch.record);
}

async function confirmPunchIn(device: TestDevice) {
  await pressButton(CONFIRM);
  await screen.findByText('Punched in');
  return listStoredPunches(device);
}

function FailingViewfinder({ onError }: ViewfinderProps) {
  useEffect(() => onError(new Error('The camera is in use.')), [onError]);
  return null;
}

describe('a blocked punch', () => {
  test.each<[string, string, DeviceSetup]>([
    [
      'Camera access is off',
      'Open settings',
      ({ permissions }) => {
        permissions.statuses.camera = 'blocked';
      },
    ],
    [
      'Location access is off',
      'Open settings',
      ({ permissions }) => {
        permissions.statuses.location = 'denied';
        permissions.promptResult = 'denied';
      },
    ],
    [
      'Precise location is off',
      'Open settings',
      ({ permissions }) => {
        permissions.statuses.location = 'approximate';
      },
    ],
    [
      'Location is turned off',
      'Try again',
      ({ position }) => {
        position.result = 'services_disabled';
      },
    ],
    [
      'Can’t find your location',
      'Try again',
      ({ position }) => {
        position.result = 'unavailable';
      },
    ],
    [
      'The camera isn’t working',
      'Try again',
      ({ camera }) => {
        camera.Viewfinder = FailingViewfinder;
      },
    ],
  ])(
    'says "%s" and offers "%s" and Regularize',
    async (message, buttonName, setUpDevice) => {
      await openPunchScreen({ mode: 'selfie_location' }, setUpDevice);
      await screen.findByText(message);
      expect(screen.getByRole('button', { name: buttonName })).toBeEnabled();
      expect(screen.getByText('Regularize instead')).toBeOnTheScreen();
      expect(screen.queryByText(CONFIRM)).toBeNull();
    },
  );

  test('pins its advice above the button, where the camera cannot hide it', async () => {
    await openPunchScreen({ mode: 'selfie' }, ({ camera }) => {
      camera.faceCount = 0;
    });
    await pressButton('Take selfie');
    await screen.findByText('Regularize instead');
    const footer = within(screen.UNSAFE_getByType(PunchFooter));
    expect(
      footer.getByText(RESOURCES.en.punch.selfie.captions.no_face),
    ).toBeOnTheScreen();
  });

  test('cannot be confirmed at an accuracy of 101 m', async () => {
    await openPunchScreen({}, ({ position }) => {
      position.result = { ...OUTSIDE_FIX, accuracyMeters: 101 };
    });
    await screen.findByText('Weak GPS signal');
    expect(screen.getByRole('button', { name: CONFIRM })).toBeDisabled();
  });

  test('opens Regularize with its type and the current time', async () => {
    await openPunchScreen({ mode: 'selfie' }, ({ camera }) => {
      camera.faceCount = 0;
    });
    await pressButton('Take selfie');
    await pressButton('Regularize instead');
    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'Regularize',
      params: { date: '2027-02-08', punchType: 'in', time: '09:00' },
    });
  });

  test('succeeds on a retry once location is turned on', async () => {
    const device = await openPunchScreen({}, ({ position }) => {
      position.result = 'services_disabled';
    });
    await screen.findByText('Location is turned off');
    device.position.result = OUTSIDE_FIX;
    await pressButton('Try again');
    expect(await confirmPunchIn(device)).toHaveLength(1);
  });
});

describe('a punch', () => {
  test('requests the permissions that the primer skipped', async () => {
    const device = await openPunchScreen(
      { mode: 'selfie_location' },
      ({ permissions }) => {
        permissions.statuses.camera = 'denied';
        permissions.statuses.location = 'denied';
      },
    );
    await pressButton('Take selfie');
    expect(await confirmPunchIn(device)).toHaveLength(1);
  });

  test('is stored offline when Home was never cached', async () => {
    const device = await openPunchScreen({}, ({ storage }) =>
      storage.stores.cache.clear(),
    );
    expect(await confirmPunchIn(device)).toMatchObject([{ type: 'in' }]);
  });

  test('outside the site is allowed, and says so', async () => {
    const device = await openPunchScreen({}, ({ position }) => {
      position.result = OUTSIDE_FIX;
    });
    await screen.findByText(/^Outside the site/);
    expect(await confirmPunchIn(device)).toHaveLength(1);
  });

  test('in selfie mode stores no position', async () => {
    const device = await openPunchScreen({ mode: 'selfie' });
    await screen.findByText('Head Office · 0 m away');
    await pressButton('Take selfie');
    expect(await confirmPunchIn(device)).toMatchObject([{ lat: undefined }]);
  });

  test('leaves no temporary selfie behind', async () => {
    const device = await openPunchScreen({ mode: 'selfie' });
    await pressButton('Take selfie');
    await pressButton('Retake');
    await pressButton('Take selfie');
    await confirmPunchIn(device);
    await waitFor(() => expect(device.files.temporaryFiles.size).toBe(0));
    expect(device.files.storedFiles.size).toBe(1);
  });

  test('that cannot be stored says so, and can be confirmed again', async () => {
    const device = await openPunchScreen({ mode: 'selfie' });
    jest
      .spyOn(device.files, 'importFile')
      .mockRejectedValueOnce(new Error('No space left on device.'));
    await pressButton('Take selfie');
    await pressButton(CONFIRM);
    await screen.findByText(/^Your punch wasn’t saved/);
    expect(await confirmPunchIn(device)).toHaveLength(1);
  });
});

describe('stale evidence', () => {
  test('an expired selfie is not stored', async () => {
    const device = await openPunchScreen({ mode: 'selfie' });
    await pressButton('Take selfie');
    device.clock.advanceTime(MAX_SELFIE_AGE_MS + 1);
    await pressButton(CONFIRM);
    await screen.findByText(/^That selfie has expired/);
    expect(await listStoredPunches(device)).toEqual([]);
  });

  test('an expired fix is replaced before the punch is stored', async () => {
    const device = await openPunchScreen({});
    await findEnabledButton(CONFIRM);
    device.clock.advanceTime(MAX_FIX_AGE_MS + 1);
    device.position.result = OUTSIDE_FIX;
    await pressButton(CONFIRM);
    expect(await confirmPunchIn(device)).toMatchObject([
      { lat: OUTSIDE_FIX.lat },
    ]);
  });

  test('the selfie and the fix are discarded in the background', async () => {
    const device = await openPunchScreen({ mode: 'selfie_location' });
    await pressButton('Take selfie');
    await findEnabledButton(CONFIRM);

    act(() => device.lifecycle.setState('background'));
    device.position.result = 'unavailable';
    act(() => device.lifecycle.setState('active'));

    expect(
      await screen.findByText(/^That selfie has expired/),
    ).toBeOnTheScreen();
    expect(
      await screen.findByText('Can’t find your location'),
    ).toBeOnTheScreen();
  });
});

describe('punching out late', () => {
  const scenario = { punches: [buildPunch('in', '02-08 09:00')] };

  test('asks nothing within 2 hours of the shift’s end', async () => {
    await openPunchScreen({ now: '02-08 18:55', scenario });
    await findEnabledButton('Confirm punch out');
    expect(screen.queryByText('Forgot to punch out?')).toBeNull();
  });

  test('can still punch out now', async () => {
    const device = await openPunchScreen({ now: '02-08 19:00', scenario });
    await pressButton('Punch out now');
    await pressButton('Confirm punch out');
    await screen.findByText('Punched out');
    expect(await listStoredPunches(device)).toMatchObject([{ type: 'out' }]);
  });

  test('offers to regularize to the shift’s end, also after midnight', async () => {
    await openPunchScreen({ now: '02-09 00:30', scenario });
    await pressButton('I left at 17:00');
    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'Regularize',
      params: { date: '2027-02-08', punchType: 'out', time: '17:00' },
    });
  });
});

describe('after an offline punch', () => {
  const TOAST = RESOURCES.en.punch.saved.offline;

  test('the toast is shown on Home, and not on the next screen', async () => {
    await confirmPunchIn(await openPunchScreen({}));
    await act(() => delay(NAVIGATION_GRACE_MS));
    expect(screen.getByText(TOAST)).toBeOnTheScreen();

    act(() => navigationRef.navigate('PendingUploads'));

    expect(screen.queryByText(TOAST)).toBeNull();
  });

  test('Upload now says that there is no connection', async () => {
    await confirmPunchIn(await openPunchScreen({}));
    await pressButton('1 to upload');

    await pressButton('Upload now');

    expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
  });

  test('Upload now stays enabled during an automatic attempt', async () => {
    const device = await openPunchScreen({});
    await confirmPunchIn(device);
    await pressButton('1 to upload');
    const { store } = await loadServices(device);

    act(() => {
      store.dispatch(uploadStarted());
    });

    expect(screen.getByRole('button', { name: 'Upload now' })).toBeEnabled();
  });
});
