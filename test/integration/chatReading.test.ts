import { signInByEmail } from '@dev/apiUser';
import { markRead, openDirectConversation, postMessage } from '@dev/chat';
import { createTeam } from '@test/support/accounts';
import { fetchUnreadCount, getConversation, getShownUnreadCount, postNumberedMessages } from '@test/support/chat';
import { type Phone, restartApp, startPhone, waitForSynchronization } from '@test/support/phone';
import { waitUntil } from '@test/support/waitUntil';

/** Returns Tom's phone with two unread messages in the farm chat. */
async function startPhoneWithUnreadMessages() {
    const team = await createTeam();
    await postNumberedMessages(team.anna, team.farm.id, 2);
    return { ...team, phone: await startPhone(team.tom) };
}

function openAndLeaveConversation(phone: Phone, conversationId: string) {
    const deactivateConversation = phone.chat.activateConversation(conversationId);
    deactivateConversation();
}

test("reading on one phone clears the count on the user's other phone", async () => {
    const { tom, farm, phone } = await startPhoneWithUnreadMessages();
    const otherPhone = await startPhone(await signInByEmail(tom.serverUrl, tom.user.email));

    openAndLeaveConversation(phone, farm.id);

    await waitUntil(() => expect(getShownUnreadCount(otherPhone, farm.id)).toBe(0));
});

test('reading offline clears the count at once', async () => {
    const { farm, phone } = await startPhoneWithUnreadMessages();
    phone.platform.network.setOnline(false);

    openAndLeaveConversation(phone, farm.id);

    expect(getShownUnreadCount(phone, farm.id)).toBe(0);
});

test('a marker that was set offline survives a restart and covers only the messages that were shown', async () => {
    const { anna, tom, farm, phone } = await startPhoneWithUnreadMessages();
    phone.platform.network.setOnline(false);
    await postMessage(anna, farm.id, { text: 'Not shown yet' });
    openAndLeaveConversation(phone, farm.id);
    await phone.platform.device.setForeground(false);

    const restartedPhone = await restartApp(phone);
    await restartedPhone.platform.device.setForeground(true);
    await waitForSynchronization(restartedPhone);

    expect(await fetchUnreadCount(tom, farm.id)).toBe(1);
    expect(getShownUnreadCount(restartedPhone, farm.id)).toBe(1);
});

test('a message that arrives in the open conversation is marked read', async () => {
    const { anna, tom, farm, phone } = await startPhoneWithUnreadMessages();
    phone.chat.activateConversation(farm.id);

    await postMessage(anna, farm.id, { text: 'Hello' });

    await waitUntil(() => expect(getConversation(phone, farm.id)?.readSeq).toBe(3));
    expect(await fetchUnreadCount(tom, farm.id)).toBe(0);
});

test('a message that arrives while the app is in the background stays unread', async () => {
    const { anna, farm, phone } = await startPhoneWithUnreadMessages();
    phone.chat.activateConversation(farm.id);
    await phone.platform.device.setForeground(false);

    await postMessage(anna, farm.id, { text: 'Hello' });
    await phone.sync.synchronizeState();

    expect(getShownUnreadCount(phone, farm.id)).toBe(1);
});

test('messages notify, except in the open conversation', async () => {
    const { anna, tom, farm } = await createTeam();
    const phone = await startPhone(tom);
    const recordNotification = jest.fn();
    phone.socket.addEventListener('notification:new', recordNotification);
    phone.chat.activateConversation(farm.id);

    await postMessage(anna, farm.id, { text: 'In the open conversation' });
    await waitUntil(() => expect(recordNotification).toHaveBeenCalled());
    await postMessage(anna, await openDirectConversation(anna, tom), { text: 'In another conversation' });

    await waitUntil(() =>
        expect(phone.platform.notifier.state.shownNotifications).toMatchObject([{ body: 'In another conversation' }]),
    );
});

test('reading a message on another phone dismisses its notification', async () => {
    const { anna, tom, farm } = await createTeam();
    const { platform } = await startPhone(tom);
    const message = await postMessage(anna, farm.id, { text: 'Hello' });
    await waitUntil(() => expect(platform.notifier.state.shownNotifications).toHaveLength(1));

    await markRead(tom, message);

    await waitUntil(() => expect(platform.notifier.state.shownNotifications).toEqual([]));
});
