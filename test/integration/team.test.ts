import { readResponse } from '@api/httpClient';
import type { ApiUser } from '@dev/apiUser';
import { createTeam, createUser } from '@test/support/accounts';
import { setSharing, shareFix } from '@test/support/fixes';
import { type Phone, reconnectPhone, restartApp, startPhone } from '@test/support/phone';
import { waitUntil } from '@test/support/waitUntil';

function getFix(phone: Phone, { user }: ApiUser) {
    return phone.team.fixes.store.getState().recordsById[user.id];
}

test('a new member appears without a refresh', async () => {
    const { anna, farm } = await createTeam();
    const phone = await startPhone(anna);
    const lena = await createUser('Lena Novak');

    await readResponse(lena.api.POST('/farms/join', { body: { inviteCode: farm.inviteCode } }));

    await waitUntil(() =>
        expect(phone.team.members.store.getState().recordsById[lena.user.id]?.displayName).toBe('Lena Novak'),
    );
});

test("a teammate's fix arrives over the socket", async () => {
    const { anna, tom } = await createTeam();
    const phone = await startPhone(anna);

    await shareFix(tom, { lat: 52.1 });

    await waitUntil(() => expect(getFix(phone, tom)?.lat).toBe(52.1));
});

test('a fix that was cleared while offline is removed on reconnection', async () => {
    const { anna, tom } = await createTeam();
    await shareFix(tom, { lat: 52.1 });
    const phone = await startPhone(anna);
    phone.platform.network.setOnline(false);
    await setSharing(tom, false);

    await reconnectPhone(phone);

    expect(getFix(phone, tom)).toBeUndefined();
});

test('cached fixes are available after an offline restart', async () => {
    const { anna, tom } = await createTeam();
    await shareFix(tom, { lat: 52.1 });
    const phone = await startPhone(anna);
    await phone.platform.device.setForeground(false);

    const restartedPhone = await restartApp(phone, { isOnline: false });

    expect(getFix(restartedPhone, tom)?.lat).toBe(52.1);
});
