import type { Phone } from './phone';

/** Returns the keys of the phone's storage entries, encrypted or not, that contain any of texts. */
export function findStoredKeys({ platform }: Phone, texts: string[]) {
    return [...platform.storage.values, ...platform.secrets.values]
        .filter((entry) => texts.some((text) => entry.join().includes(text)))
        .map(([key]) => key);
}
