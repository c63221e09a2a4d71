import { subDays } from 'date-fns/subDays';

import { createSession } from '@dev/demo/demoDrive';
import { getDayInterval } from '@services/tracks/trackFilter';
import { driveNorth, getLineExtentM, startDriving } from '@test/support/driving';
import { createTeamWithTractor } from '@test/support/machines';
import { type Phone, reconnectPhone, restartApp, startPhone } from '@test/support/phone';
import { waitUntil } from '@test/support/waitUntil';

/** Anna's phone shows the first 6 km of Tom's active track, which are three chunks. */
async function startWatching() {
    const drive = await startDriving();
    await driveNorth(drive.phone, 5900);
    await driveNorth(drive.phone, 100);
    const viewer = await startPhone(drive.anna);
    viewer.tracks.watchLine(drive.sessionId);
    await viewer.sync.refreshCollection('trackSessions');
    return { ...drive, viewer };
}

/** Returns an array that receives the body of every later response from a path that ends with pathSuffix. */
function recordResponseBodies({ platform: { network } }: Phone, pathSuffix: string) {
    const bodies: unknown[] = [];
    const { sendRequest } = network;
    network.sendRequest = async (request, signal) => {
        const response = await sendRequest(request, signal);
        if (response.ok && new URL(request.url).pathname.endsWith(pathSuffix))
            bodies.push(await response.clone().json());
        return response;
    };
    return bodies;
}

test("a teammate's track grows without a request for its line", async () => {
    const { phone, viewer, sessionId } = await startWatching();
    const lineBodies = recordResponseBodies(viewer, '/line');

    await driveNorth(phone, 100);

    await waitUntil(() => expect(getLineExtentM(viewer, sessionId)).toBe(6100));
    expect(lineBodies).toEqual([]);
});

test('a reconnection fetches only the chunk that changed', async () => {
    const { phone, viewer, sessionId } = await startWatching();
    viewer.platform.network.setOnline(false);
    await driveNorth(phone, 100);
    const lineBodies = recordResponseBodies(viewer, '/line');

    await reconnectPhone(viewer);

    expect(getLineExtentM(viewer, sessionId)).toBe(6100);
    expect(lineBodies).toMatchObject([{ chunks: [{ index: 2 }] }]);
});

test('a resynchronization with nothing new transfers no body, also after a restart', async () => {
    const { viewer, sessionId } = await startWatching();
    await viewer.cache.flushChanges();
    const restartedViewer = await restartApp(viewer, { isOnline: false });
    const bodies = ['/track-sessions', '/line'].map((suffix) => recordResponseBodies(restartedViewer, suffix));
    restartedViewer.tracks.watchLine(sessionId);

    await reconnectPhone(restartedViewer);

    expect(getLineExtentM(restartedViewer, sessionId)).toBe(6000);
    expect(bodies.flat()).toEqual([]);
});

test('a line is not fetched until it is watched', async () => {
    const { anna, phone, sessionId } = await startDriving();
    await driveNorth(phone, 100);
    const viewer = await startPhone(anna);
    expect(getLineExtentM(viewer, sessionId)).toBe(0);

    viewer.tracks.watchLine(sessionId);

    await waitUntil(() => expect(getLineExtentM(viewer, sessionId)).toBe(100));
});

test('choosing a date loads the sessions of that day only', async () => {
    const { anna, tom, tractor } = await createTeamWithTractor();
    const [chosenDay, otherDay] = [subDays(new Date(), 3), subDays(new Date(), 2)];
    const session = await createSession(tom, tractor.id, chosenDay, chosenDay);
    await createSession(tom, tractor.id, otherDay, otherDay);
    const { tracks } = await startPhone(anna);

    tracks.setFilter({ mode: 'date', dayMs: chosenDay.getTime() });

    await waitUntil(() => expect(Object.keys(tracks.dateSessions.store.getState().recordsById)).toEqual([session.id]));
});

test('a late response for one date is not taken as the list of the next chosen date', async () => {
    const { platform, sync, tracks } = await startPhone((await createTeamWithTractor()).anna);
    const { sendRequest } = platform.network;
    const [firstDayMs, secondDayMs] = [3, 2].map((dayCount) => subDays(Date.now(), dayCount).getTime());
    jest.spyOn(platform.network, 'sendRequest').mockImplementation(async (request, signal) => {
        const from = new URL(request.url).searchParams.get('from');
        if (from === getDayInterval(secondDayMs).from) throw new Error('No connection');
        if (from === getDayInterval(firstDayMs).from) tracks.setFilter({ mode: 'date', dayMs: secondDayMs });
        return sendRequest(request, signal);
    });

    tracks.setFilter({ mode: 'date', dayMs: firstDayMs });
    await waitUntil(() => expect(sync.store.getState().errorTexts.trackSessions).toBeDefined());

    expect(tracks.dateSessions.store.getState().isLoaded).toBe(false);
});
