import { RefreshControl } from 'react-native';

import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Role, Task } from '@api/schema';
import { pressButton } from '@test/support/pressButton';
import { ADMIN, renderApp } from '@test/support/renderApp';
import { buildTask } from '@test/support/tasks';

async function openTaskList(items: Task[], role: Role = 'admin') {
    const me = { ...ADMIN, membership: { ...ADMIN.membership!, role } };
    await renderApp({ me, routes: { 'GET /tasks': () => ({ items }) } });
    await pressButton(/^Tasks/, 'tab');
}

test.each([
    { role: 'admin', expectedCount: 1 },
    { role: 'member', expectedCount: 0 },
] as const)('the role $role has $expectedCount All chips', async ({ role, expectedCount }) => {
    await openTaskList([], role);

    expect(screen.queryAllByText('All')).toHaveLength(expectedCount);
});

test('pulling the list down fetches new tasks', async () => {
    const serverTasks = [buildTask()];
    await openTaskList(serverTasks);
    serverTasks.push(buildTask({ id: 'diesel', title: 'Order diesel' }));

    await act(async () => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'));

    expect(await screen.findByText('Order diesel')).toBeOnTheScreen();
});
