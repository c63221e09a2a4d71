import { ConnectionError } from '@api/errors';
import { readResponse } from '@api/httpClient';
import { type ApiUser, signInByEmail } from '@dev/apiUser';
import { createTeam } from '@test/support/accounts';
import { loseNextReply } from '@test/support/lostReply';
import { invalidateToken } from '@test/support/membership';
import { killApp, restartApp, startPhone, waitForSynchronization } from '@test/support/phone';
import { findStoredKeys } from '@test/support/storedData';
import { enqueueChange, UNSENT_PLACEMARK } from '@test/support/unsentChange';
import { waitUntil } from '@test/support/waitUntil';
import { startWorkingPhone } from '@test/support/workingPhone';

async function listPlacemarkNames({ api }: ApiUser) {
    return (await readResponse(api.GET('/placemarks'))).items.map((placemark) => placemark.name);
}

/** Returns Tom's phone after the server has refused its token, with one unsent change. */
async function startExpiredPhone() {
    const team = await createTeam();
    const phone = await startPhone(team.tom);
    phone.platform.network.setOnline(false);
    await enqueueChange(phone);
    await invalidateToken(team.tom);
    phone.platform.network.setOnline(true);
    await waitUntil(() => expect(phone.profile.getUserId()).toBeNull());
    return { ...team, phone };
}

describe('sign-out', () => {
    test('leaves nothing for the next user of the phone', async () => {
        const { tom, phone, farmTexts } = await startWorkingPhone();

        await phone.session.signOut();
        await phone.session.revokeEndedSessions();

        expect(findStoredKeys(phone, [...farmTexts, tom.token, tom.user.id, tom.user.email, '"lat"'])).toEqual([]);
        expect(phone.platform.notifier.state.shownNotifications).toEqual([]);
    });

    test('stops tracking while offline', async () => {
        const { phone } = await startWorkingPhone();
        phone.platform.network.setOnline(false);

        await phone.session.signOut();

        expect(phone.platform.location.store.getState().trackingMode).toBeNull();
    });

    test('discards unsent changes', async () => {
        const phone = await startPhone((await createTeam()).tom);
        phone.platform.network.setOnline(false);
        await enqueueChange(phone);

        await phone.session.signOut();

        expect(findStoredKeys(phone, [UNSENT_PLACEMARK.name])).toEqual([]);
    });

    test('that was made offline revokes the token and clears the fix after a restart', async () => {
        const { anna, tom, farm, phone } = await startWorkingPhone();
        phone.platform.network.setOnline(false);
        await phone.session.signOut();

        const restartedPhone = await restartApp(phone);

        await waitUntil(() => expect(findStoredKeys(restartedPhone, [tom.token])).toEqual([]));
        await expect(readResponse(tom.api.GET('/me'))).rejects.toMatchObject({ code: 'unauthorized' });
        const fixes = await readResponse(
            anna.api.GET('/farms/{farmId}/locations', { params: { path: { farmId: farm.id } } }),
        );
        expect(fixes.items).toEqual([]);
    });

    test('revokes the token although the cache could not be cleared', async () => {
        const { tom, phone } = await startWorkingPhone();
        jest.spyOn(phone.cache, 'resetStores').mockRejectedValueOnce(new Error('Disk is full'));

        await expect(phone.session.signOut()).rejects.toThrow('Disk is full');

        await waitUntil(async () => expect((await tom.api.GET('/me')).response.status).toBe(401));
    });

    test('that was interrupted clears the cache at the next start', async () => {
        const { tom } = await createTeam();
        const phone = await startPhone(tom);
        await phone.credentials.updateTokens({ token: null });

        expect(findStoredKeys(await restartApp(phone), [tom.user.email])).toEqual([]);
    });
});

describe('an expired token', () => {
    test('is still explained after a restart', async () => {
        const { phone } = await startExpiredPhone();

        expect((await restartApp(phone)).session.store.getState().hasExpired).toBe(true);
    });

    test('keeps the outbox for the same user', async () => {
        const { anna, tom, phone } = await startExpiredPhone();

        await phone.session.startSession(await signInByEmail(tom.serverUrl, tom.user.email));
        await waitForSynchronization(phone);

        expect(await listPlacemarkNames(anna)).toEqual([UNSENT_PLACEMARK.name]);
    });

    test('does not keep the outbox for another user', async () => {
        const { anna, maria, phone } = await startExpiredPhone();

        await phone.session.startSession(maria);
        await waitForSynchronization(phone);

        expect(await listPlacemarkNames(anna)).toEqual([]);
        expect(findStoredKeys(phone, [UNSENT_PLACEMARK.name])).toEqual([]);
    });
});

describe('account deletion', () => {
    test('leaves nothing on the phone', async () => {
        const { tom, phone, farmTexts } = await startWorkingPhone();

        await phone.session.deleteAccount();

        expect(findStoredKeys(phone, [...farmTexts, tom.token, tom.user.id, tom.user.email])).toEqual([]);
    });

    test('whose reply is lost is not reported as an expired token', async () => {
        const phone = await startPhone((await createTeam()).tom);
        loseNextReply(phone, 'DELETE');

        await expect(phone.session.deleteAccount()).rejects.toThrow(ConnectionError);

        await waitUntil(() => expect(phone.credentials.getToken()).toBeNull());
        expect(phone.session.store.getState().hasExpired).toBe(false);
    });

    test('succeeds when it is repeated after a lost reply', async () => {
        const phone = await startPhone((await createTeam()).tom);
        phone.socket.closeConnection();
        loseNextReply(phone, 'DELETE');
        await expect(phone.session.deleteAccount()).rejects.toThrow(ConnectionError);

        await phone.session.deleteAccount();

        expect(phone.credentials.getToken()).toBeNull();
    });

    test('that is refused keeps the session', async () => {
        const { anna } = await createTeam();
        const phone = await startPhone(anna);

        await expect(phone.session.deleteAccount()).rejects.toMatchObject({ code: 'farm_has_members' });

        expect(phone.credentials.getToken()).toBe(anna.token);
    });
});

test('a reinstall on iOS starts signed out and revokes the token that the keychain kept', async () => {
    const { tom } = await createTeam();
    const reinstalledPhone = await killApp(await startPhone(tom));
    reinstalledPhone.platform.storage.values.clear();

    await reinstalledPhone.runtime.startServices();

    expect(reinstalledPhone.credentials.getToken()).toBeNull();
    await waitUntil(() => expect(findStoredKeys(reinstalledPhone, [tom.token])).toEqual([]));
    await expect(readResponse(tom.api.GET('/me'))).rejects.toMatchObject({ code: 'unauthorized' });
});
