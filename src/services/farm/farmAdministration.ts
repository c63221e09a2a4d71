import { type PendingResponse, readResponse } from '@api/httpClient';

import type { CoreServices } from '../core/coreServices';
import type { MemberAction } from './memberActions';

export interface FarmAdministration {
    applyMemberAction(farmId: string, userId: string, action: MemberAction): Promise<void>;
    replaceInviteCode(farmId: string): Promise<void>;
}

export function createFarmAdministration({ api, sync }: CoreServices): FarmAdministration {
    function sendMemberAction(farmId: string, userId: string, action: MemberAction): PendingResponse<unknown> {
        const params = { path: { farmId, userId } };
        switch (action) {
            case 'promote':
                return api.PATCH('/farms/{farmId}/members/{userId}', { params, body: { role: 'admin' } });
            case 'demote':
                return api.PATCH('/farms/{farmId}/members/{userId}', { params, body: { role: 'member' } });
            case 'transferOwnership':
                return api.PUT('/farms/{farmId}/owner', { params, body: { userId } });
            case 'remove':
                return api.DELETE('/farms/{farmId}/members/{userId}', { params });
        }
    }

    return {
        async applyMemberAction(farmId, userId, action) {
            await readResponse(sendMemberAction(farmId, userId, action));
            await Promise.all([sync.refreshCollection('me'), sync.refreshCollection('members')]);
        },
        async replaceInviteCode(farmId) {
            await readResponse(api.POST('/farms/{farmId}/invite-code', { params: { path: { farmId } } }));
            await sync.refreshCollection('me');
        },
    };
}
