import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import { SIZES, SPACING } from '@util/theme';

import AppText from './AppText';
import IconButton from './IconButton';

interface StackHeaderProps {
    /** A string is centered; any other content starts beside the back button. */
    title?: ReactNode;
    /** Up to two icon buttons. */
    children?: ReactNode;
}

/** The header of a pushed screen. */
export default function StackHeader({ title, children }: StackHeaderProps): ReactElement {
    const navigation = useNavigation();
    const isCentered = typeof title === 'string';
    return (
        <View style={styles.header}>
            <View style={isCentered && styles.side}>
                <IconButton icon='chevron-back' label='Back' onPress={navigation.goBack} />
            </View>
            {isCentered ? (
                <AppText role='heading' variant='heading' numberOfLines={1} style={styles.title}>
                    {title}
                </AppText>
            ) : (
                <View style={styles.customTitle}>{title}</View>
            )}
            <View style={[styles.actions, isCentered && styles.side]}>{children}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center', padding: SPACING.xs },
    side: { flex: 1, minWidth: SIZES.touchTarget },
    title: { flexShrink: 1 },
    customTitle: { flex: 1 },
    actions: { flexDirection: 'row', justifyContent: 'flex-end' },
});
