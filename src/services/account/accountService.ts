import type { CoreServices } from '../core/coreServices';

export type AccountService = object;

export function createAccountService<Dependencies extends CoreServices>(_dependencies: Dependencies): AccountService {
    return {};
}
