import { act, render } from '@testing-library/react-native';

import type { Me } from '@api/schema';
import App from '@app/App';
import { createServices } from '@services/createServices';

import { createFakeNetwork, type FakeRoutes } from '../fakes/network';
import { createFakePlatform } from '../fakes/platform';

export const ADMIN: Me = {
    user: {
        id: 'anna',
        displayName: 'Anna Berg',
        email: 'anna@example.test',
        colour: '#1F6FD0',
        friendCode: 'T3WD8HPZ',
        createdAt: '2026-08-01T08:00:00Z',
    },
    farm: {
        id: 'farm',
        name: 'North Field',
        inviteCode: 'K7RM4XQ9',
        ownerId: 'anna',
        createdAt: '2026-08-01T08:00:00Z',
    },
    membership: { farmId: 'farm', userId: 'anna', role: 'admin', sharingOn: false, joinedAt: '2026-08-01T08:00:00Z' },
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

/** Renders the whole app on fake timers and a fake network. Pass me: null to start signed out. */
export async function renderApp({ me = ADMIN, routes = {} }: { me?: Me | null; routes?: FakeRoutes } = {}) {
    const platform = createFakePlatform(createFakeNetwork({ 'GET /me': () => me, ...routes }));
    const services = { ...createServices(platform), platform };
    await services.runtime.restoreState();
    if (me) await services.session.startSession({ token: 'token', user: me.user });
    render(<App services={services} />);
    await act(() => jest.advanceTimersByTimeAsync(0));
    return services;
}
