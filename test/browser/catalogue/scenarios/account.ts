import { MAX_CODE_ATTEMPTS } from '@muster/domain/auth/schemas';
import { getStorePrefix } from '../../../../dev/preview/device/storage';
import { createJpeg } from '../../../../server/test/support/sample-files';
import { requireSuccess } from '../../../../server/test/support/test-client';
import { waitUntil } from '../../../../server/test/support/wait-until';
import type { Driver } from '../driver';
import {
  ERROR,
  FILLED,
  LOADING,
  goOffline,
  openPicker,
  pressButton,
  submitInvalidForm,
  type Catalogue,
  type Scenario,
  type Step,
} from '../scenario';

const PIN = '482913';
const LEAVER: Scenario = { name: 'leaver', user: 'leaver' };

function enterPin({ phone, translate }: Driver, pin: string) {
  return phone.page
    .getByLabel(translate('auth:pin.label'), { exact: true })
    .fill(pin);
}

async function leaveAndReturn({ phone }: Driver) {
  await phone.controls.setState({ lifecycle: 'background' });
  await phone.controls.setState({ lifecycle: 'active' });
}

/** The lock and the start-up failures are not routes, so they follow sign-in. */
const SIGN_IN_STEPS: Record<string, Step> = {
  errors: submitInvalidForm('auth:signIn.send'),
  async triesUsedUp({ user, getField, getButton, waitForText }) {
    await getField('auth:signIn.email').fill(user.email);
    await getButton('auth:signIn.send').click();
    for (let count = 0; count < MAX_CODE_ATTEMPTS; count++) {
      await waitUntil(
        async () => (await getField('auth:code.label').inputValue()) === '',
      );
      await getField('auth:code.label').fill('000000');
    }
    await waitForText('auth:code.usedUpTitle');
  },
  async pinSetup({ phone, user, getButton, waitForText }) {
    await getButton('auth:code.changeEmail').click();
    await phone.signIn(user.email);
    await waitForText('auth:pin.setupTitle');
  },
  async wrongPin(driver) {
    await enterPin(driver, PIN);
    await driver.waitForText('auth:pin.confirmTitle');
    await enterPin(driver, PIN);
    await driver.getButton('auth:primer.skip').click();
    await leaveAndReturn(driver);
    await driver.waitForText('auth:pin.entryTitle');
    await enterPin(driver, '000000');
    await driver.waitForAlert();
  },
  forgotPinDialog: pressButton('auth:pin.forgot'),
  async screenLockOffer(driver) {
    await driver.phone.controls.setState({ unlock: 'unlocked' });
    await driver.phone.restartApp();
    await enterPin(driver, PIN);
    await driver.waitForText('auth:deviceLock.title');
  },
  async unlockFailed({ phone, getButton, waitForText }) {
    await getButton('auth:deviceLock.action').click();
    await waitForText('auth:deviceLock.done');
    await phone.controls.setState({ unlock: 'failed', network: 'offline' });
    await phone.page.evaluate(
      key => localStorage.removeItem(key),
      `${getStorePrefix('state')}offline`,
    );
    await phone.page.evaluate(() => window.appControls.clearQueryCache());
    await phone.restartApp();
    await waitForText('auth:lock.failed');
  },
  async profileMissing({ phone, getButton }) {
    await phone.controls.setState({ unlock: 'unlocked' });
    await getButton('auth:lock.unlock').click();
    await getButton('common:actions.retry').waitFor();
  },
  async startupFailure({ phone, waitForText }) {
    phone.ignoreConsoleMessage(/^Loading the services failed/);
    await phone.controls.setState({ isKeystoreAvailable: false });
    await phone.restartApp();
    await waitForText('auth:startup.title');
    // AppControls needs the services; the screen stays until its retry.
    await phone.controls.setState({ isKeystoreAvailable: true });
  },
  async screenLockRemoved({ phone, waitForText }) {
    await phone.controls.setState({ unlock: 'no_lock' });
    await phone.restartApp();
    await waitForText('auth:lock.removed');
  },
};

