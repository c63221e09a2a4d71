import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Task } from '@api/schema';
import { UNDO_PERIOD_MS } from '@services/tasks/taskActions';
import { pressButton } from '@test/support/pressButton';
import { ADMIN, renderApp } from '@test/support/renderApp';
import { buildTask } from '@test/support/tasks';

const TOM = { ...buildTask().assignee, role: 'member', sharingOn: false, joinedAt: '2026-08-01T08:00:00Z' };

async function openTaskList(tasks: Task[], me = ADMIN) {
    const listTasks = ({ url }: Request) => ({ items: url.includes('filter=done') ? [] : tasks, nextCursor: null });
    const services = await renderApp({
        me,
        routes: { 'GET /tasks': listTasks, 'GET /farms/farm/members': () => ({ items: [TOM] }) },
    });
    if (!me.farm) await act(services.farm.continueAsProvider);
    fireEvent.press(await screen.findByRole('tab', { name: /^Tasks/ }));
    return services;
}

async function openTaskDetail(task: Task) {
    const services = await openTaskList([task]);
    await pressButton(new RegExp(task.title));
    return services;
}

test('an empty list shows "No tasks"', async () => {
    await openTaskList([]);

    expect(await screen.findByText('No tasks')).toBeOnTheScreen();
});

test('5,000 tasks are counted in the badge, and only the first rows are rendered', async () => {
    await openTaskList(
        Array.from({ length: 5000 }, (_, index) => buildTask({ id: `task${index}`, assigneeId: 'anna' })),
    );

    expect(await screen.findByRole('tab', { name: /^Tasks, 5000 / })).toBeOnTheScreen();
    expect((await screen.findAllByText('Change tractor oil')).length).toBeLessThan(50);
});

test("a provider without a farm sees the farm's name and cannot create tasks", async () => {
    await openTaskList([buildTask({ assigneeId: 'anna' })], { ...ADMIN, farm: null, membership: null });

    expect(await screen.findByRole('button', { name: /North Field/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'New task' })).toBeNull();
});

test('the list switches from Mine to show a task that was just created for someone else', async () => {
    await openTaskList([], { ...ADMIN, membership: { ...ADMIN.membership!, role: 'member' } });
    await pressButton('New task');
    fireEvent.changeText(screen.getByLabelText('Title'), 'Order diesel');
    await pressButton('Choose a person');
    fireEvent.press(await screen.findByRole('radio', { name: /Tom Keller/ }));

    await pressButton('Create task');

    expect(await screen.findByRole('button', { name: /Order diesel/ })).toBeOnTheScreen();
});

test('Cancel task takes effect after a confirmation', async () => {
    const { tasks } = await openTaskDetail(buildTask());
    await pressButton('More actions');
    await pressButton(/Cancel task/);

    await pressButton('Yes, cancel it');

    expect(tasks.store.getState().tasksById.oil?.status).toBe('cancelled');
});

test('the Chat button opens the conversation with the assignee', async () => {
    await openTaskDetail(buildTask());

    await pressButton('Chat with Tom');

    expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
    expect(screen.getByText('Tom Keller')).toBeOnTheScreen();
});

test('a task of a removed member shows "former member"', async () => {
    await openTaskDetail(buildTask({ assignee: null }));

    expect(screen.getByLabelText('Assignee: former member')).toBeOnTheScreen();
});

test('a task whose placemark is deleted or not shared still opens', async () => {
    await openTaskDetail(buildTask({ placemarkId: 'deleted' }));

    expect(screen.getByText('Placemark not available')).toBeOnTheScreen();
});

test('Mark done gives haptic feedback', async () => {
    const { platform } = await openTaskDetail(buildTask());

    await pressButton('Mark done');

    expect(platform.device.state.hapticFeedbackCount).toBe(1);
});

test('Undo takes Mark done back', async () => {
    await openTaskDetail(buildTask());
    await pressButton('Mark done');

    await pressButton('Undo');

    expect(screen.getByRole('button', { name: 'Mark done' })).toBeOnTheScreen();
});

test('Undo is no longer offered after the undo period', async () => {
    await openTaskDetail(buildTask());
    await pressButton('Mark done');

    await act(() => jest.advanceTimersByTimeAsync(UNDO_PERIOD_MS));

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

test('the editor shows each error beside its field', async () => {
    await openTaskList([]);
    await pressButton('New task');
    fireEvent.changeText(screen.getByLabelText('Notes'), '🌾'.repeat(2001));

    await pressButton('Create task');

    for (const errorText of ['Enter a title', 'Choose who does this task', 'Use at most 2000 characters']) {
        expect(screen.getByText(errorText)).toBeOnTheScreen();
    }
});

test('the editor asks before discarding typed text', async () => {
    await openTaskList([]);
    await pressButton('New task');
    fireEvent.changeText(screen.getByLabelText('Title'), 'Order diesel');

    await pressButton('Back');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test("a time from the system's picker becomes the due time", async () => {
    const { platform } = await openTaskDetail(buildTask());
    platform.datePicker.state.pickedDate = new Date('2099-08-12T08:30');
    await pressButton('Edit task');

    await pressButton('Pick a date and time');

    expect(screen.getByRole('button', { name: 'Due: 12 Aug 2099, 08:30' })).toBeOnTheScreen();
});
