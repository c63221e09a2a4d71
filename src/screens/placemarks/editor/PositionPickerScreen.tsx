import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { zodResolver } from '@hookform/resolvers/zod';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import type { PlacemarkType } from '@api/schema';
import ActionBar from '@components/ActionBar';
import Button from '@components/Button';
import MapView, { type MapCameraHandle } from '@components/map/MapView';
import Screen from '@components/Screen';
import StackHeader from '@components/StackHeader';
import TextField from '@components/TextField';
import { useServices } from '@hooks/useServices';
import type { Services } from '@services/createServices';
import { COORDINATES_TEXT_SCHEMA, formatCoordinates } from '@util/coordinateText';
import type { Coordinates } from '@util/geo';
import { SPACING } from '@util/theme';

import CenterPin from '../CenterPin';
import OwnPositionButton from './OwnPositionButton';
import { useRecentReading } from './useRecentReading';

type PositionPickerParams = { type: PlacemarkType; position: Coordinates | null };

const FORM_SCHEMA = z.object({ position: COORDINATES_TEXT_SCHEMA });

/** A map that the user moves under a fixed pin. Coordinates can also be typed or pasted. */
export default function PositionPickerScreen({ route }: StaticScreenProps<PositionPickerParams>): ReactElement {
    const { type, position: initialPosition } = route.params;
    const services = useServices();
    const navigation = useNavigation();
    const reading = useRecentReading();
    const cameraRef = useRef<MapCameraHandle>(null);
    const [initialCoordinates] = useState(() => (initialPosition ? [initialPosition] : getFarmCoordinates(services)));
    // While false, the camera follows the text, and its idle events must not overwrite what the user is typing.
    const [isTextFromCamera, setIsTextFromCamera] = useState(initialPosition === null);
    const { control, handleSubmit } = useForm({
        resolver: zodResolver(FORM_SCHEMA),
        defaultValues: { position: initialPosition ? formatCoordinates(initialPosition) : '' },
    });
    const { field, fieldState } = useController({ control, name: 'position' });

    function handleTextChange(text: string): void {
        setIsTextFromCamera(false);
        field.onChange(text);
        const { data: position } = COORDINATES_TEXT_SCHEMA.safeParse(text);
        if (position) cameraRef.current?.centerOnPosition(position);
    }

    const movePin = (position: Coordinates): void => handleTextChange(formatCoordinates(position));
    const returnPosition = handleSubmit((result) =>
        navigation.navigate('PlacemarkEditor', result, { pop: true, merge: true }),
    );

    return (
        <Screen>
            <StackHeader title='Position' />
            <View style={styles.map}>
                <MapView
                    ref={cameraRef}
                    initialCoordinates={initialCoordinates}
                    onPress={movePin}
                    onLongPress={movePin}
                    onGesture={() => setIsTextFromCamera(true)}
                    onCameraIdle={(center) => isTextFromCamera && field.onChange(formatCoordinates(center))}
                />
                {services.platform.map.isAvailable && <CenterPin type={type} size='large' />}
                <View style={styles.ownPosition}>
                    <OwnPositionButton reading={reading} isFloating onSelect={movePin} />
                </View>
            </View>
            <ActionBar>
                <TextField
                    label='Coordinates'
                    hint='Move the map or type them'
                    placeholder='Latitude, longitude'
                    keyboardType='numbers-and-punctuation'
                    autoCorrect={false}
                    selectTextOnFocus
                    value={field.value}
                    errorText={fieldState.error?.message}
                    onChangeText={handleTextChange}
                />
                <Button label='Use this position' onPress={returnPosition} />
            </ActionBar>
        </Screen>
    );
}

/** Returns the known positions on the farm, which the map opens on when there is no position to start from. */
function getFarmCoordinates({ placemarks, profile, team }: Services): Coordinates[] {
    return [
        ...Object.values(placemarks.store.getState().placemarksById),
        ...Object.values(team.fixes.store.getState().recordsById),
    ].filter(({ farmId }) => farmId === profile.getFarmId());
}

const styles = StyleSheet.create({
    map: { flex: 1 },
    ownPosition: { position: 'absolute', right: SPACING.m, bottom: SPACING.m },
});
