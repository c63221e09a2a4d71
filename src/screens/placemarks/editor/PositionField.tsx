import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNavigation } from '@react-navigation/native';
import { useController } from 'react-hook-form';

import type { PlacemarkType } from '@api/schema';
import AppText from '@components/AppText';
import FieldError from '@components/FieldError';
import FieldLabel from '@components/FieldLabel';
import { useLocationAccess } from '@hooks/useLocationAccess';
import { type PlacemarkPosition, shouldAdoptReading } from '@services/placemarks/placemarkForm';
import { formatCoordinates } from '@util/coordinateText';
import { SPACING } from '@util/theme';

import PositionCard from '../PositionCard';
import type { PlacemarkFormControl } from './formControl';
import OwnPositionButton from './OwnPositionButton';
import { useRecentReading } from './useRecentReading';

interface PositionFieldProps {
    control: PlacemarkFormControl;
    type: PlacemarkType;
}

const MAX_RELIABLE_ACCURACY_M = 50;

export default function PositionField({ control, type }: PositionFieldProps): ReactElement {
    const navigation = useNavigation();
    const { field, fieldState } = useController({ control, name: 'position' });
    const { value: position, onChange } = field;
    const { isAvailable } = useLocationAccess();
    const reading = useRecentReading();

    useEffect(() => {
        if (reading && shouldAdoptReading(position, reading)) onChange(reading);
    }, [position, reading, onChange]);

    const title = getTitle(position, isAvailable);
    const isInaccurate = (position?.accuracyM ?? 0) > MAX_RELIABLE_ACCURACY_M;
    return (
        <View style={styles.field}>
            <FieldLabel
                label='Position'
                hint={isInaccurate ? 'Weak GPS: check it on the map' : `Tap the map to ${position ? 'move' : 'set'} it`}
                hintColor={isInaccurate ? 'warning' : 'muted'}
            />
            <PositionCard
                type={type}
                position={position}
                accessibilityLabel={`${title}. Choose on the map`}
                action={<OwnPositionButton reading={reading} onSelect={onChange} />}
                onPress={() => navigation.navigate('PositionPicker', { type, position })}
            >
                <AppText weight='semibold'>{title}</AppText>
                <AppText variant='label' color='muted'>
                    {position ? formatCoordinates(position) : 'Choose it on the map'}
                </AppText>
            </PositionCard>
            <FieldError text={fieldState.error?.message} />
        </View>
    );
}

function getTitle(position: PlacemarkPosition | null, isLocationAvailable: boolean): string {
    if (!position) return isLocationAvailable ? 'Waiting for GPS…' : 'Location is off';
    if (position.accuracyM === undefined) return 'Set on the map';
    return position.accuracyM === null ? 'My position' : `My position · ±${Math.round(position.accuracyM)}\u00A0m`;
}

const styles = StyleSheet.create({
    field: { gap: SPACING.s },
});
