import type { ReactElement } from 'react';

import type { Friendship } from '@api/schema';
import IconButton from '@components/IconButton';
import IconTile from '@components/IconTile';
import ListRow from '@components/ListRow';
import { usePlacemarks } from '@hooks/usePlacemarks';
import { formatCount } from '@util/text';

import { useFriendshipRemoval } from './useFriendshipRemoval';

/** A farm of which the user is an accepted friend. */
export default function ClientFarmRow({
    friendship: { id, farmId, farmName },
}: {
    friendship: Friendship;
}): ReactElement {
    const placemarkCount = usePlacemarks().filter((placemark) => placemark.farmId === farmId).length;
    const removal = useFriendshipRemoval(id, {
        title: `Remove ${farmName}?`,
        text: 'You lose its tasks and the placemarks it shared with you. Chats stay readable but are closed.',
        confirmLabel: 'Remove farm',
    });
    return (
        <ListRow
            leading={<IconTile icon={{ material: 'barn' }} size={44} />}
            title={farmName}
            subtitle={formatCount(placemarkCount, 'shared placemark')}
            trailing={
                <IconButton
                    icon='exit-outline'
                    label={`Remove ${farmName}`}
                    variant='neutral'
                    isDisabled={removal.isRunning}
                    onPress={removal.runAction}
                />
            }
        />
    );
}
