import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@components/AppText';
import FieldLabel from '@components/FieldLabel';
import Icon from '@components/Icon';
import Touchable from '@components/Touchable';
import { useColors } from '@hooks/useColors';
import { useMe } from '@hooks/useMe';
import { useMembers } from '@hooks/useTeam';
import { MEMBER_COLOUR_NAMES } from '@services/account/profileRules';
import { getInitials } from '@util/text';
import { FIXED_COLORS, RADII, SIZES, SPACING } from '@util/theme';

interface MemberColourPickerProps {
    selectedColour: string;
    onSelect(colour: string): void;
}

/** The palette of member colours. A colour that a teammate uses shows their initials. */
export default function MemberColourPicker({ selectedColour, onSelect }: MemberColourPickerProps): ReactElement {
    const colors = useColors();
    const { user } = useMe();
    const teammates = useMembers().filter((member) => member.userId !== user.id);
    return (
        <View style={styles.field}>
            <FieldLabel label='Your colour' hint={teammates.length > 0 ? 'Initials show who uses one' : undefined} />
            <View role='radiogroup' aria-label='Your colour' style={styles.grid}>
                {Object.entries(MEMBER_COLOUR_NAMES).map(([colour, name]) => {
                    const isSelected = colour === selectedColour;
                    const teammate = teammates.find((member) => member.colour === colour);
                    return (
                        <Touchable
                            key={colour}
                            role='radio'
                            aria-label={teammate ? `${name}, used by ${teammate.displayName}` : name}
                            aria-checked={isSelected}
                            onPress={() => onSelect(colour)}
                            style={styles.cell}
                        >
                            <View style={[styles.ring, isSelected && { borderColor: colors.text }]}>
                                <View aria-hidden style={[styles.swatch, { backgroundColor: colour }]}>
                                    {isSelected && <Icon source='checkmark' color={FIXED_COLORS.white} />}
                                    {teammate && !isSelected && (
                                        <AppText
                                            variant='label'
                                            weight='semibold'
                                            allowFontScaling={false}
                                            style={styles.initials}
                                        >
                                            {getInitials(teammate.displayName)}
                                        </AppText>
                                    )}
                                </View>
                            </View>
                        </Touchable>
                    );
                })}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: SPACING.s },
    grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.s },
    cell: { width: '16.6%', alignItems: 'center' },
    ring: {
        width: SIZES.control,
        height: SIZES.control,
        padding: 2,
        borderWidth: 2,
        borderColor: 'transparent',
        borderRadius: RADII.pill,
    },
    swatch: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
    initials: { color: FIXED_COLORS.white },
});
