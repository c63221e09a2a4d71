import { useEffect, useState } from 'react';

import { useStore } from 'zustand';

import type { Task } from '@api/schema';
import { useAction } from '@hooks/useAction';
import { useServices } from '@hooks/useServices';
import type { StatusAction } from '@services/tasks/taskRules';

interface StatusChange {
    changeStatus(action: StatusAction): Promise<void>;
    /** True while the outbox holds back the user's "markDone". */
    canUndo: boolean;
    undoChange(): Promise<void>;
}

export function useStatusChange(task: Task): StatusChange {
    const { notices, outbox, platform, tasks } = useServices();
    const [itemId, setItemId] = useState<string | null>(null);
    const heldUntilMs = useStore(outbox.store, ({ items }) => items.find(({ id }) => id === itemId)?.heldUntilMs ?? 0);

    useEffect(() => {
        if (heldUntilMs === 0) return undefined;
        const timer = setTimeout(() => setItemId(null), heldUntilMs - Date.now());
        return () => clearTimeout(timer);
    }, [heldUntilMs]);

    const change = useAction(async (action: StatusAction) => {
        setItemId(await tasks.changeStatus(task, action));
        platform.device.playHapticFeedback();
    });
    const undo = useAction(async () => {
        const isUndone = itemId !== null && (await outbox.discardItem(itemId));
        if (!isUndone) notices.showNotice({ kind: 'info', title: 'Too late to undo', text: 'It was already sent.' });
    });

    return { changeStatus: change.runAction, canUndo: heldUntilMs > 0, undoChange: undo.runAction };
}
