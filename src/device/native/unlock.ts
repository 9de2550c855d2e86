import Biometrics from 'react-native-biometrics';
import type { Unlock } from '../unlock';

// Up to Android API 29 the option is ignored, and a phone that has only a PIN
// reports that no lock is available.
const biometrics = new Biometrics({ allowDeviceCredentials: true });

export const unlock: Unlock = {
  isAvailable: async () => (await biometrics.isSensorAvailable()).available,

  async requestUnlock({ title, cancel }) {
    try {
      const { success } = await biometrics.simplePrompt({
        promptMessage: title,
        cancelButtonText: cancel,
      });
      return success ? 'unlocked' : 'cancelled';
    } catch {
      // The library rejects on a lockout and on a hardware error.
      return 'failed';
    }
  },
};
