import { z } from 'zod';

const CODE_LENGTH = 8;

/** Messaging apps copy a whole message, so the input can be an invitation that ends with its code. */
function extractCode(input: string): string {
    return input
        .replace(/^[\s\S]*\b(invite|friend) code\b/i, '')
        .replace(/[\s\u2010-\u2015-]/g, '')
        .toUpperCase();
}

/** Returns the form rule for a typed or pasted invite code or friend code. Its output is the bare code. */
export function createShortCodeSchema(emptyText: string): z.ZodString {
    return z
        .string()
        .overwrite(extractCode)
        .min(1, emptyText)
        .length(CODE_LENGTH, `A code has ${CODE_LENGTH} characters`)
        .regex(/^[A-Z\d]*$/, 'A code has only letters and digits')
        .regex(/^[^0O1IL]*$/, 'A code never has 0, O, 1, I or L. Check it again');
}
