import * as SecureStore from 'expo-secure-store';

import { createNativeSecretStorage, createNativeStorage } from './storage';

jest.mock('@react-native-async-storage/async-storage', () =>
    jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-secure-store', () => ({ AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1, setItemAsync: jest.fn() }));

test('a secret is written so that a locked phone can read it', async () => {
    await createNativeSecretStorage().writeSecret('credentials', 'token');

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('credentials', 'token', {
        keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
});

test('only the entries with the key prefix are read', async () => {
    const storage = createNativeStorage();
    await storage.writeEntries([
        ['outbox/1', 'item'],
        ['cache/me/0', 'profile'],
    ]);

    expect(await storage.readEntries('outbox/')).toEqual([['outbox/1', 'item']]);
});
