import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import type { Person } from '@api/schema';
import { useColors } from '@hooks/useColors';
import { getInitials } from '@util/text';
import { FIXED_COLORS, FONT_FAMILIES, RADII } from '@util/theme';

import Icon from './Icon';

interface AvatarProps {
    /** Null or undefined stands for a former member. */
    person: Pick<Person, 'displayName' | 'colour'> | null | undefined;
    size?: number;
    /** "stale" is grey, for an old fix; "inactive" is pale, for a member who is not sharing. */
    appearance?: 'normal' | 'stale' | 'inactive';
}

export default function Avatar({ person, size = 40, appearance = 'normal' }: AvatarProps): ReactElement {
    const colors = useColors();
    const { backgroundColor, color } = {
        normal: { backgroundColor: person?.colour, color: FIXED_COLORS.white },
        stale: { backgroundColor: FIXED_COLORS.stale, color: FIXED_COLORS.white },
        inactive: { backgroundColor: colors.subtle, color: colors.muted },
    }[person ? appearance : 'inactive'];

    return (
        <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
            {person ? (
                <Text allowFontScaling={false} style={[styles.initials, { color, fontSize: Math.round(size * 0.37) }]}>
                    {getInitials(person.displayName)}
                </Text>
            ) : (
                <Icon source='person' color={color} size={size / 2} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
    initials: { fontFamily: FONT_FAMILIES.semibold },
});
