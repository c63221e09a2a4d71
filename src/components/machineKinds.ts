import type { MachineKind } from '@api/schema';

import type { IconSource } from './Icon';

export const MACHINE_KINDS: Record<MachineKind, { label: string; icon: IconSource }> = {
    tractor: { label: 'Tractor', icon: { material: 'tractor' } },
    combine: { label: 'Combine', icon: { material: 'barley' } },
    trailer: { label: 'Trailer', icon: { material: 'truck-trailer' } },
    sprayer: { label: 'Sprayer', icon: { material: 'sprinkler-variant' } },
    other: { label: 'Other', icon: { material: 'cog' } },
};

/** Light colors, which show on aerial imagery and under a dark icon. */
export const MACHINE_COLORS = {
    Yellow: '#F0C35A',
    Blue: '#8DBBFA',
    Green: '#62CF8F',
    Orange: '#FFA266',
    Pink: '#F9A3CB',
    Purple: '#C4A8FA',
    Turquoise: '#6FDCE0',
    Red: '#FF8D84',
    Lime: '#CBE86B',
    Grey: '#D5DBD6',
};
