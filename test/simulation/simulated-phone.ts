import { authEndpoints } from '@muster/domain/auth/endpoints';
import { waitUntil } from '../../server/test/support/wait-until';
import type { Services } from '../../src/services/types';
import { createTestDevice } from '../stand-ins/test-device';
import { launchApp, type AppProcess } from './app-process';
import type { Cluster } from './cluster';
import type { FaultCounter } from './fault-counter';
import { startFaultyNetwork } from './faulty-network';
import { createRandom } from './random';

const KILL_PROBABILITY = 0.03;
const FREQUENT_STEP_KILL_PROBABILITY = 0.003;
const FREQUENT_STEPS = /^(point|state|cache) /;
const GO_OFFLINE_PROBABILITY = 0.15;
const GO_ONLINE_PROBABILITY = 0.3;

interface PhoneOptions {
  cluster: Cluster;
  employee: { id: string; email: string };
  faultCounter: FaultCounter;
  seed: string;
}

export type SimulatedPhone = Awaited<ReturnType<typeof startSimulatedPhone>>;

/** A phone on a faulty network, whose app is killed and relaunched at random steps. */
export async function startSimulatedPhone({
  cluster,
  employee,
  faultCounter,
  seed,
}: PhoneOptions) {
  const random = createRandom(seed);
  const connectivityRandom = createRandom(`${seed}/connectivity`);
  const receivedCursors = new Set<string>();
  const bootIdsByRecordId = new Map<string, string>();
  /** Boots in which the app has certainly received a response. */
  const anchoredBootIds = new Set<string>();
  let areFaultsEnabled = false;
  /** Undefined during a launch. */
  let runningApp: AppProcess | undefined;

  function shouldInjectFault(name: string, probability: number): boolean {
    const isInjected = areFaultsEnabled && random.drawBoolean(probability);
    if (isInjected) {
      faultCounter.countFault(name);
    }
    return isInjected;
  }

  function handleStep(step: string): void {
    const probability = FREQUENT_STEPS.test(step)
      ? FREQUENT_STEP_KILL_PROBABILITY
      : KILL_PROBABILITY;
    if (runningApp && shouldInjectFault('app killed', probability)) {
      faultCounter.countFault(`app killed at ${step}`);
      latestLaunch = runningApp.kill().then(startApp);
      runningApp = undefined;
    }
  }

  async function startApp(): Promise<AppProcess> {
    const app = await launchApp(device, handleStep);
    app.services.stream.onChange(change => {
      if (app.isRunning()) {
        receivedCursors.add(change.cursor);
      }
    });
    runningApp = app;
    return app;
  }

  const network = await startFaultyNetwork({
    cluster,
    random,
    isOnline: (): boolean => device.network.isOnline(),
    shouldInjectFault,
    onStep: handleStep,
  });
  const device = createTestDevice(network.url);
  const getBootId = () => device.clock.takeReading().bootId;
  let latestLaunch = startApp();

  /** Runs `action` again after each kill that interrupts it, as its user would. */
  async function runInApp<Result>(
    action: (services: Services) => Result | Promise<Result>,
  ): Promise<Result> {
    const app = await latestLaunch;
    if (!app.isRunning()) {
      return runInApp(action);
    }
    const result = await action(app.services);
    return app.isRunning() ? result : runInApp(action);
  }

  async function signIn({ auth, http, stream }: Services): Promise<void> {
    const { email } = employee;
    await http.request(authEndpoints.requestCode, { body: { email } });
    const code = await waitUntil(
      () => cluster.mailCatcher.mails.find(mail => mail.to === email)?.code,
    );
    await auth.signIn({ email, code });
    await waitUntil(stream.isLive);
    anchoredBootIds.add(getBootId());
  }

  async function reboot(): Promise<void> {
    while (!runningApp) {
      await latestLaunch;
    }
    latestLaunch = runningApp.kill().then(() => {
      device.clock.startNewBoot();
      return startApp();
    });
    runningApp = undefined;
    await latestLaunch;
  }

  /** Call it after adding a record, which only a response can take out of the queue. */
  async function flushNewRecord(): Promise<void> {
    const isAnswered = await runInApp(async ({ outbox }) => {
      await outbox.flush();
      return !outbox.hasQueuedRecords();
    });
    if (isAnswered) {
      anchoredBootIds.add(getBootId());
    }
  }

  return {
    employeeId: employee.id,
    device,
    receivedCursors,
    internalErrorPaths: network.internalErrorPaths,
    uploadLog: network.uploadLog,
    bootIdsByRecordId,
    anchoredBootIds,
    runInApp,
    reboot,
    flushNewRecord,
    signIn: () => runInApp(signIn),
    changeConnectivity(): void {
      if (!device.network.isOnline()) {
        device.network.setOnline(
          connectivityRandom.drawBoolean(GO_ONLINE_PROBABILITY),
        );
      } else if (connectivityRandom.drawBoolean(GO_OFFLINE_PROBABILITY)) {
        faultCounter.countFault('phone offline');
        device.network.setOnline(false);
      }
    },
    enableFaults(): void {
      areFaultsEnabled = true;
    },
    disableFaults(): void {
      areFaultsEnabled = false;
      anchoredBootIds.add(getBootId());
      // A reconnect of an online phone would hide a change that its socket missed.
      if (!device.network.isOnline()) {
        device.network.setOnline(true);
      }
      // A return to the foreground skips the rest of a backoff delay.
      device.lifecycle.setState('active');
    },
    async stop(): Promise<void> {
      areFaultsEnabled = false;
      await (await latestLaunch).kill();
      await network.stop();
    },
  };
}
