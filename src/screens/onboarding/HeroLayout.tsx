import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Image } from 'expo-image';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import darkHeroImage from '@assets/images/sign-in-hero-dark.png';
import lightHeroImage from '@assets/images/sign-in-hero.png';
import Screen from '@components/Screen';
import { useIsDarkTheme } from '@hooks/useColors';
import { useFocusedInputScroll } from '@hooks/useFocusedInputScroll';
import { DARK_COLORS, LIGHT_COLORS, SPACING } from '@util/theme';

const LIGHT_HERO = { image: lightHeroImage, skyColor: LIGHT_COLORS.primarySoft };
const DARK_HERO = { image: darkHeroImage, skyColor: DARK_COLORS.infoSoft };

/** The farm picture with a form below it. Its sky stays behind the status bar while scrolling. */
export default function HeroLayout({ children }: { children: ReactNode }): ReactElement {
    const insets = useSafeAreaInsets();
    const { image, skyColor } = useIsDarkTheme() ? DARK_HERO : LIGHT_HERO;
    const scrollProps = useFocusedInputScroll();
    return (
        <Screen isFullBleed>
            <View style={{ height: insets.top, backgroundColor: skyColor }} />
            <ScrollView
                {...scrollProps}
                keyboardShouldPersistTaps='handled'
                bounces={false}
                contentContainerStyle={styles.content}
            >
                <Image source={image} accessibilityLabel='' style={styles.hero} />
                <View style={styles.form}>{children}</View>
            </ScrollView>
        </Screen>
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1 },
    hero: { flexGrow: 1, minHeight: 168, maxHeight: 380 },
    form: { gap: SPACING.l, padding: SPACING.xl, paddingBottom: SPACING.m },
});
