import type { DemoFarm } from './demoPeople';

export async function seedFriends(_demoFarm: DemoFarm): Promise<void> {}
