import { createUser, getServerUrl } from '@test/support/accounts';
import { createPhone, createPhonePlatform, recordNotices, startPhone } from '@test/support/phone';

async function startSignedOutPhone() {
    const phone = createPhone(createPhonePlatform(getServerUrl()));
    await phone.runtime.startServices();
    return phone;
}

test('cancelling the sign-in dialog is not an error', async () => {
    const phone = await startSignedOutPhone();
    const notices = recordNotices(phone);
    phone.platform.passkeys.state.result = { failure: 'cancelled' };

    await phone.passkeys.signInWithPasskey();

    expect(notices).toEqual([]);
});

test('cancelling the registration dialog is not an error', async () => {
    const phone = await startPhone(await createUser('Anna Berg'));
    const notices = recordNotices(phone);
    phone.platform.passkeys.state.result = { failure: 'cancelled' };

    await phone.passkeys.addPasskey();

    expect(notices).toEqual([]);
});

test('a phone without a passkey says so', async () => {
    const phone = await startSignedOutPhone();
    const notices = recordNotices(phone);
    phone.platform.passkeys.state.result = { failure: 'noPasskey' };

    await phone.passkeys.signInWithPasskey();

    expect(notices).toMatchObject([{ kind: 'error', title: 'No passkey on this phone' }]);
});

test('a refused assertion is not reported as an expired token', async () => {
    const phone = await startSignedOutPhone();
    phone.platform.passkeys.state.result = { credential: { id: 'unknown' } };

    await expect(phone.passkeys.signInWithPasskey()).rejects.toMatchObject({ code: 'unauthorized' });

    expect(phone.session.store.getState().hasExpired).toBe(false);
});
