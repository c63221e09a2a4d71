import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@components/AppText';
import Button from '@components/Button';
import FieldError from '@components/FieldError';
import IconButton from '@components/IconButton';
import { useAction } from '@hooks/useAction';
import { useDiscardChange } from '@hooks/useDiscardChange';
import { useServices } from '@hooks/useServices';
import type { OutboxItem } from '@services/outbox/outboxItem';
import { SIZES, SPACING } from '@util/theme';

import UnsentItemRow from './UnsentItemRow';

interface UnsentChangeRowProps {
    item: OutboxItem;
    /** Whether the item waits for one that the server refused. */
    isBlocked: boolean;
}

/** An unsent change with its state and remedies. */
function UnsentChangeRow({ item, isBlocked }: UnsentChangeRowProps): ReactElement {
    const { outbox } = useServices();
    const discardChange = useDiscardChange();
    const { runAction: retryChange } = useAction(() => outbox.retryItem(item.id));
    const { title } = outbox.describeItem(item);

    if (item.failureText === null) {
        return (
            <UnsentItemRow
                item={item}
                trailing={
                    <IconButton
                        icon='trash-outline'
                        label={`Discard: ${title}`}
                        onPress={() => discardChange(item.id)}
                    />
                }
            >
                {isBlocked && (
                    <AppText variant='label' weight='medium' color='warning' style={styles.state}>
                        Waiting for a change that was not sent
                    </AppText>
                )}
            </UnsentItemRow>
        );
    }
    return (
        <UnsentItemRow item={item}>
            <View style={styles.state}>
                <FieldError text={item.failureText} />
                <View style={styles.buttons}>
                    <Button
                        label='Retry'
                        accessibilityLabel={`Retry: ${title}`}
                        variant='secondary'
                        onPress={retryChange}
                        style={styles.button}
                    />
                    <Button
                        label='Discard'
                        accessibilityLabel={`Discard: ${title}`}
                        variant='dangerSoft'
                        onPress={() => discardChange(item.id)}
                        style={styles.button}
                    />
                </View>
            </View>
        </UnsentItemRow>
    );
}

export default memo(UnsentChangeRow);

const styles = StyleSheet.create({
    state: { gap: SPACING.m, marginBottom: SPACING.m },
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.s },
    button: { flexGrow: 1, minHeight: SIZES.touchTarget },
});
