import { type RefObject, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';

import type { MapSurfaceHandle } from '@platform/map';
import type { Coordinates } from '@util/geo';
import { type FitOptions, getFittingCamera, type Margins, type Size } from '@util/mapCamera';

/** A call made before the map is ready takes effect as soon as it is. */
export interface MapCameraHandle {
    /** Shows all coordinates. An empty array leaves the camera where it is. */
    fitCoordinates(coordinates: Coordinates[], options?: FitOptions): void;
    /** Moves the center and keeps the zoom. */
    centerOnPosition(position: Coordinates): void;
    /** Stops keeping the last target in view when the size or the padding of the map changes. */
    releaseTarget(): void;
}

type CameraTarget = { coordinates: Coordinates[]; options?: FitOptions } | { center: Coordinates };

interface MapCameraOptions {
    surfaceRef: RefObject<MapSurfaceHandle | null>;
    isReady: boolean;
    /** The uncovered area of the map. Its width is 0 before the first layout. */
    viewport: Size;
    initialCoordinates: Coordinates[];
    fitMargins?: Margins;
}

/**
 * Moves the camera to the latest target, and does so again when the viewport changes: a sheet reports its height only
 * after it has opened, and on Android a change of padding cancels a running camera animation.
 */
export function useMapCamera(options: MapCameraOptions): MapCameraHandle {
    const { surfaceRef, isReady, viewport, initialCoordinates, fitMargins } = options;
    const [target, setTarget] = useState<CameraTarget | null>({ coordinates: initialCoordinates });
    const hasMovedRef = useRef(false);

    const moveCamera = useEffectEvent((nextTarget: CameraTarget) => {
        const camera =
            'center' in nextTarget
                ? nextTarget
                : getFittingCamera(nextTarget.coordinates, viewport, { margins: fitMargins, ...nextTarget.options });
        if (!camera) return;
        surfaceRef.current?.moveCamera(camera, hasMovedRef.current);
        hasMovedRef.current = true;
    });

    useEffect(() => {
        if (!target || !isReady || viewport.width === 0) return;
        // The padding of this render reaches the native map in the next frame.
        const frameId = requestAnimationFrame(() => moveCamera(target));
        return () => cancelAnimationFrame(frameId);
    }, [target, isReady, viewport.width, viewport.height]);

    return useMemo(
        () => ({
            fitCoordinates: (coordinates, options) => setTarget({ coordinates, options }),
            centerOnPosition: (center) => setTarget({ center }),
            releaseTarget: () => setTarget(null),
        }),
        [],
    );
}
