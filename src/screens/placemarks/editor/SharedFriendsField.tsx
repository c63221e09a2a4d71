import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useController } from 'react-hook-form';

import AppText from '@components/AppText';
import Avatar from '@components/Avatar';
import FieldError from '@components/FieldError';
import SelectionMark from '@components/SelectionMark';
import Touchable from '@components/Touchable';
import { useColors } from '@hooks/useColors';
import { useFriends } from '@hooks/useFriends';
import { RADII, SPACING } from '@util/theme';

import type { PlacemarkFormControl } from './formControl';

export default function SharedFriendsField({ control }: { control: PlacemarkFormControl }): ReactElement {
    const colors = useColors();
    const friends = useFriends();
    const { field, fieldState } = useController({ control, name: 'sharedFriendIds' });

    function toggleFriend(userId: string): void {
        field.onChange(
            field.value.includes(userId) ? field.value.filter((id) => id !== userId) : [...field.value, userId],
        );
    }

    return (
        <>
            <View style={styles.options}>
                {friends.map((friend) => {
                    const isSelected = field.value.includes(friend.userId);
                    return (
                        <Touchable
                            key={friend.userId}
                            role='checkbox'
                            aria-checked={isSelected}
                            onPress={() => toggleFriend(friend.userId)}
                            style={[
                                styles.option,
                                { backgroundColor: isSelected ? colors.primarySoft : colors.subtle },
                            ]}
                        >
                            <Avatar person={friend} size={32} />
                            <AppText variant='label' weight='semibold' numberOfLines={1} style={styles.name}>
                                {friend.displayName}
                            </AppText>
                            <SelectionMark role='checkbox' isSelected={isSelected} />
                        </Touchable>
                    );
                })}
                {friends.length === 0 && (
                    <AppText variant='label' color='muted'>
                        The farm has no friends yet. An admin adds service providers under More, Friends.
                    </AppText>
                )}
            </View>
            <FieldError text={fieldState.error?.message} />
        </>
    );
}

const styles = StyleSheet.create({
    options: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.s },
    option: {
        flexGrow: 1,
        maxWidth: '100%',
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.s,
        paddingLeft: SPACING.s,
        paddingRight: SPACING.m,
        borderRadius: RADII.pill,
    },
    name: { flexGrow: 1, flexShrink: 1 },
});
