export function createFakeMapAdapter() {
    return {};
}
