import type { ReactElement, ReactNode } from 'react';

import type { Person } from '@api/schema';
import Avatar from '@components/Avatar';
import ListRow from '@components/ListRow';
import { useMe } from '@hooks/useMe';
import { useDrivenMachine } from '@hooks/useTracks';
import { formatCount } from '@util/text';

interface AssigneeRowProps {
    person: Person;
    /** The person's unfinished tasks that the user can see. */
    taskCount: number;
    trailing: ReactNode;
    isStale?: boolean;
    isSelected: boolean;
    onPress(): void;
}

export default function AssigneeRow(props: AssigneeRowProps): ReactElement {
    const { person, taskCount, trailing, isStale, isSelected, onPress } = props;
    const { user, membership } = useMe();
    const machine = useDrivenMachine(person.userId);
    const isSelf = person.userId === user.id;
    const countText = taskCount === 0 ? 'No open tasks' : formatCount(taskCount, 'open task');
    // A plain member cannot see the tasks that others gave to this person.
    const workloadText = isSelf || membership?.role === 'admin' ? countText : `${countText} from you`;
    return (
        <ListRow
            title={isSelf ? `${person.displayName} (you)` : person.displayName}
            subtitle={machine ? `${workloadText} · ${machine.name}` : workloadText}
            leading={<Avatar person={person} appearance={isStale ? 'stale' : 'normal'} />}
            trailing={trailing}
            selection={{ role: 'radio', isSelected }}
            onPress={onPress}
        />
    );
}
