import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@components/AppText';
import { formatShortAge } from '@util/fixAge';
import { formatDistance } from '@util/geo';

import type { MemberPosition } from './assigneeOptions';

interface MemberDistanceProps {
    position: MemberPosition | null;
    isNearest: boolean;
}

export default function MemberDistance({ position, isNearest }: MemberDistanceProps): ReactElement {
    if (!position) {
        return (
            <AppText variant='label' color='muted'>
                Not sharing
            </AppText>
        );
    }
    const { distanceM, ageMs, isStale } = position;
    return (
        <View style={styles.column}>
            {distanceM !== null && (
                <AppText weight='semibold' color={isStale ? 'muted' : 'text'}>
                    {formatDistance(distanceM)}
                </AppText>
            )}
            {isStale && <AppText variant='caption' color='muted'>{`${formatShortAge(ageMs)} ago`}</AppText>}
            {isNearest && !isStale && (
                <AppText variant='caption' weight='semibold' color='primary'>
                    Nearest
                </AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    column: { alignItems: 'flex-end' },
});
