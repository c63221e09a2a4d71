import { io, type Socket } from 'socket.io-client';

import { readResponse } from '@api/httpClient';
import { createTeam, createUser, getServerUrl } from '@test/support/accounts';

const sockets: Socket[] = [];

afterEach(() => sockets.splice(0).forEach((socket) => socket.disconnect()));

function openSocket(token: string, namespace = '') {
    const socket = io(getServerUrl() + namespace, { transports: ['websocket'], auth: { token }, forceNew: true });
    sockets.push(socket);
    return socket;
}

function waitForEvent(socket: Socket, name: string) {
    return new Promise((resolve) => socket.once(name, resolve));
}

function createFix(lat: number) {
    return { lat, lng: 10, accuracyM: 5, recordedAt: new Date().toISOString() };
}

test('an event of one client reaches another', async () => {
    const { anna, tom } = await createTeam();
    await readResponse(tom.api.PUT('/me/sharing', { body: { sharingOn: true } }));
    const receiver = openSocket(anna.token);
    await waitForEvent(receiver, 'connect');

    openSocket(tom.token).emit('location:update', createFix(52));

    expect(await waitForEvent(receiver, 'location:changed')).toMatchObject({ userId: tom.user.id, lat: 52 });
});

test('concurrent events each receive their own acknowledgement', async () => {
    const { tom } = await createTeam();
    const socket = openSocket(tom.token);

    const acknowledgements = await Promise.all(
        [52, 91].map((lat) => socket.emitWithAck('location:update', createFix(lat))),
    );

    expect(acknowledgements.map(({ code }) => code)).toEqual(['sharing_off', 'validation_failed']);
});

test('an invalid token is refused without further attempts', async () => {
    const socket = openSocket('invalid');

    expect(await waitForEvent(socket, 'connect_error')).toMatchObject({ data: { code: 'unauthorized' } });
    expect(socket.active).toBe(false);
});

test('another namespace is refused', async () => {
    const socket = openSocket((await createUser('Anna Berg')).token, '/admin');

    expect(await waitForEvent(socket, 'connect_error')).toMatchObject({ message: 'Invalid namespace' });
});

test('sign-out disconnects the client', async () => {
    const anna = await createUser('Anna Berg');
    const socket = openSocket(anna.token);
    await waitForEvent(socket, 'connect');
    const disconnection = waitForEvent(socket, 'disconnect');

    await readResponse(anna.api.POST('/auth/sign-out'));

    expect(await disconnection).toBe('io server disconnect');
});
