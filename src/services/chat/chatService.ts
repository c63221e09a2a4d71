import type { CoreServices } from '../core/coreServices';

export type ChatService = object;

export function createChatService<Dependencies extends CoreServices>(_dependencies: Dependencies): ChatService {
    return {};
}
