import { createMMKV } from 'react-native-mmkv';
import type { KeyValueStore } from '../../services/device/key-value-store';

export function openEncryptedStore(
  storeId: string,
  encryptionKey: string,
): KeyValueStore {
  return createMMKV({
    id: storeId,
    encryptionKey,
    encryptionType: 'AES-256',
    // By default, one interrupted write discards the whole store.
    recoveryStrategy: 'recover-on-error',
  });
}
