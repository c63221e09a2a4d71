import type { CoreServices } from '../core/coreServices';

export type LocationService = object;

export function createLocationService<Dependencies extends CoreServices>(_dependencies: Dependencies): LocationService {
    return {};
}
