import { type ReactElement, type ReactNode, useMemo, useState } from 'react';

import type { Person } from '@api/schema';
import SectionHeader from '@components/SectionHeader';
import Sheet from '@components/Sheet';
import SheetHeader from '@components/SheetHeader';
import { useFriends } from '@hooks/useFriends';
import { useMe } from '@hooks/useMe';
import { useOwnPosition } from '@hooks/useOwnPosition';
import { usePlacemark } from '@hooks/usePlacemarks';
import { useServices } from '@hooks/useServices';
import { useTasks } from '@hooks/useTasks';
import { useMembers } from '@hooks/useTeam';

import { buildMemberOptions, countUnfinishedTasks, sortByDistance } from './assigneeOptions';
import AssigneeRow from './AssigneeRow';
import MemberDistance from './MemberDistance';

interface AssigneePickerSheetProps {
    selectedId: string;
    /** Distances are measured from this placemark, or else from the user. */
    placemarkId: string | null;
    onSelect(userId: string): void;
    onClose(): void;
}

export default function AssigneePickerSheet(props: AssigneePickerSheetProps): ReactElement {
    const { selectedId, placemarkId, onSelect, onClose } = props;
    const { clock, team } = useServices();
    const { user } = useMe();
    const friends = useFriends();
    const placemark = usePlacemark(placemarkId);
    const ownPosition = useOwnPosition();
    const tasks = useTasks();
    const taskCounts = useMemo(() => countUnfinishedTasks(tasks), [tasks]);
    // Fixes are read once, so that rows do not change order under the user's thumb.
    const [fixesByUserId] = useState(team.fixes.store.getState().recordsById);
    const [nowMs] = useState(clock.getNowMs);
    const options = buildMemberOptions(useMembers(), fixesByUserId, placemark ?? ownPosition, nowMs);
    const ownPositionText = ownPosition ? 'Distances are from you' : undefined;

    function renderRow(person: Person, trailing?: ReactNode, isStale?: boolean): ReactElement {
        return (
            <AssigneeRow
                key={person.userId}
                person={person}
                taskCount={taskCounts.get(person.userId) ?? 0}
                trailing={trailing}
                isStale={isStale}
                isSelected={person.userId === selectedId}
                onPress={() => onSelect(person.userId)}
            />
        );
    }

    return (
        <Sheet onClose={onClose}>
            <SheetHeader
                title='Assign to'
                subtitle={placemark ? `Nearest to ${placemark.name} first` : ownPositionText}
                onClose={onClose}
            />
            <SectionHeader title='Members' />
            {(placemark ? sortByDistance(options) : options).map(({ person, position }, index) => {
                const isOrigin = !placemark && person.userId === user.id;
                const isNearest = placemark !== undefined && index === 0;
                const distance = !isOrigin && <MemberDistance position={position} isNearest={isNearest} />;
                return renderRow(person, distance, position?.isStale);
            })}
            {friends.length > 0 && <SectionHeader title='Service providers' />}
            {friends.map((friend) => renderRow(friend))}
        </Sheet>
    );
}
