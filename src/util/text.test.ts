import { countCharacters, getInitials } from './text';

test.each([
    ['Anna Berg', 'AB'],
    ['  anna   maria berg ', 'AB'],
    ['Anna', 'A'],
    ['🚜 Tom', '🚜T'],
    ['', '?'],
])('the initials of "%s" are "%s"', (displayName, expectedInitials) => {
    expect(getInitials(displayName)).toBe(expectedInitials);
});

test('an emoji counts as one character', () => {
    expect(countCharacters('a🚜')).toBe(2);
});
