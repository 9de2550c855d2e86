import { getStorePrefix } from '../../../../dev/preview/device/storage';
import { createJpeg } from '../../../../server/test/support/sample-files';
import { requireSuccess } from '../../../../server/test/support/test-client';
import type { Driver } from '../driver';
import {
  FILLED,
  openPicker,
  pressButton,
  submitInvalidForm,
  type Catalogue,
  type Step,
} from '../scenario';

const PIN = '482913';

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
  async pinSetup({ phone, user, waitForText }) {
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
  async unlockFailed({ phone, waitForText }) {
    await phone.controls.setState({ unlock: 'failed', network: 'offline' });
    await phone.page.evaluate(
      key => localStorage.removeItem(key),
      `${getStorePrefix('state')}profile`,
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
  ],
  PersonalDetails: [FILLED],
  PermissionsPrimer: [
    {
      name: 'partlyAllowed',
      user: 'field',
      permissions: { location: 'denied', notifications: 'denied' },
    },
  ],
  Onboarding: [{ name: 'personal', user: 'joiner', steps: ONBOARDING_STEPS }],
  // Precedes SignIn, whose steps sign the shared phone in.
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
