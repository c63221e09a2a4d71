import type { DemoFarm } from './demoPeople';

export async function seedTasks(_demoFarm: DemoFarm): Promise<void> {}
