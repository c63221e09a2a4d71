import type { Farm } from '@api/schema';

import type { ApiUser } from '../apiUser';

export const DEMO_EMAIL_DOMAIN = 'northfield.example';

/** Anna owns the farm. Rob and Dana are service providers; the others are workers. */
export const DEMO_NAMES = {
    anna: 'Anna Berg',
    tom: 'Tom Keller',
    maria: 'Maria Silva',
    jonas: 'Jonas Weber',
    lena: 'Lena Novak',
    paul: 'Paul Hayes',
    rob: 'Rob Fischer',
    dana: 'Dana Cole',
};

export type DemoPerson = keyof typeof DEMO_NAMES;

export interface DemoFarm extends Record<DemoPerson, ApiUser> {
    farm: Farm;
}

/** The simulation sends no fixes for these people, so their phones can. */
export const DEMO_LOGINS: { person: DemoPerson; label: string }[] = [
    { person: 'anna', label: 'Admin' },
    { person: 'paul', label: 'Worker' },
    { person: 'rob', label: 'Provider' },
];
