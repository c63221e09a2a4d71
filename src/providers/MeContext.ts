import { createContext } from 'react';

import type { Me } from '@api/schema';

/** Provided by the root navigator while a user is signed in. */
export const MeContext = createContext<Me | null>(null);
