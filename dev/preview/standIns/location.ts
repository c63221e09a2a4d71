import type { LocationSource } from '@platform/location';

export function createPreviewLocationSource(): LocationSource {
    return {};
}
