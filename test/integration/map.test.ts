import type { ApiUser } from '@dev/apiUser';
import { MAX_TRAIL_LENGTH } from '@services/map/mapService';
import { createReading } from '@test/fakes/location';
import { createTeam } from '@test/support/accounts';
import { setSharing, shareFix } from '@test/support/fixes';
import { type Phone, recordNotices, restartApp, startPhone } from '@test/support/phone';
import { waitUntil } from '@test/support/waitUntil';
import type { Coordinates } from '@util/geo';

const START = { lat: 52.42, lng: 0.265 };
const NEXT = { lat: 52.421, lng: 0.265 };

/** Returns Anna's phone, following Tom from START. */
async function startFollowingTom() {
    const { anna, tom } = await createTeam();
    await shareFix(tom, START);
    const phone = await startPhone(anna);
    phone.map.startFollowing(tom.user.id);
    return { phone, tom };
}

async function moveMember(phone: Phone, member: ApiUser, position: Coordinates) {
    await shareFix(member, position);
    await waitUntil(() =>
        expect(phone.team.fixes.store.getState().recordsById[member.user.id]).toMatchObject(position),
    );
}

describe('Follow', () => {
    test('the trail holds the positions received since following began', async () => {
        const { phone, tom } = await startFollowingTom();

        await moveMember(phone, tom, NEXT);

        expect(phone.map.store.getState().follow?.trail).toEqual([START, NEXT]);
    });

    test('the camera stays on the member', async () => {
        const { phone, tom } = await startFollowingTom();

        await moveMember(phone, tom, NEXT);

        expect(phone.map.store.getState().cameraTarget).toEqual({ center: NEXT });
    });

    test('after a gesture the trail grows without moving the camera', async () => {
        const { phone, tom } = await startFollowingTom();
        phone.map.releaseCamera();

        await moveMember(phone, tom, NEXT);

        expect(phone.map.store.getState()).toMatchObject({ cameraTarget: null, follow: { trail: [START, NEXT] } });
    });

    test('following the same member again keeps the trail', async () => {
        const { phone, tom } = await startFollowingTom();
        await moveMember(phone, tom, NEXT);

        phone.map.startFollowing(tom.user.id);

        expect(phone.map.store.getState().follow?.trail).toEqual([START, NEXT]);
    });

    test('a full trail drops its oldest position', async () => {
        const { phone, tom } = await startFollowingTom();
        const fix = phone.team.fixes.store.getState().recordsById[tom.user.id];

        for (let index = 0; index < MAX_TRAIL_LENGTH; index += 1) {
            phone.team.fixes.putRecord({ ...fix, lat: NEXT.lat + index / 10_000 });
        }

        expect(phone.map.store.getState().follow?.trail[0]).toEqual(NEXT);
    });

    test('it ends with a notice when the member stops sharing', async () => {
        const { phone, tom } = await startFollowingTom();
        const notices = recordNotices(phone);

        await setSharing(tom, false);

        await waitUntil(() => expect(phone.map.store.getState().follow).toBeNull());
        expect(notices).toEqual([{ kind: 'info', title: 'Tom Keller is no longer on the map' }]);
    });

    test('the trail does not survive a restart', async () => {
        const { phone } = await startFollowingTom();
        await phone.cache.flushChanges();

        const restartedPhone = await restartApp(phone);

        expect(restartedPhone.map.store.getState().follow).toBeNull();
    });

    test('the trail does not survive the session', async () => {
        const { phone } = await startFollowingTom();
        const notices = recordNotices(phone);

        await phone.session.expireSession();

        expect(phone.map.store.getState().follow).toBeNull();
        expect(notices).not.toContainEqual(expect.objectContaining({ title: expect.stringContaining('Tom') }));
    });
});

test("a camera locked to the user's position moves with each reading", async () => {
    const phone = await startPhone((await createTeam()).anna);
    await phone.location.enableSharing();
    phone.map.lockCameraToOwnPosition();

    await phone.platform.location.emitReadings([createReading(NEXT)]);

    expect(phone.map.store.getState().cameraTarget).toMatchObject({ coordinates: [NEXT] });
});

test('the chosen layer survives a restart', async () => {
    const phone = await startPhone((await createTeam()).anna);
    phone.map.setLayer('standard');
    await phone.cache.flushChanges();

    const restartedPhone = await restartApp(phone);

    expect(restartedPhone.map.layerStore.getState().layer).toBe('standard');
});
