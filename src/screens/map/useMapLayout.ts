import { useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';

import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAreTracksShown } from '@hooks/useTracks';

import { computeMapLayout, type MapLayout, type MapMeasurements } from './mapLayout';

type MeasuredPart = keyof Pick<MapMeasurements, 'mapHeight' | 'sharingCardHeight' | 'topHeight' | 'bottomHeight'>;

interface MeasuredMapLayout extends MapLayout {
    createLayoutHandler(part: MeasuredPart): (event: LayoutChangeEvent) => void;
}

/** Measures the parts of the Map screen and derives the layout of the others. */
export function useMapLayout(sheetHeight: number | null): MeasuredMapLayout {
    const { top: topInset } = useSafeAreaInsets();
    const { height: windowHeight, fontScale } = useWindowDimensions();
    const hasChips = useAreTracksShown();
    const [heights, setHeights] = useState({
        mapHeight: windowHeight,
        sharingCardHeight: topInset,
        topHeight: topInset,
        bottomHeight: 0,
    });

    return {
        ...computeMapLayout({ ...heights, windowHeight, fontScale, sheetHeight, hasChips }),
        createLayoutHandler: (part) => (event) => {
            const { height } = event.nativeEvent.layout;
            // A hidden view reports a height of 0.
            if (height > 0) setHeights((previousHeights) => ({ ...previousHeights, [part]: height }));
        },
    };
}
