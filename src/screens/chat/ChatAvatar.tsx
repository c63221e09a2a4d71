import type { ReactElement } from 'react';

import Avatar from '@components/Avatar';
import IconTile from '@components/IconTile';
import { useColors } from '@hooks/useColors';
import type { Chat } from '@services/chat/chatTarget';

export default function ChatAvatar({ chat, size }: { chat: Chat; size: number }): ReactElement {
    const { primary, onPrimary } = useColors();
    if (!chat.isFarmChat) return <Avatar person={chat.peer} size={size} />;
    return <IconTile icon='people' size={size} customColors={{ foreground: onPrimary, background: primary }} isRound />;
}
