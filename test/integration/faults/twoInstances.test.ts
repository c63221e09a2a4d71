import { readResponse } from '@api/httpClient';
import { createTask } from '@dev/tasks';
import { startDeployment, switchInstance } from '@test/support/deployment';
import { shareFix } from '@test/support/fixes';
import { removeMember } from '@test/support/membership';
import { startPhone } from '@test/support/phone';
import { waitUntil } from '@test/support/waitUntil';

/** The API users talk to the first instance, and Tom's phone to the second. */
async function startTwoInstances() {
    const deployment = await startDeployment();
    return { ...deployment, phone: await startPhone(switchInstance(deployment.tom, await deployment.startInstance())) };
}

test('a fix reaches a phone on the other instance', async () => {
    const { anna, phone } = await startTwoInstances();

    await shareFix(anna, { lat: 52.1 });

    await waitUntil(() => expect(phone.team.fixes.store.getState().recordsById[anna.user.id]?.lat).toBe(52.1));
});

test('a sign-out ends the session of a socket on the other instance', async () => {
    const { tom, phone } = await startTwoInstances();

    await readResponse(tom.api.POST('/auth/sign-out'));

    await waitUntil(() => expect(phone.credentials.getToken()).toBeNull());
});

test('a member on the other instance receives no fix after the removal', async () => {
    const { anna, tom, farm, phone } = await startTwoInstances();
    const receiveFix = jest.fn();
    phone.socket.addEventListener('location:changed', receiveFix);

    await removeMember(anna, farm.id, tom);
    await shareFix(anna, { lat: 52.1 });

    // Events arrive in commit order, so this later change shows that the fix is not still on its way.
    await readResponse(tom.api.PATCH('/me', { body: { displayName: 'Thomas' } }));
    await waitUntil(() =>
        expect(phone.profile.store.getState().me).toMatchObject({ farm: null, user: { displayName: 'Thomas' } }),
    );
    expect(receiveFix).not.toHaveBeenCalled();
});

test('each queued and periodic job runs once', async () => {
    const { anna, tom, farm, queryRows } = await startTwoInstances();

    await createTask(anna, farm.id, tom);

    await waitUntil(async () => {
        const runCounts = await queryRows(`
            SELECT DISTINCT kind, sum(attempt)::integer AS "runCount", bool_and(state = 'completed') AS "isCompleted"
            FROM river_job GROUP BY kind, args ORDER BY kind`);
        expect(runCounts).toEqual([
            { kind: 'periodic', runCount: 1, isCompleted: true },
            { kind: 'send_notifications', runCount: 1, isCompleted: true },
        ]);
    });
});
