import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createRandom, type Random } from '../simulation/random';
import { ACTION_KINDS } from './support/action-kinds';
import { pressButton } from './support/buttons';
import { READ_KINDS } from './support/read-kinds';
import {
  chooseOption,
  enterText,
  openScreen,
  startApp,
  type RunningApp,
} from './support/running-app';
import { setUpServer } from './support/server-process';
import { FORM_KINDS, type OpenForm } from './support/write-kinds';

// Drives every kind of write through its real screen and a seeded series of faults.

// Icons are a large part of every screen's tree, and no write depends on them.
jest.mock('react-native-svg', () => {
  const names = Object.keys(jest.requireActual('react-native-svg'));
  const components = names.map(name => [name, () => null]);
  return { __esModule: true, ...Object.fromEntries(components) };
});

const SEED = process.env.WRITE_FAULTS_SEED ?? '1';
const FAILURE_TEXT = /couldn’t reach the server/;
const EARLIER_ATTEMPT_TEXT = /edits weren’t saved|already been sent/;
const LOSSES = ['drop_request', 'drop_response', 'late_request'] as const;
const FAULTS = [...LOSSES, 'delay', 'restart'] as const;

type Fault = (typeof FAULTS)[number] | 'none';

const server = setUpServer();
// Records each toast, which can close before a busy machine looks at the screen.
const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

/** A loss comes first, so that every series has a retry. */
function drawFaults(random: Random): Fault[] {
  const drawFault = (faults: readonly Fault[]) =>
    faults[random.drawInteger(faults.length)] ?? 'none';
  return [drawFault(LOSSES), drawFault(FAULTS), drawFault(FAULTS), 'none'];
}

async function startSeededApp(kind: string) {
  const random = createRandom(`${SEED}/${kind}`);
  const app = await startApp(
    server,
    kind === 'onboarding' ? server.addJoiner : server.addEmployee,
  );
  if (random.drawBoolean(0.5)) {
    app.disconnectStream();
  }
  return { app, random };
}

/** With `restart`, the server applies the write, and the app ends before the reply. */
async function sendThroughFault(
  app: RunningApp,
  path: string,
  fault: Fault,
  sendWrite: () => Promise<void>,
) {
  await app.waitUntilIdle();
  announce.mockClear();
  if (fault === 'delay' || fault === 'restart') {
    const deliverReply = await app.holdReply(path, sendWrite);
    if (fault === 'restart') {
      await app.restartApp();
    } else {
      // Every query is fetched again while the reply is on its way.
      await app.goOffline();
      await app.goOnline();
    }
    deliverReply();
  } else {
    if (fault !== 'none') {
      app.proxy.injectFault(path, fault, 1);
    }
    await sendWrite();
  }
  await app.waitUntilIdle();
  await waitFor(() =>
    expect(screen.queryAllByRole('button', { busy: true })).toHaveLength(0),
  );
  await app.waitUntilIdle();
}

function isShown(text: RegExp): boolean {
  return screen.queryAllByText(text).length > 0;
}

/** Whether the app has shown `text` in a toast or an error since the last attempt began. */
function wasReported(text: RegExp): boolean {
  return announce.mock.calls.some(([message]) => text.test(message));
}

async function enterInput({ fieldLabel, stepLabels }: OpenForm, input: string) {
  if (stepLabels) {
    await pressButton(stepLabels[0]);
  }
  await enterText(fieldLabel, input);
  if (stepLabels) {
    await pressButton(stepLabels[1]);
  }
}

/** Returns false when Pending uploads lists nothing to finish. */
async function reopenDraft(app: RunningApp): Promise<boolean> {
  await openScreen('PendingUploads');
  await app.waitUntilIdle();
  const hasDraft = isShown(/^Finish$/);
  if (hasDraft) {
    await pressButton('Finish');
  }
  return hasDraft;
}

/** Sends, and sometimes edits, for as long as the app says that the input is unsent. */
async function sendUntilSettled(
  app: RunningApp,
  form: OpenForm,
  random: Random,
) {
  let input = '';
  for (const [index, fault] of drawFaults(random).entries()) {
    if (index === 0 || random.drawBoolean(0.6)) {
      input = `Input ${index}`;
      await enterInput(form, input);
    }
    await sendThroughFault(app, form.path, fault, () =>
      pressButton(form.submitLabel),
    );
    const isUnsent =
      fault === 'restart' ? await reopenDraft(app) : isShown(FAILURE_TEXT);
    if (!isUnsent) {
      return {
        input,
        isReportedSaved:
          fault !== 'restart' && !wasReported(EARLIER_ATTEMPT_TEXT),
      };
    }
  }
  throw new Error('The attempt without a fault failed.');
}

test.each(Object.entries(FORM_KINDS))(
  '%s is stored once as last confirmed, or the screen says otherwise',
  async (kind, openForm) => {
    const { app, random } = await startSeededApp(kind);
    const form = await openForm(app);

    const { input, isReportedSaved } = await sendUntilSettled(
      app,
      form,
      random,
    );

    await app.proxy.deliverLateRequests();

    const response = await app.employee.get(form.readPath ?? form.path);
    // A thread lists its newest message first.
    const storedInputs = JSON.stringify(response).match(/Input \d/g) ?? [];
    const [latestInput = ''] = storedInputs;
    expect(storedInputs).toEqual(
      form.isThread
        ? [...new Set(storedInputs)]
        : Array(form.recordCount ?? 1).fill(latestInput),
    );
    expect(isReportedSaved ? latestInput : input).toBe(input);
    const [name, params = { id: response.items[0].id }] = form.resultScreen;
    await openScreen(name, params);
    if (form.resultTab) {
      await chooseOption(form.resultTab);
    }
    await screen.findAllByText(new RegExp(latestInput));
  },
);

test.each(Object.entries(ACTION_KINDS))(
  '%s is applied, or the screen says that it failed',
  async (kind, openAction) => {
    const { app, random } = await startSeededApp(kind);
    const { path, confirmAction, isApplied } = await openAction(app);

    for (const fault of drawFaults(random)) {
      await sendThroughFault(app, path, fault, confirmAction);
      if (await isApplied()) {
        break;
      }
      expect(wasReported(FAILURE_TEXT)).toBe(true);
    }
    await app.proxy.deliverLateRequests();

    expect(await isApplied()).toBe(true);
  },
);

test.each(Object.entries(READ_KINDS))(
  'a read mark of %s reaches the server',
  async (kind, addUnreadRecord) => {
    const { app, random } = await startSeededApp(kind);
    const { path, countName, openRecord } = await addUnreadRecord(app);
    const fetchUnreadCount = async () =>
      (await app.employee.get('/home')).unread[countName];
    app.proxy.injectFault(path, 'late_request');
    await openRecord();
    await waitFor(() => expect(app.proxy.hasLateRequests()).toBe(true));
    await pressButton('Back');
    await app.goOffline();
    if (random.drawBoolean(0.5)) {
      await app.restartApp();
    }
    expect(await fetchUnreadCount()).toBe(1);

    app.proxy.injectFault(path, 'drop_response', 1);
    await app.goOnline();

    await waitFor(async () => expect(await fetchUnreadCount()).toBe(0));
  },
);
