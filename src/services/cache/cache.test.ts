import { createFakeStorage } from '@test/fakes/storage';

import { createCache } from './cache';
import { MAX_CHUNK_LENGTH, splitIntoChunks } from './chunks';

beforeEach(() => jest.useFakeTimers());

async function openCache(storage = createFakeStorage()) {
    const cache = createCache(storage);
    const farmStore = cache.createStore('notes', { text: '' });
    const deviceStore = cache.createStore('layer', { text: '' }, { scope: 'device' });
    await cache.restoreStores();
    return { storage, cache, farmStore, deviceStore };
}

test('a change is stored after a short delay', async () => {
    const { storage, farmStore } = await openCache();

    farmStore.setState({ text: 'Gate' });
    await jest.advanceTimersByTimeAsync(1000);

    expect((await openCache(storage)).farmStore.getState().text).toBe('Gate');
});

test("a state above Android's value limit is restored whole", async () => {
    const { storage, cache, farmStore } = await openCache();
    const text = '€'.repeat(1_200_000);

    farmStore.setState({ text });
    await cache.flushChanges();

    expect((await openCache(storage)).farmStore.getState().text).toHaveLength(text.length);
});

test('a state that shrinks leaves no chunk behind', async () => {
    const { storage, cache, farmStore } = await openCache();
    farmStore.setState({ text: 'a'.repeat(2 * MAX_CHUNK_LENGTH) });
    await cache.flushChanges();

    farmStore.setState({ text: 'Gate' });
    await cache.flushChanges();

    expect([...storage.values.keys()]).toEqual(['cache/notes/0']);
});

test('a chunk boundary does not separate a surrogate pair', () => {
    const chunks = splitIntoChunks(`${'a'.repeat(MAX_CHUNK_LENGTH - 1)}🚜b`);

    expect(chunks[1]).toBe('b');
});

test('a failed write is repeated by the next flush', async () => {
    const { storage, cache, farmStore } = await openCache();
    jest.spyOn(storage, 'writeEntries').mockRejectedValueOnce(new Error('Disk is full'));
    farmStore.setState({ text: 'Gate' });
    await expect(cache.flushChanges()).rejects.toThrow('Disk is full');

    await cache.flushChanges();

    expect((await openCache(storage)).farmStore.getState().text).toBe('Gate');
});

test('a reset affects only the given scopes', async () => {
    const { storage, cache, farmStore, deviceStore } = await openCache();
    farmStore.setState({ text: 'Gate' });
    deviceStore.setState({ text: 'satellite' });

    await cache.resetStores('account', 'farm');

    const reopened = await openCache(storage);
    expect([reopened.farmStore.getState().text, reopened.deviceStore.getState().text]).toEqual(['', 'satellite']);
});

test('format version 1 is restored', async () => {
    const storage = createFakeStorage([['cache/notes/0', '{"formatVersion":1,"state":{"text":"Gate"}}']]);

    expect((await openCache(storage)).farmStore.getState().text).toBe('Gate');
});
