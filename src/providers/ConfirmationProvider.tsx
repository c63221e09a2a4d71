import { createContext, type ReactElement, type ReactNode, useCallback, useState } from 'react';

import ConfirmationDialog, { type Confirmation } from '@components/ConfirmationDialog';
import { useAccessEndListener } from '@hooks/useAccessEndListener';

export type RequestConfirmation = (confirmation: Confirmation) => Promise<boolean>;

export const ConfirmationContext = createContext<RequestConfirmation | null>(null);

interface PendingConfirmation {
    confirmation: Confirmation;
    resolve(isConfirmed: boolean): void;
}

export default function ConfirmationProvider({ children }: { children: ReactNode }): ReactElement {
    const [pending, setPending] = useState<PendingConfirmation | null>(null);

    const requestConfirmation = useCallback<RequestConfirmation>(
        (confirmation) => new Promise((resolve) => setPending({ confirmation, resolve })),
        [],
    );

    function handleAnswer(isConfirmed: boolean): void {
        setPending(null);
        pending?.resolve(isConfirmed);
    }

    useAccessEndListener(() => handleAnswer(false));

    return (
        <ConfirmationContext value={requestConfirmation}>
            {children}
            {pending && <ConfirmationDialog confirmation={pending.confirmation} onAnswer={handleAnswer} />}
        </ConfirmationContext>
    );
}
