import type { CoreServices } from '../core/coreServices';

export type FarmService = object;

export function createFarmService<Dependencies extends CoreServices>(_dependencies: Dependencies): FarmService {
    return {};
}
