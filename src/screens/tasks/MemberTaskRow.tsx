import type { ReactElement } from 'react';

export default function MemberTaskRow(_props: { userId: string }): ReactElement | null {
    return null;
}
