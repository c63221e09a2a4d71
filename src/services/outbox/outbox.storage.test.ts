import { ConnectionError, describeError, StorageError } from '@api/errors';
import { createApiError, createOutboxHarness, restartOutbox } from '@test/support/outboxHarness';

/** Phones hold items in this format, so it must stay readable. */
const VERSION_1_ITEM = {
    formatVersion: 1,
    id: 'item',
    sequence: 7,
    userId: 'anna',
    entity: 'test.commands',
    queue: 'commands',
    payload: 'stored change',
    recordId: 'task',
    createdAt: '2026-08-01T08:00:00.000Z',
    attempts: 2,
    nextAttemptAtMs: 1,
    heldUntilMs: 0,
    blocksQueue: true,
    failureText: null,
};

async function sendStoredValues(...values: string[]) {
    const harness = createOutboxHarness(values.map((value, index) => [`outbox/${index}`, value]));
    await harness.outbox.restoreItems();
    await harness.outbox.sendDueItems();
    return harness;
}

beforeAll(() => jest.spyOn(console, 'warn').mockImplementation());
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('a stored version-1 item is restored and sent', async () => {
    const harness = await sendStoredValues(JSON.stringify(VERSION_1_ITEM));

    expect(harness.getAttemptedNames()).toEqual(['stored change']);
});

test('a damaged stored item does not affect the others', async () => {
    const harness = await sendStoredValues('{"formatVersion":', JSON.stringify(VERSION_1_ITEM));

    expect(harness.getAttemptedNames()).toEqual(['stored change']);
});

test('a stored item of an unknown entity is marked failed', async () => {
    const harness = await sendStoredValues(JSON.stringify({ ...VERSION_1_ITEM, entity: 'harvest.create' }));

    expect(harness.getItems()).toMatchObject([{ failureText: 'Update the app to send this' }]);
});

test('items keep their order across restarts', async () => {
    const firstRun = createOutboxHarness();
    await firstRun.enqueueItem('first', { holdMs: 5_000 });
    await firstRun.enqueueItem('second', { holdMs: 5_000 });
    const secondRun = await restartOutbox(firstRun);
    await secondRun.enqueueItem('third', { holdMs: 5_000 });

    const thirdRun = await restartOutbox(secondRun);

    expect(thirdRun.getQueuedNames()).toEqual(['first', 'second', 'third']);
});

test('a failed item is still failed after a restart', async () => {
    const harness = createOutboxHarness();
    harness.sendPayload.mockRejectedValueOnce(createApiError('forbidden'));
    await harness.enqueueItem('edit');

    const restartedHarness = await restartOutbox(harness);

    expect(restartedHarness.getItems()).toMatchObject([{ failureText: 'You are not allowed to do this' }]);
});

test('an item that cannot be stored is rejected and not queued', async () => {
    const harness = createOutboxHarness();
    jest.spyOn(harness.storage, 'writeEntries').mockRejectedValueOnce(new Error('disk full'));

    await expect(harness.enqueueItem('create')).rejects.toThrow(StorageError);

    expect(harness.getItems()).toEqual([]);
});

test('the error text of an item that cannot be stored names the remedy', async () => {
    const harness = createOutboxHarness();
    jest.spyOn(harness.storage, 'writeEntries').mockRejectedValueOnce(new Error('disk full'));

    const errorText = await harness.enqueueItem('create').catch(describeError);

    expect(errorText).toBe('Not saved. Free some storage space on this phone');
});

test('an item is retried although its retry state could not be stored', async () => {
    const harness = createOutboxHarness();
    harness.sendPayload.mockRejectedValueOnce(new ConnectionError());
    await harness.enqueueItem('create', { holdMs: 1_000 });
    jest.spyOn(harness.storage, 'writeEntries').mockRejectedValue(new Error('disk full'));

    await jest.advanceTimersByTimeAsync(6_000);

    expect(harness.getAttemptedNames()).toEqual(['create', 'create']);
});

test('a failed removal from storage is repeated with the next removal', async () => {
    const harness = createOutboxHarness();
    jest.spyOn(harness.storage, 'removeEntries').mockRejectedValueOnce(new Error('database is locked'));
    await harness.enqueueItem('first');

    await harness.enqueueItem('second');

    expect(harness.storage.values.size).toBe(0);
});

test('a sent item stays in storage until its reply is in the stored cache', async () => {
    const harness = createOutboxHarness();
    harness.flushChanges.mockReturnValueOnce(new Promise(() => {}));

    await harness.enqueueItem('create');

    expect((await restartOutbox(harness)).getQueuedNames()).toEqual(['create']);
});
