import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStore } from 'zustand';

import Banner from '@components/Banner';
import Button from '@components/Button';
import { useDiscardChange } from '@hooks/useDiscardChange';
import { useServices } from '@hooks/useServices';
import { SPACING } from '@util/theme';

/** Shown while the server's refusal of a change holds back the task's other changes. */
export default function RefusedChangeBanner({ taskId }: { taskId: string }): ReactElement | null {
    const { outbox } = useServices();
    const discardChange = useDiscardChange();
    const item = useStore(outbox.store, ({ items }) =>
        items.find(({ recordId, failureText }) => recordId === taskId && failureText !== null),
    );
    if (!item?.failureText) return null;
    return (
        <View style={styles.container}>
            <Banner icon='alert-circle' tone='danger' title='A change was not sent' text={item.failureText} />
            <View style={styles.buttons}>
                <Button
                    label='Discard'
                    variant='neutral'
                    onPress={() => discardChange(item.id)}
                    style={styles.button}
                />
                <Button
                    label='Retry'
                    variant='secondary'
                    onPress={() => outbox.retryItem(item.id)}
                    style={styles.button}
                />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    container: { gap: SPACING.s },
    buttons: { flexDirection: 'row', gap: SPACING.s },
    button: { flex: 1 },
});
