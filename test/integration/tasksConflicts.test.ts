import { subMinutes } from 'date-fns/subMinutes';

import { editTask, setTaskStatus } from '@dev/tasks';
import { reconnectPhone, recordNotices, startPhone } from '@test/support/phone';
import { createTeamWithTask, fetchHistory, fetchTask, getLocalTask } from '@test/support/taskPhone';
import { waitUntil } from '@test/support/waitUntil';

/** Anna's phone queues a new title, dated ten minutes ago. */
async function queueOfflineEdit() {
    const team = await createTeamWithTask();
    const phone = await startPhone(team.anna);
    phone.platform.network.setOnline(false);
    jest.spyOn(phone.clock, 'getNowMs').mockReturnValueOnce(subMinutes(Date.now(), 10).getTime());
    await phone.tasks.editTask(team.task, { ...team.task, title: 'By Anna' });
    return { ...team, phone, notices: recordNotices(phone) };
}

/** Tom's phone queues Mark done and a comment, while Maria cancels the task. */
async function queueDoneOfCancelledTask() {
    const team = await createTeamWithTask();
    const phone = await startPhone(team.tom);
    phone.platform.network.setOnline(false);
    await phone.tasks.changeStatus(team.task, 'markDone');
    await phone.tasks.addComment(team.task, 'All finished');
    await phone.outbox.releaseHeldItems();
    await setTaskStatus(team.maria, team.task.id, 'cancelled');
    return { ...team, phone, notices: recordNotices(phone) };
}

test('an older edit loses, and its author is told', async () => {
    const { maria, task, phone, notices } = await queueOfflineEdit();
    await editTask(maria, task.id, { title: 'By Maria' });

    await reconnectPhone(phone);

    expect(getLocalTask(phone, task.id)).toEqual(await fetchTask(maria, task.id));
    expect(await fetchHistory(maria, task.id)).toEqual(['created:', 'edited:title']);
    expect(notices).toMatchObject([
        { title: 'Someone else changed “By Maria”', text: 'Their change was later, so your edit was not saved.' },
    ]);
});

test('the text of an edit that lost can be copied', async () => {
    const { maria, task, phone, notices } = await queueOfflineEdit();
    await editTask(maria, task.id, { title: 'By Maria' });
    await reconnectPhone(phone);

    notices[0]?.action?.onPress();

    expect(phone.platform.device.state.copiedTexts).toEqual(['By Anna']);
});

test('a later edit replaces only its own fields, and both authors are told', async () => {
    const { maria, task, phone, notices } = await queueOfflineEdit();
    const { notifier } = (await startPhone(maria)).platform;
    const updatedAt = subMinutes(Date.now(), 30).toISOString();
    await editTask(maria, task.id, { title: 'By Maria', notes: '10W-40', updatedAt });

    await reconnectPhone(phone);

    expect(await fetchTask(maria, task.id)).toMatchObject({ title: 'By Anna', notes: '10W-40' });
    expect(notices).toMatchObject([{ text: 'Your edit was later, so it was saved.' }]);
    await waitUntil(() =>
        expect(notifier.state.shownNotifications).toMatchObject([{ body: 'Anna Berg edited this task' }]),
    );
});

describe('an edit that is queued behind an own status change', () => {
    async function queueStartAndEdit() {
        const team = await createTeamWithTask();
        const phone = await startPhone(team.anna);
        phone.platform.network.setOnline(false);
        await phone.tasks.changeStatus(team.task, 'start');
        await phone.tasks.editTask(getLocalTask(phone, team.task.id), { ...team.task, title: 'By Anna' });
        return { ...team, phone, notices: recordNotices(phone) };
    }

    test('is saved without a notice', async () => {
        const { maria, task, phone, notices } = await queueStartAndEdit();

        await reconnectPhone(phone);

        expect(await fetchTask(maria, task.id)).toMatchObject({ title: 'By Anna', status: 'inProgress' });
        expect(notices).toEqual([]);
    });

    test("still reports that it replaced someone else's edit", async () => {
        const { maria, task, phone, notices } = await queueStartAndEdit();
        await editTask(maria, task.id, { title: 'By Maria', updatedAt: subMinutes(Date.now(), 30).toISOString() });

        await reconnectPhone(phone);

        expect(notices).toMatchObject([{ text: 'Your edit was later, so it was saved.' }]);
    });
});

test('Mark done on a task that was cancelled meanwhile is dropped with a notice', async () => {
    const { task, phone, notices } = await queueDoneOfCancelledTask();

    await reconnectPhone(phone);

    expect(getLocalTask(phone, task.id).status).toBe('cancelled');
    expect(notices).toMatchObject([{ text: 'It is already cancelled, so your status change was not saved.' }]);
});

test('a dropped status change does not block a later comment', async () => {
    const { maria, task, phone } = await queueDoneOfCancelledTask();

    await reconnectPhone(phone);

    expect(await fetchHistory(maria, task.id)).toEqual(['created:', 'statusChanged:cancelled', 'comment:All finished']);
});

test('a conflict found in the background is reported as a notification', async () => {
    const { phone } = await queueDoneOfCancelledTask();
    await phone.platform.device.setForeground(false);

    await reconnectPhone(phone);

    const titles = phone.platform.notifier.state.shownNotifications.map(({ title }) => title);
    expect(titles).toContain('Someone else changed “Change tractor oil”');
});
