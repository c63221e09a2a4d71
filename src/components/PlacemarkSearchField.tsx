import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '@util/text';
import { SPACING } from '@util/theme';

import TextField from './TextField';

interface PlacemarkSearchFieldProps {
    searchText: string;
    matchCount: number;
    onChangeText(searchText: string): void;
}

export default function PlacemarkSearchField({
    searchText,
    matchCount,
    onChangeText,
}: PlacemarkSearchFieldProps): ReactElement {
    return (
        <View style={styles.field}>
            <TextField
                label='Find by name'
                hint={formatCount(matchCount, 'placemark')}
                placeholder='Search'
                icon='search'
                autoCorrect={false}
                returnKeyType='search'
                clearButtonMode='always'
                value={searchText}
                onChangeText={onChangeText}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    field: { paddingHorizontal: SPACING.l, paddingVertical: SPACING.s },
});
