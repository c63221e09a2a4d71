import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import ChipGroup from '@components/ChipGroup';
import IconButton from '@components/IconButton';
import OfflineStrip from '@components/OfflineStrip';
import Screen from '@components/Screen';
import TabHeader from '@components/TabHeader';
import { useMe } from '@hooks/useMe';
import { SPACING } from '@util/theme';

import TaskList from './list/TaskList';
import { useTaskFilter } from './list/useTaskFilter';

export default function TaskListScreen(): ReactElement {
    const navigation = useNavigation();
    const { farm } = useMe();
    const { filter, options, selectFilter } = useTaskFilter();
    return (
        <Screen>
            <TabHeader title='Tasks'>
                {farm && (
                    <IconButton
                        icon='add'
                        label='New task'
                        variant='primary'
                        onPress={() => navigation.navigate('TaskEditor', {})}
                    />
                )}
            </TabHeader>
            <OfflineStrip />
            <View style={styles.chips}>
                <ChipGroup label='Show tasks' options={options} selectedValue={filter} onSelect={selectFilter} />
            </View>
            <TaskList key={filter} filter={filter} />
        </Screen>
    );
}

const styles = StyleSheet.create({
    chips: { paddingBottom: SPACING.xs },
});
