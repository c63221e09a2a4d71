import { createApiError, createOutboxHarness, restartOutbox } from '@test/support/outboxHarness';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('an item that is discarded during its hold is never sent', async () => {
    const harness = createOutboxHarness();
    const itemId = await harness.enqueueItem('done', { holdMs: 5_000 });

    await harness.outbox.discardItem(itemId);
    await jest.advanceTimersByTimeAsync(5_000);

    expect(harness.getAttemptedNames()).toEqual([]);
    expect((await restartOutbox(harness)).getItems()).toEqual([]);
});

test('discarding a create discards and releases what depends on it', async () => {
    const harness = createOutboxHarness();
    const itemId = await harness.enqueueItem('placemark', { createsRecord: true, holdMs: 5_000 });
    await harness.enqueueItem('task', { createsRecord: true, referencedIds: ['placemark'] });
    await harness.enqueueItem('photo', { recordId: 'task', queue: 'photos' });
    await harness.enqueueItem('unrelated', { holdMs: 5_000 });

    await harness.outbox.discardItem(itemId);

    expect(harness.getQueuedNames()).toEqual(['unrelated']);
    expect(harness.releasePayload.mock.calls.flat()).toEqual(['placemark', 'task', 'photo']);
});

test('discarding a failed edit lets the later items of its record be sent', async () => {
    const harness = createOutboxHarness();
    harness.sendPayload.mockRejectedValueOnce(createApiError('forbidden'));
    const itemId = await harness.enqueueItem('edit', { recordId: 'task' });
    await harness.enqueueItem('comment', { recordId: 'task' });

    await harness.outbox.discardItem(itemId);

    expect(harness.getAttemptedNames()).toEqual(['edit', 'comment']);
});

test('an item that is being sent cannot be discarded', async () => {
    const harness = createOutboxHarness();
    harness.sendPayload.mockReturnValueOnce(new Promise(() => {}));
    const itemId = await harness.enqueueItem('create');

    expect(await harness.outbox.discardItem(itemId)).toBe(false);
});

test('a refusal that arrives after sign-out has discarded the item leaves no trace', async () => {
    const harness = createOutboxHarness();
    const handleFailure = jest.fn();
    harness.outbox.addFailureListener(handleFailure);
    harness.sendPayload.mockImplementationOnce(
        () => new Promise((_, reject) => setTimeout(reject, 1_000, createApiError('forbidden'))),
    );
    await harness.enqueueItem('create');

    await harness.outbox.discardItems(() => true);
    await jest.advanceTimersByTimeAsync(1_000);

    expect(harness.storage.values.size).toBe(0);
    expect(handleFailure).not.toHaveBeenCalled();
});
