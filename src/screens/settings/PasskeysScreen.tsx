import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import ActionBar from '@components/ActionBar';
import AppText from '@components/AppText';
import Button from '@components/Button';
import EmptyState from '@components/EmptyState';
import IconTile from '@components/IconTile';
import LoadingState from '@components/LoadingState';
import OfflineStrip from '@components/OfflineStrip';
import Screen from '@components/Screen';
import StackHeader from '@components/StackHeader';
import { useAction } from '@hooks/useAction';
import { useLoadState, useRecords } from '@hooks/useCollection';
import { useServices } from '@hooks/useServices';
import { SPACING } from '@util/theme';
import { compareTimestamps } from '@util/time';

import PasskeyRow from './PasskeyRow';

const EXPLANATION = 'A passkey signs you in with your fingerprint, face or screen lock, with no e-mail to wait for.';

const ERROR_TEXTS = {
    validation_failed: 'The passkey could not be verified. Try again',
    passkey_exists: 'This passkey is already saved',
    passkey_limit_reached: 'You have too many passkeys. Remove one first',
};

const DECORATIONS = [
    <IconTile key='face' icon={{ material: 'face-recognition' }} tone='info' />,
    <IconTile key='key' icon='key' tone='warning' />,
    <IconTile key='lock' icon='lock-closed' tone='warning' />,
    <IconTile key='phone' icon='phone-portrait' tone='info' />,
];

export default function PasskeysScreen(): ReactElement {
    const loadState = useLoadState(useServices().passkeys.collection);
    return (
        <Screen>
            <StackHeader title='Passkeys' />
            <OfflineStrip text='You need one to change passkeys.' />
            {loadState.isLoaded ? (
                <PasskeyList />
            ) : (
                <LoadingState loadState={loadState} errorTitle='Passkeys could not be loaded' />
            )}
        </Screen>
    );
}

function PasskeyList(): ReactElement {
    const { passkeys } = useServices();
    const records = [...useRecords(passkeys.collection)].sort((left, right) =>
        compareTimestamps(left.createdAt, right.createdAt),
    );
    const addition = useAction(passkeys.addPasskey, ERROR_TEXTS);
    const addButton = (
        <Button label='Add a passkey' icon='add' onPress={addition.runAction} isBusy={addition.isRunning} />
    );

    if (records.length === 0) {
        return (
            <EmptyState icon='finger-print' decorations={DECORATIONS} title='Sign in with one tap' text={EXPLANATION}>
                {addButton}
            </EmptyState>
        );
    }
    return (
        <>
            <ScrollView>
                {records.map((passkey) => (
                    <PasskeyRow key={passkey.id} passkey={passkey} />
                ))}
                <AppText variant='label' color='muted' style={styles.explanation}>
                    {EXPLANATION} A code by e-mail always works too.
                </AppText>
            </ScrollView>
            <ActionBar>{addButton}</ActionBar>
        </>
    );
}

const styles = StyleSheet.create({
    explanation: { padding: SPACING.l },
});
