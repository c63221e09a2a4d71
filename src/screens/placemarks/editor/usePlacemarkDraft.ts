import { useEffect, useRef } from 'react';

import { useNavigation } from '@react-navigation/native';

import type { Placemark } from '@api/schema';
import { PLACEMARK_APPEARANCES } from '@components/placemarkTypes';
import { useDiscardGuard } from '@hooks/useDiscardGuard';
import { useServices } from '@hooks/useServices';
import type { PlacemarkFields } from '@services/placemarks/localPlacemark';
import type { PlacemarkDraft } from '@services/placemarks/placemarkDrafts';
import {
    hasUserChanges,
    type PlacemarkFormValues,
    type ValidPlacemarkValues,
} from '@services/placemarks/placemarkForm';

interface DraftControls {
    /** Writes the draft to storage now, even if it has no changes. */
    flushDraft(): Promise<void>;
    /** Puts the placemark and its photo changes in the outbox and lets the editor close. */
    submitDraft(validValues: ValidPlacemarkValues): Promise<void>;
}

/** Keeps the editor's values in storage until they are saved or discarded, and asks before they are discarded. */
export function usePlacemarkDraft(
    initialDraft: PlacemarkDraft,
    values: PlacemarkFormValues,
    isRestored: boolean,
): DraftControls {
    const { id, base } = initialDraft;
    const { cache, photos, placemarks } = useServices();
    const { drafts } = placemarks;
    const navigation = useNavigation();
    const hasChanges = isRestored || hasUserChanges(initialDraft.values, values);
    // A reading can still change the values while the editor's closing animation runs.
    const isClosedRef = useRef(false);

    function closeDraft(): void {
        isClosedRef.current = true;
        drafts.clearDraft(id);
    }

    const markSaved = useDiscardGuard(hasChanges, () => {
        closeDraft();
        values.addedPhotos.forEach((photo) => void photos.discardPhoto(photo.id));
    });

    useEffect(() => {
        const isStored = drafts.getDraft()?.id === id;
        if ((hasChanges || isStored) && !isClosedRef.current) drafts.setDraft({ id, base, values });
    }, [drafts, id, base, values, hasChanges]);

    useEffect(() => {
        // Without changes the editor closes without the discard guard.
        if (!hasChanges) return navigation.addListener('beforeRemove', () => drafts.clearDraft(id));
    }, [drafts, navigation, id, hasChanges]);

    return {
        flushDraft() {
            drafts.setDraft({ id, base, values });
            return cache.flushChanges();
        },
        async submitDraft(validValues) {
            const fields = getPlacemarkFields(validValues, base);
            await (base ? placemarks.editPlacemark(base, fields) : placemarks.createPlacemark(id, fields));
            const owner = { ownerType: 'placemark', ownerId: id } as const;
            // Deletions come first, so that replacing one of six photos stays within the limit.
            for (const photoId of validValues.removedPhotoIds) await photos.enqueueDeletion(photoId, owner);
            for (const photo of validValues.addedPhotos) await photos.enqueueUpload(photo, owner);
            closeDraft();
            await cache.flushChanges();
            markSaved();
        },
    };
}

function getPlacemarkFields(values: ValidPlacemarkValues, base: Placemark | null): PlacemarkFields {
    const { type, name, note, position, visibility, sharedFriendIds } = values;
    const previousDefaultName = base && PLACEMARK_APPEARANCES[base.type].label;
    return {
        type,
        name: name && name !== previousDefaultName ? name : PLACEMARK_APPEARANCES[type].label,
        note,
        ...position,
        visibility,
        sharedFriendIds: visibility === 'farm' ? [] : sharedFriendIds,
    };
}
