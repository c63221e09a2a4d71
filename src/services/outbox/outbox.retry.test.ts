import { ConnectionError } from '@api/errors';
import { createApiError, createOutboxHarness } from '@test/support/outboxHarness';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('a sent item leaves the outbox and releases its payload', async () => {
    const harness = createOutboxHarness();

    await harness.enqueueItem('photo');

    expect(harness.getItems()).toEqual([]);
    expect(harness.storage.values.size).toBe(0);
    expect(harness.releasePayload.mock.calls).toEqual([['photo']]);
});

test('retries follow 5 s, 30 s, 2 min and then every 10 min', async () => {
    const harness = createOutboxHarness();
    const attemptTimesMs: number[] = [];
    harness.sendPayload.mockImplementation(async () => {
        attemptTimesMs.push(Date.now());
        throw new ConnectionError();
    });

    await harness.enqueueItem('create');
    await jest.advanceTimersByTimeAsync(35 * 60_000);

    const delaysMs = attemptTimesMs.slice(1).map((timeMs, index) => timeMs - attemptTimesMs[index]!);
    expect(delaysMs).toEqual([5_000, 30_000, 120_000, 600_000, 600_000, 600_000]);
});

test.each(['rate_limited', 'internal', 'unavailable'])('an item is retried after the error %s', async (code) => {
    const harness = createOutboxHarness();
    harness.sendPayload.mockRejectedValueOnce(createApiError(code));
    await harness.enqueueItem('create');

    await jest.advanceTimersByTimeAsync(5_000);

    expect(harness.getAttemptedNames()).toEqual(['create', 'create']);
});

test('retryImmediately cancels the backoff', async () => {
    const harness = createOutboxHarness();
    harness.sendPayload.mockRejectedValueOnce(new ConnectionError());
    await harness.enqueueItem('create');

    await harness.outbox.retryImmediately();

    expect(harness.getItems()).toEqual([]);
});

test('an attempt that times out after the connection has returned is repeated without backoff', async () => {
    const harness = createOutboxHarness();
    harness.sendPayload.mockImplementationOnce(
        () => new Promise((_, reject) => setTimeout(reject, 20_000, new ConnectionError())),
    );
    await harness.enqueueItem('create');

    void harness.outbox.retryImmediately();
    await jest.advanceTimersByTimeAsync(20_000);

    expect(harness.getItems()).toEqual([]);
});

test('sendDueItems sends an item whose backoff ended while timers were suspended', async () => {
    const harness = createOutboxHarness();
    harness.sendPayload.mockRejectedValueOnce(new ConnectionError());
    await harness.enqueueItem('batch');

    jest.setSystemTime(Date.now() + 5_000);
    await harness.outbox.sendDueItems();

    expect(harness.getItems()).toEqual([]);
});

test('a 401 pauses the outbox until the user signs in again', async () => {
    const harness = createOutboxHarness();
    harness.sendPayload.mockImplementationOnce(async () => {
        harness.session.isSignedIn = false;
        throw createApiError('unauthorized');
    });
    await harness.enqueueItem('create');
    await jest.advanceTimersByTimeAsync(3_600_000);
    expect(harness.getItems()).toMatchObject([{ attempts: 1, failureText: null }]);

    harness.session.isSignedIn = true;
    await harness.outbox.retryImmediately();

    expect(harness.getItems()).toEqual([]);
});

describe('an item that the server refuses', () => {
    async function enqueueRefusedItem() {
        const harness = createOutboxHarness();
        const handleFailure = jest.fn();
        harness.outbox.addFailureListener(handleFailure);
        harness.sendPayload.mockRejectedValueOnce(createApiError('forbidden'));
        return { ...harness, handleFailure, itemId: await harness.enqueueItem('edit') };
    }

    test('stays with its reason and is not retried automatically', async () => {
        const harness = await enqueueRefusedItem();

        await harness.outbox.retryImmediately();
        await jest.advanceTimersByTimeAsync(3_600_000);

        expect(harness.getItems()).toMatchObject([{ attempts: 1, failureText: 'You are not allowed to do this' }]);
    });

    test('is reported once', async () => {
        const { handleFailure, itemId } = await enqueueRefusedItem();

        expect(handleFailure.mock.calls).toMatchObject([
            [{ id: itemId, failureText: 'You are not allowed to do this' }],
        ]);
    });

    test('is sent again by retryItem', async () => {
        const harness = await enqueueRefusedItem();

        await harness.outbox.retryItem(harness.itemId);

        expect(harness.getItems()).toEqual([]);
    });
});
