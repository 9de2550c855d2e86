import notifee, { AndroidNotificationSetting } from '@notifee/react-native';
import { Platform } from 'react-native';
import {
  check,
  checkLocationAccuracy,
  checkMultiple,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestLocationAccuracy,
  requestMultiple,
  requestNotifications,
  type PermissionStatus as SystemStatus,
} from 'react-native-permissions';
import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../permissions';

const { ANDROID, IOS } = PERMISSIONS;

/** Android 12 ignores a request for fine location without coarse location. */
const ANDROID_LOCATION = [
  ANDROID.ACCESS_FINE_LOCATION,
  ANDROID.ACCESS_COARSE_LOCATION,
];
/** A key of NSLocationTemporaryUsageDescriptionDictionary in Info.plist. */
const FULL_ACCURACY_PURPOSE_KEY = 'PreciseLocation';

const STATUSES: Record<SystemStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'denied',
  blocked: 'blocked',
  unavailable: 'blocked',
};

type Operation = 'check' | 'request';
type StatusResolver = (operation: Operation) => Promise<PermissionStatus>;

const SINGLE_OPERATIONS = { check, request };

const resolveCamera: StatusResolver = async operation => {
  const permission = Platform.OS === 'ios' ? IOS.CAMERA : ANDROID.CAMERA;
  return STATUSES[await SINGLE_OPERATIONS[operation](permission)];
};

const resolveNotifications: StatusResolver = async operation => {
  const { status } = await (operation === 'check'
    ? checkNotifications()
    : requestNotifications(['alert', 'sound']));
  return STATUSES[status];
};

const resolveExactAlarms: StatusResolver = async operation => {
  if (Platform.OS === 'ios') {
    return 'granted';
  }
  const { android } = await notifee.getNotificationSettings();
  if (android.alarm !== AndroidNotificationSetting.DISABLED) {
    return 'granted';
  }
  if (operation === 'request') {
    await notifee.openAlarmPermissionSettings();
  }
  return 'denied';
};

const resolveAndroidLocation: StatusResolver = async operation => {
  const statuses = await (operation === 'check'
    ? checkMultiple(ANDROID_LOCATION)
    : requestMultiple(ANDROID_LOCATION));
  const fineStatus = STATUSES[statuses[ANDROID.ACCESS_FINE_LOCATION]];
  const coarseStatus = STATUSES[statuses[ANDROID.ACCESS_COARSE_LOCATION]];
  return fineStatus !== 'granted' && coarseStatus === 'granted'
    ? 'approximate'
    : fineStatus;
};

const resolveIosLocation: StatusResolver = async operation => {
  const status =
    STATUSES[await SINGLE_OPERATIONS[operation](IOS.LOCATION_WHEN_IN_USE)];
  if (status !== 'granted') {
    return status;
  }
  // The request rejects when iOS declines to show its prompt.
  const accuracy = await (operation === 'check'
    ? checkLocationAccuracy()
    : requestLocationAccuracy({ purposeKey: FULL_ACCURACY_PURPOSE_KEY }).catch(
        checkLocationAccuracy,
      ));
  return accuracy === 'full' ? 'granted' : 'approximate';
};

const resolveLocation: StatusResolver = operation =>
  Platform.OS === 'ios'
    ? resolveIosLocation(operation)
    : resolveAndroidLocation(operation);

/** Both platforms grant background location only on top of the foreground. */
const resolveBackgroundLocation: StatusResolver = async operation => {
  const foregroundStatus = await resolveLocation(operation);
  if (foregroundStatus === 'denied' || foregroundStatus === 'blocked') {
    return foregroundStatus;
  }
  const status = await SINGLE_OPERATIONS[operation](
    Platform.OS === 'ios'
      ? IOS.LOCATION_ALWAYS
      : ANDROID.ACCESS_BACKGROUND_LOCATION,
  );
  // Below Android API 29 the foreground grant also covers the background.
  return status === 'unavailable' ? 'granted' : STATUSES[status];
};

const RESOLVERS: Record<PermissionName, StatusResolver> = {
  camera: resolveCamera,
  notifications: resolveNotifications,
  exactAlarms: resolveExactAlarms,
  location: resolveLocation,
  backgroundLocation: resolveBackgroundLocation,
};

export const permissions: Permissions = {
  checkPermission: name => RESOLVERS[name]('check'),
  requestPermission: name => RESOLVERS[name]('request'),
  openSettings: () => openSettings('application'),
};
