import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import IconButton from '@components/IconButton';
import IconTile from '@components/IconTile';
import ListRow from '@components/ListRow';
import SkeletonRows from '@components/SkeletonRows';
import type { LoadState } from '@hooks/useCollection';
import type { TrackFilter } from '@services/tracks/trackFilter';

const EMPTY_TEXTS: Record<TrackFilter['mode'], { title: string; subtitle?: string }> = {
    today: { title: 'No tracks yet today' },
    active: { title: 'Nobody is driving' },
    date: { title: 'No tracks on this day', subtitle: 'Tap the date above to pick another.' },
};

const SKELETON_ROW_HEIGHT = 68;

interface TrackListStatusProps {
    loadState: LoadState;
    mode: TrackFilter['mode'];
}

/** The loading, failed and empty states of the list of totals. */
export default function TrackListStatus({ loadState, mode }: TrackListStatusProps): ReactElement {
    if (loadState.isLoaded) {
        const tile = <IconTile icon={{ material: 'map-marker-path' }} />;
        return <ListRow {...EMPTY_TEXTS[mode]} leading={tile} hasSeparator={false} />;
    }
    if (loadState.errorText === undefined) {
        return (
            <View style={styles.skeleton}>
                <SkeletonRows />
            </View>
        );
    }
    return (
        <ListRow
            title='Tracks could not be loaded'
            subtitle={loadState.errorText}
            leading={<IconTile icon='cloud-offline-outline' tone='warning' />}
            trailing={
                <IconButton icon='refresh' label='Try again' variant='secondary' onPress={loadState.refreshData} />
            }
            hasSeparator={false}
        />
    );
}

const styles = StyleSheet.create({
    skeleton: { height: SKELETON_ROW_HEIGHT },
});
