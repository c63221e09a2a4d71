import { z } from 'zod';

import { createTextSchema } from '@api/textSchema';

export const PROFILE_SCHEMA = z.object({
    displayName: createTextSchema('DisplayName', 'Enter your name'),
    colour: z.string(),
});

/** The palette from which the server assigns colours, by accessible name. */
export const MEMBER_COLOURS = {
    Blue: '#1F6FD0',
    Orange: '#C2410C',
    Violet: '#7C3AC8',
    Teal: '#0B7A85',
    Pink: '#BE2A6B',
    Indigo: '#4F46C9',
    Green: '#3F7A1C',
    Ochre: '#9A5B00',
    Magenta: '#A62BA8',
    Red: '#B42332',
    'Steel blue': '#0B6A9E',
    Brown: '#7A5340',
};
