import { useMemo } from 'react';

import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Person, Task } from '@api/schema';
import { useFriends } from '@hooks/useFriends';
import { useMe } from '@hooks/useMe';
import { useServices } from '@hooks/useServices';
import { useMembers } from '@hooks/useTeam';
import { getPerson } from '@services/session/profileService';
import { EMPTY_TIMELINE, listStoredEntries } from '@services/tasks/timelineCache';
import { appendLocalEntries, buildPendingEntries, type TimelineEntry } from '@services/tasks/timelineEntries';

type ResolvePerson = (userId: string, cachedPerson: Person | null | undefined) => Person | undefined;

/** Returns the task's cached history, comments and photos, followed by the user's unsent ones. */
export function useTimelineEntries({ id, farmId }: Task): TimelineEntry[] {
    const { outbox, tasks } = useServices();
    const timeline = useStore(tasks.timelines.store, (state) => state.timelinesByTaskId[id] ?? EMPTY_TIMELINE);
    const items = useStore(
        outbox.store,
        useShallow((state) => state.items.filter((item) => item.recordId === id)),
    );
    const resolvePerson = usePersonResolver(farmId);
    return useMemo(
        () =>
            appendLocalEntries(listStoredEntries(timeline), items.flatMap(buildPendingEntries)).map((entry) => ({
                ...entry,
                actor: resolvePerson(entry.actorId, entry.actor) ?? null,
                assignee: entry.kind === 'reassigned' ? resolvePerson(entry.value, entry.assignee) : undefined,
            })),
        [timeline, items, resolvePerson],
    );
}

/** A cached timeline can predate a rename or a removal, so the lists of the user's own farm take precedence. */
function usePersonResolver(farmId: string): ResolvePerson {
    const { user, farm } = useMe();
    const members = useMembers();
    const friends = useFriends();
    const areListsComplete = farmId === farm?.id && members.length > 0;
    return useMemo(() => {
        const people = [...members, ...friends, getPerson(user)];
        const peopleById = new Map<string, Person>(people.map((person) => [person.userId, person]));
        return (userId, cachedPerson) =>
            areListsComplete || userId === user.id ? peopleById.get(userId) : (cachedPerson ?? undefined);
    }, [members, friends, user, areListsComplete]);
}
