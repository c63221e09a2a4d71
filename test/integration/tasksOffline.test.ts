import { randomUUID } from 'node:crypto';

import { readResponse } from '@api/httpClient';
import type { ApiUser } from '@dev/apiUser';
import { createPlacemark } from '@dev/placemarks';
import { createTeam } from '@test/support/accounts';
import { buildPlacemark } from '@test/support/buildPlacemark';
import { removeMember } from '@test/support/membership';
import { type Phone, reconnectPhone, recordNotices, restartApp, startPhone } from '@test/support/phone';
import {
    buildTaskFields,
    createTeamWithTask,
    fetchHistory,
    fetchTask,
    getCachedHistory,
    getLocalTask,
} from '@test/support/taskPhone';
import { waitUntil } from '@test/support/waitUntil';

async function startOfflinePhone(apiUser: ApiUser) {
    const phone = await startPhone(apiUser);
    phone.platform.network.setOnline(false);
    return phone;
}

/** Creates, edits, comments, adds a photo and marks done without a connection, and then restarts the app. */
async function workOfflineAndRestart() {
    const { anna, tom } = await createTeam();
    const phone = await startOfflinePhone(anna);
    const taskId = await phone.tasks.createTask(buildTaskFields(tom));
    await phone.tasks.editTask(getLocalTask(phone, taskId), buildTaskFields(tom, { notes: '10W-40' }));
    await phone.tasks.addComment(getLocalTask(phone, taskId), 'Filter fitted');
    const photos = await phone.photos.pickPhotos({ origin: 'camera', maxCount: 1, pickerKey: 'test' });
    await phone.tasks.addPhotos(taskId, photos);
    await phone.tasks.changeStatus(getLocalTask(phone, taskId), 'markDone');
    await phone.outbox.releaseHeldItems();
    const expectedHistory = [
        'created:',
        'edited:notes',
        'comment:Filter fitted',
        `photo:${photos[0]!.id}`,
        'statusChanged:done',
    ];
    return { tom, taskId, expectedHistory, phone: await restartApp(phone, { isOnline: false }) };
}

/** Drops the reply to every second write, starting with the first, after the server has committed it. */
function dropFirstReplies({ platform: { network } }: Phone) {
    const { sendRequest } = network;
    const counter = { writeCount: 0 };
    network.sendRequest = async (request, signal) => {
        const response = await sendRequest(request, signal);
        if (request.method === 'GET') return response;
        counter.writeCount += 1;
        if (counter.writeCount % 2 === 1) throw new Error(`The reply to ${request.url} was dropped`);
        return response;
    };
    return counter;
}

function waitForEmptyOutbox({ outbox }: Phone) {
    return waitUntil(async () => {
        await outbox.retryImmediately();
        expect(outbox.store.getState().items).toEqual([]);
    });
}

test('offline changes are still shown as pending after a restart', async () => {
    const { phone, taskId } = await workOfflineAndRestart();

    expect(getLocalTask(phone, taskId)).toMatchObject({ notes: '10W-40', status: 'done', deliveryState: 'pending' });
});

test('offline changes arrive once and in order after a restart', async () => {
    const { phone, tom, taskId, expectedHistory } = await workOfflineAndRestart();

    await reconnectPhone(phone);

    expect(await fetchHistory(tom, taskId)).toEqual(expectedHistory);
    await waitUntil(() => expect(getCachedHistory(phone, taskId)).toEqual(expectedHistory));
});

test('each change arrives once and in order when its reply is lost after the commit', async () => {
    const { phone, tom, taskId, expectedHistory } = await workOfflineAndRestart();
    const counter = dropFirstReplies(phone);
    const notices = recordNotices(phone);

    phone.platform.network.setOnline(true);
    await waitForEmptyOutbox(phone);

    expect(counter.writeCount).toBe(2 * expectedHistory.length);
    expect(await fetchHistory(tom, taskId)).toEqual(expectedHistory);
    expect(notices).toEqual([]);
});

test('a task created offline can link a placemark created offline', async () => {
    const { anna, tom } = await createTeam();
    const phone = await startOfflinePhone(anna);
    const placemarkId = randomUUID();
    await phone.placemarks.createPlacemark(placemarkId, buildPlacemark());
    const taskId = await phone.tasks.createTask(buildTaskFields(tom, { placemarkId }));

    await reconnectPhone(phone);

    expect((await fetchTask(tom, taskId)).placemarkId).toBe(placemarkId);
});

test('a queued create and a queued edit survive the deletion of their placemark', async () => {
    const { anna, tom, maria, farm, task } = await createTeamWithTask();
    const { id: placemarkId } = await createPlacemark(anna, farm.id);
    const phone = await startOfflinePhone(maria);
    const fields = buildTaskFields(tom, { title: 'Clear the drain', placemarkId });
    const createdTaskId = await phone.tasks.createTask(fields);
    await phone.tasks.editTask(task, fields);
    await readResponse(anna.api.DELETE('/placemarks/{id}', { params: { path: { id: placemarkId } } }));

    await reconnectPhone(phone);

    expect((await fetchTask(tom, createdTaskId)).title).toBe('Clear the drain');
    expect((await fetchTask(tom, task.id)).title).toBe('Clear the drain');
});

test('a create that was refused because its assignee left is sent once it is reassigned', async () => {
    const { anna, tom, maria, farm } = await createTeam();
    const phone = await startOfflinePhone(maria);
    const taskId = await phone.tasks.createTask(buildTaskFields(tom));
    await removeMember(anna, farm.id, tom);
    await reconnectPhone(phone);
    expect(getLocalTask(phone, taskId).deliveryState).toBe('failed');

    await phone.tasks.editTask(getLocalTask(phone, taskId), buildTaskFields(anna));
    await waitForEmptyOutbox(phone);

    expect((await fetchTask(anna, taskId)).assigneeId).toBe(anna.user.id);
});

test('Undo restores the status and leaves no trace on the server', async () => {
    const { tom, task } = await createTeamWithTask();
    const phone = await startPhone(tom);
    const itemId = await phone.tasks.changeStatus(task, 'markDone');
    await phone.outbox.retryImmediately();

    await phone.outbox.discardItem(itemId);
    await phone.outbox.releaseHeldItems();

    expect(getLocalTask(phone, task.id)).toEqual(task);
    expect(await fetchHistory(tom, task.id)).toEqual(['created:']);
});

test('leaving the app sends Mark done without waiting for the undo period', async () => {
    const { tom, task } = await createTeamWithTask();
    const phone = await startPhone(tom);
    await phone.tasks.changeStatus(task, 'markDone');

    await phone.platform.device.setForeground(false);

    expect((await fetchTask(tom, task.id)).status).toBe('done');
});
