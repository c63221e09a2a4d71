import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MapPadding } from '@platform/map';
import { SPACING } from '@util/theme';

import AppText from '../AppText';
import IconTile from '../IconTile';

/** Replaces the map in a build without an API key. */
export default function MapUnavailable({ padding }: { padding: MapPadding }): ReactElement {
    return (
        <View role='alert' style={[styles.content, { paddingTop: padding.top, paddingBottom: padding.bottom }]}>
            <IconTile icon='map-outline' tone='warning' size={48} isRound />
            <AppText variant='heading' isCentered>
                The map is not available
            </AppText>
            <AppText variant='label' color='muted' isCentered>
                This version of Headland has no Google Maps key. Ask whoever installed it for a new one.
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    content: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACING.xs,
        paddingHorizontal: SPACING.xl,
    },
});
