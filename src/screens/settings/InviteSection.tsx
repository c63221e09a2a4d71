import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Farm } from '@api/schema';
import AppText from '@components/AppText';
import Button from '@components/Button';
import InviteCodeCard from '@components/InviteCodeCard';
import { useConfirmedAction } from '@hooks/useConfirmedAction';
import { useServices } from '@hooks/useServices';
import { SPACING } from '@util/theme';

export default function InviteSection({ farm }: { farm: Farm }): ReactElement {
    const services = useServices();
    const replacement = useConfirmedAction(
        {
            icon: 'refresh',
            title: 'Replace the invite code?',
            text: 'The current code stops working. Everyone who has already joined stays in the farm.',
            confirmLabel: 'Replace code',
        },
        () => services.farm.replaceInviteCode(farm.id),
    );
    return (
        <>
            <InviteCodeCard style={styles.card} />
            <View style={styles.row}>
                <AppText variant='label' color='muted' style={styles.hint}>
                    Anyone with it can join.
                </AppText>
                <Button
                    label='Replace code'
                    variant='plain'
                    onPress={replacement.runAction}
                    isBusy={replacement.isRunning}
                />
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    card: { marginHorizontal: SPACING.l, marginTop: SPACING.s },
    row: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.l },
    hint: { flex: 1 },
});
