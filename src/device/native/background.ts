import { Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import BackgroundGeolocation from 'react-native-background-geolocation';
import type { AppLifecycle } from '../app-lifecycle';
import type { Background, PeriodicTask } from '../background';
import { settleOperations } from './settle-operations';

/** The shortest interval that either platform allows. */
const PERIODIC_INTERVAL_MINUTES = 15;

interface NativeBackground extends Background {
  registerPeriodicTask(loadListeners: () => Promise<unknown>): void;
}

async function holdBackgroundTask(completion: Promise<unknown>): Promise<void> {
  const taskId = await BackgroundGeolocation.startBackgroundTask();
  await completion;
  await BackgroundGeolocation.stopBackgroundTask(taskId);
}

/** Does not wait for the system's task, so that a refusal cannot hold up `work`. */
export function keepRunningUntil(work: Promise<void>): Promise<void> {
  holdBackgroundTask(Promise.allSettled([work])).catch((error: unknown) =>
    console.warn('Holding a background task failed:', error),
  );
  return work;
}

function scheduleTask(runTask: (taskId: string) => Promise<void>): void {
  // Rejects on iOS while Background App Refresh is off.
  BackgroundFetch.configure(
    {
      minimumFetchInterval: PERIODIC_INTERVAL_MINUTES,
      stopOnTerminate: false,
      startOnBoot: true,
      enableHeadless: true,
    },
    runTask,
    taskId => BackgroundFetch.finish(taskId),
  ).catch((error: unknown) =>
    console.warn('Scheduling the periodic task failed:', error),
  );
}

export function createBackground(lifecycle: AppLifecycle): NativeBackground {
  const tasks = new Set<PeriodicTask>();

  function registerPeriodicTask(loadListeners: () => Promise<unknown>): void {
    // The system gives less time to an app that leaves a task unfinished.
    async function runTasks(taskId: string): Promise<void> {
      await settleOperations('Loading the services', [loadListeners()]);
      await settleOperations(
        'The periodic task',
        [...tasks].map(task => task()),
      );
      BackgroundFetch.finish(taskId);
    }

    // Android calls this instead of the callbacks of configure() while there is no activity.
    BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
      timeout ? BackgroundFetch.finish(taskId) : runTasks(taskId),
    );

    // On Android, configure() ends the running job, which may be what started this process.
    if (Platform.OS === 'android' && lifecycle.getState() !== 'active') {
      const unsubscribe = lifecycle.subscribe(state => {
        if (state === 'active') {
          unsubscribe();
          scheduleTask(runTasks);
        }
      });
    } else {
      scheduleTask(runTasks);
    }
  }

  return {
    keepRunningUntil,
    onPeriodicTask(task) {
      tasks.add(task);
      return () => tasks.delete(task);
    },
    registerPeriodicTask,
  };
}
