import type { CoreServices } from '../core/coreServices';
import type { Presenter } from './presenter';

type Dependencies = Pick<CoreServices, 'lifecycle' | 'outbox' | 'sync'>;

/** Tells the user of each change that the server refuses, except those that the removed member's screen lists. */
export function reportOutboxFailures({ lifecycle, outbox, sync }: Dependencies, presenter: Presenter): void {
    let formerFarmItemIds: string[] = [];

    lifecycle.membershipEnding.addListener(() => {
        formerFarmItemIds = outbox.store.getState().items.map(({ id }) => id);
    });
    outbox.addFailureListener(async (item) => {
        // A refusal can be the first sign that the user was removed from the farm.
        await sync.refreshCollection('me');
        const isQueued = outbox.store.getState().items.some(({ id }) => id === item.id);
        if (!isQueued || formerFarmItemIds.includes(item.id)) return;
        const data = { outboxItemId: item.id };
        const title = `Not sent: ${outbox.describeItem(item).title}`;
        const action = presenter.createOpenAction(data);
        // The newest notice is enough, because it opens the list of all refused changes.
        await presenter.alertUser({ kind: 'error', title, text: item.failureText, action, isQueued: false }, data);
    });
}
