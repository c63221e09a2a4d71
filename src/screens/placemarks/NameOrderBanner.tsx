import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import Banner from '@components/Banner';
import { useAction } from '@hooks/useAction';
import { useLocationAccess } from '@hooks/useLocationAccess';
import { SPACING } from '@util/theme';

/** Says why the list is not ordered by distance. */
export default function NameOrderBanner(): ReactElement {
    const { isAvailable, requestAccess } = useLocationAccess();
    const request = useAction(requestAccess);
    return (
        <Banner
            icon={{ material: 'sort-alphabetical-ascending' }}
            tone='primary'
            title='Sorted by name'
            text={isAvailable ? 'Your position is not known yet.' : 'Distances need your location.'}
            action={isAvailable ? undefined : { label: 'Turn on', onPress: request.runAction }}
            style={styles.banner}
        />
    );
}

const styles = StyleSheet.create({
    banner: { marginHorizontal: SPACING.l, marginVertical: SPACING.xs },
});
