import { useNavigation } from '@react-navigation/native';

import type { Person } from '@api/schema';

/** Returns a function that opens the direct chat with a person. It needs no connection, also for a new chat. */
export function useOpenDirectChat(): (person: Person) => void {
    const navigation = useNavigation();
    return ({ userId, displayName, colour }) =>
        navigation.navigate('Conversation', { recipient: { userId, displayName, colour } });
}
