import { type RefObject, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';

import type { MapPadding, MapSurfaceHandle } from '@platform/map';
import type { Coordinates } from '@util/geo';
import { type FitOptions, getFittingCamera, type Margins, type Size } from '@util/mapCamera';

/** A call made before the map is ready takes effect as soon as it is. */
export interface MapCameraHandle {
    /** Shows all coordinates. An empty array leaves the camera where it is. */
    fitCoordinates(coordinates: Coordinates[], options?: FitOptions): void;
    /** Moves the center and keeps the zoom. */
    centerOnPosition(position: Coordinates): void;
    /** Stops keeping the last target in view when the size or the bottom padding of the map changes. */
    releaseTarget(): void;
}

type CameraTarget = { coordinates: Coordinates[]; options?: FitOptions } | { center: Coordinates };

interface MapCameraOptions {
    surfaceRef: RefObject<MapSurfaceHandle | null>;
    isReady: boolean;
    /** Its width is 0 before the first layout. */
    size: Size;
    padding: MapPadding;
    initialCoordinates: Coordinates[];
    fitMargins?: Margins;
}

const LAYOUT_SETTLING_DURATION_MS = 1000;

/**
 * Moves the camera to the latest target, and does so again when the layout changes: a sheet reports its height only
 * after it is mounted, and on Android a change of padding cancels a running camera animation.
 */
export function useMapCamera(options: MapCameraOptions): MapCameraHandle {
    const { surfaceRef, isReady, size, padding, initialCoordinates, fitMargins } = options;
    const [target, setTarget] = useState<CameraTarget | null>({ coordinates: initialCoordinates });
    const hasMovedRef = useRef(false);
    const settlingDeadlineMsRef = useRef(0);

    const scheduleMove = useEffectEvent(() => {
        if (!target || !isReady || size.width === 0) return undefined;
        const viewport = { width: size.width, height: size.height - padding.top - padding.bottom };
        const camera =
            'center' in target
                ? target
                : getFittingCamera(target.coordinates, viewport, { margins: fitMargins, ...target.options });
        if (!camera) return undefined;
        // The padding of this render reaches the native map in the next frame.
        const frameId = requestAnimationFrame(() => {
            surfaceRef.current?.moveCamera(camera, hasMovedRef.current);
            hasMovedRef.current = true;
        });
        return () => cancelAnimationFrame(frameId);
    });

    useEffect(() => {
        settlingDeadlineMsRef.current = Date.now() + LAYOUT_SETTLING_DURATION_MS;
        return scheduleMove();
    }, [target, isReady, size.width, size.height, padding.bottom]);

    // A later change of the top padding is a banner that comes and goes with the signal, and must not move the camera.
    useEffect(() => (Date.now() < settlingDeadlineMsRef.current ? scheduleMove() : undefined), [padding.top]);

    return useMemo(
        () => ({
            fitCoordinates: (coordinates, options) => setTarget({ coordinates, options }),
            centerOnPosition: (center) => setTarget({ center }),
            releaseTarget: () => setTarget(null),
        }),
        [],
    );
}
