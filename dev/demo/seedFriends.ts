import { addFriend } from '../friendships';
import type { DemoFarm } from './demoPeople';

export async function seedFriends({ farm, anna, rob, dana }: DemoFarm): Promise<void> {
    for (const provider of [rob, dana]) await addFriend(anna, farm.id, provider);
}
