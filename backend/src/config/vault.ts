import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  createSecretKey,
  hkdfSync,
  type KeyObject,
  randomBytes,
  timingSafeEqual,
} from 'node:crypto';
import type { Settings } from './settings';

const CIPHER = 'aes-256-gcm';
const IV_BYTES = 12;
const TAG_BYTES = 16;

export interface Vault {
  /** Encrypts a value for storing. */
  seal(plain: string): string;
  open(sealed: string): string;
  /** A keyed hash, for matching a stored value without keeping it. */
  digest(plain: string): string;
  /** Proves that this service made a token or link. The purpose keeps one kind from passing as another. */
  sign(purpose: string, plain: string): string;
  accessTokenKey: KeyObject;
}

function deriveKey(secret: string, purpose: string): KeyObject {
  return createSecretKey(Buffer.from(hkdfSync('sha256', secret, '', purpose, 32)));
}

function hmac(key: KeyObject, plain: string): string {
  return createHmac('sha256', key).update(plain).digest('base64url');
}

export function sameSecret(given: string, expected: string): boolean {
  const [a, b] = [Buffer.from(given), Buffer.from(expected)];
  return a.length === b.length && timingSafeEqual(a, b);
}

export function createVault({ DATA_KEY, TOKEN_SECRET }: Settings): Vault {
  const sealKey = deriveKey(DATA_KEY, 'seal');
  const digestKey = deriveKey(DATA_KEY, 'digest');
  const signKey = deriveKey(TOKEN_SECRET, 'sign');
  return {
    seal(plain): string {
      const iv = randomBytes(IV_BYTES);
      const cipher = createCipheriv(CIPHER, sealKey, iv);
      const encrypted = Buffer.concat([cipher.update(plain), cipher.final()]);
      return Buffer.concat([iv, cipher.getAuthTag(), encrypted]).toString('base64url');
    },
    open(sealed): string {
      const bytes = Buffer.from(sealed, 'base64url');
      const decipher = createDecipheriv(CIPHER, sealKey, bytes.subarray(0, IV_BYTES));
      decipher.setAuthTag(bytes.subarray(IV_BYTES, IV_BYTES + TAG_BYTES));
      return Buffer.concat([
        decipher.update(bytes.subarray(IV_BYTES + TAG_BYTES)),
        decipher.final(),
      ]).toString();
    },
    digest: (plain) => hmac(digestKey, plain),
    sign: (purpose, plain) => hmac(signKey, `${purpose}\n${plain}`),
    accessTokenKey: deriveKey(TOKEN_SECRET, 'access'),
  };
}
