/** Passwords by service name. */
export const keychainItems = new Map<string, string>();

interface ServiceOptions {
  service: string;
}

export const keychainModule = {
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },

  getGenericPassword: jest.fn(async ({ service }: ServiceOptions) => {
    const password = keychainItems.get(service);
    return password !== undefined && { password };
  }),

  // As on iOS, the item is absent between its deletion and its insertion.
  setGenericPassword: jest.fn(
    async (
      _username: string,
      password: string,
      { service }: ServiceOptions,
    ) => {
      keychainItems.delete(service);
      await new Promise(resolve => setImmediate(resolve));
      keychainItems.set(service, password);
      return { service };
    },
  ),

  resetGenericPassword: jest.fn(async ({ service }: ServiceOptions) =>
    keychainItems.delete(service),
  ),
};
