import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { loadEncryptionKey } from './encryption-key';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'withoutAuthentication' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

beforeEach(() => {
  jest.mocked(getGenericPassword).mockReset().mockResolvedValue(false);
  jest.mocked(setGenericPassword).mockReset().mockResolvedValue({});
});

test('the stored key is returned', async () => {
  jest.mocked(getGenericPassword).mockResolvedValue({ password: 'stored' });

  expect(await loadEncryptionKey()).toBe('stored');
});

test('a new key has the 32 bytes that MMKV accepts', async () => {
  expect(Buffer.byteLength(await loadEncryptionKey())).toBe(32);
});

test('a new key is stored so that a locked phone can read it', async () => {
  const encryptionKey = await loadEncryptionKey();

  expect(setGenericPassword).toHaveBeenCalledWith(
    expect.any(String),
    encryptionKey,
    expect.objectContaining({
      accessible: 'afterFirstUnlock',
      storage: 'withoutAuthentication',
    }),
  );
});

test('a failed read does not replace the key', async () => {
  jest.mocked(getGenericPassword).mockRejectedValue(new Error('locked'));

  await expect(loadEncryptionKey()).rejects.toThrow('locked');
  expect(setGenericPassword).not.toHaveBeenCalled();
});

test('a key that was not stored is not used', async () => {
  jest.mocked(setGenericPassword).mockResolvedValue(false);

  await expect(loadEncryptionKey()).rejects.toThrow('did not store');
});
