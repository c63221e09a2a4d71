import type { PhotoSource } from '@platform/photos';

export function createPreviewPhotoSource(): PhotoSource {
    return {};
}
