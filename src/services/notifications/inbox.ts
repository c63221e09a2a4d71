import { readResponse } from '@api/httpClient';
import type { Notification, NotificationList } from '@api/schema';

import type { CoreServices } from '../core/coreServices';
import { collapseBacklog } from './backlog';
import type { Presenter } from './presenter';

/** Shows each of the server's notifications once. */
export interface Inbox {
    /** Fetches unless a fetch started in the last 30 s. The location task calls it. Never rejects. */
    fetchIfDue(): Promise<void>;
}

interface InboxPosition {
    afterSeq: number;
    /** The start of the session. What happened before it is in the lists, and is not announced. */
    since: string | null;
}

const MIN_FETCH_INTERVAL_MS = 30_000;
/** Android ends a background callback after 15 s. */
const FETCH_TIMEOUT_MS = 10_000;

export function createInbox(core: CoreServices, presenter: Presenter): Inbox {
    const { cache, clock, credentials, isSocketReliable, lifecycle, socket, sync } = core;
    const api = core.createApiClient(FETCH_TIMEOUT_MS);
    const store = cache.createStore<InboxPosition>('inbox', { afterSeq: 0, since: null }, { scope: 'account' });
    let lastFetchAtMs = 0;

    async function downloadNewNotifications(): Promise<Notification[]> {
        const { afterSeq, since: storedSince } = store.getState();
        const since = storedSince ?? clock.getTimestamp();
        if (!storedSince) store.setState({ since });
        const notifications: Notification[] = [];
        let cursor: string | undefined;
        do {
            const query = { afterSeq, since, cursor };
            const page: NotificationList = await readResponse(api.GET('/notifications', { params: { query } }));
            notifications.push(...page.items);
            cursor = page.nextCursor ?? undefined;
        } while (cursor);
        return notifications.reverse();
    }

    sync.addFetcher('notifications', async () => {
        lastFetchAtMs = Date.now();
        const token = credentials.getToken();
        const notifications = await downloadNewNotifications();
        if (notifications.length === 0) return;
        for (const notification of collapseBacklog(notifications)) {
            await presenter.showNotification(notification);
            if (credentials.getToken() !== token) return;
            store.setState({ afterSeq: notification.seq });
        }
        await cache.flushChanges();
        // Without a socket, nothing else would update the reminders of these tasks.
        if (!isSocketReliable() && notifications.some(({ data }) => data.taskId)) await sync.refreshCollection('tasks');
    });

    const fetchNotifications = (): Promise<void> => sync.refreshCollection('notifications');

    // The event only triggers a fetch: showing its payload would move afterSeq past an event that was missed.
    socket.addEventListener('notification:new', fetchNotifications);
    lifecycle.periodicTaskStarted.addListener(fetchNotifications);
    lifecycle.sessionStarted.addListener(async () => {
        store.setState({ since: clock.getTimestamp() });
        await cache.flushChanges();
    });

    return {
        async fetchIfDue() {
            if (Math.abs(Date.now() - lastFetchAtMs) >= MIN_FETCH_INTERVAL_MS) await fetchNotifications();
        },
    };
}
