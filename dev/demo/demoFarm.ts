import { readResponse } from '@api/httpClient';

import { type ApiUser, createFarmWithMembers, createNamedUser } from '../apiUser';
import { DEMO_EMAIL_DOMAIN, DEMO_NAMES, type DemoFarm, type DemoPerson } from './demoPeople';
import { seedChat } from './seedChat';
import { seedFriends } from './seedFriends';
import { seedMachines } from './seedMachines';
import { seedPlacemarks } from './seedPlacemarks';
import { seedTasks } from './seedTasks';

async function signInDemoPeople(serverUrl: string, emailDomain: string): Promise<Record<DemoPerson, ApiUser>> {
    const entries = Object.entries(DEMO_NAMES).map(async ([person, displayName]) => [
        person,
        await createNamedUser(serverUrl, `${person}@${emailDomain}`, displayName),
    ]);
    return Object.fromEntries(await Promise.all(entries));
}

/** Signs the demo people in and, unless their farm exists, creates and fills it through the API. */
export async function openDemoFarm(serverUrl: string, emailDomain: string = DEMO_EMAIL_DOMAIN): Promise<DemoFarm> {
    const people = await signInDemoPeople(serverUrl, emailDomain);
    const { anna, tom, maria, jonas, lena, paul } = people;
    const { farm: existingFarm } = await readResponse(anna.api.GET('/me'));
    if (existingFarm) return { ...people, farm: existingFarm };

    const demoFarm = {
        ...people,
        farm: await createFarmWithMembers('North Field', anna, [tom, maria, jonas, lena, paul]),
    };
    for (const seedFeature of [seedFriends, seedMachines, seedPlacemarks, seedTasks, seedChat]) {
        await seedFeature(demoFarm);
    }
    return demoFarm;
}
