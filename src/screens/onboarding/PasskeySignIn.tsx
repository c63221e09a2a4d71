import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@components/AppText';
import Button from '@components/Button';
import { useAction } from '@hooks/useAction';
import { useColors } from '@hooks/useColors';
import { useServices } from '@hooks/useServices';
import { SPACING } from '@util/theme';

const ERROR_TEXTS = { unauthorized: 'That passkey was not accepted. Sign in with a code instead' };

export default function PasskeySignIn(): ReactElement {
    const signIn = useAction(useServices().passkeys.signInWithPasskey, ERROR_TEXTS);
    const lineStyle = [styles.line, { backgroundColor: useColors().border }];
    return (
        <>
            <View aria-hidden style={styles.divider}>
                <View style={lineStyle} />
                <AppText variant='label' color='muted'>
                    or
                </AppText>
                <View style={lineStyle} />
            </View>
            <Button
                label='Sign in with a passkey'
                icon='finger-print'
                variant='secondary'
                onPress={signIn.runAction}
                isBusy={signIn.isRunning}
            />
        </>
    );
}

const styles = StyleSheet.create({
    divider: { flexDirection: 'row', alignItems: 'center', gap: SPACING.m },
    line: { flex: 1, height: 1 },
});
