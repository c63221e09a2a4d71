import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { interpolateColor } from 'react-native-reanimated';

import type { Person } from '@api/schema';
import AppText from '@components/AppText';
import { useColors, useIsDarkTheme } from '@hooks/useColors';
import { FORMER_MEMBER_NAME } from '@util/text';
import { SPACING } from '@util/theme';
import { formatTime } from '@util/time';

// A member color needs this share of the theme's text color to reach a contrast of 4.5 on a bubble.
const TEXT_COLOR_SHARES = { light: 0.15, dark: 0.45 };

/** The name and time above a group in the farm chat. */
export default function SenderLine({ sender, createdAt }: { sender?: Person; createdAt: string }): ReactElement {
    const colors = useColors();
    const textColorShare = TEXT_COLOR_SHARES[useIsDarkTheme() ? 'dark' : 'light'];
    const color = sender
        ? interpolateColor(textColorShare, [0, 1], [sender.colour, colors.text], 'RGB', { gamma: 1 })
        : colors.muted;
    return (
        <View style={styles.line}>
            <AppText variant='label' weight='semibold' numberOfLines={1} style={[styles.name, { color }]}>
                {sender?.displayName ?? FORMER_MEMBER_NAME}
            </AppText>
            <AppText variant='caption' color='muted'>
                {formatTime(createdAt)}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.m },
    name: { flexShrink: 1 },
});
