export const FORMER_MEMBER_NAME = 'former member';

const NAME_COLLATOR = new Intl.Collator(undefined, { numeric: true });

/** Counts Unicode code points, as the server does. */
export function countCharacters(text: string): number {
    return [...text].length;
}

function splitWords(text: string): string[] {
    return text.trim().split(/\s+/);
}

export function getFirstName(displayName: string): string {
    return splitWords(displayName)[0] ?? '';
}

/** Returns the first letters of the first and the last word. */
export function getInitials(displayName: string): string {
    const [first = '', ...others] = splitWords(displayName).map((word) => [...word][0] ?? '');
    return (first + (others.at(-1) ?? '')).toUpperCase() || '?';
}

/** Formats a count with its noun: "1 member", "6 members". */
export function formatCount(count: number, singular: string, plural: string = `${singular}s`): string {
    return `${count} ${count === 1 ? singular : plural}`;
}

/** Splits an invite code or friend code into two groups for reading. */
export function formatShortCode(code: string): string {
    return `${code.slice(0, 4)} ${code.slice(4)}`;
}

/** Returns the non-empty texts, one per line, or undefined if there are none. */
export function joinLines(...texts: (string | undefined)[]): string | undefined {
    return texts.filter(Boolean).join('\n') || undefined;
}

/** Orders records by name, with numbers by value: "Tractor 2" precedes "Tractor 10". */
export function compareNames(left: { name: string }, right: { name: string }): number {
    return NAME_COLLATOR.compare(left.name, right.name);
}
