import type { CoreServices } from '../core/coreServices';

export type NotificationService = object;

export function createNotificationService<Dependencies extends CoreServices>(
    _dependencies: Dependencies,
): NotificationService {
    return {};
}
