import type { ReactElement } from 'react';

import type { Machine } from '@api/schema';
import { FIXED_COLORS } from '@util/theme';

import IconTile from './IconTile';
import { MACHINE_KINDS } from './machineKinds';

interface MachineTileProps {
    /** Undefined stands for a machine that is not loaded yet. */
    machine: Pick<Machine, 'kind' | 'colour'> | undefined;
    size?: number;
    isRound?: boolean;
    /** Replaces the machine's color with grey, for an archived machine. */
    isMuted?: boolean;
}

/** The icon of a machine's kind on the machine's color. */
export default function MachineTile({ machine, isMuted, ...tileProps }: MachineTileProps): ReactElement {
    const customColors =
        machine && !isMuted ? { foreground: FIXED_COLORS.black, background: machine.colour } : undefined;
    const { icon } = MACHINE_KINDS[machine?.kind ?? 'tractor'];
    return <IconTile icon={icon} tone='neutral' customColors={customColors} {...tileProps} />;
}
