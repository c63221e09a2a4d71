import { type PendingResponse, readResponse } from '@api/httpClient';
import type { Role } from '@api/schema';

import type { CoreServices } from '../core/coreServices';

export interface FarmAdministration {
    changeRole(farmId: string, userId: string, role: Role): Promise<void>;
    /** Also replaces the invite code. */
    removeMember(farmId: string, userId: string): Promise<void>;
    transferFarm(farmId: string, userId: string): Promise<void>;
    replaceInviteCode(farmId: string): Promise<void>;
}

export function createFarmAdministration({ api, sync }: CoreServices): FarmAdministration {
    async function applyChange(pendingResponse: PendingResponse<unknown>): Promise<void> {
        await readResponse(pendingResponse);
        await Promise.all([sync.refreshCollection('me'), sync.refreshCollection('members')]);
    }

    return {
        changeRole: (farmId, userId, role) =>
            applyChange(api.PATCH('/farms/{farmId}/members/{userId}', { params: { path: { farmId, userId } }, body: { role } })),
        removeMember: (farmId, userId) =>
            applyChange(api.DELETE('/farms/{farmId}/members/{userId}', { params: { path: { farmId, userId } } })),
        transferFarm: (farmId, userId) =>
            applyChange(api.PUT('/farms/{farmId}/owner', { params: { path: { farmId } }, body: { userId } })),
        replaceInviteCode: (farmId) => applyChange(api.POST('/farms/{farmId}/invite-code', { params: { path: { farmId } } })),
    };
}
