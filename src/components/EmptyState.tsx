import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING, type Tone } from '@util/theme';

import AppText from './AppText';
import type { IconSource } from './Icon';
import IconTile from './IconTile';

interface EmptyStateProps {
    icon: IconSource;
    tone?: Tone;
    /** Up to four small tiles or avatars, placed around the icon. */
    decorations?: ReactNode[];
    title: string;
    text: string;
    /** The buttons that fill or fix the screen. */
    children?: ReactNode;
}

const DECORATION_POSITIONS = [
    { top: 8, left: 8, transform: [{ rotate: '-10deg' }] },
    { top: 0, right: 12, transform: [{ rotate: '10deg' }] },
    { bottom: 0, left: 14, transform: [{ rotate: '8deg' }] },
    { bottom: 10, right: 6, transform: [{ rotate: '-8deg' }] },
];

/** Fills the space of an empty or failed screen with a picture, a sentence and an action. */
export default function EmptyState({
    icon,
    tone,
    decorations = [],
    title,
    text,
    children,
}: EmptyStateProps): ReactElement {
    return (
        // Inside a list or sheet, this view must take neither the drag nor the first tap while the keyboard is open.
        <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps='handled'
            contentContainerStyle={styles.content}
        >
            <View aria-hidden style={styles.picture}>
                <IconTile icon={icon} tone={tone} size={136} iconSize={60} isRound />
                {decorations.map((decoration, index) => (
                    <View key={index} style={[styles.decoration, DECORATION_POSITIONS[index]]}>
                        {decoration}
                    </View>
                ))}
            </View>
            <AppText role='heading' variant='heading' isCentered>
                {title}
            </AppText>
            <AppText color='muted' isCentered>
                {text}
            </AppText>
            <View style={styles.actions}>{children}</View>
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    content: {
        flexGrow: 1,
        justifyContent: 'center',
        gap: SPACING.s,
        paddingHorizontal: SPACING.xxl,
        paddingVertical: SPACING.l,
    },
    picture: {
        width: 216,
        height: 160,
        alignSelf: 'center',
        alignItems: 'center',
        justifyContent: 'center',
        marginBottom: SPACING.l,
    },
    decoration: { position: 'absolute' },
    actions: { gap: SPACING.s, marginTop: SPACING.l },
});