const ONBOARDING_STEPS: Record<string, Step> = {
  errors: submitInvalidForm('onboarding:actions.next'),
  async contact(driver) {
    const { phone, getField, getButton, waitForText } = driver;
    await getField('profile:fields.full_name').fill('Test Joiner');
    await openPicker('profile:fields.date_of_birth')(driver);
    await phone.pickDateTime('1995-03-14');
    await getButton('onboarding:actions.next').click();
    await waitForText('onboarding:contact.message');
  },
  async bank({ getField, getButton, waitForText }) {
    await getField('profile:fields.phone').fill('+91 55501 00005');
    await getField('profile:fields.address').fill('5 Example Road, Test Town');
    await getButton('onboarding:actions.next').click();
    await waitForText('onboarding:bank.message');
  },
  async identity({ getField, getButton, waitForText }) {
    await getField('profile:fields.bank_account').fill('001234567890');
    await getField('onboarding:bank.repeatLabel').fill('001234567890');
    await getButton('onboarding:actions.next').click();
    await waitForText('onboarding:identity.message');
  },
  async damagedPhoto({ phone, getButton, waitForText }) {
    await phone.chooseFiles(getButton('onboarding:identity.take'), {
      name: 'id.jpg',
      mimeType: 'image/jpeg',
      buffer: (await createJpeg()).subarray(0, 200),
    });
    await waitForText('onboarding:identity.damaged');
  },
  async review({ phone, getButton, waitForText }) {
    await phone.chooseFiles(getButton('onboarding:identity.take'), {
      name: 'id.jpg',
      mimeType: 'image/jpeg',
      buffer: await createJpeg(),
    });
    await getButton('onboarding:identity.retake').waitFor();
    await getButton('onboarding:actions.next').click();
    await waitForText('onboarding:review.message');
  },
  async awaitingApproval({ getButton, waitForText }) {
    await getButton('onboarding:actions.submit').click();
    await waitForText('home:approval.pending_review.title');
  },
  async rejected({ user, getButton }) {
    await requireSuccess(
      user.admin.patch(`/admin/employees/${user.id}`, {
        onboarding_status: 'rejected',
        reviewer_note: 'Add the postal code to your address.',
      }),
    );
    await getButton('home:approval.rejected.action').click();
  },
};

export const ACCOUNT_SCENARIOS = {
  Profile: [
    {
      ...FILLED,
      steps: { languageSheet: openPicker('profile:language.label') },
    },
    LEAVER,
    { name: 'inexactAlarms', permissions: { exactAlarms: 'denied' } },
    {
      name: 'withoutEmail',
      user: 'withoutEmail',
      steps: {
        async signOutDialog(driver) {
          await goOffline(driver);
          await driver.getButton('auth:signOut.action').click();
          await driver.waitForText('auth:signOut.titles.offline');
        },
      },
    },
  ],
  PersonalDetails: [FILLED, LEAVER, { name: 'rehired', user: 'rehired' }],
  Sessions: [
    {
      name: 'filled',
      user: 'withoutEmail',
      steps: {
        signOutDialog: ({ getButton }) =>
          getButton('profile:sessions.signOut').first().click(),
      },
    },
    LOADING,
    ERROR,
    {
      name: 'unnamed',
      user: 'beingDeactivated',
      steps: {
        async strandedPunch({ phone, user, getButton, translate }) {
          await getButton('common:actions.back').click();
          await getButton('navigation:punchAction.in').click();
          await phone.controls.setState({ network: 'offline' });
          await getButton('punch:actions.confirm.in').click();
          await getButton('navigation:punchAction.out').waitFor();
          await user.admin.patch(`/admin/employees/${user.id}`, {
            active: false,
          });
          await phone.controls.setState({ network: 'online' });
          await phone.waitForText(translate('auth:stranded.message'));
        },
      },
    },
  ],
  Payslips: [LEAVER],
  AttendanceHistory: [
    { ...LEAVER, steps: { home: pressButton('common:actions.back') } },
  ],
  PermissionsPrimer: [
    {
      name: 'partlyAllowed',
      user: 'field',
      permissions: { location: 'denied', notifications: 'denied' },
    },
  ],
  Onboarding: [{ name: 'personal', user: 'joiner', steps: ONBOARDING_STEPS }],
  // These two precede SignIn, whose steps sign the shared phone in.
  Activation: [
    {
      name: 'blank',
      user: 'signedOut',
      steps: {
        errors: submitInvalidForm('auth:code.submit'),
        async wrongCode({ getField, getButton, waitForText }) {
          await getField('auth:activation.label').fill('7K2M-9QXD-4TBW');
          await getButton('auth:code.submit').click();
          await waitForText('auth:activation.refused');
        },
      },
    },
  ],
  CodeEntry: [
    {
      name: 'blank',
      user: 'signedOut',
      getParams: ({ user }) => ({ email: user.email }),
      steps: {
        async wrongCode({ getField, waitForAlert }) {
          await getField('auth:code.label').fill('000000');
          await waitForAlert();
        },
      },
    },
  ],
  SignIn: [
    {
      name: 'blank',
      user: 'signedOut',
      phoneState: { unlock: 'no_lock' },
      steps: SIGN_IN_STEPS,
    },
  ],
} satisfies Partial<Catalogue>;
