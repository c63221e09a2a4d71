import type { ReactElement } from 'react';

import type { Member } from '@api/schema';
import Pill from '@components/Pill';
import { useMe } from '@hooks/useMe';

/** Marks the owner and the admins. Renders nothing for a plain member. */
export default function RolePill({ member }: { member: Pick<Member, 'userId' | 'role'> }): ReactElement | null {
    const { farm } = useMe();
    if (member.userId === farm?.ownerId) return <Pill label='Owner' tone='primary' />;
    return member.role === 'admin' ? <Pill label='Admin' /> : null;
}
