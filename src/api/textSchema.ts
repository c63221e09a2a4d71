import { z } from 'zod';

import { countCharacters } from '@util/text';

import { TEXT_LIMITS } from './textLimits.gen';

/** Returns the form rule for the named string schema of openapi.yaml, so that form and server accept the same text. */
export function createTextSchema(name: keyof typeof TEXT_LIMITS, emptyText: string = 'Fill this in'): z.ZodString {
    const { minLength, maxLength }: { minLength: number; maxLength: number } = TEXT_LIMITS[name];
    return z
        .string()
        .trim()
        .refine((text) => text !== '' || minLength === 0, emptyText)
        .refine((text) => countCharacters(text) >= minLength, `Use at least ${minLength} characters`)
        .refine((text) => countCharacters(text) <= maxLength, `Use at most ${maxLength} characters`)
        .refine((text) => !text.includes('\0'), 'This text has a hidden character that cannot be saved. Type it again');
}
