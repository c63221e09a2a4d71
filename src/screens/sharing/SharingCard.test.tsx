import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '@test/support/renderApp';

const getSwitch = () => screen.getByRole('switch', { name: 'Share my location' });

async function pressControl(role: string, name: string | RegExp) {
    fireEvent.press(screen.getByRole(role, { name }));
    await act(() => jest.advanceTimersByTimeAsync(0));
}

async function enableSharing() {
    await pressControl('switch', 'Share my location');
    await pressControl('button', 'Continue');
}

async function renderWithSystemState(systemState: object) {
    const { platform } = await renderApp();
    platform.location.store.setState(systemState);
    await act(() => platform.device.setForeground(true));
    return platform;
}

test("the explanation comes before the system's permission dialog", async () => {
    const { location } = await renderWithSystemState({ locationPermission: 'undetermined' });

    await pressControl('switch', 'Share my location');

    expect(screen.getByText(/Only members of North Field see your location/)).toBeOnTheScreen();
    expect(location.store.getState().locationPermission).toBe('undetermined');
});

test('the permissions are requested in order before tracking starts', async () => {
    const { platform, notifications } = await renderApp();
    const steps = [
        jest.spyOn(platform.location, 'requestForegroundPermission'),
        jest.spyOn(platform.location, 'requestBackgroundPermission'),
        jest.spyOn(notifications, 'requestPermission'),
        jest.spyOn(platform.location, 'startTracking'),
    ];

    await enableSharing();

    const callOrder = steps.flatMap((step) => step.mock.invocationCallOrder);
    expect(callOrder).toHaveLength(steps.length);
    expect(callOrder).toEqual([...callOrder].sort((left, right) => left - right));
});

test('the explanation is not repeated', async () => {
    await renderApp();
    await enableSharing();
    await pressControl('switch', 'Share my location');

    await pressControl('switch', 'Share my location');

    expect(getSwitch()).toBeChecked();
});

test('the switch gives haptic feedback', async () => {
    const { platform } = await renderApp();

    await enableSharing();

    expect(platform.device.state.hapticFeedbackCount).toBe(1);
});

test('the switch stays off without the permission', async () => {
    await renderWithSystemState({ locationPermission: 'denied' });

    await enableSharing();
    await pressControl('button', 'Not now');

    expect(getSwitch()).not.toBeChecked();
});

test('the banner of a denied permission opens the system settings', async () => {
    const { device } = await renderWithSystemState({ locationPermission: 'denied' });

    await pressControl('button', 'Settings');

    expect(device.state.settingsOpenCount).toBe(1);
});

test('another tab shows the sharing notice', async () => {
    await renderApp();
    await enableSharing();

    await pressControl('tab', /More/);

    expect(screen.getByRole('button', { name: 'Sharing your location' })).toBeOnTheScreen();
});

test.each([
    { answer: 'Keep driving', expectedIsActive: true },
    { answer: 'Turn off and stop', expectedIsActive: false },
])('during a machine session, "$answer" applies to sharing and recording', async ({ answer, expectedIsActive }) => {
    const { location, recording } = await renderApp();
    await enableSharing();
    await act(() => recording.startRecording('tractor'));

    await pressControl('switch', 'Share my location');
    await pressControl('button', answer);

    expect(location.sharingStore.getState().isSharingOn).toBe(expectedIsActive);
    expect(recording.store.getState().recording !== null).toBe(expectedIsActive);
});
