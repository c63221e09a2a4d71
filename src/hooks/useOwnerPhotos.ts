import { useMemo } from 'react';

import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { applyPendingPhotos } from '@services/photos/pendingPhotos';
import type { OwnerPhoto } from '@services/photos/photo';

import { useServices } from './useServices';

/** Returns the photos of a task, placemark or message with the user's unsent uploads and deletions applied. */
export function useOwnerPhotos(ownerId: string, storedPhotos: OwnerPhoto[]): OwnerPhoto[] {
    const ownerItems = useStore(
        useServices().outbox.store,
        useShallow(({ items }) => items.filter(({ recordId }) => recordId === ownerId)),
    );
    return useMemo(() => applyPendingPhotos(ownerId, storedPhotos, ownerItems), [ownerId, storedPhotos, ownerItems]);
}
