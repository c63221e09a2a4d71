import { Platform } from 'react-native';

import type { MapAdapter } from '../map';
import GoogleMapSurface from './map/GoogleMapSurface';
import GoogleMarker from './map/GoogleMarker';
import GooglePolyline from './map/GooglePolyline';

export function createNativeMapAdapter(): MapAdapter {
    // app.config.ts passes the same variables to the native build. Mounting a Google map without a key crashes.
    const apiKey = Platform.select({
        ios: process.env.EXPO_PUBLIC_GOOGLE_MAPS_IOS_API_KEY,
        android: process.env.EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_API_KEY,
    });
    return { isAvailable: Boolean(apiKey), Surface: GoogleMapSurface, Marker: GoogleMarker, Polyline: GooglePolyline };
}
