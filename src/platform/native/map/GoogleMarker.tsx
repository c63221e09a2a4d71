import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Callout, type MapMarker, Marker } from 'react-native-maps';

import type { MapMarkerProps } from '../../map';
import { convertToLatLng } from './conversions';

/** Android reads zIndex only when it creates the marker. */
export default function GoogleMarker(props: MapMarkerProps): ReactElement {
    return <RasterizedMarker key={props.zIndex} {...props} />;
}

/** Google draws a marker as an image of its view, and redraws it on every frame while tracksViewChanges is true. */
function RasterizedMarker(props: MapMarkerProps): ReactElement {
    const { position, width, height, anchor, accessibilityLabel, appearanceKey, zIndex, onPress, children } = props;
    const markerRef = useRef<MapMarker>(null);
    const [isLaidOut, setIsLaidOut] = useState(false);

    useEffect(() => {
        if (isLaidOut) markerRef.current?.redraw();
    }, [isLaidOut, appearanceKey]);

    return (
        <Marker
            ref={markerRef}
            coordinate={convertToLatLng(position)}
            anchor={anchor}
            zIndex={zIndex}
            title={accessibilityLabel}
            tracksViewChanges={!isLaidOut}
            stopPropagation
            onPress={() => onPress?.()}
        >
            <View collapsable={false} style={{ width, height }} onLayout={() => setIsLaidOut(true)}>
                {children}
            </View>
            {/* Screen readers announce the title. An invisible callout keeps a tap from displaying it. */}
            <Callout tooltip>
                {/* Android replaces a callout that has no child with the default one. */}
                <View collapsable={false} style={styles.callout} />
            </Callout>
        </Marker>
    );
}

const styles = StyleSheet.create({
    callout: { width: 1, height: 1 },
});
