import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import Banner from '@components/Banner';
import { useColors } from '@hooks/useColors';
import { SPACING } from '@util/theme';

/** Shown above the oldest loaded message while the server has older ones. */
export default function OlderMessagesStatus({
    errorText,
    onRetry,
}: {
    errorText?: string;
    onRetry(): void;
}): ReactElement {
    const colors = useColors();
    if (errorText === undefined) {
        return <ActivityIndicator aria-label='Loading earlier messages' color={colors.primary} style={styles.status} />;
    }
    return (
        <Banner
            icon='cloud-offline-outline'
            title='Earlier messages'
            text={errorText}
            action={{ label: 'Try again', onPress: onRetry }}
            style={styles.status}
        />
    );
}

const styles = StyleSheet.create({
    status: { margin: SPACING.l },
});
