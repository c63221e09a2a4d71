import { useStore } from 'zustand';

import { formatCount } from '@util/text';

import { useConfirmedAction } from './useConfirmedAction';
import { useServices } from './useServices';
import { useUnsentCounts } from './useUnsentCounts';

/** Returns a function that asks for confirmation, with a warning about unsent changes, and then signs out. */
export function useSignOut(): () => Promise<void> {
    const { session, location } = useServices();
    const { totalCount } = useUnsentCounts();
    const isSharingOn = useStore(location.sharingStore, (state) => state.isSharingOn);

    const hasUnsentChanges = totalCount > 0;
    const sentences = [
        hasUnsentChanges && `${formatCount(totalCount, 'unsent change')} will be lost.`,
        isSharingOn && 'Location sharing and tracking stop.',
        'Your chats, tasks and placemarks are removed from this phone until you sign in again.',
    ];
    const { runAction } = useConfirmedAction(
        {
            icon: hasUnsentChanges ? 'warning' : 'log-out-outline',
            title: 'Sign out?',
            text: sentences.filter(Boolean).join(' '),
            confirmLabel: hasUnsentChanges ? 'Discard and sign out' : 'Sign out',
            isDestructive: hasUnsentChanges,
        },
        session.signOut,
    );
    return runAction;
}
