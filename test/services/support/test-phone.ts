import assert from 'node:assert/strict';
import type { TestContext } from 'node:test';
import type { TestServer } from '../../../server/test/support/test-server';
import type { StoreState } from '../../../src/redux/store';
import { loadServices, stopServices } from '../../../src/services/services';
import { ANY_PATH, startFaultProxy } from '../../stand-ins/fault-proxy';
import type { MemoryPush } from '../../stand-ins/memory-push';
import { createTestDevice } from '../../stand-ins/test-device';

export type TestPhone = Awaited<ReturnType<typeof startTestPhone>>;

/**
 * Runs the app's services on an in-memory device until the test ends. The phone
 * has its own clock, which starts at the server's time.
 */
export async function startTestPhone(
  testContext: TestContext,
  server: TestServer,
  push?: MemoryPush,
) {
  const proxy = await startFaultProxy(server.url);
  const device = createTestDevice(proxy.url, push);
  device.clock.setTime(server.clock.now());
  testContext.after(async () => {
    await stopServices(device);
    await proxy.stop();
  });

  const phone = {
    device,
    proxy,
    /** Replaced by `restartApp`. */
    services: await loadServices(device),
    async signIn(email: string): Promise<void> {
      const code = await server.requestCode(email);
      assert.ok(code, `No code was mailed to ${email}.`);
      await phone.services.auth.signIn({ email, code });
    },
    async restartApp(runWhileStopped?: () => unknown): Promise<void> {
      await stopServices(device);
      await runWhileStopped?.();
      phone.services = await loadServices(device);
    },
    reboot: (): Promise<void> =>
      phone.restartApp(() => device.clock.startNewBoot()),
    getAuthState: (): StoreState['auth'] =>
      phone.services.store.getState().auth,
    /** Advances the server's clock and the phone's together. */
    advanceClocks(durationMs: number): void {
      server.clock.advanceTime(durationMs);
      device.clock.advanceTime(durationMs);
    },
    /** HTTP keeps working. `proxy.removeFault('/stream')` ends the outage. */
    disconnectStream(): void {
      proxy.injectFault('/stream', 'drop_request');
      proxy.dropSockets();
    },
    goOffline(): void {
      proxy.injectFault(ANY_PATH, 'drop_request');
      proxy.dropSockets();
      device.network.setOnline(false);
    },
    goOnline(): void {
      proxy.removeFault(ANY_PATH);
      device.network.setOnline(true);
    },
  };
  return phone;
}
