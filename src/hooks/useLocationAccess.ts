import { useStore } from 'zustand';

import { LOCATION_PROBLEM_TEXTS } from '@components/locationProblemTexts';
import type { LocationAccess } from '@platform/location';
import { canReadPosition, findAccessProblem, type LocationProblem } from '@services/location/locationProblem';

import { useConfirmation } from './useConfirmation';
import { useServices } from './useServices';

interface LocationAccessControls {
    /** null until it has been read from the system. */
    access: LocationAccess | null;
    /** True if the permission is granted and the location services are enabled. */
    isAvailable: boolean;
    /** Prompts for the permission, or offers the system settings. Resolves to whether precise readings are allowed. */
    requestAccess(): Promise<boolean>;
    openSettings(problem: LocationProblem): Promise<void>;
}

export function useLocationAccess(): LocationAccessControls {
    const { location, platform } = useServices();
    const requestConfirmation = useConfirmation();
    const access = useStore(location.accessStore, (state) => state.access);

    function openSettings(problem: LocationProblem): Promise<void> {
        return problem === 'servicesDisabled'
            ? platform.location.openServicesSettings()
            : platform.device.openSettings();
    }

    async function requestAccess(): Promise<boolean> {
        const newAccess = await location.requestForegroundAccess();
        const problem = findAccessProblem(newAccess);
        if (!problem) return canReadPosition(newAccess);
        const texts = LOCATION_PROBLEM_TEXTS[problem];
        if (await requestConfirmation({ ...texts, confirmLabel: 'Open Settings', cancelLabel: 'Not now' })) {
            await openSettings(problem);
        }
        return false;
    }

    return { access, isAvailable: canReadPosition(access), requestAccess, openSettings };
}
