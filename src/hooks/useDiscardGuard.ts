import { useRef } from 'react';

import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { useConfirmation } from './useConfirmation';

/** Asks before an editor with unsaved changes closes. Call the returned function after saving, before leaving. */
export function useDiscardGuard(hasUnsavedChanges: boolean, onDiscard?: () => void): () => void {
    const navigation = useNavigation();
    const requestConfirmation = useConfirmation();
    const isSavedRef = useRef(false);

    usePreventRemove(hasUnsavedChanges, async ({ data }) => {
        const canLeave =
            isSavedRef.current ||
            (await requestConfirmation({
                title: 'Discard changes?',
                text: 'What you entered here has not been saved.',
                confirmLabel: 'Discard',
                cancelLabel: 'Keep editing',
                isDestructive: true,
            }));
        if (!canLeave) return;
        if (!isSavedRef.current) onDiscard?.();
        navigation.dispatch(data.action);
    });

    return () => {
        isSavedRef.current = true;
    };
}
