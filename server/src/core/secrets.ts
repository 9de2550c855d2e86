import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  hkdfSync,
  randomBytes,
} from 'node:crypto';

const CIPHER = 'aes-256-gcm';
const KEY_BYTES = 32;
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

export interface Secrets {
  /** Returns base64 of nonce, ciphertext and authentication tag. */
  encryptText(plaintext: string): string;
  /** Throws when `encrypted` was made with another SECRET_KEY. */
  decryptText(encrypted: string): string;
  /** Keyed, so that a database dump does not reveal short inputs. */
  hashText(text: string): string;
}

/** Derives an independent key for each `purpose` from SECRET_KEY. */
export function deriveKey(secretKey: string, purpose: string): Buffer {
  return Buffer.from(
    hkdfSync('sha256', secretKey, 'muster', purpose, KEY_BYTES),
  );
}

export function createSecrets(secretKey: string): Secrets {
  const encryptionKey = deriveKey(secretKey, 'encryption');
  const hashKey = deriveKey(secretKey, 'hash');

  return {
    encryptText(plaintext) {
      const nonce = randomBytes(NONCE_BYTES);
      const cipher = createCipheriv(CIPHER, encryptionKey, nonce);
      const parts = [
        nonce,
        cipher.update(plaintext),
        cipher.final(),
        cipher.getAuthTag(),
      ];
      return Buffer.concat(parts).toString('base64');
    },

    decryptText(encrypted) {
      const bytes = Buffer.from(encrypted, 'base64');
      const decipher = createDecipheriv(
        CIPHER,
        encryptionKey,
        bytes.subarray(0, NONCE_BYTES),
      );
      decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
      const ciphertext = bytes.subarray(NONCE_BYTES, -TAG_BYTES);
      return Buffer.concat([
        decipher.update(ciphertext),
        decipher.final(),
      ]).toString();
    },

    hashText(text) {
      return createHmac('sha256', hashKey).update(text).digest('base64url');
    },
  };
}
