import { minutesInDay } from 'date-fns/constants';

import type { DemoPerson } from './demoPeople';

export interface DemoMessage {
    ageMinutes: number;
    sender: DemoPerson;
    text?: string;
    photoFileName?: string;
    placemarkName?: string;
    /** These people have read the conversation up to this message. */
    readers?: DemoPerson[];
}

export const FARM_CHAT_MESSAGES: DemoMessage[] = [
    { ageMinutes: minutesInDay + 40, sender: 'anna', text: 'Rain is due on Friday, so we start Long Acre tomorrow.' },
    { ageMinutes: minutesInDay + 39, sender: 'anna', text: 'Meet in the yard at 7' },
    { ageMinutes: minutesInDay + 30, sender: 'paul', text: 'I’ll fuel the tractors tonight 👍' },
    { ageMinutes: 190, sender: 'tom', text: 'Moisture is down to 14.6%' },
    { ageMinutes: 189, sender: 'tom', text: 'Opening up the headland now' },
    { ageMinutes: 64, sender: 'jonas', text: 'Where do I meet the combine?' },
    { ageMinutes: 62, sender: 'anna', placemarkName: 'Long Acre gate', readers: ['anna', 'paul'] },
    { ageMinutes: 26, sender: 'lena', text: 'Long Acre is nice and dry', photoFileName: 'wheat.jpg' },
    { ageMinutes: 2, sender: 'maria', text: 'On my way back from the store' },
    { ageMinutes: 1, sender: 'maria', text: 'Which way in with the trailer?' },
];

/** Anna's direct conversations. */
export const DIRECT_CHATS: { peer: DemoPerson; messages: DemoMessage[] }[] = [
    {
        peer: 'tom',
        messages: [
            { ageMinutes: 15, sender: 'anna', text: 'How is it running?', readers: ['anna'] },
            { ageMinutes: 4, sender: 'tom', text: 'Really well, about 9 t/ha' },
            { ageMinutes: 3, sender: 'tom', text: 'Tank is nearly full, ten more minutes' },
        ],
    },
    {
        peer: 'jonas',
        messages: [
            { ageMinutes: 9, sender: 'jonas', text: 'Is this the right filter for Tractor 1?' },
            { ageMinutes: 8, sender: 'jonas', photoFileName: 'oil-filter.jpg', readers: ['anna'] },
        ],
    },
    {
        peer: 'maria',
        messages: [
            { ageMinutes: 47, sender: 'maria', text: 'Which bay for this load?' },
            { ageMinutes: 45, sender: 'anna', text: 'Bay 2, the first one is full', readers: ['anna'] },
        ],
    },
    {
        peer: 'lena',
        messages: [
            { ageMinutes: minutesInDay + 1, sender: 'lena', text: 'This grate is loose, I nearly lost a wheel' },
            { ageMinutes: minutesInDay, sender: 'lena', placemarkName: 'Maize field gully', readers: ['anna'] },
        ],
    },
    {
        peer: 'rob',
        messages: [
            { ageMinutes: 170, sender: 'anna', text: 'The combine needs two new drive belts. Can you drop them here?' },
            { ageMinutes: 169, sender: 'anna', placemarkName: 'Workshop', readers: ['rob'] },
            { ageMinutes: 137, sender: 'rob', text: 'I can bring the belts on Thursday' },
        ],
    },
    {
        peer: 'dana',
        messages: [
            {
                ageMinutes: 3 * minutesInDay + 20,
                sender: 'dana',
                text: 'Long Acre came back at pH 6.4. No lime needed.',
            },
            { ageMinutes: 3 * minutesInDay, sender: 'anna', text: 'Thanks for the soil results', readers: ['anna'] },
        ],
    },
];
