import { randomUUID } from 'node:crypto';

import { createFarmWithMembers, createNamedUser } from '@dev/apiUser';

/** Returns the address of the server that the integration or end-to-end run has started. */
export function getServerUrl() {
    return process.env.TEST_SERVER_URL as string;
}

/** Creates a user without a farm. */
export function createUser(displayName: string) {
    return createNamedUser(getServerUrl(), `${randomUUID().slice(0, 8)}@example.test`, displayName);
}

/** Creates the farm "North Field" with the admin Anna Berg and the workers Tom Keller and Maria Silva. */
export async function createTeam() {
    const [anna, tom, maria] = await Promise.all([
        createUser('Anna Berg'),
        createUser('Tom Keller'),
        createUser('Maria Silva'),
    ]);
    return { anna, tom, maria, farm: await createFarmWithMembers('North Field', anna, [tom, maria]) };
}
