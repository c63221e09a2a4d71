import { useStore } from 'zustand';

import { getUnreadCount } from '@services/chat/readMarkers';

import { useRecords } from './useCollection';
import { useServices } from './useServices';

export function useUnreadMessageCount(): number {
    const { conversations, readMarkerStore } = useServices().chat;
    const { readSeqs } = useStore(readMarkerStore);
    return useRecords(conversations).reduce((total, conversation) => total + getUnreadCount(conversation, readSeqs), 0);
}
