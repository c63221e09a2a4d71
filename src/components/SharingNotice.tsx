import type { ReactElement } from 'react';

export default function SharingNotice(_props: { onPress(): void }): ReactElement | null {
    return null;
}
