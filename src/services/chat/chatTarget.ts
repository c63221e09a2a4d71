import type { Person } from '@api/schema';

/** Identifies a chat. A direct chat can be addressed by its recipient before the server has created it. */
export type ChatTarget = { conversationId: string } | { recipient: Person };
