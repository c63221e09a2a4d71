/** Persistent storage. On Android a value above about 2 MB cannot be read back. */
export interface KeyValueStorage {
    /** Returns the entries whose key starts with keyPrefix, in no particular order. */
    readEntries(keyPrefix: string): Promise<[key: string, value: string][]>;
    writeEntries(entries: [key: string, value: string][]): Promise<void>;
    removeEntries(keys: string[]): Promise<void>;
}

/** Encrypted storage that can be read while the phone is locked. On iOS it survives a reinstall. */
export interface SecretStorage {
    /** Resolves to null only for a missing key. A rejection means that the read must be retried. */
    readSecret(key: string): Promise<string | null>;
    writeSecret(key: string, value: string): Promise<void>;
}
