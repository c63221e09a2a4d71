import { type ReactElement, useState } from 'react';

import type { StaticScreenProps } from '@react-navigation/native';

import { ApiError, describeError, hasErrorCode } from '@api/errors';
import AppText from '@components/AppText';
import Button from '@components/Button';
import FieldError from '@components/FieldError';
import FormScrollView from '@components/FormScrollView';
import IconTile from '@components/IconTile';
import Screen from '@components/Screen';
import StackHeader from '@components/StackHeader';
import { useAction } from '@hooks/useAction';
import { useServices } from '@hooks/useServices';
import { formatCount } from '@util/text';

import CodeInput, { CODE_LENGTH } from './CodeInput';

interface CodeFailure {
    text: string;
    isWrongCode: boolean;
}

function describeCodeError(error: unknown): string {
    const remainingAttempts = error instanceof ApiError ? (error.remainingAttempts ?? 0) : 0;
    const advice =
        remainingAttempts > 0
            ? `${formatCount(remainingAttempts, 'try', 'tries')} left.`
            : 'Send a new code to try again.';
    return describeError(error, { wrong_code: `That is the wrong code. ${advice}` });
}

export default function SignInCodeScreen({ route }: StaticScreenProps<{ email: string }>): ReactElement {
    const { email } = route.params;
    const { session, notices } = useServices();
    const [code, setCode] = useState('');
    const [failure, setFailure] = useState<CodeFailure | null>(null);

    const verification = useAction(async (enteredCode: string) => {
        if (enteredCode.length < CODE_LENGTH) {
            setFailure({ text: `Enter all ${CODE_LENGTH} digits`, isWrongCode: false });
            return;
        }
        try {
            await session.verifyCode(email, enteredCode);
        } catch (error) {
            setFailure({ text: describeCodeError(error), isWrongCode: hasErrorCode(error, 'wrong_code') });
        }
    });

    const newCodeRequest = useAction(async () => {
        await session.requestCode(email);
        setCode('');
        setFailure(null);
        notices.showNotice({ kind: 'success', title: 'New code sent', text: 'The earlier code no longer works.' });
    });

    function handleCodeChange(nextCode: string): void {
        if (nextCode === code) return;
        setCode(nextCode);
        setFailure(null);
        if (nextCode.length === CODE_LENGTH) void verification.runAction(nextCode);
    }

    return (
        <Screen>
            <StackHeader />
            <FormScrollView>
                <IconTile icon='mail-unread-outline' size={56} />
                <AppText role='heading' variant='largeTitle'>
                    Check your e-mail
                </AppText>
                <AppText color='muted'>
                    Enter the {CODE_LENGTH}-digit code we sent to <AppText weight='semibold'>{email}</AppText>. It lasts
                    10 minutes.
                </AppText>
                <CodeInput code={code} hasError={failure?.isWrongCode ?? false} onChangeCode={handleCodeChange} />
                <FieldError text={failure?.text} />
                <Button label='Sign in' onPress={() => verification.runAction(code)} isBusy={verification.isRunning} />
                <Button
                    label='Send a new code'
                    variant='plain'
                    onPress={newCodeRequest.runAction}
                    isBusy={newCodeRequest.isRunning}
                />
            </FormScrollView>
        </Screen>
    );
}
