import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { zodResolver } from '@hookform/resolvers/zod';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type FieldErrors, useForm, useWatch } from 'react-hook-form';

import ActionBar from '@components/ActionBar';
import Banner from '@components/Banner';
import Button from '@components/Button';
import FormScrollView from '@components/FormScrollView';
import FormTextField from '@components/FormTextField';
import OfflineStrip from '@components/OfflineStrip';
import { PLACEMARK_APPEARANCES } from '@components/placemarkTypes';
import Screen from '@components/Screen';
import StackHeader from '@components/StackHeader';
import { useAction } from '@hooks/useAction';
import { useMe } from '@hooks/useMe';
import { usePlacemark } from '@hooks/usePlacemarks';
import { useServices } from '@hooks/useServices';
import { canManagePlacemark } from '@services/placemarks/localPlacemark';
import type { PlacemarkDraft } from '@services/placemarks/placemarkDrafts';
import { getInitialValues, PLACEMARK_FORM_SCHEMA, type PlacemarkFormValues } from '@services/placemarks/placemarkForm';
import type { Coordinates } from '@util/geo';

import PhotosField from './PhotosField';
import PositionField from './PositionField';
import TypeField from './TypeField';
import { usePlacemarkDraft } from './usePlacemarkDraft';
import VisibilityField from './VisibilityField';

type PlacemarkEditorParams = {
    /** Omitted for a new placemark. */
    placemarkId?: string;
    /** A position that the user chose on a map. The position picker returns its result by changing this. */
    position?: Coordinates;
    restoresDraft?: boolean;
    announcesSave?: boolean;
};

export default function PlacemarkEditorScreen({ route }: StaticScreenProps<PlacemarkEditorParams>): ReactElement {
    const { placemarkId, position: chosenPosition, restoresDraft = false, announcesSave } = route.params;
    const { notices, placemarks, platform } = useServices();
    const navigation = useNavigation();
    const me = useMe();
    const openedPlacemark = usePlacemark(placemarkId);
    const [initialDraft] = useState<PlacemarkDraft>(
        () =>
            (restoresDraft ? placemarks.drafts.getDraft() : null) ?? {
                id: openedPlacemark?.id ?? platform.device.generateId(),
                base: openedPlacemark ?? null,
                values: getInitialValues(openedPlacemark, chosenPosition),
            },
    );
    const { id, base } = initialDraft;
    const isDeleted = usePlacemark(id) === undefined && base !== null;
    const form = useForm({ resolver: zodResolver(PLACEMARK_FORM_SCHEMA), defaultValues: initialDraft.values });
    const { control, setValue } = form;
    const values = useWatch({ control, compute: (currentValues) => currentValues });
    const draft = usePlacemarkDraft(initialDraft, values, restoresDraft);

    useEffect(() => {
        if (!chosenPosition) return;
        setValue('position', { lat: chosenPosition.lat, lng: chosenPosition.lng }, { shouldValidate: true });
    }, [chosenPosition, setValue]);

    // These fields take no focus, so their errors can be outside the visible part of the form.
    function announceErrors({ position, sharedFriendIds }: FieldErrors<PlacemarkFormValues>): void {
        const errorText = position?.message ?? sharedFriendIds?.message;
        if (errorText) notices.showNotice({ kind: 'error', title: 'Not saved yet', text: errorText });
    }

    const saving = useAction(
        form.handleSubmit(async (validValues) => {
            await draft.submitDraft(validValues);
            platform.device.playHapticFeedback();
            if (announcesSave) notices.showNotice({ kind: 'success', title: 'Placemark saved' });
            navigation.goBack();
        }, announceErrors),
    );

    return (
        <Screen>
            <StackHeader title={base ? 'Edit placemark' : 'New placemark'} />
            <OfflineStrip text='It will be sent later.' />
            <FormScrollView>
                {isDeleted && (
                    <Banner
                        icon='trash'
                        title='This placemark was deleted'
                        text='Your changes can no longer be saved.'
                    />
                )}
                <TypeField type={values.type} onChange={(type) => setValue('type', type)} />
                <FormTextField
                    control={control}
                    name='name'
                    label='Name'
                    placeholder={PLACEMARK_APPEARANCES[values.type].label}
                    returnKeyType='done'
                />
                <FormTextField
                    control={control}
                    name='note'
                    label='Note'
                    hint='Optional'
                    placeholder='What should others know?'
                    multiline
                    style={styles.note}
                />
                <PositionField control={control} type={values.type} />
                <PhotosField control={control} placemarkId={id} onBeforePick={draft.flushDraft} />
                <VisibilityField control={control} isEditable={!base || canManagePlacemark(base, me)} />
            </FormScrollView>
            <ActionBar>
                <Button
                    label='Save placemark'
                    onPress={saving.runAction}
                    isBusy={saving.isRunning || form.formState.isSubmitSuccessful}
                    isDisabled={isDeleted}
                />
            </ActionBar>
        </Screen>
    );
}

const styles = StyleSheet.create({
    note: { minHeight: 64 },
});
