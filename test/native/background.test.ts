import './support/mock-libraries';
import BackgroundFetch from 'react-native-background-fetch';
import BackgroundGeolocation from 'react-native-background-geolocation';
import { createBackground } from '../../src/device/native/background';
import { FakeLifecycle } from '../stand-ins/fake-system';
import {
  flushPromises,
  getLastArguments,
  setPlatform,
} from './support/mock-controls';

const TASK_ID = 'task-id';

function createPendingWork() {
  let resolveWork = () => {};
  const work = new Promise<void>(resolve => {
    resolveWork = resolve;
  });
  return { work, resolveWork };
}

function expectWarning() {
  return jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
}

describe('keepRunningUntil', () => {
  const { keepRunningUntil } = createBackground(new FakeLifecycle());

  it("holds the system's task until the work ends", async () => {
    const { work, resolveWork } = createPendingWork();

    void keepRunningUntil(work);
    await flushPromises();
    expect(BackgroundGeolocation.stopBackgroundTask).not.toHaveBeenCalled();
    resolveWork();
    await flushPromises();
    expect(BackgroundGeolocation.stopBackgroundTask).toHaveBeenCalledWith(1);
  });

  it("ends the system's task when the work rejects", async () => {
    await expect(
      keepRunningUntil(Promise.reject(new Error('Upload failed'))),
    ).rejects.toThrow('Upload failed');
    await flushPromises();

    expect(BackgroundGeolocation.stopBackgroundTask).toHaveBeenCalledWith(1);
  });

  it('completes the work when the system refuses a task', async () => {
    const warn = expectWarning();
    jest
      .mocked(BackgroundGeolocation.startBackgroundTask)
      .mockRejectedValueOnce(new Error('Refused'));

    await keepRunningUntil(flushPromises());

    expect(warn).toHaveBeenCalledTimes(1);
  });
});

describe('the periodic task', () => {
  const task = jest.fn(async () => {});
  const loadServices = jest.fn(flushPromises);

  function registerTask() {
    const background = createBackground(new FakeLifecycle());
    background.registerPeriodicTask(async () => {
      await loadServices();
      background.onPeriodicTask(task);
    });
    const [config, onEvent, onTimeout] = getLastArguments(
      BackgroundFetch.configure,
    );
    const [onHeadlessEvent] = getLastArguments(
      BackgroundFetch.registerHeadlessTask,
    );
    return {
      config,
      'while the app runs': async (timeout: boolean) =>
        timeout ? onTimeout?.(TASK_ID) : onEvent(TASK_ID),
      'in a headless task': (timeout: boolean) =>
        onHeadlessEvent({ taskId: TASK_ID, timeout }),
    };
  }

  it('outlives termination and a reboot', () => {
    expect(registerTask().config).toEqual({
      minimumFetchInterval: 15,
      stopOnTerminate: false,
      startOnBoot: true,
      enableHeadless: true,
    });
  });

  it("only warns while iOS's Background App Refresh is off", async () => {
    const warn = expectWarning();
    jest
      .mocked(BackgroundFetch.configure)
      .mockRejectedValueOnce(new Error('1'));

    registerTask();
    await flushPromises();

    expect(warn).toHaveBeenCalledTimes(1);
  });

  describe.each(['while the app runs', 'in a headless task'] as const)(
    '%s',
    entryPoint => {
      const emitEvent = ({ timeout = false } = {}) =>
        registerTask()[entryPoint](timeout);

      it('finishes only after the tasks that it loads', async () => {
        const { work, resolveWork } = createPendingWork();
        task.mockReturnValueOnce(work);

        const run = emitEvent();
        await flushPromises();
        expect(task).toHaveBeenCalledTimes(1);
        expect(BackgroundFetch.finish).not.toHaveBeenCalled();
        resolveWork();
        await run;
        expect(BackgroundFetch.finish).toHaveBeenCalledWith(TASK_ID);
      });

      it.each([
        ['a task', task],
        ['loading the services', loadServices],
      ])('finishes when %s fails', async (_name, operation) => {
        expectWarning();
        operation.mockRejectedValueOnce(new Error('Failed'));

        await emitEvent();

        expect(BackgroundFetch.finish).toHaveBeenCalledWith(TASK_ID);
      });

      it('finishes at once when its time runs out', async () => {
        await emitEvent({ timeout: true });

        expect(loadServices).not.toHaveBeenCalled();
        expect(BackgroundFetch.finish).toHaveBeenCalledWith(TASK_ID);
      });
    },
  );
});

describe('a process that starts without a screen', () => {
  function startInBackground(): FakeLifecycle {
    const lifecycle = new FakeLifecycle();
    lifecycle.setState('background');
    createBackground(lifecycle).registerPeriodicTask(flushPromises);
    return lifecycle;
  }

  describe('on Android', () => {
    setPlatform('android');

    it('schedules the task once an activity opens, so as not to end a running job', () => {
      const lifecycle = startInBackground();
      expect(BackgroundFetch.configure).not.toHaveBeenCalled();

      lifecycle.setState('active');
      lifecycle.setState('active');
      expect(BackgroundFetch.configure).toHaveBeenCalledTimes(1);
    });
  });

  describe('on iOS', () => {
    setPlatform('ios');

    it('adds at once the callback for which the running task waits', () => {
      startInBackground();

      expect(BackgroundFetch.configure).toHaveBeenCalledTimes(1);
    });
  });
});
