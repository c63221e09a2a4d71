import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import Banner from '@components/Banner';
import { LOCATION_PROBLEM_TEXTS } from '@components/locationProblemTexts';
import { useLocationAccess } from '@hooks/useLocationAccess';
import { useMe } from '@hooks/useMe';
import { useSharingStatus } from '@hooks/useSharingStatus';
import { FLOATING_SHADOW, RADII } from '@util/theme';

/** Shows the most important reason why positions are missing or out of date. */
export default function LocationBanner({ isCompact }: { isCompact: boolean }): ReactElement | null {
    const { farm } = useMe();
    const { problem } = useSharingStatus();
    const { requestAccess, openSettings } = useLocationAccess();
    // A user without a farm shares nothing.
    if (!problem || (!farm && problem !== 'offline')) return null;

    const hasAction = problem !== 'offline' && problem !== 'weakSignal';
    const action =
        problem === 'permissionExpired'
            ? { label: 'Allow', onPress: requestAccess }
            : { label: 'Settings', onPress: () => openSettings(problem) };

    return (
        <Banner
            {...LOCATION_PROBLEM_TEXTS[problem]}
            action={hasAction ? action : undefined}
            isCompact={isCompact}
            style={styles.banner}
        />
    );
}

const styles = StyleSheet.create({
    banner: { borderRadius: RADII.card, boxShadow: FLOATING_SHADOW },
});
