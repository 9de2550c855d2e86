import { randomUUID } from 'node:crypto';
import { DEPOT, HEAD_OFFICE_ENTRANCE } from '../../../../dev/demo/sites';
import { getStorePrefix } from '../../../../dev/preview/device/storage';
import { DAILY_QUOTA_BYTES } from '../../../../server/src/features/media/service';
import {
  buildPunchRecord,
  sendPunchBatch,
} from '../../../../server/test/support/punches';
import { createJpeg } from '../../../../server/test/support/sample-files';
import type { Draft } from '../../../../src/services/drafts/draft-format';
import { OFFLINE_STORE_KEY } from '../../support/phone-storage';
import type { Driver } from '../driver';
import {
  EMPTY,
  ERROR,
  FILLED,
  goOffline,
  LOADING,
  pressButton,
  type Catalogue,
  type Step,
} from '../scenario';
import { createEmployeeClient } from '../users';

const DISTANT_FIX = {
  lat: DEPOT.lat,
  lng: DEPOT.lng,
  accuracyMeters: 8,
  isMocked: false,
};
const INACCURATE_FIX = {
  ...HEAD_OFFICE_ENTRANCE,
  accuracyMeters: 400,
  isMocked: false,
};

const waitForLocation: Step = async ({ phone, translate }) => {
  await phone.waitForText(/^\d\d:\d\d$/);
  await phone
    .getText(translate('punch:location.captions.searching'))
    .waitFor({ state: 'detached' });
};

const takeSelfie: Step = async ({ getButton }) => {
  await getButton('punch:actions.takeSelfie').click();
  await getButton('punch:actions.retake').first().waitFor();
};

/** Leaves the phone as it is after a sign-in during which Home has not loaded. */
const removeStoredAttendance: Step = async ({ phone, waitForText }) => {
  await phone.page.evaluate(key => {
    const { version, profile } = JSON.parse(String(localStorage.getItem(key)));
    localStorage.setItem(key, JSON.stringify({ version, profile }));
  }, OFFLINE_STORE_KEY);
  await phone.restartApp();
  await waitForText('home:unknown.title');
};

/** Another phone's earlier "out" makes the queued one unpaired. */
const refuseQueuedPunch: Step = async driver => {
  const { server, phone, user, waitForText } = driver;
  const client = await createEmployeeClient(server, user.id);
  await sendPunchBatch(client, server.clock.now(), [
    buildPunchRecord('out', '02-11 11:00'),
  ]);
  await phone.controls.setState({ network: 'online' });
  await waitForText('uploads:sections.refused');
};

/** The punch arrives, and its selfie stays on the phone. */
const punchOverUploadQuota: Step = async driver => {
  const { phone, server, user, getButton, translate, waitForText } = driver;
  const client = await createEmployeeClient(server, user.id);
  await client.upload('/media', await createJpeg(), { kind: 'selfie' });
  await server.context.db.query(
    'UPDATE media SET quota_bytes = $1 WHERE employee_id = $2',
    [DAILY_QUOTA_BYTES.selfies, user.id],
  );
  await getButton('common:actions.back').click();
  await getButton('navigation:punchAction.in').click();
  await takeSelfie(driver);
  await getButton('punch:actions.confirm.in').click();
  await phone.getButton(translate('uploads:pill.queued', { count: 1 })).click();
  await waitForText('uploads:selfies.message');
};

/** For a `phoneState` that the app reads only when it starts. */
async function restartApp({ phone, getButton }: Driver) {
  await phone.restartApp();
  await getButton('navigation:header.profile').waitFor();
  return {};
}

/** Stores the claim that the user had typed before their last day. */
async function storeClaimDraft(driver: Driver) {
  const draft: Draft = {
    kind: 'claim',
    id: randomUUID(),
    isNew: true,
    edits: { date: '2027-01-29', currency: 'INR', amount: '450' },
  };
  await driver.phone.page.evaluate(
    ({ key, value }) => localStorage.setItem(key, value),
    {
      key: `${getStorePrefix('state')}drafts`,
      value: JSON.stringify({ [driver.user.id]: [draft] }),
    },
  );
  return restartApp(driver);
}

