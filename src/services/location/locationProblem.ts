import type { LocationAccess } from '@platform/location';

/** A reason why no fix can be sent until the user changes a system setting. */
export type AccessProblem = 'servicesDisabled' | 'permissionDenied' | 'approximateOnly';

export type LocationProblem = AccessProblem | 'permissionExpired' | 'offline' | 'weakSignal' | 'foregroundOnly';

export interface LocationConditions {
    access: LocationAccess | null;
    isSharingOn: boolean;
    isOffline: boolean;
    hasWeakSignal: boolean;
}

export function canReadPosition(access: LocationAccess | null): boolean {
    return access?.permission === 'granted' && access.areServicesEnabled;
}

export function findAccessProblem(access: LocationAccess): AccessProblem | null {
    // iOS also reports the permission as denied while the services are disabled.
    if (!access.areServicesEnabled) return 'servicesDisabled';
    if (access.permission === 'denied') return 'permissionDenied';
    return access.permission === 'granted' && !access.isPrecise ? 'approximateOnly' : null;
}

/** Returns the one problem that matters most to the user. */
export function findLocationProblem(conditions: LocationConditions): LocationProblem | null {
    const { access, isSharingOn, isOffline, hasWeakSignal } = conditions;
    const accessProblem = access && findAccessProblem(access);
    if (!isSharingOn || !access) return isOffline ? 'offline' : accessProblem;
    if (accessProblem) return accessProblem;
    // A permission that was given with "Allow Once" ends while the switch stays on.
    if (access.permission === 'undetermined') return 'permissionExpired';
    if (isOffline) return 'offline';
    if (hasWeakSignal) return 'weakSignal';
    return access.isBackgroundAllowed ? null : 'foregroundOnly';
}
