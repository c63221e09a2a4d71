import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Me } from '@api/schema';
import { pressButton } from '@test/support/pressButton';
import { ADMIN, renderApp } from '@test/support/renderApp';
import { enqueueChange } from '@test/support/unsentChange';

const MEMBER: Me = {
    ...ADMIN,
    farm: { ...ADMIN.farm!, ownerId: 'tom' },
    membership: { ...ADMIN.membership!, role: 'member' },
};

async function openMore(options?: Parameters<typeof renderApp>[0]) {
    const services = await renderApp(options);
    await act(async () => fireEvent.press(screen.getByRole('tab', { name: 'More' })));
    return services;
}

test('an admin shares the invite code', async () => {
    const { platform } = await openMore();

    await pressButton('Share');

    expect(platform.device.state.sharedTexts).toEqual([expect.stringContaining('K7RM 4XQ9')]);
});

test('a tap on the invite code copies it', async () => {
    const { platform } = await openMore();

    await pressButton(/^Copy North Field invite code/);

    expect(platform.device.state.copiedTexts).toEqual(['K7RM4XQ9']);
});

test('a plain member is not shown the invite code', async () => {
    await openMore({ me: MEMBER });

    expect(screen.getByRole('button', { name: /Members/ })).toBeOnTheScreen();
    expect(screen.queryByText('K7RM 4XQ9')).toBeNull();
});

test('signing out warns about unsent changes', async () => {
    const services = await openMore();
    await act(() => enqueueChange(services));

    await pressButton(/Sign out/);

    expect(screen.getByText(/^1 unsent change will be lost/)).toBeOnTheScreen();
});

test('an open dialog closes when the session ends', async () => {
    const { session } = await openMore();
    await pressButton(/Sign out/);

    await act(() => session.expireSession());

    expect(screen.queryByText('Sign out?')).toBeNull();
});

test('Profile saves the name and the colour', async () => {
    const patchProfile = jest.fn();
    await openMore({ routes: { 'PATCH /me': async (request) => patchProfile(await request.json()) } });
    await pressButton('Profile of Anna Berg');
    fireEvent.changeText(screen.getByLabelText('Your name'), ' Anna Lind ');
    fireEvent.press(screen.getByRole('radio', { name: 'Teal' }));

    await pressButton('Save');

    expect(patchProfile).toHaveBeenCalledWith({ displayName: 'Anna Lind', colour: '#0B7A85' });
});

test('the confirmation tells an only member that the farm is deleted with the account', async () => {
    await openMore();
    await pressButton(/Delete account/);

    await pressButton('Delete my account');

    expect(screen.getByText('Delete your account and your farm?')).toBeOnTheScreen();
});
