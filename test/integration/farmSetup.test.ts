import { ConnectionError } from '@api/errors';
import { readResponse } from '@api/httpClient';
import { createFarmWithMembers } from '@dev/apiUser';
import { addFriend } from '@dev/friendships';
import { MEMBER_COLOURS } from '@services/session/profileRules';
import { createTeam, createUser } from '@test/support/accounts';
import { loseNextReply } from '@test/support/lostReply';
import { type Phone, restartApp, startPhone } from '@test/support/phone';

describe.each([
    ['creating a farm', (phone: Phone) => phone.farm.createFarm('North Field')],
    ['joining a farm', (phone: Phone, inviteCode: string) => phone.farm.joinFarm(inviteCode)],
])('%s', (_name, enterFarm) => {
    async function startPhoneWithoutSocket() {
        const { farm } = await createTeam();
        const phone = await startPhone(await createUser('Lena Novak'));
        phone.socket.closeConnection();
        return { phone, inviteCode: farm.inviteCode };
    }

    test('opens the farm without a socket event', async () => {
        const { phone, inviteCode } = await startPhoneWithoutSocket();

        await enterFarm(phone, inviteCode);

        expect(phone.profile.store.getState().me?.farm?.name).toBe('North Field');
    });

    test('succeeds when it is repeated after a lost reply', async () => {
        const { phone, inviteCode } = await startPhoneWithoutSocket();
        loseNextReply(phone, 'POST');
        await expect(enterFarm(phone, inviteCode)).rejects.toThrow(ConnectionError);

        await enterFarm(phone, inviteCode);

        expect(phone.profile.store.getState().me?.farm?.name).toBe('North Field');
    });
});

test('the choice to work as a service provider survives a restart', async () => {
    const phone = await startPhone(await createUser('Rob Fischer'));

    await phone.farm.continueAsProvider();

    expect((await restartApp(phone, { isOnline: false })).farm.setupStore.getState().isProvider).toBe(true);
});

describe('a user with a friendship and no farm', () => {
    async function startFriendPhone() {
        const [{ anna, farm }, rob] = await Promise.all([createTeam(), createUser('Rob Fischer')]);
        const friendship = await addFriend(anna, farm.id, rob);
        return { friendship, phone: await startPhone(rob) };
    }

    test('is a provider on a new phone', async () => {
        const { phone } = await startFriendPhone();

        expect(phone.farm.setupStore.getState().isProvider).toBe(true);
    });

    test('stays a provider when the friendship ends', async () => {
        const { friendship, phone } = await startFriendPhone();

        await phone.friends.endFriendship(friendship.id);

        expect(phone.farm.setupStore.getState().isProvider).toBe(true);
    });
});

test('Profile offers the palette from which the server assigns colours', async () => {
    const palette = Object.values(MEMBER_COLOURS);
    const anna = await createUser('Anna Berg');
    const workers = await Promise.all(palette.slice(1).map(() => createUser('Worker')));
    const { id: farmId } = await createFarmWithMembers('North Field', anna, workers);

    const members = await readResponse(anna.api.GET('/farms/{farmId}/members', { params: { path: { farmId } } }));

    expect(members.items.map((member) => member.colour).sort()).toEqual(palette.sort());
});
