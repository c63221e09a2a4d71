import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { OutboxItem } from '@services/outbox/outboxItem';
import { groupUnsentChanges } from '@services/outbox/unsentChanges';

import UnsentItemRow from './UnsentItemRow';

/** Lists changes that are about to be discarded, so that the user can copy what they typed. It does not scroll. */
export default function UnsentItemList({ items }: { items: OutboxItem[] }): ReactElement {
    return (
        <View>
            {groupUnsentChanges(items).map(({ item }) => (
                <UnsentItemRow key={item.id} item={item} />
            ))}
        </View>
    );
}
