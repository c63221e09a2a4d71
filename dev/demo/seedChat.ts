import type { DemoFarm } from './demoPeople';

export async function seedChat(_demoFarm: DemoFarm): Promise<void> {}
