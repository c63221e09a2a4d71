import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Farm } from '@api/schema';
import AppText from '@components/AppText';
import FloatingCard from '@components/FloatingCard';
import Icon from '@components/Icon';
import Touchable from '@components/Touchable';
import { useLoadState } from '@hooks/useCollection';
import { useColors } from '@hooks/useColors';
import { useMe } from '@hooks/useMe';
import { useServices } from '@hooks/useServices';
import { useSharingStatus } from '@hooks/useSharingStatus';
import { useMembers } from '@hooks/useTeam';
import { SPACING } from '@util/theme';

import StartDrivingButton from '../tracks/StartDrivingButton';
import InviteCard from './InviteCard';
import StatusText from './StatusText';
import TeamLoadError from './TeamLoadError';
import TeamMemberList, { TeamMemberListSkeleton } from './TeamMemberList';

interface TeamCardProps {
    farm: Farm;
    /** Collapses the card to one row, until the user expands it. */
    isCompact: boolean;
}

export default function TeamCard({ farm, isCompact }: TeamCardProps): ReactElement {
    const { team } = useServices();
    const colors = useColors();
    const memberCount = useMembers().length;
    const pendingLoad = [useLoadState(team.members), useLoadState(team.fixes)].find(({ isLoaded }) => !isLoaded);
    const [isExpandedByUser, setIsExpandedByUser] = useState<boolean>();
    const isExpanded = isExpandedByUser ?? !isCompact;

    if (memberCount === 1) return <InviteCard inviteCode={farm.inviteCode} isCompact={isCompact} />;
    if (pendingLoad?.errorText !== undefined) {
        return (
            <FloatingCard>
                <TeamLoadError text={pendingLoad.errorText} />
                <StartDrivingButton />
            </FloatingCard>
        );
    }
    return (
        <FloatingCard style={!isExpanded && styles.collapsedCard}>
            <Touchable
                aria-expanded={isExpanded}
                accessibilityHint={isExpanded ? 'Hides the team list' : 'Shows the team list'}
                onPress={() => setIsExpandedByUser(!isExpanded)}
                style={[styles.header, isExpanded ? styles.expandedHeader : styles.collapsedHeader]}
            >
                <View style={[styles.titles, isExpanded && styles.expandedTitles]}>
                    <AppText
                        variant={isExpanded ? 'heading' : 'body'}
                        weight='semibold'
                        numberOfLines={1}
                        style={styles.farmName}
                    >
                        {farm.name}
                    </AppText>
                    {pendingLoad ? <StatusText text='Loading…' isLive={false} /> : <SharingCount />}
                </View>
                <Icon source={isExpanded ? 'chevron-down' : 'chevron-up'} color={colors.muted} size={18} />
            </Touchable>
            {isExpanded && (pendingLoad ? <TeamMemberListSkeleton /> : <TeamMemberList />)}
            <StartDrivingButton style={!isExpanded && styles.collapsedButton} />
        </FloatingCard>
    );
}

function SharingCount(): ReactElement {
    const { user } = useMe();
    const members = useMembers();
    // The phone's own switch is ahead of the member list while its change is unsent.
    const { isSharingOn } = useSharingStatus();
    const sharingCount = members.filter((member) =>
        member.userId === user.id ? isSharingOn : member.sharingOn,
    ).length;
    return <StatusText text={`${sharingCount} of ${members.length} sharing`} isLive={sharingCount > 0} />;
}

const styles = StyleSheet.create({
    collapsedCard: { flexDirection: 'row', alignItems: 'center', gap: SPACING.s },
    header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, paddingLeft: SPACING.xs },
    // The touch target extends into the card's padding.
    expandedHeader: { marginVertical: -SPACING.m, paddingTop: SPACING.xs, gap: SPACING.s },
    collapsedHeader: { flex: 1 },
    titles: { flex: 1 },
    expandedTitles: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.s },
    farmName: { flexShrink: 1 },
    collapsedButton: { maxWidth: '50%', paddingHorizontal: SPACING.m },
});
