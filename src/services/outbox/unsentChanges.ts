import { formatCount } from '@util/text';

import type { OutboxItem } from './outboxItem';

/** One thing that the user did, as the list of unsent changes shows it. */
export interface UnsentChange {
    /** The first of items, which gives the change its description and state. */
    item: OutboxItem;
    items: OutboxItem[];
}

/** Returns one change per item, except that the start, point batches and stop of a track form a single change. */
export function groupUnsentChanges(items: OutboxItem[]): UnsentChange[] {
    const changesByKey = new Map<string, UnsentChange>();
    for (const item of items) {
        const key = item.queue === 'trackBatches' ? item.recordId : item.id;
        const change = changesByKey.get(key) ?? { item, items: [] };
        change.items.push(item);
        changesByKey.set(key, change);
    }
    return [...changesByKey.values()];
}

const MAX_LISTED_TITLE_COUNT = 5;

/** Returns the text of the question before a discard. dependentTitles names each change that is discarded with it. */
export function describeDiscard(title: string, dependentTitles: string[]): string {
    const consequence = `${title} will be removed from this phone and will not be sent.`;
    if (dependentTitles.length === 0) return consequence;
    const lines = dependentTitles.slice(0, MAX_LISTED_TITLE_COUNT);
    if (dependentTitles.length > lines.length) lines.push(`and ${dependentTitles.length - lines.length} more`);
    const subject = formatCount(dependentTitles.length, 'change that needs', 'changes that need');
    return [consequence, '', `This also discards ${subject} it:`, ...lines.map((line) => `•  ${line}`)].join('\n');
}
