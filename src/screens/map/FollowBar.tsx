import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStore } from 'zustand';

import AppText from '@components/AppText';
import Avatar from '@components/Avatar';
import Button from '@components/Button';
import FloatingCard from '@components/FloatingCard';
import Touchable from '@components/Touchable';
import { useServices } from '@hooks/useServices';
import { useMember } from '@hooks/useTeam';
import { getFirstName } from '@util/text';
import { RADII, SIZES, SPACING } from '@util/theme';

/** Names the followed member, returns the camera to them after a gesture, and stops following. */
export default function FollowBar(): ReactElement | null {
    const { map } = useServices();
    const member = useMember(useStore(map.store, (state) => state.follow?.userId));
    const isCameraLocked = useStore(map.store, (state) => state.cameraLock === 'followedMember');
    if (!member) return null;
    const firstName = getFirstName(member.displayName);

    return (
        <FloatingCard style={styles.bar}>
            <Touchable onPress={() => map.startFollowing(member.userId)} style={styles.member}>
                <Avatar person={member} size={32} />
                <View style={styles.texts}>
                    <AppText variant='label' weight='semibold' numberOfLines={1}>
                        Following {firstName}
                    </AppText>
                    {!isCameraLocked && (
                        <AppText variant='caption' color='muted' numberOfLines={1}>
                            Tap to re-centre
                        </AppText>
                    )}
                </View>
            </Touchable>
            <Button
                label='Stop'
                accessibilityLabel={`Stop following ${firstName}`}
                variant='plain'
                onPress={map.stopFollowing}
                style={styles.stop}
            />
        </FloatingCard>
    );
}

const styles = StyleSheet.create({
    bar: {
        maxWidth: '100%',
        alignSelf: 'flex-start',
        flexDirection: 'row',
        gap: 0,
        padding: 0,
        borderRadius: RADII.pill,
    },
    member: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.s, paddingLeft: SPACING.s },
    texts: { flexShrink: 1 },
    stop: { minHeight: SIZES.touchTarget },
});
