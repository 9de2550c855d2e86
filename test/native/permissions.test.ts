import './support/mock-libraries';
import {
  check,
  checkLocationAccuracy,
  PERMISSIONS,
  request,
  requestLocationAccuracy,
  requestMultiple,
  requestNotifications,
  type PermissionStatus,
} from 'react-native-permissions';
import { permissions } from '../../src/device/native/permissions';
import { setPlatform } from './support/mock-controls';

const { ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION } = PERMISSIONS.ANDROID;

describe('on Android', () => {
  setPlatform('android');

  function mockLocationAnswer(
    fine: PermissionStatus,
    coarse: PermissionStatus,
  ) {
    (requestMultiple as jest.Mock).mockResolvedValueOnce({
      [ACCESS_FINE_LOCATION]: fine,
      [ACCESS_COARSE_LOCATION]: coarse,
    });
  }

  it('requests fine and coarse location together', async () => {
    await permissions.requestPermission('location');

    expect(requestMultiple).toHaveBeenCalledWith([
      ACCESS_FINE_LOCATION,
      ACCESS_COARSE_LOCATION,
    ]);
  });

  it.each([
    ['granted', 'granted', 'granted'],
    ['denied', 'granted', 'approximate'],
    ['blocked', 'granted', 'approximate'],
    ['denied', 'denied', 'denied'],
    ['blocked', 'blocked', 'blocked'],
  ] as const)(
    'reports fine %s and coarse %s as %s',
    async (fine, coarse, expected) => {
      mockLocationAnswer(fine, coarse);

      expect(await permissions.requestPermission('location')).toBe(expected);
    },
  );

  it('does not request background location after the foreground is refused', async () => {
    mockLocationAnswer('denied', 'denied');

    expect(await permissions.requestPermission('backgroundLocation')).toBe(
      'denied',
    );
    expect(request).not.toHaveBeenCalled();
  });

  it('treats the foreground grant as a background grant below API 29', async () => {
    jest.mocked(check).mockResolvedValueOnce('unavailable');

    expect(await permissions.checkPermission('backgroundLocation')).toBe(
      'granted',
    );
  });

  it('reports a refused notification permission', async () => {
    jest
      .mocked(requestNotifications)
      .mockResolvedValueOnce({ status: 'blocked', settings: {} });

    expect(await permissions.requestPermission('notifications')).toBe(
      'blocked',
    );
  });
});

describe('on iOS', () => {
  setPlatform('ios');

  it('requests when-in-use location before always', async () => {
    await permissions.requestPermission('backgroundLocation');

    expect(jest.mocked(request).mock.calls).toEqual([
      [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE],
      [PERMISSIONS.IOS.LOCATION_ALWAYS],
    ]);
  });

  it('never prompts during a check', async () => {
    await permissions.checkPermission('backgroundLocation');

    expect(request).not.toHaveBeenCalled();
    expect(requestLocationAccuracy).not.toHaveBeenCalled();
  });

  it('reports reduced accuracy as approximate', async () => {
    jest.mocked(checkLocationAccuracy).mockResolvedValueOnce('reduced');

    expect(await permissions.checkPermission('location')).toBe('approximate');
  });

  it('stays approximate when the full-accuracy prompt cannot be shown', async () => {
    jest
      .mocked(requestLocationAccuracy)
      .mockRejectedValueOnce(new Error('Prompt declined'));
    jest.mocked(checkLocationAccuracy).mockResolvedValueOnce('reduced');

    expect(await permissions.requestPermission('location')).toBe('approximate');
  });

  it('reports an unavailable camera as blocked', async () => {
    jest.mocked(check).mockResolvedValueOnce('unavailable');

    expect(await permissions.checkPermission('camera')).toBe('blocked');
  });
});
