import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StatusBar, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useIsFocused } from '@react-navigation/native';
import { Image } from 'expo-image';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import heroImage from '@assets/images/sign-in-hero.png';
import Screen from '@components/Screen';
import { useFocusedInputScroll } from '@hooks/useFocusedInputScroll';
import { LIGHT_COLORS, SPACING } from '@util/theme';

/** The height that the form needs. The picture takes the rest, within its limits. */
const FORM_HEIGHT = 490;
const SKY_COLOR = LIGHT_COLORS.primarySoft;

/** The farm picture with a form below it. Its sky stays behind the status bar, in both themes and while scrolling. */
export default function HeroLayout({ children }: { children: ReactNode }): ReactElement {
    const insets = useSafeAreaInsets();
    const isFocused = useIsFocused();
    const scrollProps = useFocusedInputScroll();
    const heroHeight = useWindowDimensions().height - insets.top - insets.bottom - FORM_HEIGHT;
    return (
        <Screen isFullBleed>
            {isFocused && <StatusBar barStyle='dark-content' />}
            <View style={{ height: insets.top, backgroundColor: SKY_COLOR }} />
            <ScrollView
                {...scrollProps}
                keyboardShouldPersistTaps='handled'
                bounces={false}
                contentContainerStyle={styles.content}
            >
                <Image source={heroImage} accessibilityLabel='' style={[styles.hero, { height: heroHeight }]} />
                <View style={styles.form}>{children}</View>
            </ScrollView>
        </Screen>
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1 },
    hero: { minHeight: 168, maxHeight: 340 },
    form: { flexGrow: 1, gap: SPACING.l, padding: SPACING.xl, paddingBottom: SPACING.m },
});
