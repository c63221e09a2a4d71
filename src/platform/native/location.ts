import type { LocationSource } from '../location';

export function createNativeLocationSource(): LocationSource {
    return {};
}
