import { act, fireEvent, screen } from '@testing-library/react-native';

import { ADMIN, renderApp } from '@test/support/renderApp';

const NAMED_USER = { ...ADMIN, farm: null, membership: null };
const NEW_USER = { ...NAMED_USER, user: { ...ADMIN.user, displayName: '' } };
const NO_FRIENDSHIPS = { 'GET /friendships': () => ({ items: [] }) };

async function submitFarmName(name: string) {
    fireEvent.changeText(screen.getByLabelText('Farm name'), name);
    await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Create farm' })));
}

test('a new user must give a name before creating a farm', async () => {
    const postFarm = jest.fn();
    await renderApp({ me: NEW_USER, routes: { 'POST /farms': postFarm } });

    await submitFarmName('North Field');

    expect(await screen.findByText('Enter your name')).toBeOnTheScreen();
    expect(postFarm).not.toHaveBeenCalled();
});

test('a user who has a name is not asked for it again', async () => {
    await renderApp({ me: NAMED_USER, routes: NO_FRIENDSHIPS });

    expect(await screen.findByText('Welcome to Headland')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Your name')).toBeNull();
});

test.each([
    ['N', 'Use at least 2 characters'],
    ['N'.repeat(61), 'Use at most 60 characters'],
    ['North Field', 'No connection, try again'],
])('creating the farm "%s" offline shows "%s"', async (name, expectedText) => {
    await renderApp({ me: NAMED_USER });

    await submitFarmName(name);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('Farm setup waits until it is known whether the user has friendships', async () => {
    await renderApp({ me: NAMED_USER, routes: { 'GET /friendships': () => new Promise(() => {}) } });

    expect(screen.getByText('Opening your account…')).toBeOnTheScreen();
});
