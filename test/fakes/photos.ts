export function createFakePhotoSource() {
    return {};
}
