import type { ComponentProps, ReactElement } from 'react';

import AppText from '@components/AppText';
import type { IconSource } from '@components/Icon';
import IconTile from '@components/IconTile';
import ListRow from '@components/ListRow';
import type { Tone } from '@util/theme';

interface MenuRowProps extends ComponentProps<typeof ListRow> {
    icon: IconSource;
    tone?: Tone;
    /** Shown at the end of the row unless it is zero. */
    count?: number;
}

/** A ListRow with an icon tile, for a destination or an action. */
export default function MenuRow({ icon, tone, count = 0, trailing, ...rowProps }: MenuRowProps): ReactElement {
    return (
        <ListRow
            leading={<IconTile icon={icon} tone={tone} size={36} />}
            titleColor={tone === 'danger' ? 'danger' : 'text'}
            trailing={trailing || (count > 0 && <AppText color='muted'>{count}</AppText>)}
            {...rowProps}
        />
    );
}
