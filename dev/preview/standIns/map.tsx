import type { MapAdapter } from '@platform/map';

export function createPreviewMapAdapter(): MapAdapter {
    return {};
}
