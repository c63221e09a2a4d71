import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@components/AppText';
import Icon from '@components/Icon';
import Touchable from '@components/Touchable';
import { useColors } from '@hooks/useColors';
import { useMe } from '@hooks/useMe';
import { useSharingStatus } from '@hooks/useSharingStatus';
import { useMembers } from '@hooks/useTeam';
import { SPACING } from '@util/theme';

import StatusText from './StatusText';

interface TeamCardHeaderProps {
    farmName: string;
    isLoading: boolean;
    isExpanded: boolean;
    onPress(): void;
}

/** The farm's name and how many members share their location. A tap expands or collapses the card. */
export default function TeamCardHeader({
    farmName,
    isLoading,
    isExpanded,
    onPress,
}: TeamCardHeaderProps): ReactElement {
    const colors = useColors();
    const { user } = useMe();
    const members = useMembers();
    // The phone's own switch is ahead of the member list while its change is unsent.
    const { isSharingOn } = useSharingStatus();
    const sharingCount = members.filter(({ userId, sharingOn }) =>
        userId === user.id ? isSharingOn : sharingOn,
    ).length;

    return (
        <Touchable
            aria-expanded={isExpanded}
            accessibilityHint={isExpanded ? 'Hides the team list' : 'Shows the team list'}
            onPress={onPress}
            style={isExpanded ? styles.expanded : styles.collapsed}
        >
            <View style={styles.title}>
                <AppText
                    variant={isExpanded ? 'heading' : 'body'}
                    weight='semibold'
                    numberOfLines={1}
                    style={styles.name}
                >
                    {farmName}
                </AppText>
                <Icon source={isExpanded ? 'chevron-down' : 'chevron-up'} color={colors.muted} size={18} />
            </View>
            <StatusText
                text={isLoading ? 'Loading…' : `${sharingCount} of ${members.length} sharing`}
                isLive={!isLoading && sharingCount > 0}
            />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    collapsed: { flex: 1, justifyContent: 'center', paddingLeft: SPACING.xs },
    expanded: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: SPACING.m,
        // The touch target extends into the card's padding.
        marginVertical: -SPACING.m,
        paddingTop: SPACING.xs,
        paddingHorizontal: SPACING.xs,
    },
    title: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
    name: { flexShrink: 1 },
});
