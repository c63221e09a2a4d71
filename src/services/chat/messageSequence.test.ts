import fc from 'fast-check';

import type { Photo } from '@api/schema';
import { buildMessage } from '@test/support/chatRecords';

import { getLastContiguousSeq, mergeMessages } from './messageSequence';

test('pages that overlap and arrive in any order merge into one ordered list', () => {
    fc.assert(
        fc.property(fc.array(fc.array(fc.integer({ min: 1, max: 30 }))), (pages) => {
            const expectedSeqs = [...new Set(pages.flat())].sort((left, right) => left - right);

            const messages = pages.map((seqs) => seqs.map((seq) => buildMessage(seq))).reduce(mergeMessages, []);

            expect(messages.map(({ seq }) => seq)).toEqual(expectedSeqs);
        }),
    );
});

test('a late copy without the photo changes nothing', () => {
    const messages = [buildMessage(1, { photo: { id: 'photo' } as Photo })];

    expect(mergeMessages(messages, [buildMessage(1)])).toBe(messages);
});

test('the contiguous part ends at the first gap', () => {
    expect(getLastContiguousSeq([4, 5, 7, 8].map((seq) => buildMessage(seq)))).toBe(5);
});
