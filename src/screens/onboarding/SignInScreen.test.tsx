import { Keyboard } from 'react-native';

import { act, fireEvent, screen } from '@testing-library/react-native';

import { createJsonResponse } from '@test/fakes/network';
import { renderApp } from '@test/support/renderApp';

function submitEmail(email: string) {
    fireEvent.changeText(screen.getByLabelText('E-mail'), email);
    fireEvent.press(screen.getByRole('button', { name: 'Send me a code' }));
}

test('a malformed address shows its error beside the field', async () => {
    await renderApp({ me: null });

    submitEmail('anna');

    expect(await screen.findByText('Enter an address like name@farm.com')).toBeOnTheScreen();
});

test('an unreachable server shows "No connection, try again"', async () => {
    await renderApp({ me: null });

    submitEmail('anna@example.test');

    expect(await screen.findByText('No connection, try again')).toBeOnTheScreen();
});

test('the keyboard closes while the code is requested', async () => {
    await renderApp({ me: null, routes: { 'POST /auth/code/request': () => new Promise(() => {}) } });
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await act(async () => submitEmail('anna@example.test'));

    expect(dismissKeyboard).toHaveBeenCalled();
    expect(screen.queryByLabelText('6-digit code')).toBeNull();
});

test('a wrong code shows the remaining attempts', async () => {
    const refusal = { code: 'wrong_code', message: 'code is wrong', remainingAttempts: 4 };
    await renderApp({
        me: null,
        routes: {
            'POST /auth/code/request': () => ({}),
            'POST /auth/code/verify': () => createJsonResponse(refusal, 401),
        },
    });
    submitEmail('anna@example.test');

    fireEvent.changeText(await screen.findByLabelText('6-digit code'), '482 917');

    expect(await screen.findByText('That is the wrong code. 4 tries left.')).toBeOnTheScreen();
});

test('an expired token leads to sign-in with an explanation', async () => {
    const { session } = await renderApp();

    await act(() => session.expireSession());

    expect(screen.getByText('You were signed out')).toBeOnTheScreen();
});
