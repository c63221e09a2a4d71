import { z } from 'zod';

import { createTextSchema } from '@api/textSchema';

export const PROFILE_SCHEMA = z.object({
    displayName: createTextSchema('DisplayName', 'Enter your name'),
    colour: z.string(),
});

/** The palette from which the server assigns colours, with the name that a screen reader announces for each. */
export const MEMBER_COLOUR_NAMES: Record<string, string> = {
    '#1F6FD0': 'Blue',
    '#C2410C': 'Orange',
    '#7C3AC8': 'Violet',
    '#0B7A85': 'Teal',
    '#BE2A6B': 'Pink',
    '#4F46C9': 'Indigo',
    '#3F7A1C': 'Green',
    '#9A5B00': 'Ochre',
    '#A62BA8': 'Magenta',
    '#B42332': 'Red',
    '#0B6A9E': 'Steel blue',
    '#7A5340': 'Brown',
};
