import type { LocationFix, Member } from '@api/schema';
import { compareTimestamps } from '@util/time';

import type { CoreServices } from '../core/coreServices';
import { type CachedCollection, createCachedCollection } from '../sync/cachedCollection';

/** The farm's members and their latest fixes, both by user id. */
export interface TeamService {
    members: CachedCollection<Member>;
    fixes: CachedCollection<LocationFix>;
}

export function createTeamService(core: CoreServices): TeamService {
    const { api, socket } = core;
    const members = createCachedCollection<Member>(core, {
        name: 'members',
        requiresFarm: true,
        getId: (member) => member.userId,
        fetchPage: ({ farmId, headers }) =>
            api.GET('/farms/{farmId}/members', { params: { path: { farmId } }, headers }),
    });
    const fixes = createCachedCollection<LocationFix>(core, {
        name: 'locations',
        requiresFarm: true,
        getId: (fix) => fix.userId,
        fetchPage: ({ farmId, headers }) =>
            api.GET('/farms/{farmId}/locations', { params: { path: { farmId } }, headers }),
        isOutdated: (incoming, stored) => compareTimestamps(incoming.recordedAt, stored.recordedAt) < 0,
    });

    socket.addEventListener('location:changed', fixes.putRecord);
    socket.addEventListener('location:cleared', ({ userId }) => fixes.removeRecord(userId));

    return { members, fixes };
}
