import type { TaskStatus } from '@api/schema';

import type { DemoPerson } from './demoPeople';

export type DemoTaskEvent = { actor: DemoPerson; ageHours: number } & ({ status: TaskStatus } | { comment: string });

export interface DemoTask {
    title: string;
    notes?: string;
    /** Defaults to Anna. */
    creator?: DemoPerson;
    assignee: DemoPerson;
    ageHours: number;
    dueInHours?: number;
    placemarkName?: string;
    machineName?: string;
    events?: DemoTaskEvent[];
    /** The assignee uploads this file after the events. */
    photo?: string;
}

export const DEMO_TASKS: DemoTask[] = [
    {
        title: 'Clear the blocked gully',
        notes: 'Water is standing on the track.',
        assignee: 'lena',
        ageHours: 30,
        dueInHours: -21,
        placemarkName: 'Maize field gully',
        events: [{ actor: 'lena', ageHours: 22, comment: 'I need the long rods for this one.' }],
    },
    {
        title: 'Change tractor oil',
        notes: 'Use 10W-40 from the top shelf and fit a new filter. We need it back for baling.',
        assignee: 'jonas',
        ageHours: 1.45,
        dueInHours: 1.5,
        placemarkName: 'Workshop',
        machineName: 'Tractor 2',
        events: [
            { actor: 'jonas', ageHours: 0.65, status: 'done' },
            { actor: 'anna', ageHours: 0.37, status: 'open' },
            { actor: 'anna', ageHours: 0.35, comment: 'The old filter is still on.' },
            { actor: 'jonas', ageHours: 0.02, comment: 'Found a new one. Fitting it next.' },
        ],
        photo: 'oil-filter.jpg',
    },
    {
        title: 'Order diesel',
        notes: 'About 600 litres left.',
        creator: 'jonas',
        assignee: 'anna',
        ageHours: 2,
        dueInHours: 3,
        placemarkName: 'Diesel tank',
    },
    {
        title: 'Harvest Long Acre',
        notes: 'Rain is forecast for tonight. Maria carts the grain.',
        assignee: 'tom',
        ageHours: 6,
        dueInHours: 4.5,
        placemarkName: 'Long Acre gate',
        machineName: 'Combine',
        events: [
            { actor: 'tom', ageHours: 4, comment: 'Still 17% moisture. Waiting an hour.' },
            { actor: 'anna', ageHours: 3.9, comment: 'Go as soon as it is under 15.' },
            { actor: 'tom', ageHours: 2.8, status: 'inProgress' },
            { actor: 'tom', ageHours: 0.8, comment: '14.2% now, and about half done.' },
            { actor: 'anna', ageHours: 0.7, comment: 'Great. Bay 2 is clear for the next load.' },
        ],
    },
    {
        title: 'Check combine belts',
        notes: 'The unloading belt squeals under load.',
        assignee: 'rob',
        ageHours: 26,
        dueInHours: 48,
        placemarkName: 'Workshop',
        machineName: 'Combine',
        events: [{ actor: 'rob', ageHours: 23, comment: 'I will bring a spare set.' }],
    },
    {
        title: 'Mend the pond fence',
        assignee: 'paul',
        ageHours: 50,
        placemarkName: 'Pond drain',
        events: [{ actor: 'paul', ageHours: 1.2, status: 'inProgress' }],
    },
    {
        title: 'Sweep out bay 2',
        assignee: 'paul',
        ageHours: 28,
        placemarkName: 'Grain store',
        events: [{ actor: 'paul', ageHours: 2.5, status: 'done' }],
    },
    {
        title: 'Grease the trailer',
        assignee: 'maria',
        ageHours: 52,
        machineName: 'Grain trailer',
        events: [{ actor: 'maria', ageHours: 25, status: 'done' }],
    },
    {
        title: 'Hire a second trailer',
        assignee: 'jonas',
        ageHours: 54,
        events: [{ actor: 'anna', ageHours: 27, status: 'cancelled' }],
    },
];
