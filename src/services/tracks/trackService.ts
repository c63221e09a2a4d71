import type { CoreServices } from '../core/coreServices';

export type TrackService = object;

export function createTrackService<Dependencies extends CoreServices>(_dependencies: Dependencies): TrackService {
    return {};
}
