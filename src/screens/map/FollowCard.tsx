import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { millisecondsInSecond } from 'date-fns/constants';
import { useStore } from 'zustand';

import type { Member } from '@api/schema';
import AppText from '@components/AppText';
import Avatar from '@components/Avatar';
import FloatingCard from '@components/FloatingCard';
import IconButton from '@components/IconButton';
import Touchable from '@components/Touchable';
import { useServices } from '@hooks/useServices';
import { useMemberFix } from '@hooks/useTeam';
import { formatLongAge, isStaleAge } from '@util/fixAge';
import { getFirstName } from '@util/text';
import { SPACING } from '@util/theme';

import StatusText from './StatusText';
import { useFixAgeMs } from './useFixAgeMs';

/** Names the followed member, returns the camera to them after a gesture, and stops following. */
export default function FollowCard({ member }: { member: Member }): ReactElement {
    const { map } = useServices();
    const isCameraLocked = useStore(map.store, (state) => state.cameraLock === 'followedMember');
    const ageMs = useFixAgeMs(useMemberFix(member.userId), millisecondsInSecond);
    const firstName = getFirstName(member.displayName);

    return (
        <FloatingCard style={styles.card}>
            <Touchable onPress={() => map.startFollowing(member.userId)} style={styles.member}>
                <Avatar person={member} appearance={isStaleAge(ageMs) ? 'stale' : 'normal'} />
                <View style={styles.texts}>
                    <AppText weight='semibold' numberOfLines={2}>
                        Following {firstName}
                    </AppText>
                    {isCameraLocked ? (
                        <StatusText text={formatLongAge(ageMs)} isLive={!isStaleAge(ageMs)} />
                    ) : (
                        <AppText variant='label' weight='semibold' color='primary'>
                            Tap to re-centre
                        </AppText>
                    )}
                </View>
            </Touchable>
            <IconButton icon='close' label={`Unfollow ${firstName}`} variant='neutral' onPress={map.stopFollowing} />
        </FloatingCard>
    );
}

const styles = StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.s },
    member: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.m },
    texts: { flex: 1 },
});
