import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, type Tone } from '@util/theme';

import AppText from './AppText';
import type { IconSource } from './Icon';
import IconTile from './IconTile';

interface ScreenIntroductionProps {
    icon: IconSource;
    tone?: Tone;
    title: string;
    text: string;
}

/** The icon, heading and explanation at the top of a screen that asks for one decision. */
export default function ScreenIntroduction({ icon, tone, title, text }: ScreenIntroductionProps): ReactElement {
    return (
        <View style={styles.introduction}>
            <IconTile icon={icon} tone={tone} size={56} />
            <AppText role='heading' variant='largeTitle'>
                {title}
            </AppText>
            <AppText color='muted'>{text}</AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    introduction: { gap: SPACING.m, paddingHorizontal: SPACING.l, paddingVertical: SPACING.s },
});
