import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Friendship } from '@api/schema';
import AppText from '@components/AppText';
import Button from '@components/Button';
import IconTile from '@components/IconTile';
import { useAction } from '@hooks/useAction';
import { useColors } from '@hooks/useColors';
import { useServices } from '@hooks/useServices';
import { RADII, SPACING } from '@util/theme';

import { useFriendshipRemoval } from './useFriendshipRemoval';

const ERROR_TEXTS = { not_found: 'The farm has withdrawn this request' };

/** A farm's request, as the provider sees it. */
export default function FriendRequestCard({ friendship: { id, farmName } }: { friendship: Friendship }): ReactElement {
    const { friends } = useServices();
    const colors = useColors();
    const acceptance = useAction(() => friends.acceptFriendship(id), ERROR_TEXTS);
    const removal = useFriendshipRemoval(id, {
        title: 'Decline the request?',
        text: `${farmName} would have to send a new one to work with you.`,
        confirmLabel: 'Decline request',
    });
    return (
        <View style={[styles.card, { borderColor: colors.primary }]}>
            <View style={styles.header}>
                <IconTile icon={{ material: 'barn' }} size={48} />
                <View style={styles.texts}>
                    <AppText variant='label' weight='semibold' color='primary'>
                        Friend request
                    </AppText>
                    <AppText role='heading' variant='heading'>
                        {farmName}
                    </AppText>
                </View>
            </View>
            <AppText variant='label' color='muted'>
                Accept to chat with this farm, get tasks and see the placemarks it shares. It won’t see your position.
            </AppText>
            <View style={styles.actions}>
                <Button
                    label='Decline'
                    accessibilityLabel={`Decline ${farmName}`}
                    variant='neutral'
                    onPress={removal.runAction}
                    style={styles.action}
                />
                <Button
                    label='Accept'
                    accessibilityLabel={`Accept ${farmName}`}
                    isBusy={acceptance.isRunning}
                    onPress={acceptance.runAction}
                    style={styles.action}
                />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    card: { gap: SPACING.m, padding: SPACING.l, borderWidth: 2, borderRadius: RADII.card },
    header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.m },
    texts: { flex: 1 },
    actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.s },
    action: { flexGrow: 1 },
});
