import { createStore, type StoreApi } from 'zustand/vanilla';

import type { MapLayer } from '@platform/map';
import type { Coordinates } from '@util/geo';

import type { CoreServices } from '../core/coreServices';
import type { TeamService } from '../team/teamService';

export interface MapSelection {
    kind: 'member' | 'placemark' | 'track';
    /** A user id, a placemark id or a track session id. */
    id: string;
}

export interface Follow {
    userId: string;
    /** The positions received since following began, oldest first. They are never stored. */
    trail: Coordinates[];
    /** True after the user has moved the camera elsewhere. The trail still grows. */
    isCameraPaused: boolean;
}

interface MapState {
    selection: MapSelection | null;
    /** What the user last asked to see. Every request is a new object. */
    cameraRequest: { coordinates: Coordinates[] } | null;
    follow: Follow | null;
}

/** The state of the Map tab, which other screens can change before it is shown. */
export interface MapService {
    store: StoreApi<MapState>;
    layerStore: StoreApi<{ layer: MapLayer }>;
    setLayer(layer: MapLayer): void;
    /** Opens the sheet or card of an item without moving the camera. */
    selectItem(selection: MapSelection): void;
    clearSelection(): void;
    /** Moves the camera so that it shows all coordinates. An empty array is ignored. */
    fitCoordinates(coordinates: Coordinates[]): void;
    /** Keeps a member in view. For the member who is already followed, it resumes the camera and keeps the trail. */
    startFollowing(userId: string): void;
    pauseFollowCamera(): void;
    stopFollowing(): void;
}

export const MAX_TRAIL_LENGTH = 2000;

const INITIAL_STATE: MapState = { selection: null, cameraRequest: null, follow: null };

export function createMapService<Dependencies extends CoreServices & { team: TeamService }>({
    cache,
    lifecycle,
    team,
}: Dependencies): MapService {
    const store = createStore(() => INITIAL_STATE);
    const layerStore = cache.createStore<{ layer: MapLayer }>('mapLayer', { layer: 'satellite' }, { scope: 'device' });

    /** Appends the member's current position to the trail, or ends following if the member has none. */
    function updateFollow(follow: Follow): void {
        const fix = team.fixes.store.getState().recordsById[follow.userId];
        if (!fix) return stopFollowing();
        const lastPosition = follow.trail.at(-1);
        if (fix.lat === lastPosition?.lat && fix.lng === lastPosition.lng) return;
        const trail = [...follow.trail, { lat: fix.lat, lng: fix.lng }].slice(-MAX_TRAIL_LENGTH);
        store.setState({ follow: { ...follow, trail } });
    }

    function setFollowCameraPaused(isCameraPaused: boolean): void {
        const { follow } = store.getState();
        if (follow && follow.isCameraPaused !== isCameraPaused)
            store.setState({ follow: { ...follow, isCameraPaused } });
    }

    function stopFollowing(): void {
        store.setState({ follow: null });
    }

    team.fixes.store.subscribe(() => {
        const { follow } = store.getState();
        if (follow) updateFollow(follow);
    });
    lifecycle.sessionEnding.addListener(() => store.setState(INITIAL_STATE));
    lifecycle.membershipEnding.addListener(() => store.setState(INITIAL_STATE));

    return {
        store,
        layerStore,
        stopFollowing,
        setLayer: (layer) => layerStore.setState({ layer }),
        selectItem: (selection) => store.setState({ selection }),
        clearSelection: () => store.setState({ selection: null }),
        pauseFollowCamera: () => setFollowCameraPaused(true),
        fitCoordinates(coordinates) {
            if (coordinates.length === 0) return;
            setFollowCameraPaused(true);
            store.setState({ cameraRequest: { coordinates } });
        },
        startFollowing(userId) {
            if (store.getState().follow?.userId === userId) setFollowCameraPaused(false);
            else updateFollow({ userId, trail: [], isCameraPaused: false });
        },
    };
}
