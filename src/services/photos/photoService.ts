import type { CoreServices } from '../core/coreServices';

export type PhotoService = object;

export function createPhotoService<Dependencies extends CoreServices>(_dependencies: Dependencies): PhotoService {
    return {};
}
