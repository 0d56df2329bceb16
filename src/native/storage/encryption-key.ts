import {
  ACCESSIBLE,
  getGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

// index.js installs crypto.getRandomValues, and Hermes provides btoa.
declare const crypto: { getRandomValues: (array: Uint8Array) => Uint8Array };
declare const btoa: (binaryText: string) => string;

const KEYCHAIN_SERVICE = 'com.dayrounds.store-key';
const KEYCHAIN_ACCOUNT = 'store';

/** In base64 these are 32 characters, the longest key that MMKV accepts. */
const KEY_BYTE_COUNT = 24;

/**
 * Reads the key of the encrypted stores, and creates it on the first launch.
 * A failed read rejects: a new key would make every unsent point unreadable.
 */
export async function loadEncryptionKey(): Promise<string> {
  const credentials = await getGenericPassword({ service: KEYCHAIN_SERVICE });
  return credentials === false ? createEncryptionKey() : credentials.password;
}

async function createEncryptionKey(): Promise<string> {
  const keyBytes = crypto.getRandomValues(new Uint8Array(KEY_BYTE_COUNT));
  const encryptionKey = btoa(String.fromCharCode(...keyBytes));
  // Tracking must be able to start while the phone is locked.
  const result = await setGenericPassword(KEYCHAIN_ACCOUNT, encryptionKey, {
    service: KEYCHAIN_SERVICE,
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
  if (result === false) {
    throw new Error(`The keychain did not store ${KEYCHAIN_SERVICE}`);
  }
  return encryptionKey;
}
