import { createFakeStorage } from '@test/fakes/storage';

import { createCache } from '../cache/cache';
import { createCachedCollection } from './cachedCollection';
import { createSynchronizer } from './synchronizer';

const PAGE_SIZE = 2;

beforeEach(() => jest.useFakeTimers());

function createFixture(ids: string[]) {
    const server = { records: ids.map((id) => ({ id, version: 1 })), statuses: [] as number[], beforeReply: jest.fn() };
    const sync = createSynchronizer({ isSignedIn: () => true, isConnected: () => true });
    const dependencies = { cache: createCache(createFakeStorage()), sync, profile: { getFarmId: () => 'farm' } };
    const collection = createCachedCollection(dependencies, {
        name: 'tasks',
        getId: (record) => record.id,
        isOutdated: (incoming, stored) => incoming.version < stored.version,
        async fetchPage({ cursor = '0', headers }) {
            const endIndex = Number(cursor) + PAGE_SIZE;
            const items = server.records.slice(Number(cursor), endIndex).map((record) => ({ ...record }));
            const data = { items, nextCursor: endIndex < server.records.length ? String(endIndex) : undefined };
            const etag = JSON.stringify(data);
            const status = headers['If-None-Match'] === etag ? 304 : 200;
            server.statuses.push(status);
            server.beforeReply();
            return {
                data: status === 200 ? data : undefined,
                response: new Response(null, { status, headers: { etag } }),
            };
        },
    });
    const getRecords = () => collection.store.getState().recordsById;
    return { server, sync, collection, getRecords, refreshRecords: () => sync.refreshCollection('tasks') };
}

test('a refresh loads every page', async () => {
    const { getRecords, refreshRecords } = createFixture(['a', 'b', 'c']);

    await refreshRecords();

    expect(Object.keys(getRecords())).toEqual(['a', 'b', 'c']);
});

test('a refresh transfers only the pages that changed', async () => {
    const { server, refreshRecords } = createFixture(['a', 'b', 'c']);
    await refreshRecords();
    server.records[2].version = 2;

    await refreshRecords();

    expect(server.statuses.slice(2)).toEqual([304, 200]);
});

test('a refresh with nothing new does not notify subscribers', async () => {
    const { collection, refreshRecords } = createFixture(['a', 'b', 'c']);
    await refreshRecords();
    const listener = jest.fn();
    collection.store.subscribe(listener);

    await refreshRecords();

    expect(listener).not.toHaveBeenCalled();
});

test('an unchanged record on a changed page keeps its identity', async () => {
    const { server, getRecords, refreshRecords } = createFixture(['a', 'b']);
    await refreshRecords();
    const storedRecord = getRecords().a;
    server.records[1].version = 2;

    await refreshRecords();

    expect(getRecords().a).toBe(storedRecord);
});

test('a record whose removal was missed disappears, even if the page is unchanged', async () => {
    const { collection, getRecords, refreshRecords } = createFixture(['a']);
    await refreshRecords();
    collection.putRecord({ id: 'b', version: 1 });

    await refreshRecords();

    expect(Object.keys(getRecords())).toEqual(['a']);
});

test('a record that was removed and has returned is fetched again', async () => {
    const { collection, getRecords, refreshRecords } = createFixture(['a']);
    await refreshRecords();
    collection.removeRecord('a');

    await refreshRecords();

    expect(Object.keys(getRecords())).toEqual(['a']);
});

test('a response does not undo events that arrived during its request', async () => {
    const { server, collection, getRecords, refreshRecords } = createFixture(['a', 'b']);
    server.beforeReply.mockImplementationOnce(() => {
        collection.putRecord({ id: 'a', version: 2 });
        collection.removeRecord('b');
        server.records = [{ id: 'a', version: 2 }];
    });

    await refreshRecords();

    expect(getRecords()).toEqual({ a: { id: 'a', version: 2 } });
});

test('a reply that arrives during a refresh does not hide a newer version in its response', async () => {
    const { server, collection, getRecords, refreshRecords } = createFixture(['a']);
    server.records[0].version = 3;
    server.beforeReply.mockImplementationOnce(() => collection.putRecord({ id: 'a', version: 2 }));

    await refreshRecords();
    await jest.advanceTimersByTimeAsync(0);

    expect(getRecords().a.version).toBe(3);
});

test('an outdated reply does not replace a newer record', () => {
    const { collection, getRecords } = createFixture([]);
    collection.putRecord({ id: 'a', version: 3 });

    collection.putRecord({ id: 'a', version: 2 });

    expect(getRecords().a.version).toBe(3);
});

test('a failed refresh reports its cause', async () => {
    const { server, sync, refreshRecords } = createFixture(['a']);
    server.beforeReply.mockImplementationOnce(() => {
        throw new Error('Timeout');
    });

    await refreshRecords();

    expect(sync.store.getState().errorTexts.tasks).toBe('No connection, try again');
});

test('a failed refresh is retried while the socket stays connected', async () => {
    const { server, getRecords, refreshRecords } = createFixture(['a']);
    server.beforeReply.mockImplementationOnce(() => {
        throw new Error('Timeout');
    });
    await refreshRecords();

    await jest.advanceTimersByTimeAsync(15_000);

    expect(Object.keys(getRecords())).toEqual(['a']);
});
