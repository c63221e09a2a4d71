import type { CoreServices } from '../core/coreServices';

export type RecordingService = object;

export function createRecordingService<Dependencies extends CoreServices>(
    _dependencies: Dependencies,
): RecordingService {
    return {};
}
