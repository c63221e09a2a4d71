import { type RefObject, useEffect, useRef } from 'react';

import { useIsFocused } from '@react-navigation/native';
import { useStore } from 'zustand';

import type { MapCameraHandle } from '@components/map/MapView';
import { usePlacemarks } from '@hooks/usePlacemarks';
import { useIsRecording } from '@hooks/useRecording';
import { useServices } from '@hooks/useServices';
import { useLocatedUserIds } from '@hooks/useTeam';

/**
 * Fits the team, or the placemarks if no teammate is on the map. On a first start these and the phone's position arrive
 * in any order, so the fit is repeated once for each of them.
 */
function useInitialFit(): void {
    const { map, team, location, placemarks: placemarkService } = useServices();
    const placemarks = usePlacemarks();
    const hasFixes = useLocatedUserIds().length > 0;
    const areFixesLoaded = useStore(team.fixes.store, (state) => state.isLoaded);
    const arePlacemarksLoaded = useStore(placemarkService.collection.store, (state) => state.isLoaded);
    const hasOwnPosition = useStore(location.positionStore, (state) => state.position !== null);
    const sourceCount = [areFixesLoaded, arePlacemarksLoaded, hasOwnPosition].filter(Boolean).length;
    const fittedSourceCountRef = useRef(0);

    useEffect(() => {
        if (sourceCount <= fittedSourceCountRef.current) return;
        const coordinates = map.getOverviewCoordinates(placemarks);
        if (coordinates.length === 0) return;
        fittedSourceCountRef.current = sourceCount;
        map.fitInitialCoordinates(coordinates);
    }, [map, sourceCount, hasFixes, placemarks]);
}

/** Applies the map service's camera target. It is a component of its own so that a new target renders nothing else. */
export default function CameraController({ cameraRef }: { cameraRef: RefObject<MapCameraHandle | null> }): null {
    const { map } = useServices();
    const isFocused = useIsFocused();
    const isRecording = useIsRecording();
    const isFollowing = useStore(map.store, (state) => state.follow !== null);
    const target = useStore(map.store, (state) => (isFocused ? state.cameraTarget : null));
    useInitialFit();

    // A driver cannot pan the map while driving.
    useEffect(() => {
        if (isRecording && !isFollowing) map.lockCameraToOwnPosition();
    }, [map, isRecording, isFollowing]);

    useEffect(() => {
        if (!target) cameraRef.current?.releaseTarget();
        else if ('center' in target) cameraRef.current?.centerOnPosition(target.center);
        else cameraRef.current?.fitCoordinates(target.coordinates, { maxZoom: target.maxZoom });
    }, [cameraRef, target]);

    return null;
}
