import type { DemoFarm } from './demoPeople';

export async function seedMachines(_demoFarm: DemoFarm): Promise<void> {}
