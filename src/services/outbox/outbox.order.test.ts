import { ConnectionError } from '@api/errors';
import { createApiError, createOutboxHarness } from '@test/support/outboxHarness';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test.each([
    ['of its own record', { recordId: 'placemark' }],
    ['of its own record in another queue', { recordId: 'placemark', queue: 'photos' as const }],
    ['of a record that it references', { referencedIds: ['placemark'] }],
    ['with its order key', { orderKey: 'conversation' }],
])('an item waits for an earlier item %s', async (_, options) => {
    const harness = createOutboxHarness();
    harness.sendPayload.mockRejectedValueOnce(createApiError('internal'));
    await harness.enqueueItem('first', { recordId: 'placemark', orderKey: 'conversation' });
    await harness.enqueueItem('second', options);

    await jest.advanceTimersByTimeAsync(5_000);

    expect(harness.getAttemptedNames()).toEqual(['first', 'first', 'second']);
});

test('a slow photo does not delay a message', async () => {
    const harness = createOutboxHarness();
    harness.sendPayload.mockReturnValueOnce(new Promise(() => {}));
    await harness.enqueueItem('photo', { queue: 'photos' });

    await harness.enqueueItem('message');

    expect(harness.getQueuedNames()).toEqual(['photo']);
});

test.each(['internal', 'forbidden'])(
    "the error %s of a photo does not block a reference to the photo's owner",
    async (code) => {
        const harness = createOutboxHarness();
        harness.sendPayload.mockRejectedValueOnce(createApiError(code));
        await harness.enqueueItem('photo', { recordId: 'placemark', queue: 'photos' });

        await harness.enqueueItem('task', { referencedIds: ['placemark'] });

        expect(harness.getQueuedNames()).toEqual(['photo']);
    },
);

test.each(['internal', 'forbidden'])('the error %s does not block an unrelated item', async (code) => {
    const harness = createOutboxHarness();
    harness.sendPayload.mockRejectedValueOnce(createApiError(code));
    await harness.enqueueItem('first');

    await harness.enqueueItem('unrelated');

    expect(harness.getQueuedNames()).toEqual(['first']);
});

test('without a connection only the first item of a queue is attempted', async () => {
    const harness = createOutboxHarness();
    harness.sendPayload.mockRejectedValue(new ConnectionError());

    await harness.enqueueItem('first');
    await harness.enqueueItem('second');

    expect(harness.getAttemptedNames()).toEqual(['first']);
});

test('a failed item blocks the items that depend on it, also indirectly', async () => {
    const harness = createOutboxHarness();
    harness.sendPayload.mockRejectedValueOnce(createApiError('forbidden'));
    await harness.enqueueItem('placemark');

    await harness.enqueueItem('task', { referencedIds: ['placemark'] });
    await harness.enqueueItem('comment', { recordId: 'task' });

    expect(harness.getAttemptedNames()).toEqual(['placemark']);
});

test('a failed message does not block its conversation', async () => {
    const harness = createOutboxHarness();
    harness.sendPayload.mockRejectedValueOnce(createApiError('forbidden'));
    await harness.enqueueItem('first', { orderKey: 'conversation' });

    await harness.enqueueItem('second', { orderKey: 'conversation' });

    expect(harness.getQueuedNames()).toEqual(['first']);
});

test('a held item is sent when its hold ends', async () => {
    const harness = createOutboxHarness();
    await harness.enqueueItem('done', { holdMs: 5_000 });
    await jest.advanceTimersByTimeAsync(4_999);
    expect(harness.getAttemptedNames()).toEqual([]);

    await jest.advanceTimersByTimeAsync(1);

    expect(harness.getAttemptedNames()).toEqual(['done']);
});

test('a returning connection does not end a hold', async () => {
    const harness = createOutboxHarness();
    await harness.enqueueItem('done', { holdMs: 5_000 });

    await harness.outbox.retryImmediately();

    expect(harness.getAttemptedNames()).toEqual([]);
});

test('releaseHeldItems sends a held item at once', async () => {
    const harness = createOutboxHarness();
    await harness.enqueueItem('done', { holdMs: 5_000 });

    await harness.outbox.releaseHeldItems();

    expect(harness.getAttemptedNames()).toEqual(['done']);
});
