import type { ReactElement } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';

import { FIXED_COLORS, SPACING } from '@util/theme';

import AppText from './AppText';
import Button from './Button';
import FloatingCard from './FloatingCard';
import type { IconSource } from './Icon';
import IconTile from './IconTile';

export interface Confirmation {
    title: string;
    /** Names the consequence. */
    text: string;
    confirmLabel: string;
    cancelLabel?: string;
    icon?: IconSource;
    isDestructive?: boolean;
}

interface ConfirmationDialogProps {
    confirmation: Confirmation;
    onAnswer(isConfirmed: boolean): void;
}

export default function ConfirmationDialog({ confirmation, onAnswer }: ConfirmationDialogProps): ReactElement {
    const { title, text, confirmLabel, cancelLabel = 'Cancel', icon, isDestructive } = confirmation;
    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            aria-label={title}
            onRequestClose={() => onAnswer(false)}
        >
            <View style={styles.scrim}>
                <FloatingCard style={styles.dialog}>
                    <ScrollView contentContainerStyle={styles.texts}>
                        {icon && <IconTile icon={icon} tone={isDestructive ? 'danger' : 'primary'} size={52} />}
                        <AppText role='heading' variant='title'>
                            {title}
                        </AppText>
                        <AppText color='muted'>{text}</AppText>
                    </ScrollView>
                    <Button
                        label={confirmLabel}
                        variant={isDestructive ? 'danger' : 'primary'}
                        onPress={() => onAnswer(true)}
                    />
                    <Button label={cancelLabel} variant='neutral' onPress={() => onAnswer(false)} />
                </FloatingCard>
            </View>
        </Modal>
    );
}

const styles = StyleSheet.create({
    scrim: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        padding: SPACING.xl,
        backgroundColor: FIXED_COLORS.scrim,
    },
    dialog: { width: '100%', maxWidth: 380, maxHeight: '90%', gap: SPACING.s, padding: SPACING.xl },
    texts: { gap: SPACING.m, paddingBottom: SPACING.m },
});
