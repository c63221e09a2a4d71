import type { CoreServices } from '../core/coreServices';

export type TaskService = object;

export function createTaskService<Dependencies extends CoreServices>(_dependencies: Dependencies): TaskService {
    return {};
}
