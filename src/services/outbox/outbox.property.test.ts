import fc from 'fast-check';

import { ConnectionError } from '@api/errors';
import { createApiError, createOutboxHarness, restartOutbox } from '@test/support/outboxHarness';

import { QUEUE_NAMES } from './outboxItem';

const PARAMETERS = { seed: 20260801, numRuns: 150 };

const ERRORS = {
    success: null,
    lostRequest: new ConnectionError(),
    lostReply: new ConnectionError(),
    serverError: createApiError('internal'),
    rateLimit: createApiError('rate_limited'),
    refusal: createApiError('forbidden'),
};

const recordIds = fc.constantFrom('task', 'placemark', 'message', 'session');
const changes = fc.record({
    queue: fc.constantFrom(...QUEUE_NAMES),
    recordId: recordIds,
    referencedIds: fc.array(recordIds, { maxLength: 1 }),
    holdMs: fc.constantFrom(0, 0, 5_000),
});
const steps = fc.record({
    change: changes,
    isWriteRejected: fc.constantFrom(false, false, false, true),
    elapsedMs: fc.constantFrom(0, 500, 6_000, 200_000),
    event: fc.constantFrom('none', 'restart', 'reconnect', 'failRemoval'),
});
const responses = fc.record({
    outcome: fc.constantFrom(...(Object.keys(ERRORS) as (keyof typeof ERRORS)[])),
    latencyMs: fc.constantFrom(1, 1_000, 20_000),
});
const scenarios = fc.record({
    steps: fc.array(steps, { maxLength: 15, size: 'max' }),
    responses: fc.array(responses, { maxLength: 30, size: 'max' }),
});

type Scenario = typeof scenarios extends fc.Arbitrary<infer Value> ? Value : never;

/** An idempotent server that gives the scripted responses and then succeeds. */
function createServer(scriptedResponses: Scenario['responses']) {
    const remainingResponses = [...scriptedResponses];
    const appliedNames = new Set<string>();
    async function handleRequest(name: string) {
        const { outcome, latencyMs } = remainingResponses.shift() ?? { outcome: 'success', latencyMs: 1 };
        if (outcome === 'success' || outcome === 'lostReply') appliedNames.add(name);
        await new Promise((resolve) => setTimeout(resolve, latencyMs));
        if (ERRORS[outcome]) throw ERRORS[outcome];
    }
    return { appliedNames, handleRequest };
}

/** Plays the scenario, then lets the outbox drain while the user retries each refused item. */
async function runScenario(scenario: Scenario) {
    const server = createServer(scenario.responses);
    const acceptedChanges: (Scenario['steps'][number]['change'] & { name: string })[] = [];
    let harness = createOutboxHarness();
    harness.sendPayload.mockImplementation(server.handleRequest);

    for (const [index, { change, isWriteRejected, elapsedMs, event }] of scenario.steps.entries()) {
        const name = `change ${index}`;
        if (isWriteRejected) jest.spyOn(harness.storage, 'writeEntries').mockRejectedValueOnce(new Error('disk full'));
        const [{ status }] = await Promise.allSettled([harness.enqueueItem(name, change)]);
        if (status === 'fulfilled') acceptedChanges.push({ ...change, name });
        await jest.advanceTimersByTimeAsync(elapsedMs);
        if (event === 'failRemoval')
            jest.spyOn(harness.storage, 'removeEntries').mockRejectedValueOnce(new Error('database is locked'));
        if (event === 'restart') {
            harness = await restartOutbox(harness);
            harness.sendPayload.mockImplementation(server.handleRequest);
        }
        if (event === 'restart' || event === 'reconnect') void harness.outbox.retryImmediately();
    }
    for (let round = 0; round <= scenario.responses.length && harness.getItems().length > 0; round += 1) {
        const failedItems = harness.getItems().filter(({ failureText }) => failureText !== null);
        for (const { id } of failedItems) void harness.outbox.retryItem(id);
        await jest.runAllTimersAsync();
    }
    return { acceptedChanges, appliedNames: [...server.appliedNames], remainingItems: harness.getItems() };
}

beforeAll(() => jest.spyOn(console, 'warn').mockImplementation());
beforeEach(() => jest.useFakeTimers());

test('exactly the accepted changes reach the server, whatever fails', async () => {
    const property = fc.asyncProperty(scenarios, async (scenario) => {
        const { acceptedChanges, appliedNames, remainingItems } = await runScenario(scenario);

        expect(new Set(appliedNames)).toEqual(new Set(acceptedChanges.map(({ name }) => name)));
        expect(remainingItems).toEqual([]);
    });

    await fc.assert(property, PARAMETERS);
});

test('no change is applied before an earlier one of its own or a referenced record', async () => {
    const property = fc.asyncProperty(scenarios, async (scenario) => {
        const { acceptedChanges, appliedNames } = await runScenario(scenario);

        for (const [index, { name, recordId, referencedIds }] of acceptedChanges.entries()) {
            const expectedPredecessors = acceptedChanges
                .slice(0, index)
                .filter(
                    (earlier) =>
                        earlier.recordId === recordId ||
                        (earlier.queue !== 'photos' && referencedIds.includes(earlier.recordId)),
                )
                .map((earlier) => earlier.name);
            expect(appliedNames.slice(0, appliedNames.indexOf(name))).toEqual(
                expect.arrayContaining(expectedPredecessors),
            );
        }
    });

    await fc.assert(property, PARAMETERS);
});
