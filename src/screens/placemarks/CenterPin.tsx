import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import PlacemarkPin from './PlacemarkPin';

/** A pin whose tip is at the center of the map that it covers. */
export default function CenterPin(props: ComponentProps<typeof PlacemarkPin>): ReactElement {
    return (
        <View style={styles.upperHalf}>
            <PlacemarkPin {...props} />
        </View>
    );
}

const styles = StyleSheet.create({
    upperHalf: {
        position: 'absolute',
        top: 0,
        width: '100%',
        height: '50%',
        alignItems: 'center',
        justifyContent: 'flex-end',
        pointerEvents: 'none',
    },
});
