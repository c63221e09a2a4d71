import { fireEvent, screen } from '@testing-library/react-native';

import type { Message } from '@api/schema';
import { buildFarmConversation, buildMessage } from '@test/support/chatRecords';
import { renderApp } from '@test/support/renderApp';

async function renderChatList(messages: Message[]) {
    await renderApp({
        routes: {
            'GET /conversations': () => ({ items: [buildFarmConversation(messages)] }),
            'GET /conversations/farm/messages': () => ({ items: messages }),
        },
    });
    fireEvent.press(await screen.findByRole('tab', { name: /^Chat/ }));
}

async function renderFarmChat(messages: Message[]) {
    await renderChatList(messages);
    fireEvent.press(await screen.findByRole('button', { name: /^North Field,/ }));
    await screen.findByLabelText('Message');
}

test('the tab and the row show the unread count', async () => {
    await renderChatList([buildMessage(1), buildMessage(2)]);

    expect(await screen.findByRole('button', { name: /^North Field, 2 unread, Tom: Load 2/ })).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'Chat, 2 unread' })).toBeOnTheScreen();
});

test('a sender who has left shows as "former member"', async () => {
    await renderFarmChat([buildMessage(1, { senderId: 'removed-user' })]);

    expect(await screen.findByText('former member')).toBeOnTheScreen();
});

test('a placemark that the user cannot see shows as not available', async () => {
    await renderFarmChat([buildMessage(1, { kind: 'placemark', text: '', placemarkId: 'hidden-placemark' })]);

    expect(await screen.findByText('Placemark not available')).toBeOnTheScreen();
});

test('a message without a connection leaves the composer and shows as pending', async () => {
    await renderFarmChat([]);

    fireEvent.changeText(screen.getByLabelText('Message'), 'Gate is open');
    fireEvent.press(screen.getByRole('button', { name: 'Send' }));

    expect(await screen.findByText('Pending')).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

test('a text above the limit names the limit and cannot be sent', async () => {
    await renderFarmChat([]);

    fireEvent.changeText(screen.getByLabelText('Message'), '🚜'.repeat(4001));

    expect(screen.getByText('Use at most 4000 characters')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});
