import { createStore, type StoreApi } from 'zustand/vanilla';

import type { MapLayer } from '@platform/map';
import { type Coordinates, isSamePosition } from '@util/geo';

import type { CoreServices } from '../core/coreServices';
import type { LocationService } from '../location/locationService';
import type { TeamService } from '../team/teamService';
import { addNearbyOwnPosition } from './overview';

export interface MapSelection {
    kind: 'member' | 'placemark' | 'track';
    /** A user id, a placemark id or a track session id. */
    id: string;
}

interface Follow {
    userId: string;
    /** The positions received since following began, oldest first. They are never stored. */
    trail: Coordinates[];
}

interface MapState {
    selection: MapSelection | null;
    follow: Follow | null;
    /** What the camera shows: all of coordinates, or center at the current zoom. null leaves the camera where it is. */
    cameraTarget: { coordinates: Coordinates[]; maxZoom?: number } | { center: Coordinates } | null;
    /** The moving position that updates cameraTarget. */
    cameraLock: 'followedMember' | 'ownPosition' | null;
    /** True until the user first moves the camera or selects an item. */
    allowsInitialFit: boolean;
}

/** The state of the Map tab, which other screens can change before it is shown. */
export interface MapService {
    store: StoreApi<MapState>;
    layerStore: StoreApi<{ layer: MapLayer }>;
    setLayer(layer: MapLayer): void;
    /** Opens the sheet or card of an item, and fits the camera to coordinates if any are given. */
    selectItem(selection: MapSelection, coordinates?: Coordinates[]): void;
    clearSelection(): void;
    /** Moves the camera so that it shows all coordinates. An empty array is ignored. */
    fitCoordinates(coordinates: Coordinates[], maxZoom?: number): void;
    /** Like fitCoordinates, but ignored once the user has used the map. */
    fitInitialCoordinates(coordinates: Coordinates[]): void;
    centerOnPosition(center: Coordinates): void;
    /** Keeps the phone's position centered until the camera is moved elsewhere. */
    lockCameraToOwnPosition(): void;
    /** Leaves the camera to the user's gestures. A follow continues to extend its trail. */
    releaseCamera(): void;
    /** Returns the teammates' positions, or fallbackPositions if there are none, with the user's own if it is nearby. */
    getOverviewCoordinates(fallbackPositions?: Coordinates[]): Coordinates[];
    /** Keeps a member centered. For the member who is already followed, it keeps the trail. */
    startFollowing(userId: string): void;
    stopFollowing(): void;
}

interface Dependencies extends CoreServices {
    team: TeamService;
    location: LocationService;
}

export const MAX_TRAIL_LENGTH = 2000;

const INITIAL_STATE: MapState = {
    selection: null,
    follow: null,
    cameraTarget: null,
    cameraLock: null,
    allowsInitialFit: true,
};

export function createMapService({ cache, lifecycle, notices, profile, team, location }: Dependencies): MapService {
    const store = createStore(() => INITIAL_STATE);
    const layerStore = cache.createStore<{ layer: MapLayer }>('mapLayer', { layer: 'satellite' }, { scope: 'device' });

    function setCamera(cameraTarget: MapState['cameraTarget'], cameraLock: MapState['cameraLock'] = null): void {
        store.setState({ cameraTarget, cameraLock, allowsInitialFit: false });
    }

    function fitCoordinates(coordinates: Coordinates[], maxZoom?: number): void {
        if (coordinates.length > 0) setCamera({ coordinates, maxZoom });
    }

    function setSelection(selection: MapSelection | null): void {
        store.setState({ selection });
        // The previous target would otherwise be fitted again when the sheet changes the map's padding.
        if (!store.getState().cameraLock) setCamera(null);
    }

    function lockCameraToOwnPosition(): void {
        const { position } = location.positionStore.getState();
        setCamera(position && { coordinates: [position] }, 'ownPosition');
    }

    function getMemberPosition(userId: string): Coordinates | undefined {
        const fix = team.fixes.store.getState().recordsById[userId];
        return fix && { lat: fix.lat, lng: fix.lng };
    }

    function stopFollowing(): void {
        store.setState({ follow: null });
        if (store.getState().cameraLock === 'followedMember') setCamera(null);
    }

    function updateFollow({ userId, trail }: Follow): void {
        const position = getMemberPosition(userId);
        if (!position) {
            stopFollowing();
            const member = team.members.store.getState().recordsById[userId];
            if (member) notices.showNotice({ kind: 'info', title: `${member.displayName} is no longer on the map` });
        } else if (!isSamePosition(position, trail.at(-1))) {
            store.setState({ follow: { userId, trail: [...trail, position].slice(-MAX_TRAIL_LENGTH) } });
            if (store.getState().cameraLock === 'followedMember') setCamera({ center: position }, 'followedMember');
        }
    }

    team.fixes.store.subscribe(() => {
        const { follow } = store.getState();
        if (follow) updateFollow(follow);
    });
    location.positionStore.subscribe(() => {
        if (store.getState().cameraLock === 'ownPosition') lockCameraToOwnPosition();
    });
    lifecycle.sessionEnding.addListener(() => store.setState(INITIAL_STATE));
    profile.store.subscribe(({ me }, previous) => {
        if (me?.farm?.id !== previous.me?.farm?.id) store.setState(INITIAL_STATE);
    });

    return {
        store,
        layerStore,
        fitCoordinates,
        lockCameraToOwnPosition,
        stopFollowing,
        setLayer: (layer) => layerStore.setState({ layer }),
        clearSelection: () => setSelection(null),
        centerOnPosition: (center) => setCamera({ center }),
        releaseCamera: () => setCamera(null),
        selectItem(selection, coordinates = []) {
            setSelection(selection);
            fitCoordinates(coordinates);
        },
        fitInitialCoordinates(coordinates) {
            if (store.getState().allowsInitialFit) store.setState({ cameraTarget: { coordinates } });
        },
        getOverviewCoordinates(fallbackPositions = []) {
            const fixes = Object.values(team.fixes.store.getState().recordsById);
            const ownFix = fixes.find((fix) => fix.userId === profile.getUserId());
            const teammateFixes = fixes.filter((fix) => fix !== ownFix);
            const ownPosition = location.positionStore.getState().position ?? ownFix;
            return addNearbyOwnPosition(teammateFixes.length > 0 ? teammateFixes : fallbackPositions, ownPosition);
        },
        startFollowing(userId) {
            const position = getMemberPosition(userId);
            if (!position) return;
            if (store.getState().follow?.userId !== userId) store.setState({ follow: { userId, trail: [position] } });
            setCamera({ center: position }, 'followedMember');
        },
    };
}
