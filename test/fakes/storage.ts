const ANDROID_VALUE_LIMIT_BYTES = 2 * 1024 * 1024;

export function createFakeStorage(initialEntries: Iterable<[string, string]> = []) {
    const values = new Map(initialEntries);
    return {
        values,
        async readEntries(keyPrefix: string) {
            const entries = [...values].filter(([key]) => key.startsWith(keyPrefix));
            const oversizedEntry = entries.find(([, value]) => Buffer.byteLength(value) > ANDROID_VALUE_LIMIT_BYTES);
            if (oversizedEntry) throw new Error(`The value of "${oversizedEntry[0]}" exceeds Android's limit`);
            // The real storage guarantees no order.
            return entries.reverse();
        },
        async writeEntries(entries: [string, string][]) {
            entries.forEach(([key, value]) => values.set(key, value));
        },
        async removeEntries(keys: string[]) {
            keys.forEach((key) => values.delete(key));
        },
    };
}

export function createFakeSecretStorage(initialEntries: Iterable<[string, string]> = []) {
    const values = new Map(initialEntries);
    return {
        values,
        readSecret: async (key: string) => values.get(key) ?? null,
        writeSecret: async (key: string, value: string) => void values.set(key, value),
    };
}
