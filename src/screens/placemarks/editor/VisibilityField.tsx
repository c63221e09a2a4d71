import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useController } from 'react-hook-form';

import type { PlacemarkVisibility } from '@api/schema';
import AppText from '@components/AppText';
import FieldGroup from '@components/FieldGroup';
import Touchable from '@components/Touchable';
import { useColors } from '@hooks/useColors';
import { RADII, SPACING } from '@util/theme';

import type { PlacemarkFormControl } from './formControl';
import SharedFriendsField from './SharedFriendsField';

interface VisibilityFieldProps {
    control: PlacemarkFormControl;
    isEditable: boolean;
}

const VISIBILITY_LABELS: Record<PlacemarkVisibility, string> = {
    farm: 'Farm only',
    farmAndFriends: 'Farm and friends',
};

export default function VisibilityField({ control, isEditable }: VisibilityFieldProps): ReactElement {
    const colors = useColors();
    const { field } = useController({ control, name: 'visibility' });
    if (!isEditable) {
        return (
            <FieldGroup label='Visible to'>
                <AppText variant='label' color='muted'>
                    {VISIBILITY_LABELS[field.value]}. Only an admin or the person who added it can change this.
                </AppText>
            </FieldGroup>
        );
    }
    return (
        <FieldGroup label='Visible to'>
            <View
                role='radiogroup'
                aria-label='Visible to'
                style={[styles.segments, { backgroundColor: colors.subtle }]}
            >
                {Object.entries(VISIBILITY_LABELS).map(([visibility, label]) => {
                    const isSelected = visibility === field.value;
                    return (
                        <Touchable
                            key={visibility}
                            role='radio'
                            aria-checked={isSelected}
                            onPress={() => field.onChange(visibility)}
                            style={[styles.segment, isSelected && { backgroundColor: colors.primary }]}
                        >
                            <AppText
                                variant='label'
                                weight='semibold'
                                color={isSelected ? 'onPrimary' : 'text'}
                                isCentered
                            >
                                {label}
                            </AppText>
                        </Touchable>
                    );
                })}
            </View>
            {field.value === 'farmAndFriends' && <SharedFriendsField control={control} />}
        </FieldGroup>
    );
}

const styles = StyleSheet.create({
    segments: { flexDirection: 'row', padding: 2, borderRadius: RADII.control },
    segment: { flex: 1, justifyContent: 'center', padding: SPACING.xs, borderRadius: RADII.tile },
});
