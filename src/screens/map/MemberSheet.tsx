import { type ReactElement, useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { millisecondsInSecond } from 'date-fns/constants';

import type { Member } from '@api/schema';
import AppText from '@components/AppText';
import Avatar from '@components/Avatar';
import Sheet from '@components/Sheet';
import SheetHeader from '@components/SheetHeader';
import { useMe } from '@hooks/useMe';
import { useOwnPosition } from '@hooks/useOwnPosition';
import { useSharingStatus } from '@hooks/useSharingStatus';
import { useMember, useMemberFix } from '@hooks/useTeam';
import { isStaleAge } from '@util/fixAge';
import { getFirstName } from '@util/text';
import { SPACING } from '@util/theme';

import MemberTaskRow from '../tasks/MemberTaskRow';
import MemberDrivingRow from '../tracks/MemberDrivingRow';
import { OwnActions, TeammateActions } from './MemberActions';
import MemberStatistics from './MemberStatistics';
import { describeMissingFix, formatFixAge } from './memberTexts';
import StatusText from './StatusText';
import { useFixAgeMs } from './useFixAgeMs';

interface MemberSheetProps {
    userId: string;
    onClose(): void;
    onHeightChange(height: number): void;
}

const AVATAR_SIZE = 56;
const MAX_HEIGHT_RATIO = 0.58;
const FULL_CONTENT_HEIGHT = 440;

export default function MemberSheet({ userId, onClose, onHeightChange }: MemberSheetProps): ReactElement {
    const isOwn = useMe().user.id === userId;
    const member = useMember(userId);
    const hasLeftFarm = !isOwn && !member;

    useEffect(() => {
        if (hasLeftFarm) onClose();
    }, [hasLeftFarm, onClose]);

    return (
        <Sheet hasBackdrop={false} maxHeightRatio={MAX_HEIGHT_RATIO} onClose={onClose} onHeightChange={onHeightChange}>
            {isOwn ? <OwnDetails onClose={onClose} /> : member && <TeammateDetails member={member} onClose={onClose} />}
        </Sheet>
    );
}

function TeammateDetails({ member, onClose }: { member: Member; onClose(): void }): ReactElement {
    const { userId, displayName, sharingOn } = member;
    const { height, fontScale } = useWindowDimensions();
    const ownPosition = useOwnPosition();
    const fix = useMemberFix(userId);
    const ageMs = useFixAgeMs(fix, millisecondsInSecond);
    const isStale = isStaleAge(ageMs);
    // Where the content scrolls, the actions come before the rows and stay in view.
    const showsActionsFirst = height * MAX_HEIGHT_RATIO < FULL_CONTENT_HEIGHT * fontScale;
    const actions = <TeammateActions person={member} canFollow={fix !== undefined} />;

    return (
        <>
            <SheetHeader
                title={displayName}
                subtitle={
                    <StatusText
                        text={fix ? formatFixAge(ageMs) : describeMissingFix(sharingOn)}
                        isLive={fix !== undefined && !isStale}
                    />
                }
                leading={<Avatar person={member} size={AVATAR_SIZE} appearance={isStale ? 'stale' : 'normal'} />}
                onClose={onClose}
            />
            <View style={styles.summary}>
                {fix ? (
                    <MemberStatistics position={fix} origin={ownPosition} isStale={isStale} />
                ) : (
                    <AppText color='muted' style={styles.explanation}>
                        {getFirstName(displayName)} appears on the map{' '}
                        {sharingOn
                            ? 'as soon as their phone sends a position.'
                            : 'after turning on “Share my location”.'}
                    </AppText>
                )}
            </View>
            {showsActionsFirst && actions}
            <MemberDrivingRow userId={userId} />
            <MemberTaskRow userId={userId} />
            {!showsActionsFirst && actions}
        </>
    );
}

function OwnDetails({ onClose }: { onClose(): void }): ReactElement {
    const { user, farm } = useMe();
    const position = useOwnPosition();
    const sharedFix = useMemberFix(user.id);
    const isVisible = useSharingStatus().isSharingOn || sharedFix !== undefined;
    const displayedPosition = position ?? sharedFix;

    return (
        <>
            <SheetHeader
                title='You'
                subtitle={
                    <StatusText
                        text={isVisible ? 'Visible to your team' : 'Only you see this position'}
                        isLive={isVisible}
                    />
                }
                leading={<Avatar person={user} size={AVATAR_SIZE} />}
                onClose={onClose}
            />
            <View style={styles.summary}>
                {displayedPosition && <MemberStatistics position={displayedPosition} origin={null} />}
            </View>
            <MemberDrivingRow userId={user.id} />
            <MemberTaskRow userId={user.id} />
            {farm && position && <OwnActions />}
        </>
    );
}

const styles = StyleSheet.create({
    explanation: { marginBottom: SPACING.xs },
    summary: { paddingHorizontal: SPACING.l, paddingBottom: SPACING.xs },
});
