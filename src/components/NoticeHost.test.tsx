import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '@test/support/renderApp';

async function renderTwoConflicts() {
    const services = await renderApp();
    await act(() => services.notifications.reportOverwrite({ name: 'Gate' }));
    await act(() => services.notifications.reportOverwrite({ name: 'Drain' }));
    return services;
}

test('a second conflict does not replace the notice of the first', async () => {
    await renderTwoConflicts();

    expect(screen.getByText('Someone else changed “Gate”')).toBeOnTheScreen();
});

test('the second conflict is shown when the first notice has timed out', async () => {
    await renderTwoConflicts();

    await act(() => jest.advanceTimersByTimeAsync(10_000));

    expect(screen.getByText('Someone else changed “Drain”')).toBeOnTheScreen();
});

test("the result of the user's own action is shown without waiting", async () => {
    const { notices } = await renderTwoConflicts();

    await act(async () => notices.showNotice({ kind: 'success', title: 'Text copied' }));

    expect(screen.getByText('Text copied')).toBeOnTheScreen();
});

test('an interrupted conflict notice is shown again', async () => {
    const { notices } = await renderTwoConflicts();
    await act(async () => notices.showNotice({ kind: 'success', title: 'Text copied' }));

    await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Dismiss notice' })));

    expect(screen.getByText('Someone else changed “Gate”')).toBeOnTheScreen();
});

test('no notice remains after a sign-out', async () => {
    const { session } = await renderTwoConflicts();

    await act(session.signOut);

    expect(screen.queryByText(/Someone else changed/)).toBeNull();
});
