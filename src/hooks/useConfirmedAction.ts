import type { ErrorTexts } from '@api/errors';
import type { Confirmation } from '@components/ConfirmationDialog';

import { useAction } from './useAction';
import { useConfirmation } from './useConfirmation';

interface ConfirmedAction {
    /** Never rejects. */
    runAction(): Promise<void>;
    /** True from the user's confirmation until the action has settled. */
    isRunning: boolean;
}

/** Like useAction, but shows the confirmation dialog first. */
export function useConfirmedAction(
    confirmation: Confirmation,
    action: () => Promise<unknown>,
    errorTexts?: ErrorTexts,
): ConfirmedAction {
    const requestConfirmation = useConfirmation();
    const { runAction, isRunning } = useAction(action, errorTexts);
    return {
        isRunning,
        async runAction() {
            if (await requestConfirmation(confirmation)) await runAction();
        },
    };
}
