import { use } from 'react';

import { ConfirmationContext, type RequestConfirmation } from '@providers/ConfirmationProvider';

/** Returns a function that shows the app's dialog and resolves to whether the user confirmed. */
export function useConfirmation(): RequestConfirmation {
    const requestConfirmation = use(ConfirmationContext);
    if (!requestConfirmation) throw new Error('useConfirmation requires ConfirmationProvider');
    return requestConfirmation;
}
