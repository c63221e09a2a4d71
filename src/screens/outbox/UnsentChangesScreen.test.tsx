import { act, screen, userEvent } from '@testing-library/react-native';

import { ApiError } from '@api/errors';
import { pressButton } from '@test/support/pressButton';
import { renderApp } from '@test/support/renderApp';

/** Opens the screen from the notice of a refused create, on which a comment depends. A retry succeeds. */
async function openRefusedChange() {
    const services = await renderApp();
    const sendPayload = jest.fn(async (_title: string) => {});
    sendPayload.mockRejectedValueOnce(new ApiError({ code: 'forbidden', message: 'forbidden' }));
    const command = services.outbox.defineCommand<string>({
        entity: 'test',
        queue: 'commands',
        sendPayload,
        describePayload: (title) => ({ title, text: `Text of ${title}` }),
    });
    await act(async () => {
        await command.enqueueItem('New task', { recordId: 'task', createsRecord: true });
        await command.enqueueItem('Comment', { recordId: 'task' });
    });
    await pressButton('Open');
    return { ...services, sendPayload };
}

test('a refused change is listed with its reason, and what depends on it as waiting', async () => {
    await openRefusedChange();

    expect(screen.getByText('You are not allowed to do this')).toBeOnTheScreen();
    expect(screen.getByText('Waiting for a change that was not sent')).toBeOnTheScreen();
});

test('Retry sends the change and what waited for it', async () => {
    const { sendPayload } = await openRefusedChange();

    await pressButton('Retry: New task');

    expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
    expect(sendPayload.mock.calls.flat()).toEqual(['New task', 'New task', 'Comment']);
});

test('Discard names the dependent changes and then removes them too', async () => {
    const { sendPayload } = await openRefusedChange();

    await pressButton('Discard: New task');
    expect(screen.getByText(/also discards 1 change that needs it: • Comment/)).toBeOnTheScreen();
    await userEvent.press(screen.getByLabelText('Discard'));

    expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
    expect(sendPayload).toHaveBeenCalledTimes(1);
});

test('Keep discards nothing', async () => {
    const { outbox } = await openRefusedChange();

    await pressButton('Discard: New task');
    await pressButton('Keep');

    expect(outbox.store.getState().items).toHaveLength(2);
});

test('Copy puts the typed text on the clipboard', async () => {
    const { platform } = await openRefusedChange();

    await pressButton('Copy: Comment');

    expect(platform.device.state.copiedTexts).toEqual(['Text of Comment']);
});

test('the More tab counts a refused change', async () => {
    await openRefusedChange();

    await pressButton('Back');

    expect(await screen.findByRole('tab', { name: /More.*1 to review/ })).toBeOnTheScreen();
});