export const PUNCH_SCENARIOS = {
  Home: [
    { ...FILLED, steps: { offline: goOffline } },
    EMPTY,
    LOADING,
    {
      ...ERROR,
      steps: {
        unknownState: removeStoredAttendance,
        punchChoice: pressButton('navigation:punchAction.unknown'),
      },
    },
    { name: 'tracking', user: 'field' },
    { name: 'arrivalOffer', permissions: { backgroundLocation: 'denied' } },
    { name: 'nightShift', user: 'night' },
    { name: 'changedRoster', user: 'reliever' },
    { name: 'unpublished', user: 'withoutRoster' },
    { name: 'stillPunchedIn', user: 'pastShiftEnd' },
    { name: 'inSinceYesterday', user: 'inSinceYesterday' },
    {
      name: 'timesheetPrompt',
      user: 'absentLastMonth',
      waitForContent: ({ getButton }) =>
        getButton('timesheets:prompt.action').waitFor(),
    },
  ],
  Punch: [
    {
      name: 'viewfinder',
      waitForContent: waitForLocation,
      steps: { ready: takeSelfie },
    },
    {
      name: 'outsideSite',
      waitForContent: waitForLocation,
      phoneState: { position: DISTANT_FIX, faceCount: 2 },
      steps: { twoFaces: takeSelfie },
    },
    {
      name: 'cameraAndGpsFaults',
      waitForContent: waitForLocation,
      phoneState: { isCameraWorking: false, position: INACCURATE_FIX },
    },
    {
      name: 'permissionsBlocked',
      permissions: { camera: 'blocked', location: 'blocked' },
    },
    {
      name: 'locationOnly',
      user: 'withoutRecords',
      waitForContent: waitForLocation,
    },
    {
      name: 'locationOff',
      waitForContent: waitForLocation,
      user: 'withoutRecords',
      phoneState: { gps: 'services_disabled' },
    },
    { name: 'lateOutDialog', user: 'pastShiftEnd' },
    { name: 'startShiftDialog', user: 'inSinceYesterday' },
  ],
  PendingUploads: [
    {
      name: 'empty',
      user: 'pastShiftEnd',
      steps: {
        async pillAndToast(driver) {
          const { getButton, waitForText } = driver;
          await goOffline(driver);
          await getButton('common:actions.back').click();
          await getButton('navigation:punchAction.out').click();
          await getButton('punch:lateOut.punchNow').click();
          await getButton('punch:actions.confirm.out').click();
          await waitForText('home:shift.phases.punched_out');
        },
        async signOutDialog({ getButton }) {
          await getButton('navigation:header.profile').click();
          await getButton('auth:signOut.action').click();
          await getButton('auth:signOut.cancel').waitFor();
        },
        async queued({ phone, getButton, translate }) {
          await getButton('auth:signOut.cancel').click();
          await getButton('common:actions.back').click();
          await phone
            .getButton(translate('uploads:pill.queued', { count: 1 }))
            .click();
        },
        async uploadOffline({ getButton, waitForText }) {
          await getButton('uploads:retry').click();
          await waitForText('uploads:stillQueued.offline');
        },
        refused: refuseQueuedPunch,
      },
    },
    {
      name: 'waitingSelfie',
      user: 'withSelfieMode',
      waitForContent: punchOverUploadQuota,
    },
    {
      name: 'leaverDraft',
      user: 'leaver',
      getParams: storeClaimDraft,
    },
  ],
  TrackingStatus: [
    { name: 'on', user: 'field' },
    {
      name: 'limited',
      user: 'field',
      phoneState: { isBatteryRestricted: true },
      permissions: { backgroundLocation: 'denied' },
    },
    {
      name: 'iosLimited',
      user: 'fieldOnIphone',
      phoneState: { platform: 'ios' },
      permissions: { backgroundLocation: 'denied' },
      getParams: restartApp,
      steps: {
        iosDisclosureSheet: pressButton('tracking:actions.allowAlways'),
      },
    },
    {
      name: 'notificationsBlocked',
      user: 'field',
      permissions: { notifications: 'blocked' },
    },
    {
      name: 'notTracked',
      permissions: { backgroundLocation: 'denied' },
      steps: {
        disclosureSheet: pressButton('tracking:actions.enableReminder'),
      },
    },
  ],
} satisfies Partial<Catalogue>;
