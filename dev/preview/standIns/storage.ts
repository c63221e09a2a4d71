import { createStore, delMany, get, getMany, keys, set, setMany } from 'idb-keyval';

import type { KeyValueStorage, SecretStorage } from '@platform/storage';

/** Uses IndexedDB, because the cache of a large farm exceeds the quota of localStorage. */
export function createPreviewStorage(): KeyValueStorage {
    const store = createStore('headland-storage', 'entries');
    return {
        async readEntries(keyPrefix) {
            const matchingKeys = (await keys<string>(store)).filter((key) => key.startsWith(keyPrefix));
            const values = await getMany<string>(matchingKeys, store);
            return matchingKeys.map((key, index) => [key, values[index] ?? '']);
        },
        writeEntries: (entries) => setMany(entries, store),
        removeEntries: (removedKeys) => delMany(removedKeys, store),
    };
}

export function createPreviewSecretStorage(): SecretStorage {
    const store = createStore('headland-secrets', 'entries');
    return {
        readSecret: async (key) => (await get<string>(key, store)) ?? null,
        writeSecret: (key, value) => set(key, value, store),
    };
}
