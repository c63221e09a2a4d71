import type { PhotoSource } from '../photos';

export function createNativePhotoSource(): PhotoSource {
    return {};
}
