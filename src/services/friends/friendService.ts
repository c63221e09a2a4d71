import type { CoreServices } from '../core/coreServices';

export type FriendService = object;

export function createFriendService<Dependencies extends CoreServices>(_dependencies: Dependencies): FriendService {
    return {};
}
