import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNavigation } from '@react-navigation/native';
import { useController } from 'react-hook-form';

import type { PlacemarkType } from '@api/schema';
import AppText from '@components/AppText';
import FieldError from '@components/FieldError';
import FieldGroup from '@components/FieldGroup';
import Icon from '@components/Icon';
import Touchable from '@components/Touchable';
import { useColors } from '@hooks/useColors';
import { useLocationAccess } from '@hooks/useLocationAccess';
import { isAccurateReading } from '@services/location/readings';
import { type PlacemarkPosition, shouldAdoptReading } from '@services/placemarks/placemarkForm';
import { formatCoordinates } from '@util/coordinateText';
import { RADII, SPACING } from '@util/theme';

import PositionPreview from '../PositionPreview';
import type { PlacemarkFormControl } from './formControl';
import OwnPositionButton from './OwnPositionButton';
import { useRecentReading } from './useRecentReading';

interface PositionFieldProps {
    control: PlacemarkFormControl;
    type: PlacemarkType;
}

export default function PositionField({ control, type }: PositionFieldProps): ReactElement {
    const navigation = useNavigation();
    const colors = useColors();
    const { field, fieldState } = useController({ control, name: 'position' });
    const { value: position, onChange } = field;
    const { isAvailable } = useLocationAccess();
    const reading = useRecentReading();

    useEffect(() => {
        if (reading && shouldAdoptReading(position, reading)) onChange(reading);
    }, [position, reading, onChange]);

    const title = getTitle(position, isAvailable);
    const isInaccurate = !isAccurateReading({ accuracyM: position?.accuracyM ?? null });
    return (
        <FieldGroup
            label='Position'
            hint={isInaccurate ? 'Weak GPS: check it on the map' : `Tap the map to ${position ? 'move' : 'set'} it`}
            hintColor={isInaccurate ? 'warning' : 'muted'}
        >
            <View style={[styles.card, { backgroundColor: colors.subtle }]}>
                <Touchable
                    aria-label={`${title}. Choose on the map`}
                    onPress={() => navigation.navigate('PositionPicker', { type, position })}
                    style={styles.content}
                >
                    {position ? (
                        <PositionPreview type={type} position={position} style={styles.map} />
                    ) : (
                        <View style={[styles.map, styles.placeholder, { backgroundColor: colors.primarySoft }]}>
                            <Icon source='map-outline' color={colors.primary} size={32} />
                        </View>
                    )}
                    <View style={styles.texts}>
                        <AppText weight='semibold'>{title}</AppText>
                        <AppText variant='label' color='muted'>
                            {position ? formatCoordinates(position) : 'Choose it on the map'}
                        </AppText>
                    </View>
                </Touchable>
                <OwnPositionButton reading={reading} onSelect={onChange} />
            </View>
            <FieldError text={fieldState.error?.message} />
        </FieldGroup>
    );
}

function getTitle(position: PlacemarkPosition | null, isLocationAvailable: boolean): string {
    if (!position) return isLocationAvailable ? 'Waiting for GPS…' : 'Location is off';
    if (position.accuracyM === undefined) return 'Marked position';
    return position.accuracyM === null ? 'My position' : `My position · ±${Math.round(position.accuracyM)}\u00A0m`;
}

const styles = StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', borderRadius: RADII.control, overflow: 'hidden' },
    content: { flex: 1, flexDirection: 'row', gap: SPACING.m },
    map: { width: 104, minHeight: 96 },
    placeholder: { alignItems: 'center', justifyContent: 'center' },
    texts: { flex: 1, justifyContent: 'center', paddingVertical: SPACING.s },
});
