import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@components/AppText';
import Button from '@components/Button';
import FloatingCard from '@components/FloatingCard';
import InviteCodeCard from '@components/InviteCodeCard';
import { useShareInviteCode } from '@hooks/useShareInviteCode';
import { formatShortCode } from '@util/text';
import { RADII, SPACING } from '@util/theme';

import StartDrivingButton from '../tracks/StartDrivingButton';
import CardHeader from './CardHeader';

const TITLE = 'No members yet – share your invite code';

/** Takes the team card's place until a second member joins. */
export default function InviteCard({
    inviteCode,
    isCompact,
}: {
    inviteCode: string;
    isCompact: boolean;
}): ReactElement {
    const shareInviteCode = useShareInviteCode();
    return (
        <FloatingCard style={isCompact && styles.compactCard}>
            {isCompact ? (
                <AppText role='heading' variant='label' weight='semibold' isCentered>
                    {TITLE}
                </AppText>
            ) : (
                <>
                    <CardHeader icon='person-add' title={TITLE} />
                    <InviteCodeCard style={styles.code} />
                </>
            )}
            <View style={styles.actions}>
                {isCompact && (
                    <Button
                        label={formatShortCode(inviteCode)}
                        accessibilityLabel={`Share invite code ${formatShortCode(inviteCode)}`}
                        icon='share-outline'
                        onPress={shareInviteCode}
                        style={styles.codeButton}
                    />
                )}
                <StartDrivingButton variant='neutral' hasIcon={!isCompact} style={styles.startButton} />
            </View>
        </FloatingCard>
    );
}

const styles = StyleSheet.create({
    compactCard: { gap: SPACING.s },
    code: { padding: SPACING.m, borderRadius: RADII.control },
    actions: { flexDirection: 'row', gap: SPACING.s },
    codeButton: { flexGrow: 1, paddingHorizontal: SPACING.s },
    startButton: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.xs },
});
