import ConversationScreen from './ConversationScreen';

/** The screens of this area that any tab can push, by route name. */
export const CHAT_ROUTES = { Conversation: ConversationScreen };
