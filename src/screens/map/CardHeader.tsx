import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@components/AppText';
import type { IconSource } from '@components/Icon';
import IconTile from '@components/IconTile';
import { SPACING } from '@util/theme';

interface CardHeaderProps {
    icon: IconSource;
    title: string;
    text?: string;
}

export default function CardHeader({ icon, title, text }: CardHeaderProps): ReactElement {
    return (
        <View style={styles.header}>
            <IconTile icon={icon} size={48} />
            <View style={styles.texts}>
                <AppText role='heading' variant='heading'>
                    {title}
                </AppText>
                {text !== undefined && (
                    <AppText variant='label' color='muted' numberOfLines={3}>
                        {text}
                    </AppText>
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.m },
    texts: { flex: 1 },
});
