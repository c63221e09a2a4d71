import { createFakeStorage } from '@test/fakes/storage';

import { createLineRepository } from './lineRepository';

const FIRST_CHUNK = { index: 0, polyline: 'first' };
const STORED_LINE = { revision: 3, chunks: [FIRST_CHUNK, { index: 1, polyline: 'second' }] };
const CHANGED_CHUNK = { index: 1, polyline: 'changed' };

async function createFilledRepository(storage = createFakeStorage()) {
    const lines = createLineRepository(storage);
    await lines.applyUpdate('session', { sinceRevision: 0, ...STORED_LINE });
    return lines;
}

test('an update replaces only its own chunks', async () => {
    const lines = await createFilledRepository();

    await lines.applyUpdate('session', { sinceRevision: 3, revision: 4, chunks: [CHANGED_CHUNK] });

    expect(lines.getLine('session')).toEqual({ revision: 4, chunks: [FIRST_CHUNK, CHANGED_CHUNK] });
});

test.each([
    { name: 'that follows a missed one', sinceRevision: 4, revision: 5 },
    { name: 'that is outdated', sinceRevision: 1, revision: 2 },
])('an update $name is ignored', async ({ sinceRevision, revision }) => {
    const lines = await createFilledRepository();

    await lines.applyUpdate('session', { sinceRevision, revision, chunks: [CHANGED_CHUNK] });

    expect(lines.getLine('session')).toEqual(STORED_LINE);
});

test('a line from an earlier process is removed from storage', async () => {
    const storage = createFakeStorage();
    await createFilledRepository(storage);

    await createLineRepository(storage).removeLines(() => true);

    expect(storage.values.size).toBe(0);
});
