import { use } from 'react';

import type { Me } from '@api/schema';
import { MeContext } from '@providers/MeContext';

/** Returns the signed-in user with their farm and membership, which are null for a user without a farm. */
export function useMe(): Me {
    const me = use(MeContext);
    if (!me) throw new Error('useMe requires a signed-in user');
    return me;
}
