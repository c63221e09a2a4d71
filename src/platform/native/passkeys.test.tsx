import { create, get } from 'react-native-passkeys';

import { createNativePasskeyClient } from './passkeys';

jest.mock('react-native-passkeys', () => ({ create: jest.fn(), get: jest.fn() }));

const OPTIONS = { challenge: 'Y2hhbGxlbmdl', rpId: 'headland.test' };
const CREDENTIAL = { id: 'aWQ', type: 'public-key' };

const client = createNativePasskeyClient();

describe.each([
    ['createCredential', create as jest.Mock],
    ['getAssertion', get as jest.Mock],
] as const)('%s', (method, nativeFunction) => {
    test('passes the bare options and returns the credential', async () => {
        nativeFunction.mockResolvedValue(CREDENTIAL);

        expect(await client[method](OPTIONS)).toEqual({ credential: CREDENTIAL });
        expect(nativeFunction).toHaveBeenLastCalledWith(OPTIONS);
    });

    test.each([
        ['ERR_USER_CANCELLED', 'User cancelled the passkey interaction', 'cancelled'],
        ['ERR_BIOMETRIC', 'Biometrics must be enabled', 'biometricsUnavailable'],
        ['ERR_UNKNOWN', 'An unknown exception occured', 'unknown'],
        ['Passkey Get', 'UserCancelled', 'cancelled'],
        ['Passkey Get', 'NoCredentials', 'noPasskey'],
        ['Passkey Create', 'DomError: InvalidStateError - excluded', 'alreadyRegistered'],
        ['Passkey Create', 'NotSupported', 'unsupported'],
    ])('maps code "%s" with message "%s" to %s', async (code, message, expectedFailure) => {
        nativeFunction.mockRejectedValue(Object.assign(new Error(message), { code }));

        expect(await client[method](OPTIONS)).toEqual({ failure: expectedFailure });
    });
});
