import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';

import type { Person } from '@api/schema';
import Button from '@components/Button';
import { useOpenDirectChat } from '@hooks/useOpenDirectChat';
import { useServices } from '@hooks/useServices';
import { SPACING } from '@util/theme';

export function TeammateActions({ person, canFollow }: { person: Person; canFollow: boolean }): ReactElement {
    const { userId } = person;
    const { map } = useServices();
    const navigation = useNavigation();
    const openDirectChat = useOpenDirectChat();
    const isFollowed = useStore(map.store, (state) => state.follow?.userId === userId);

    function startFollowing(): void {
        map.startFollowing(userId);
        map.clearSelection();
    }

    return (
        <View style={styles.actions}>
            <Button label='Chat' icon='chatbubble' onPress={() => openDirectChat(person)} style={styles.fullWidth} />
            {canFollow && (
                <Button
                    label={isFollowed ? 'Unfollow' : 'Follow'}
                    icon={{ material: isFollowed ? 'crosshairs-off' : 'crosshairs-gps' }}
                    variant='secondary'
                    onPress={isFollowed ? map.stopFollowing : startFollowing}
                    style={styles.halfWidth}
                />
            )}
            <Button
                label='Assign task'
                icon='add-circle-outline'
                variant='secondary'
                onPress={() => navigation.navigate('TaskEditor', { assigneeId: userId })}
                style={styles.halfWidth}
            />
        </View>
    );
}

export function OwnActions(): ReactElement {
    const { map } = useServices();
    const navigation = useNavigation();

    function addPlacemark(): void {
        map.clearSelection();
        // The user's own marker will cover the new pin.
        navigation.navigate('PlacemarkEditor', { announcesSave: true });
    }

    return (
        <View style={styles.actions}>
            <Button label='Add a placemark here' icon='location' onPress={addPlacemark} style={styles.fullWidth} />
        </View>
    );
}

const styles = StyleSheet.create({
    actions: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        gap: SPACING.s,
        paddingHorizontal: SPACING.l,
        paddingTop: SPACING.s,
    },
    fullWidth: { width: '100%' },
    // A label that needs more than half of the row moves its button to a row of its own.
    halfWidth: { minWidth: '48%', flexGrow: 1, paddingHorizontal: SPACING.s },
});
