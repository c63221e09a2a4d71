import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@hooks/useColors';
import { type ColorName, SPACING } from '@util/theme';

import AppText from './AppText';

interface SectionHeaderProps {
    title: string;
    count?: number;
    color?: ColorName;
}

export default function SectionHeader({ title, count, color }: SectionHeaderProps): ReactElement {
    const colors = useColors();
    return (
        <View style={[styles.header, { borderBottomColor: colors.border }]}>
            <AppText role='heading' variant='label' weight='semibold' color={color}>
                {title}
            </AppText>
            {count !== undefined && (
                <AppText variant='label' color='muted'>
                    {count}
                </AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    header: {
        flexDirection: 'row',
        gap: SPACING.s,
        padding: SPACING.l,
        paddingBottom: SPACING.s,
        borderBottomWidth: 1,
    },
});
