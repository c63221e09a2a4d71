import { createUser } from '@test/support/accounts';
import { killApp, startPhone } from '@test/support/phone';
import { waitUntil } from '@test/support/waitUntil';

test('opening the app resynchronizes once, after the socket has connected', async () => {
    const phone = await killApp(await startPhone(await createUser('Anna Berg')));
    const connectionStates: boolean[] = [];
    jest.spyOn(phone.sync, 'synchronizeState').mockImplementation(async () => {
        connectionStates.push(phone.socket.isConnected());
    });

    await phone.runtime.startServices();
    await waitUntil(() => expect(phone.socket.isConnected()).toBe(true));

    expect(connectionStates).toEqual([true]);
});
