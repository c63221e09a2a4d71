import { useEffect } from 'react';

import { useNavigation } from '@react-navigation/native';

import { useServices } from '@hooks/useServices';

/** Reopens the editor if the app was destroyed while it had unsaved changes. The app's first screen calls this. */
export function usePlacemarkDraftRecovery(): void {
    const { drafts } = useServices().placemarks;
    const navigation = useNavigation();

    useEffect(() => {
        if (drafts.getDraft()) navigation.navigate('PlacemarkEditor', { restoresDraft: true });
    }, [drafts, navigation]);
}
