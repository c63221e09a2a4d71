import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useSortedPlacemarks } from '@hooks/useSortedPlacemarks';
import type { LocalPlacemark } from '@services/placemarks/localPlacemark';
import { SPACING } from '@util/theme';

import AppText from './AppText';
import PlacemarkRow from './PlacemarkRow';
import PlacemarkSearchField from './PlacemarkSearchField';
import Sheet from './Sheet';
import SheetHeader from './SheetHeader';

interface PlacemarkPickerSheetProps {
    selectedId?: string | null;
    /** Limits the choice to the placemarks of one farm. */
    farmId?: string;
    onSelect(placemark: LocalPlacemark): void;
    /** Also called after onSelect. */
    onClose(): void;
}

/** A sheet is not virtualized, so further placemarks are reached by name. */
const MAX_ROW_COUNT = 20;

export default function PlacemarkPickerSheet({
    selectedId,
    farmId,
    onSelect,
    onClose,
}: PlacemarkPickerSheetProps): ReactElement {
    const { height: windowHeight } = useWindowDimensions();
    const [searchText, setSearchText] = useState('');
    const { placemarks, origin } = useSortedPlacemarks({ farmId, searchText });
    const isSearchable = searchText !== '' || placemarks.length > MAX_ROW_COUNT;

    function selectPlacemark(placemark: LocalPlacemark): void {
        onSelect(placemark);
        onClose();
    }

    return (
        <Sheet onClose={onClose}>
            {/* The minimum height keeps the search field above the keyboard when few rows match. */}
            <View style={isSearchable && { minHeight: windowHeight }}>
                <SheetHeader
                    title='Choose a placemark'
                    subtitle={origin ? 'Nearest first' : 'Sorted by name'}
                    onClose={onClose}
                />
                {isSearchable && (
                    <PlacemarkSearchField
                        searchText={searchText}
                        matchCount={placemarks.length}
                        onChangeText={setSearchText}
                    />
                )}
                {placemarks.slice(0, MAX_ROW_COUNT).map((placemark) => (
                    <PlacemarkRow
                        key={placemark.id}
                        placemark={placemark}
                        origin={origin}
                        isSelected={placemark.id === selectedId}
                        onPress={selectPlacemark}
                    />
                ))}
                {(placemarks.length === 0 || placemarks.length > MAX_ROW_COUNT) && (
                    <AppText color='muted' isCentered style={styles.footer}>
                        {getFooterText(placemarks.length, isSearchable)}
                    </AppText>
                )}
            </View>
        </Sheet>
    );
}

function getFooterText(matchCount: number, isSearchable: boolean): string {
    if (matchCount > 0) return `Type a name to find the other ${matchCount - MAX_ROW_COUNT}.`;
    return isSearchable ? 'No placemark has this name.' : 'There are no placemarks to choose from yet.';
}

const styles = StyleSheet.create({
    footer: { padding: SPACING.xl },
});
