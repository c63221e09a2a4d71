import { formatFriendInvitation, formatInvitation } from '@util/shareTexts';

import { createShortCodeSchema } from './shortCodeSchema';

const schema = createShortCodeSchema('Enter the code');

test.each([
    'K7RM4XQ9',
    ' k7rm 4xq9 ',
    'K7RM-4XQ9',
    'K7RM – 4XQ9',
    formatInvitation({ name: 'North Field', inviteCode: 'K7RM4XQ9' }),
    formatFriendInvitation('K7RM4XQ9'),
])('"%s" yields the bare code', (input) => {
    expect(schema.parse(input)).toBe('K7RM4XQ9');
});

test.each([
    [' ', 'Enter the code'],
    ['K7RM 4XQ', 'A code has 8 characters'],
    ['K7RM 4XQ?', 'A code has only letters and digits'],
    ['K7RM 4XO9', 'A code never has 0, O, 1, I or L. Check it again'],
])('"%s" is refused with "%s"', (input, expectedMessage) => {
    expect(schema.safeParse(input).error?.issues[0]?.message).toBe(expectedMessage);
});
