import type { OutboxItem } from '@services/outbox/outboxItem';
import { collectDependentItems } from '@services/outbox/scheduling';
import { describeDiscard, groupUnsentChanges } from '@services/outbox/unsentChanges';

import { useAction } from './useAction';
import { useConfirmation } from './useConfirmation';
import { useServices } from './useServices';

/** Returns a function that discards an unsent change, after a question that names the changes that depend on it. */
export function useDiscardChange(): (itemId: string) => Promise<void> {
    const { notices, outbox } = useServices();
    const requestConfirmation = useConfirmation();
    const getTitle = (item: OutboxItem): string => outbox.describeItem(item).title;

    return useAction(async (itemId: string) => {
        const { items } = outbox.store.getState();
        const change = groupUnsentChanges(items).find(({ item }) => item.id === itemId);
        if (!change) return;
        const dependentChanges = groupUnsentChanges(collectDependentItems(items, itemId)).slice(1);
        const isConfirmed = await requestConfirmation({
            icon: 'trash-outline',
            title: 'Discard this change?',
            text: describeDiscard(
                getTitle(change.item),
                dependentChanges.map(({ item }) => getTitle(item)),
            ),
            confirmLabel: 'Discard',
            cancelLabel: 'Keep',
            isDestructive: true,
        });
        if (!isConfirmed) return;
        const [isDiscarded] = await Promise.all(change.items.map(({ id }) => outbox.discardItem(id)));
        if (!isDiscarded)
            notices.showNotice({ kind: 'info', title: 'Not discarded', text: 'This change is already on its way.' });
    }).runAction;
}
