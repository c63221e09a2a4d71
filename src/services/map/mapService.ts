import type { CoreServices } from '../core/coreServices';

export type MapService = object;

export function createMapService<Dependencies extends CoreServices>(_dependencies: Dependencies): MapService {
    return {};
}
