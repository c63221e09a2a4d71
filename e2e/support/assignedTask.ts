import type { Page } from '@playwright/test';

import { createTask, editTask } from '@dev/tasks';
import { createTeam } from '@test/support/accounts';

import { getButton, openTab } from './fixtures';
import { chooseDemoPhotos } from './photos';

export const TASK_TITLE = 'Change tractor oil';

/** Creates a team in which Anna has assigned one task to Tom. */
export async function createTeamWithTask() {
    const team = await createTeam();
    const { anna, tom, farm } = team;
    const { id: taskId } = await createTask(anna, farm.id, tom, { title: TASK_TITLE });

    async function reassignTask(assigneeId: string) {
        await editTask(anna, taskId, { assigneeId });
    }

    return { ...team, taskId, reassignTask };
}

export async function openAssignedTask(page: Page) {
    await openTab(page, 'Tasks');
    await getButton(page, new RegExp(`^${TASK_TITLE}`)).click();
    await page.getByLabel('Add a comment').waitFor();
}

export async function addComment(page: Page, text: string) {
    await page.getByLabel('Add a comment').fill(text);
    await getButton(page, 'Send').click();
}

export async function openPhotoPicker(page: Page, origin: 'Camera' | 'Gallery') {
    await getButton(page, 'Add photo').click();
    await getButton(page, origin).click();
}

export async function attachDemoPhotos(page: Page, ...names: string[]) {
    await openPhotoPicker(page, 'Gallery');
    await chooseDemoPhotos(page, ...names);
}
