import type { DemoFarm } from './demoPeople';

export async function seedPlacemarks(_demoFarm: DemoFarm): Promise<void> {}
