import { readResponse } from '@api/httpClient';
import { createRange, getShownMessages, sendText } from '@test/support/chat';
import { startDeployment } from '@test/support/deployment';
import { driveNorth, getRecording, startSharingPhone } from '@test/support/driving';
import { createMachine } from '@test/support/machines';
import { type Phone, waitForSynchronization } from '@test/support/phone';
import { buildTask } from '@test/support/tasks';
import { waitUntil } from '@test/support/waitUntil';

const ROUNDS = createRange(1, 8);

const TERMINATE_CONNECTIONS_SQL = `
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND pid <> pg_backend_pid()`;

const STORED_WORK_SQL = `
    SELECT ARRAY(SELECT title FROM tasks WHERE creator_id = $1 ORDER BY created_at) AS tasks,
           ARRAY(SELECT text FROM messages WHERE sender_id = $1 ORDER BY seq) AS messages,
           (SELECT count(*)::integer FROM task_events WHERE actor_id = $1) AS "taskEventCount",
           (SELECT count(*)::integer FROM photos WHERE uploader_id = $1) AS "photoCount",
           (SELECT count(*)::integer FROM track_points JOIN track_sessions ON id = session_id WHERE driver_id = $1)
               AS "pointCount"`;

/** Queues a task with a photo, a message and 100 m of track. */
async function enqueueWork(phone: Phone, text: string) {
    const taskId = await phone.tasks.createTask(buildTask({ title: text, assigneeId: phone.profile.getUserId() }));
    await phone.tasks.addPhotos(
        taskId,
        await phone.photos.pickPhotos({ origin: 'gallery', maxCount: 1, pickerKey: 'test' }),
    );
    await sendText(phone, phone.profile.getFarmId(), text);
    await driveNorth(phone, 100);
}

function getSharedState(phone: Phone) {
    return {
        messages: getShownMessages(phone, phone.profile.getFarmId()).map(({ id }) => ({ id })),
        sessions: Object.values(phone.tracks.currentSessions.store.getState().recordsById)
            .map(({ id, distanceM }) => ({ id, distanceM }))
            .sort((left, right) => left.id.localeCompare(right.id)),
    };
}

test('queued work is stored exactly once while the server is killed and loses its database connections', async () => {
    const { anna, tom, maria, farm, startInstance, queryRows, ...deployment } = await startDeployment();
    const phones = await Promise.all([anna, tom, maria].map(startSharingPhone));
    for (const phone of phones) await phone.recording.startRecording((await createMachine(anna, farm, 'Tractor')).id);
    let { server } = deployment;

    for (const round of ROUNDS) {
        // Each fault occurs while requests are in flight, at a position that varies with the round.
        const { network } = phones[round % phones.length].platform;
        const requestSpy = jest.spyOn(network, 'sendRequest').mockClear();
        const work = phones.map((phone) =>
            Promise.all([phone.outbox.retryImmediately(), enqueueWork(phone, `Round ${round}`)]),
        );
        await waitUntil(() => expect(requestSpy.mock.calls.length).toBeGreaterThanOrEqual(1 + (round % 3)));
        if (round % 2 === 0) {
            await queryRows(TERMINATE_CONNECTIONS_SQL);
        } else {
            await server.stopProcess('SIGKILL');
            server = await startInstance({ port: server.port });
        }
        await Promise.all(work);
    }
    const pointCounts = phones.map((phone) => getRecording(phone).pointCount);
    await Promise.all(phones.map((phone) => phone.recording.stopRecording()));

    await waitUntil(async () => {
        await Promise.all(phones.map(waitForSynchronization));
        const messages = await queryRows('SELECT id FROM messages ORDER BY seq');
        const sessions = await queryRows('SELECT id, distance_m AS "distanceM" FROM track_sessions ORDER BY id');
        expect(phones.flatMap((phone) => phone.outbox.store.getState().items)).toEqual([]);
        expect(phones.map(getSharedState)).toEqual(phones.map(() => ({ messages, sessions })));
    });
    const texts = ROUNDS.map((round) => `Round ${round}`);
    for (const [index, phone] of phones.entries()) {
        const { items: serverTasks } = await readResponse(phone.api.GET('/tasks'));
        expect(phone.tasks.store.getState().tasksById).toEqual(
            Object.fromEntries(serverTasks.map((task) => [task.id, task])),
        );
        expect(await queryRows(STORED_WORK_SQL, [phone.profile.getUserId()])).toEqual([
            {
                tasks: texts,
                messages: texts,
                taskEventCount: 2 * ROUNDS.length,
                photoCount: ROUNDS.length,
                pointCount: pointCounts[index],
            },
        ]);
    }
}, 120_000);
