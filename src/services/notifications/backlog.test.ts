import type { Notification } from '@api/schema';

import { collapseBacklog } from './backlog';

function getShownIndexes(dataList: Notification['data'][]) {
    const notifications = dataList.map((data, seq) => ({ id: `${seq}`, seq, data }) as Notification);
    return collapseBacklog(notifications).map(({ seq }) => seq);
}

test('a short backlog is shown completely', () => {
    expect(getShownIndexes([{ conversationId: 'farm' }, { conversationId: 'farm' }])).toEqual([0, 1]);
});

test('a long backlog keeps the newest notification of each conversation and task', () => {
    const messages = Array.from({ length: 20 }, () => ({ conversationId: 'farm' }));

    const shownIndexes = getShownIndexes([{ taskId: 'oil' }, { friendshipId: 'rob' }, ...messages, { taskId: 'oil' }]);

    expect(shownIndexes).toEqual([1, 21, 22]);
});
