import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import Button from '@components/Button';
import { useAction } from '@hooks/useAction';
import { useColors } from '@hooks/useColors';
import { useServices } from '@hooks/useServices';
import { RADII, SIZES, SPACING } from '@util/theme';

export default function RetryButton({ outboxItemId }: { outboxItemId: string }): ReactElement {
    const { outbox } = useServices();
    const colors = useColors();
    const retry = useAction(() => outbox.retryItem(outboxItemId));
    return (
        <Button
            label='Retry'
            icon='refresh'
            variant='dangerSoft'
            onPress={retry.runAction}
            style={[styles.button, { backgroundColor: colors.background, borderColor: colors.danger }]}
        />
    );
}

const styles = StyleSheet.create({
    button: {
        minHeight: SIZES.touchTarget,
        gap: SPACING.xs,
        paddingHorizontal: SPACING.m,
        borderWidth: 1,
        borderRadius: RADII.pill,
    },
});
