import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Farm } from '@api/schema';
import AppText from '@components/AppText';
import { useConfirmedAction } from '@hooks/useConfirmedAction';
import { useMe } from '@hooks/useMe';
import { useServices } from '@hooks/useServices';
import { useUnsentCounts } from '@hooks/useUnsentCounts';
import { FORMER_MEMBER_NAME, formatCount } from '@util/text';
import { SPACING } from '@util/theme';

import { OWNER_ERROR_TEXTS } from './memberActionTexts';
import MenuRow from './MenuRow';

/** Leaves the farm, or deletes it for an owner who is alone. Any other owner is told to hand it over first. */
export default function LeaveFarmRow({ farm, memberCount }: { farm: Farm; memberCount: number }): ReactElement {
    const services = useServices();
    const { user } = useMe();
    const { totalCount } = useUnsentCounts();
    const unsentWarning = totalCount > 0 ? ` ${formatCount(totalCount, 'unsent change')} will not be sent.` : '';

    const leaving = useConfirmedAction(
        {
            icon: 'exit-outline',
            title: `Leave ${farm.name}?`,
            text: `You lose its map, chats and tasks, and need an invite code to return. Your messages and tracks stay and show “${FORMER_MEMBER_NAME}”.${unsentWarning}`,
            confirmLabel: 'Leave farm',
            isDestructive: true,
        },
        () => services.farm.leaveFarm(farm.id, user.id),
    );
    const deletion = useConfirmedAction(
        {
            icon: 'trash-outline',
            title: `Delete ${farm.name}?`,
            text: 'You are its only member, so leaving deletes the farm with all its machines, tracks, placemarks, tasks and chats. This cannot be undone.',
            confirmLabel: 'Delete farm',
            isDestructive: true,
        },
        () => services.farm.deleteFarm(farm.id),
        OWNER_ERROR_TEXTS,
    );

    const isOwner = farm.ownerId === user.id;
    if (isOwner && memberCount > 1) {
        return (
            <AppText variant='label' color='muted' style={styles.hint}>
                You own this farm. To leave it, first tap a member and hand the farm over.
            </AppText>
        );
    }
    const { runAction, isRunning } = isOwner ? deletion : leaving;
    return (
        <MenuRow
            icon='exit-outline'
            tone='danger'
            title={isOwner ? 'Leave and delete farm' : 'Leave farm'}
            hasSeparator={false}
            isBusy={isRunning}
            onPress={runAction}
        />
    );
}

const styles = StyleSheet.create({
    hint: { margin: SPACING.l },
});
