import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import AppText from '@components/AppText';
import Avatar from '@components/Avatar';
import Icon from '@components/Icon';
import Touchable from '@components/Touchable';
import { useColors } from '@hooks/useColors';
import { useMe } from '@hooks/useMe';
import { formatShortCode } from '@util/text';
import { SPACING } from '@util/theme';

import RolePill from './RolePill';

export default function ProfileRow(): ReactElement {
    const { user, membership } = useMe();
    const navigation = useNavigation();
    const colors = useColors();
    return (
        <Touchable
            aria-label={`Profile of ${user.displayName}`}
            onPress={() => navigation.navigate('Profile')}
            style={styles.row}
        >
            <Avatar person={user} size={60} />
            <View style={styles.texts}>
                <View style={styles.nameRow}>
                    <AppText variant='heading' numberOfLines={2} style={styles.name}>
                        {user.displayName}
                    </AppText>
                    {membership && <RolePill member={membership} />}
                </View>
                <AppText variant='label' color='muted' numberOfLines={1}>
                    {user.email}
                </AppText>
                {membership ? (
                    <AppText variant='label' color='muted'>
                        Friend code{' '}
                        <AppText variant='label' weight='semibold'>
                            {formatShortCode(user.friendCode)}
                        </AppText>
                    </AppText>
                ) : (
                    <AppText variant='label' color='muted'>
                        Service provider
                    </AppText>
                )}
            </View>
            <Icon source='chevron-forward' color={colors.muted} size={20} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.m,
        paddingHorizontal: SPACING.l,
        paddingVertical: SPACING.s,
    },
    texts: { flex: 1 },
    nameRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.s },
    name: { flexShrink: 1 },
});
