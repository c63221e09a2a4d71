import type { ReactElement } from 'react';

import type { Friendship } from '@api/schema';
import AppText from '@components/AppText';
import Avatar from '@components/Avatar';
import type { Confirmation } from '@components/ConfirmationDialog';
import IconButton from '@components/IconButton';
import ListRow from '@components/ListRow';
import { useOpenDirectChat } from '@hooks/useOpenDirectChat';

import { useFriendshipRemoval } from './useFriendshipRemoval';

interface ProviderRowProps {
    friendship: Friendship;
    canRemove: boolean;
}

/** A pending or accepted friend of the user's farm. */
export default function ProviderRow({ friendship, canRemove }: ProviderRowProps): ReactElement {
    const { provider } = friendship;
    const isAccepted = friendship.status === 'accepted';
    const openDirectChat = useOpenDirectChat();
    const removal = useFriendshipRemoval(friendship.id, getRemovalConfirmation(friendship));
    return (
        <ListRow
            leading={<Avatar person={provider} size={44} appearance={isAccepted ? 'normal' : 'inactive'} />}
            title={provider.displayName}
            subtitle={
                <AppText variant='label' color={isAccepted ? 'muted' : 'warning'}>
                    {isAccepted ? 'Friend' : 'Not accepted yet'}
                </AppText>
            }
            trailing={
                <>
                    {isAccepted && (
                        <IconButton
                            icon='chatbubble-outline'
                            label={`Chat with ${provider.displayName}`}
                            variant='secondary'
                            onPress={() => openDirectChat(provider)}
                        />
                    )}
                    {canRemove && (
                        <IconButton
                            icon={isAccepted ? 'person-remove-outline' : 'close'}
                            label={`${isAccepted ? 'Remove' : 'Withdraw the request to'} ${provider.displayName}`}
                            variant='neutral'
                            isDisabled={removal.isRunning}
                            onPress={removal.runAction}
                        />
                    )}
                </>
            }
        />
    );
}

function getRemovalConfirmation({ status, provider }: Friendship): Confirmation {
    if (status === 'pending') {
        return {
            title: 'Withdraw the request?',
            text: `${provider.displayName} will no longer be able to accept it.`,
            confirmLabel: 'Withdraw request',
        };
    }
    return {
        title: `Remove ${provider.displayName}?`,
        text: 'They lose the farm’s tasks and every placemark shared with them. Chats stay readable but are closed.',
        confirmLabel: 'Remove friend',
    };
}
