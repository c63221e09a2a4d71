import { readResponse } from '@api/httpClient';

import { addFriend } from '../friendships';
import type { DemoFarm } from './demoPeople';

export async function seedFriends({ farm, anna, rob, dana }: DemoFarm): Promise<void> {
    // A user without a farm starts with a random colour.
    await readResponse(rob.api.PATCH('/me', { body: { colour: '#4F46C9' } }));
    await readResponse(dana.api.PATCH('/me', { body: { colour: '#A62BA8' } }));
    for (const provider of [rob, dana]) await addFriend(anna, farm.id, provider);
}
