import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStore } from 'zustand';

import IconButton from '@components/IconButton';
import { useAction } from '@hooks/useAction';
import { useLocationAccess } from '@hooks/useLocationAccess';
import { useMapLayer } from '@hooks/useMap';
import { useMe } from '@hooks/useMe';
import { usePlacemarks } from '@hooks/usePlacemarks';
import { useServices } from '@hooks/useServices';
import { SPACING } from '@util/theme';

import TrackToggleButton from '../tracks/TrackToggleButton';

/** The round buttons over the map: a column, or a row where a column does not fit. */
export default function MapButtons({ isHorizontal }: { isHorizontal: boolean }): ReactElement {
    const hasFarm = useMe().farm !== null;
    return (
        <View style={[styles.buttons, isHorizontal && styles.row]}>
            <LayerButton />
            {hasFarm && <TrackToggleButton />}
            {hasFarm ? <FitTeamButton /> : <FitPlacemarksButton />}
            <OwnPositionButton />
        </View>
    );
}

function LayerButton(): ReactElement {
    const { map } = useServices();
    const nextLayer = useMapLayer() === 'satellite' ? 'standard' : 'satellite';
    return (
        <IconButton
            icon={{ material: 'layers-outline' }}
            label={`Switch to ${nextLayer} map`}
            variant='surface'
            isFloating
            onPress={() => map.setLayer(nextLayer)}
        />
    );
}

function FitTeamButton(): ReactElement {
    const { map, notices } = useServices();

    function fitTeam(): void {
        const coordinates = map.getOverviewCoordinates();
        if (coordinates.length > 0) map.fitCoordinates(coordinates);
        else notices.showNotice({ kind: 'info', title: 'Nobody is sharing their location' });
    }

    return (
        <IconButton
            icon={{ material: 'account-group-outline' }}
            label='Show the whole team'
            variant='surface'
            isFloating
            onPress={fitTeam}
        />
    );
}

function FitPlacemarksButton(): ReactElement | null {
    const { map } = useServices();
    const placemarks = usePlacemarks();
    if (placemarks.length === 0) return null;
    return (
        <IconButton
            icon={{ material: 'map-marker-multiple-outline' }}
            label='Show all placemarks'
            variant='surface'
            isFloating
            onPress={() => map.fitCoordinates(placemarks)}
        />
    );
}

function OwnPositionButton(): ReactElement {
    const { map, location, notices } = useServices();
    const { isAvailable, requestAccess } = useLocationAccess();
    const isCameraLocked = useStore(map.store, (state) => state.cameraLock === 'ownPosition');
    const centering = useAction(async () => {
        if (!isAvailable && !(await requestAccess())) return;
        map.lockCameraToOwnPosition();
        if (!location.positionStore.getState().position)
            notices.showNotice({ kind: 'info', title: 'Waiting for a GPS signal' });
    });

    return (
        <IconButton
            icon={{ material: isAvailable ? 'crosshairs-gps' : 'crosshairs-off' }}
            label='Show my position'
            variant={isCameraLocked && isAvailable ? 'primary' : 'surface'}
            isFloating
            onPress={centering.runAction}
        />
    );
}

const styles = StyleSheet.create({
    buttons: { gap: SPACING.s, paddingRight: SPACING.m, pointerEvents: 'box-none' },
    row: { flexDirection: 'row', alignSelf: 'flex-end' },
});
