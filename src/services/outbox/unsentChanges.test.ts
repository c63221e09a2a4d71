import type { OutboxItem } from './outboxItem';
import { describeDiscard, groupUnsentChanges } from './unsentChanges';

test("a track's items form one change", () => {
    const items = [
        { id: 'start', queue: 'trackBatches', entity: 'track.start', recordId: 'session' },
        { id: 'comment 1', queue: 'commands', entity: 'task.comment', recordId: 'task' },
        { id: 'batch', queue: 'trackBatches', entity: 'track.points', recordId: 'session' },
        { id: 'comment 2', queue: 'commands', entity: 'task.comment', recordId: 'task' },
    ] as OutboxItem[];

    const groupedIds = groupUnsentChanges(items).map((change) => change.items.map(({ id }) => id));

    expect(groupedIds).toEqual([['start', 'batch'], ['comment 1'], ['comment 2']]);
});

test('the discard question lists five dependent changes and counts the rest', () => {
    const text = describeDiscard('New task', ['A', 'B', 'C', 'D', 'E', 'F', 'G']);

    expect(text).toContain('7 changes that need it');
    expect(text).toMatch(/E\n• {2}and 2 more$/);
});
