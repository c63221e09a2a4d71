import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Member } from '@api/schema';
import AppText from '@components/AppText';
import Avatar from '@components/Avatar';
import MachineBadge from '@components/MachineBadge';
import Touchable from '@components/Touchable';
import { useColors } from '@hooks/useColors';
import { useServices } from '@hooks/useServices';
import { useMemberFix } from '@hooks/useTeam';
import { useDrivenMachine } from '@hooks/useTracks';
import { formatShortAge, isStaleAge } from '@util/fixAge';
import { getFirstName } from '@util/text';
import { SPACING } from '@util/theme';

import { describeMissingFix, describePerson } from './memberTexts';
import { useFixAgeMs } from './useFixAgeMs';

export const TEAM_AVATAR_SIZE = 48;
const BADGE_SIZE = 24;

/** One member on the team card. It subscribes to that member, so that a fix renders no other. */
function TeamMemberButton({ member, width }: { member: Member; width: number }): ReactElement {
    const { userId, displayName, sharingOn } = member;
    const { map } = useServices();
    const colors = useColors();
    const fix = useMemberFix(userId);
    const ageMs = useFixAgeMs(fix);
    const machine = useDrivenMachine(userId);
    const fixAppearance = isStaleAge(ageMs) ? 'stale' : 'normal';
    const appearance = fix ? fixAppearance : 'inactive';
    const showsMachineName = machine !== undefined && appearance === 'normal';

    function getStatusText(): string {
        if (!fix) return sharingOn ? 'No GPS' : 'Off';
        return showsMachineName ? machine.name : formatShortAge(ageMs);
    }

    return (
        <Touchable
            aria-label={
                fix
                    ? describePerson(displayName, ageMs, machine)
                    : `${displayName}, ${describeMissingFix(sharingOn).toLowerCase()}`
            }
            onPress={() => map.selectItem({ kind: 'member', id: userId }, fix && [fix])}
            style={[styles.button, { width }]}
        >
            <View style={styles.avatar}>
                <Avatar person={member} size={TEAM_AVATAR_SIZE} appearance={appearance} />
                {machine && (
                    <MachineBadge
                        machine={machine}
                        size={BADGE_SIZE}
                        style={[styles.badge, { borderColor: colors.surface }]}
                    />
                )}
            </View>
            <AppText variant='label' weight='semibold' numberOfLines={1}>
                {getFirstName(displayName)}
            </AppText>
            <AppText
                variant='caption'
                weight={showsMachineName ? 'semibold' : 'medium'}
                color={showsMachineName ? 'primary' : 'muted'}
                numberOfLines={1}
            >
                {getStatusText()}
            </AppText>
        </Touchable>
    );
}

export default memo(TeamMemberButton);

const styles = StyleSheet.create({
    button: { alignItems: 'center', paddingHorizontal: SPACING.xs / 2 },
    avatar: { marginBottom: SPACING.xs },
    badge: { position: 'absolute', right: -SPACING.s, bottom: -SPACING.xs },
});
