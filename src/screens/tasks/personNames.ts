import type { Person } from '@api/schema';
import { FORMER_MEMBER_NAME, getFirstName } from '@util/text';

/** Returns "You", a first name or "former member". */
export function formatShortName(person: Person | null | undefined, viewerId: string): string {
    if (!person) return FORMER_MEMBER_NAME;
    return person.userId === viewerId ? 'You' : getFirstName(person.displayName);
}
