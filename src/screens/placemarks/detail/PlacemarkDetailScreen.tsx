import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { type StaticScreenProps, useNavigation } from '@react-navigation/native';

import ActionBar from '@components/ActionBar';
import AppText from '@components/AppText';
import Banner from '@components/Banner';
import Button from '@components/Button';
import IconButton from '@components/IconButton';
import OfflineStrip from '@components/OfflineStrip';
import PlacemarkSummary from '@components/PlacemarkSummary';
import PlacemarkTile from '@components/PlacemarkTile';
import Screen from '@components/Screen';
import StackHeader from '@components/StackHeader';
import { useMe } from '@hooks/useMe';
import { usePlacemark } from '@hooks/usePlacemarks';
import { useShowOnMap } from '@hooks/useShowOnMap';
import { canEditPlacemark, canManagePlacemark } from '@services/placemarks/localPlacemark';
import { SPACING } from '@util/theme';

import DeletePlacemarkButton from './DeletePlacemarkButton';
import PlacemarkGallery from './PlacemarkGallery';
import PlacemarkMetadata from './PlacemarkMetadata';
import PlacemarkPositionCard from './PlacemarkPositionCard';
import PlacemarkUnavailableScreen from './PlacemarkUnavailableScreen';

export default function PlacemarkDetailScreen({ route }: StaticScreenProps<{ placemarkId: string }>): ReactElement {
    const { placemarkId } = route.params;
    const navigation = useNavigation();
    const me = useMe();
    const placemark = usePlacemark(placemarkId);
    const showOnMap = useShowOnMap();
    if (!placemark) return <PlacemarkUnavailableScreen />;

    const canEdit = canEditPlacemark(placemark, me);
    const showPlacemarkOnMap = (): void => showOnMap({ kind: 'placemark', id: placemarkId }, [placemark]);
    return (
        <Screen>
            <StackHeader title='Placemark'>
                {canEdit && (
                    <IconButton
                        icon='create-outline'
                        label='Edit placemark'
                        onPress={() => navigation.navigate('PlacemarkEditor', { placemarkId })}
                    />
                )}
            </StackHeader>
            <OfflineStrip text={canEdit ? undefined : 'This may be out of date.'} />
            <ScrollView contentContainerStyle={styles.content}>
                <View style={styles.section}>
                    {placemark.deliveryState === 'failed' && (
                        <Banner
                            icon='alert-circle'
                            tone='danger'
                            title='A change was not sent'
                            action={{ label: 'Review', onPress: () => navigation.navigate('UnsentChanges') }}
                        />
                    )}
                    <PlacemarkGallery placemark={placemark} />
                    <View style={styles.heading}>
                        <PlacemarkTile type={placemark.type} size={48} />
                        <View style={styles.headingTexts}>
                            <AppText role='heading' variant='title'>
                                {placemark.name}
                            </AppText>
                            <PlacemarkSummary placemark={placemark} />
                        </View>
                    </View>
                    {placemark.note !== '' && <AppText selectable>{placemark.note}</AppText>}
                    <PlacemarkPositionCard placemark={placemark} onMapPress={showPlacemarkOnMap} />
                </View>
                <PlacemarkMetadata placemark={placemark} />
                {canManagePlacemark(placemark, me) && (
                    <View style={styles.section}>
                        <DeletePlacemarkButton placemark={placemark} />
                    </View>
                )}
            </ScrollView>
            <ActionBar>
                <View style={styles.actions}>
                    {canEdit && (
                        <Button
                            label='Create task here'
                            variant='secondary'
                            onPress={() => navigation.navigate('TaskEditor', { placemarkId })}
                            style={styles.action}
                        />
                    )}
                    <Button label='Show on map' onPress={showPlacemarkOnMap} style={styles.action} />
                </View>
            </ActionBar>
        </Screen>
    );
}

const styles = StyleSheet.create({
    content: { gap: SPACING.s, paddingTop: SPACING.xs, paddingBottom: SPACING.l },
    section: { gap: SPACING.l, paddingHorizontal: SPACING.l },
    heading: { flexDirection: 'row', gap: SPACING.m },
    headingTexts: { flex: 1 },
    actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.s },
    action: { flexGrow: 1 },
});
