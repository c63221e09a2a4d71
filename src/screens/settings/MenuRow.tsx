import type { ComponentProps, ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import AppText from '@components/AppText';
import type { IconSource } from '@components/Icon';
import IconTile from '@components/IconTile';
import ListRow from '@components/ListRow';
import { useColors } from '@hooks/useColors';
import type { Tone } from '@util/theme';

interface MenuRowProps extends ComponentProps<typeof ListRow> {
    icon: IconSource;
    tone?: Tone;
    /** Shown at the end of the row, unless it is zero or trailing is set. */
    count?: number;
    isBusy?: boolean;
}

/** A ListRow with an icon tile, for a destination or an action. */
export default function MenuRow({ icon, tone, count = 0, isBusy, trailing, ...rowProps }: MenuRowProps): ReactElement {
    const colors = useColors();
    const idleTrailing = trailing || (count > 0 && <AppText color='muted'>{count}</AppText>);
    return (
        <ListRow
            leading={<IconTile icon={icon} tone={tone} size={36} />}
            titleColor={tone === 'danger' ? 'danger' : 'text'}
            trailing={isBusy ? <ActivityIndicator aria-hidden color={colors.primary} /> : idleTrailing}
            isDisabled={isBusy}
            {...rowProps}
        />
    );
}
