import { createFakeStorage } from '@test/fakes/storage';
import { buildMessage } from '@test/support/chatRecords';

import { createCache } from '../cache/cache';
import { CACHED_MESSAGE_COUNT, createMessageCache } from './messageCache';

const MESSAGES = Array.from({ length: CACHED_MESSAGE_COUNT + 10 }, (_, index) => buildMessage(index + 1));
const NEWEST_MESSAGES = MESSAGES.slice(-CACHED_MESSAGE_COUNT);

jest.useFakeTimers();

test('older messages stay in memory until the last screen releases the conversation', () => {
    const messageCache = createMessageCache(createCache(createFakeStorage()));
    const releaseFirstScreen = messageCache.retainConversation('farm');
    const releaseSecondScreen = messageCache.retainConversation('farm');
    messageCache.addMessages('farm', MESSAGES);

    releaseFirstScreen();
    expect(messageCache.getMessages('farm')).toEqual(MESSAGES);

    releaseSecondScreen();
    expect(messageCache.getMessages('farm')).toEqual(NEWEST_MESSAGES);
});

test('only the newest messages of a retained conversation are stored', async () => {
    const storage = createFakeStorage();
    const [cache, restartedCache] = [createCache(storage), createCache(storage)];
    const [messageCache, restartedMessageCache] = [createMessageCache(cache), createMessageCache(restartedCache)];
    messageCache.retainConversation('farm');
    messageCache.addMessages('farm', MESSAGES);

    await cache.flushChanges();
    await restartedCache.restoreStores();

    expect(restartedMessageCache.getMessages('farm')).toEqual(NEWEST_MESSAGES);
});
