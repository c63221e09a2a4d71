import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Farm } from '@api/schema';
import FloatingCard from '@components/FloatingCard';
import { useLoadState } from '@hooks/useCollection';
import { useServices } from '@hooks/useServices';
import { useMembers } from '@hooks/useTeam';
import { SPACING } from '@util/theme';

import StartDrivingButton from '../tracks/StartDrivingButton';
import InviteCard from './InviteCard';
import TeamCardHeader from './TeamCardHeader';
import TeamLoadError from './TeamLoadError';
import TeamMemberList, { TeamMemberListSkeleton } from './TeamMemberList';

interface TeamCardProps {
    farm: Farm;
    /** Collapses the card to one row, until the user expands it. */
    isCompact: boolean;
}

export default function TeamCard({ farm, isCompact }: TeamCardProps): ReactElement {
    const { team } = useServices();
    const memberCount = useMembers().length;
    const pendingLoad = [useLoadState(team.members), useLoadState(team.fixes)].find(({ isLoaded }) => !isLoaded);
    const [isExpandedByUser, setIsExpandedByUser] = useState<boolean>();
    const isExpanded = isExpandedByUser ?? !isCompact;

    if (memberCount === 1) return <InviteCard inviteCode={farm.inviteCode} isCompact={isCompact} />;
    if (pendingLoad?.errorText !== undefined) {
        return (
            <FloatingCard>
                <TeamLoadError text={pendingLoad.errorText} isCompact={isCompact} />
                <StartDrivingButton />
            </FloatingCard>
        );
    }
    return (
        <FloatingCard style={!isExpanded && styles.collapsedCard}>
            <TeamCardHeader
                farmName={farm.name}
                isLoading={pendingLoad !== undefined}
                isExpanded={isExpanded}
                onPress={() => setIsExpandedByUser(!isExpanded)}
            />
            {isExpanded && (pendingLoad ? <TeamMemberListSkeleton /> : <TeamMemberList />)}
            <StartDrivingButton hasIcon={isExpanded} style={!isExpanded && styles.collapsedButton} />
        </FloatingCard>
    );
}

const styles = StyleSheet.create({
    collapsedCard: { flexDirection: 'row', alignItems: 'center', gap: SPACING.s },
    collapsedButton: { maxWidth: '50%', paddingHorizontal: SPACING.m },
});
