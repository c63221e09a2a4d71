import type { MapAdapter } from '../map';

export function createNativeMapAdapter(): MapAdapter {
    return {};
}
