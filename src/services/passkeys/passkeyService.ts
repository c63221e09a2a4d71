import type { CoreServices } from '../core/coreServices';

export type PasskeyService = object;

export function createPasskeyService<Dependencies extends CoreServices>(_dependencies: Dependencies): PasskeyService {
    return {};
}
