import { act, render, screen, userEvent } from '@testing-library/react-native';

import { renderApp } from '@test/support/renderApp';

import App from './App';

/** Replaces a screen with a header that shows its route. */
function mockCreateScreenModule() {
    const StackHeader = jest.requireActual('@components/StackHeader').default;
    function RouteScreen({ route }: { route: { name: string; params?: object } }) {
        return <StackHeader title={[route.name, ...Object.values(route.params ?? {})].join(' ')} />;
    }
    return { __esModule: true, default: RouteScreen };
}

jest.mock('@screens/tasks/TaskDetailScreen', () => mockCreateScreenModule());
jest.mock('@screens/chat/ConversationScreen', () => mockCreateScreenModule());
jest.mock('@screens/friends/FriendsScreen', () => mockCreateScreenModule());

async function renderAppAndTap(...taps: Record<string, string>[]) {
    const { platform } = await renderApp();
    for (const data of taps) await act(async () => platform.notifier.tapNotification(data));
}

async function pressBack() {
    await userEvent.press(screen.getByRole('button', { name: 'Back' }));
}

test.each([
    ['TaskDetail oil', { taskId: 'oil' }],
    ['Conversation farm', { conversationId: 'farm' }],
    ['Friends', { friendshipId: 'rob' }],
])('a tap on a notification opens %s without the tabs', async (expectedHeading, data) => {
    await renderAppAndTap(data);

    expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
    expect(screen.queryByRole('tab', { name: 'Map' })).toBeNull();
});

test('the tap that launched the app opens its task', async () => {
    const services = await renderApp();
    screen.unmount();
    services.platform.notifier.tapNotification({ taskId: 'oil' });

    render(<App services={services} />);

    expect(await screen.findByRole('heading', { name: 'TaskDetail oil' })).toBeOnTheScreen();
});

test('Back leads to the task list, also after two taps for the same task', async () => {
    await renderAppAndTap({ taskId: 'oil' }, { taskId: 'oil' });

    await pressBack();

    expect(await screen.findByRole('heading', { name: 'Tasks' })).toBeOnTheScreen();
});

test('a tap for another task keeps the open task below it', async () => {
    await renderAppAndTap({ taskId: 'oil' }, { taskId: 'gate' });

    await pressBack();

    expect(await screen.findByRole('heading', { name: 'TaskDetail oil' })).toBeOnTheScreen();
});

test('notification permission is requested at the first visit to Tasks', async () => {
    const { state } = (await renderApp()).platform.notifier;
    state.permission = 'undetermined';
    await userEvent.press(screen.getByRole('tab', { name: 'Places' }));
    expect(state.permissionRequestCount).toBe(0);

    await userEvent.press(screen.getByRole('tab', { name: 'Tasks' }));

    expect(state.permissionRequestCount).toBe(1);
});

test('the More tab counts a friend request that waits for the user', async () => {
    const request = { id: 'request', farmId: 'neighbor', providerUserId: 'anna', status: 'pending' };

    await renderApp({ routes: { 'GET /friendships': () => ({ items: [request] }) } });

    expect(await screen.findByRole('tab', { name: 'More, 1 to review' })).toBeOnTheScreen();
});
