import type { CoreServices } from '../core/coreServices';

export type PlacemarkService = object;

export function createPlacemarkService<Dependencies extends CoreServices>(
    _dependencies: Dependencies,
): PlacemarkService {
    return {};
}
