import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';

import { useIsFocused } from '@react-navigation/native';
import { useReducedMotion } from 'react-native-reanimated';

import MapMarker from '@components/map/MapMarker';
import { useServices } from '@hooks/useServices';
import type { MapMarkerProps } from '@platform/map';
import { type Coordinates, getDistanceM, interpolatePosition } from '@util/geo';

const FRAME_INTERVAL_MS = 40;
const FRAME_COUNT = 15;
// A shorter move covers about one point of the screen. A longer one follows a gap in the signal.
const MIN_ANIMATED_DISTANCE_M = 2;
const MAX_ANIMATED_DISTANCE_M = 1000;

/** Calls onFrame with frameCount positions, of which the last is to. Returns a function that cancels the rest. */
function animatePosition(
    from: Coordinates,
    to: Coordinates,
    frameCount: number,
    onFrame: (position: Coordinates) => void,
): () => void {
    let timer: ReturnType<typeof setTimeout> | undefined;

    function drawFrame(frameNumber: number): void {
        if (frameNumber === frameCount) return onFrame(to);
        onFrame(interpolatePosition(from, to, frameNumber / frameCount));
        // Frames are aligned to the clock, so that all moving markers share one commit.
        timer = setTimeout(() => drawFrame(frameNumber + 1), FRAME_INTERVAL_MS - (Date.now() % FRAME_INTERVAL_MS));
    }

    drawFrame(1);
    return () => clearTimeout(timer);
}

/**
 * A marker that moves to each new position in steps, because Google's iOS map has no marker animation. A step changes
 * only the coordinate: the marker's content is neither rendered nor redrawn.
 */
export default function AnimatedMarker({ position, ...markerProps }: MapMarkerProps): ReactElement {
    const { lat, lng } = position;
    const { device } = useServices().platform;
    const isFocused = useIsFocused();
    const prefersReducedMotion = useReducedMotion();
    const [drawnPosition, setDrawnPosition] = useState({ lat, lng });

    const moveMarker = useEffectEvent((target: Coordinates) => {
        const distanceM = getDistanceM(drawnPosition, target);
        const isAnimated =
            isFocused &&
            device.isInForeground() &&
            !prefersReducedMotion &&
            distanceM >= MIN_ANIMATED_DISTANCE_M &&
            distanceM <= MAX_ANIMATED_DISTANCE_M;
        return animatePosition(drawnPosition, target, isAnimated ? FRAME_COUNT : 1, setDrawnPosition);
    });

    useEffect(() => moveMarker({ lat, lng }), [lat, lng]);

    return <MapMarker {...markerProps} position={drawnPosition} />;
}
