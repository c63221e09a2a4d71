export function createFakeDatePicker() {
    return {};
}
