export type SecretName = 'tokens' | 'pin' | 'revocations';

/**
 * The platform keystore. A rejected call means "unavailable now", never "no
 * secret": only a null result says that nothing is stored.
 */
export interface Keystore {
  readSecret(name: SecretName): Promise<string | null>;
  writeSecret(name: SecretName, value: string): Promise<void>;
  deleteSecret(name: SecretName): Promise<void>;
}
