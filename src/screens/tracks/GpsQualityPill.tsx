import type { ReactElement } from 'react';

import { useStore } from 'zustand';

import Pill from '@components/Pill';
import { useServices } from '@hooks/useServices';

const MAX_GOOD_ACCURACY_M = 15;

/** isCompact omits the accuracy in metres. */
export default function GpsQualityPill({ isCompact }: { isCompact: boolean }): ReactElement {
    const { position, hasWeakSignal } = useStore(useServices().location.positionStore);
    if (hasWeakSignal) return <Pill icon='warning' tone='danger' label='GPS weak' />;
    if (!position) return <Pill icon='cellular-outline' label='No GPS yet' />;

    const isGood = (position.accuracyM ?? 0) <= MAX_GOOD_ACCURACY_M;
    const accuracyText = isCompact || position.accuracyM === null ? '' : ` · ±${Math.ceil(position.accuracyM)} m`;
    const label = `GPS ${isGood ? 'good' : 'fair'}${accuracyText}`;
    return <Pill icon='cellular' tone={isGood ? 'primary' : 'warning'} label={label} />;
}
