import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import AppText from '@components/AppText';
import Screen from '@components/Screen';
import { useColors } from '@hooks/useColors';
import { SPACING } from '@util/theme';

/** Shown to a user without a farm until it is known whether they have friendships. */
export default function AccountLoadingScreen(): ReactElement {
    const colors = useColors();
    return (
        <Screen>
            <View style={styles.content}>
                <ActivityIndicator aria-hidden size='large' color={colors.primary} />
                <AppText color='muted'>Opening your account…</AppText>
            </View>
        </Screen>
    );
}

const styles = StyleSheet.create({
    content: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.l },
});
