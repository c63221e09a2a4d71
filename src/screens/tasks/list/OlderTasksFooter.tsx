import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import Button from '@components/Button';
import FieldError from '@components/FieldError';
import { SPACING } from '@util/theme';

import type { OlderTasks } from './useOlderTasks';

export default function OlderTasksFooter({
    hasMore,
    isLoading,
    errorText,
    loadNextPage,
}: OlderTasks): ReactElement | null {
    if (!hasMore) return null;
    return (
        <View style={styles.footer}>
            <FieldError text={errorText} />
            <Button label='Show older tasks' variant='neutral' isBusy={isLoading} onPress={loadNextPage} />
        </View>
    );
}

const styles = StyleSheet.create({
    footer: { gap: SPACING.s, padding: SPACING.l },
});
