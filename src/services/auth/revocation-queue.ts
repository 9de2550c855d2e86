import { authEndpoints } from '@muster/domain/auth/endpoints';
import { z } from 'zod';
import type { Device } from '../../device/device';
import { createDrainLoop } from '../events/drain-loop';
import { hasStatus } from '../http/api-error';
import type { Transport } from '../http/transport';
import { parseStoredJson } from '../storage/stored-value';

/** The refresh tokens of signed-out sessions, kept until the server has ended them. */
export function createRevocationQueue(device: Device, transport: Transport) {
  const { keystore } = device;
  const refreshTokens = new Set<string>();
  let isLoaded = false;

  async function loadTokens(): Promise<void> {
    if (!isLoaded) {
      const secret = await keystore.readSecret('revocations');
      parseStoredJson(secret, z.array(z.string()))?.forEach(token =>
        refreshTokens.add(token),
      );
      isLoaded = true;
    }
  }

  function saveTokens(): Promise<void> {
    return refreshTokens.size > 0
      ? keystore.writeSecret('revocations', JSON.stringify([...refreshTokens]))
      : keystore.deleteSecret('revocations');
  }

  async function sendRevocations(): Promise<void> {
    await loadTokens();
    for (const refresh_token of refreshTokens) {
      await transport
        .sendRequest(authEndpoints.signOut, { body: { refresh_token } })
        .catch(error => hasStatus(error, 401) || Promise.reject(error));
      refreshTokens.delete(refresh_token);
      await saveTokens();
    }
  }

  const hasWork = () => !isLoaded || refreshTokens.size > 0;

  return {
    ...createDrainLoop(device, hasWork, sendRevocations),
    async addToken(refreshToken: string): Promise<void> {
      refreshTokens.add(refreshToken);
      await loadTokens();
      await saveTokens();
    },
  };
}
