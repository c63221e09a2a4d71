export function createFakePasskeyClient() {
    return {};
}
