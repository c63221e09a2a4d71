import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import type { KeyValueStorage, SecretStorage } from '../storage';

// The location task reads the token on a locked iPhone, which the default accessibility does not allow.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createNativeStorage(): KeyValueStorage {
    return {
        async readEntries(keyPrefix) {
            const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
            const entries = await AsyncStorage.multiGet(keys);
            return entries.flatMap(([key, value]) => (value === null ? [] : [[key, value]]));
        },
        async writeEntries(entries) {
            // multiSet and multiRemove reject an empty list.
            if (entries.length > 0) await AsyncStorage.multiSet(entries);
        },
        async removeEntries(keys) {
            if (keys.length > 0) await AsyncStorage.multiRemove(keys);
        },
    };
}

export function createNativeSecretStorage(): SecretStorage {
    return {
        readSecret: (key) => SecureStore.getItemAsync(key, KEYCHAIN_OPTIONS),
        writeSecret: (key, value) => SecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS),
    };
}
