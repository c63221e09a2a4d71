import type { CoreServices } from '../core/coreServices';

export type MachineService = object;

export function createMachineService<Dependencies extends CoreServices>(_dependencies: Dependencies): MachineService {
    return {};
}
