import { addHours } from 'date-fns/addHours';

import { addFriend } from '@dev/friendships';
import { addTaskComment, createTask, editTask, setTaskStatus } from '@dev/tasks';
import { RECENT_FINISHED_TASK_COUNT } from '@services/tasks/taskCollection';
import { createTeam, createUser } from '@test/support/accounts';
import { removeMember } from '@test/support/membership';
import { reconnectPhone, restartApp, startPhone } from '@test/support/phone';
import { createTeamWithTask, getCachedHistory, getLocalTask } from '@test/support/taskPhone';
import { waitUntil } from '@test/support/waitUntil';

test('a task with 2,000 emoji in its notes arrives live', async () => {
    const { anna, tom, farm } = await createTeam();
    const phone = await startPhone(tom);
    const notes = '🌾'.repeat(2000);

    const { id } = await createTask(anna, farm.id, tom, { notes });

    await waitUntil(() => expect(getLocalTask(phone, id).notes).toBe(notes));
});

test("a provider without a farm receives a task with its farm's name", async () => {
    const { anna, farm } = await createTeam();
    const rob = await createUser('Rob Fischer');
    await addFriend(anna, farm.id, rob);
    const phone = await startPhone(rob);

    const { id } = await createTask(anna, farm.id, rob);

    await waitUntil(() => expect(getLocalTask(phone, id).farmName).toBe('North Field'));
});

test("a reassigned task leaves the previous assignee's phone with its timeline and reminder", async () => {
    const { anna, tom, task } = await createTeamWithTask({ dueAt: addHours(Date.now(), 2).toISOString() });
    const phone = await startPhone(tom);
    expect(getCachedHistory(phone, task.id)).toEqual(['created:']);

    await editTask(anna, task.id, { assigneeId: anna.user.id });

    await waitUntil(() => {
        expect(phone.tasks.store.getState().tasksById).toEqual({});
        expect(getCachedHistory(phone, task.id)).toEqual([]);
        expect(phone.platform.notifier.state.reminders).toEqual([]);
    });
});

test('a task that was reassigned while offline leaves the phone on reconnection', async () => {
    const { anna, tom, task } = await createTeamWithTask();
    const phone = await startPhone(tom);
    phone.tasks.timelines.watchTimeline(task.id);
    phone.platform.network.setOnline(false);
    await editTask(anna, task.id, { assigneeId: anna.user.id });

    await reconnectPhone(phone);

    expect(phone.tasks.store.getState().tasksById).toEqual({});
    expect(phone.tasks.timelines.failureStore.getState()[task.id]?.isTaskUnavailable).toBe(true);
});

test("a removed member's task stays on the phone without their name", async () => {
    const { anna, tom, farm, task } = await createTeamWithTask();
    const phone = await startPhone(anna);

    await removeMember(anna, farm.id, tom);

    await waitUntil(() => expect(getLocalTask(phone, task.id).assignee).toBeNull());
});

test('an opened timeline stays current and is readable after an offline restart', async () => {
    const { anna, tom, task } = await createTeamWithTask();
    const phone = await startPhone(anna);
    const stopWatching = phone.tasks.timelines.watchTimeline(task.id);
    stopWatching();
    await addTaskComment(tom, task.id, 'On my way');
    await waitUntil(() => expect(getCachedHistory(phone, task.id)).toHaveLength(2));
    await phone.platform.device.setForeground(false);

    const restartedPhone = await restartApp(phone, { isOnline: false });

    expect(getCachedHistory(restartedPhone, task.id)).toEqual(['created:', 'comment:On my way']);
});

test("the timeline of the user's own task is cached without being opened", async () => {
    const { tom, maria, task } = await createTeamWithTask();
    await addTaskComment(maria, task.id, 'The key is in the office');

    const phone = await startPhone(tom);

    expect(getCachedHistory(phone, task.id)).toContain('comment:The key is in the office');
});

test('a synchronization with nothing new transfers no task', async () => {
    const { tom } = await createTeamWithTask();
    const phone = await startPhone(tom);
    const sendRequest = jest.spyOn(phone.platform.network, 'sendRequest');

    await phone.sync.refreshCollection('tasks');

    const responses: Response[] = await Promise.all(sendRequest.mock.results.map(({ value }) => value));
    expect(responses.filter(({ url }) => url.includes('/tasks')).map(({ status }) => status)).toEqual([304, 304]);
});

describe('reminders', () => {
    const dueDate = addHours(Date.now(), 2);

    test("only the assignee's phone schedules one for the due time", async () => {
        const { tom, maria, task } = await createTeamWithTask({ dueAt: dueDate.toISOString() });

        const [assigneePhone, creatorPhone] = await Promise.all([startPhone(tom), startPhone(maria)]);

        expect(assigneePhone.platform.notifier.state.reminders).toMatchObject([
            { title: task.title, dueAtMs: dueDate.getTime(), data: { taskId: task.id } },
        ]);
        expect(creatorPhone.platform.notifier.state.reminders).toEqual([]);
    });

    test('Mark done cancels it without a connection', async () => {
        const { tom, task } = await createTeamWithTask({ dueAt: dueDate.toISOString() });
        const phone = await startPhone(tom);
        phone.platform.network.setOnline(false);

        await phone.tasks.changeStatus(task, 'markDone');

        await waitUntil(() => expect(phone.platform.notifier.state.reminders).toEqual([]));
    });
});

describe('a finished task that is too old for the cache', () => {
    let team: Awaited<ReturnType<typeof createTeamWithTask>>;

    beforeAll(async () => {
        team = await createTeamWithTask();
        const { anna, tom, farm, task } = team;
        await setTaskStatus(tom, task.id, 'done', task.updatedAt);
        const createFinishedTask = async () => setTaskStatus(anna, (await createTask(anna, farm.id, anna)).id, 'done');
        await Promise.all(Array.from({ length: RECENT_FINISHED_TASK_COUNT }, createFinishedTask));
    });

    test('arrives with the next page of Done', async () => {
        const phone = await startPhone(team.anna);
        expect(getLocalTask(phone, team.task.id)).toBeUndefined();

        await phone.tasks.archive.loadNextPage();

        expect(getLocalTask(phone, team.task.id).status).toBe('done');
    });

    test('is fetched when it is opened', async () => {
        const phone = await startPhone(team.anna);

        phone.tasks.timelines.watchTimeline(team.task.id);

        await waitUntil(() => expect(getLocalTask(phone, team.task.id).status).toBe('done'));
    });
});
