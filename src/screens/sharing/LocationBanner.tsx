import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import Banner from '@components/Banner';
import { LOCATION_PROBLEM_TEXTS } from '@components/locationProblemTexts';
import { useLocationAccess } from '@hooks/useLocationAccess';
import { useSharingStatus } from '@hooks/useSharingStatus';
import { FLOATING_SHADOW, RADII } from '@util/theme';

/** Shows the most important reason why positions are missing or out of date. */
export default function LocationBanner(): ReactElement | null {
    const { problem } = useSharingStatus();
    const { requestAccess, openSettings } = useLocationAccess();

    function getAction(): { label: string; onPress(): void } | undefined {
        if (!problem || problem === 'offline' || problem === 'weakSignal') return undefined;
        if (problem === 'permissionExpired') return { label: 'Allow', onPress: requestAccess };
        return { label: 'Settings', onPress: () => openSettings(problem) };
    }

    return problem && <Banner {...LOCATION_PROBLEM_TEXTS[problem]} action={getAction()} style={styles.banner} />;
}

const styles = StyleSheet.create({
    banner: { borderRadius: RADII.card, boxShadow: FLOATING_SHADOW },
});
