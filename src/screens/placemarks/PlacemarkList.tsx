import { type ReactElement, useCallback, useState } from 'react';
import { FlatList, type ListRenderItem, StyleSheet } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import type { PlacemarkType } from '@api/schema';
import Button from '@components/Button';
import ChipGroup, { type ChipOption } from '@components/ChipGroup';
import EmptyState from '@components/EmptyState';
import PlacemarkRow from '@components/PlacemarkRow';
import PlacemarkSearchField from '@components/PlacemarkSearchField';
import { PLACEMARK_APPEARANCES, PLACEMARK_TYPES } from '@components/placemarkTypes';
import { useColors } from '@hooks/useColors';
import { useSortedPlacemarks } from '@hooks/useSortedPlacemarks';
import type { LocalPlacemark } from '@services/placemarks/localPlacemark';
import { type Colors, SPACING } from '@util/theme';

import NameOrderBanner from './NameOrderBanner';

type Category = PlacemarkType | 'all';

const MIN_SEARCHABLE_COUNT = 15;

export default function PlacemarkList(): ReactElement {
    const navigation = useNavigation();
    const colors = useColors();
    const [category, setCategory] = useState<Category>('all');
    const [searchText, setSearchText] = useState('');
    const type = category === 'all' ? undefined : category;
    const { placemarks, origin } = useSortedPlacemarks({ type, searchText });

    const openDetail = useCallback(
        ({ id }: LocalPlacemark) => navigation.navigate('PlacemarkDetail', { placemarkId: id }),
        [navigation],
    );
    const renderRow = useCallback<ListRenderItem<LocalPlacemark>>(
        ({ item }) => <PlacemarkRow placemark={item} origin={origin} onPress={openDetail} />,
        [origin, openDetail],
    );

    function clearFilter(): void {
        setCategory('all');
        setSearchText('');
    }

    return (
        <>
            <ChipGroup<Category>
                label='Category'
                options={getCategoryOptions(colors)}
                selectedValue={category}
                onSelect={setCategory}
            />
            <FlatList
                // A new key scrolls to the top, where the nearest placemark of the category is.
                key={category}
                data={placemarks}
                renderItem={renderRow}
                keyExtractor={getRowKey}
                windowSize={3}
                keyboardShouldPersistTaps='handled'
                style={styles.list}
                contentContainerStyle={styles.content}
                ListHeaderComponent={
                    <>
                        {!origin && <NameOrderBanner />}
                        {(searchText !== '' || placemarks.length >= MIN_SEARCHABLE_COUNT) && (
                            <PlacemarkSearchField
                                searchText={searchText}
                                matchCount={placemarks.length}
                                onChangeText={setSearchText}
                            />
                        )}
                    </>
                }
                ListEmptyComponent={
                    <EmptyState
                        icon={type ? PLACEMARK_APPEARANCES[type].icon : 'search'}
                        title='No matching placemarks'
                        text={
                            searchText
                                ? 'Check the spelling, or try a part of the name.'
                                : 'There are none in this category yet.'
                        }
                    >
                        <Button label='Show all' variant='secondary' onPress={clearFilter} />
                    </EmptyState>
                }
            />
        </>
    );
}

/** Rows are keyed by index, so that a new order updates the mounted rows and does not mount others. */
function getRowKey(_placemark: LocalPlacemark, index: number): string {
    return String(index);
}

function getCategoryOptions(colors: Colors): ChipOption<Category>[] {
    const typeOptions = PLACEMARK_TYPES.map((type) => {
        const { shortLabel, icon, iconColor } = PLACEMARK_APPEARANCES[type];
        return { value: type, label: shortLabel, icon, iconColor: colors[iconColor] };
    });
    return [{ value: 'all', label: 'All' }, ...typeOptions];
}

const styles = StyleSheet.create({
    list: { marginTop: SPACING.s },
    content: { flexGrow: 1 },
});
