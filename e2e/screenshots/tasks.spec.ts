import { expect } from '@playwright/test';

import { addTaskComment, createTask, editTask } from '@dev/tasks';
import { createTeam } from '@test/support/accounts';

import { captureScreen } from '../support/captureScreen';
import { createDemoFarm, getButton, getText, openTab, setDeviceState, test } from '../support/fixtures';
import { chooseDemoPhotos } from '../support/photos';
import {
    chooseAssignee,
    getTaskRow,
    linkPlacemark,
    openTask,
    selectChip,
    sendComment,
    startNewTask,
} from '../support/tasks';

test('task list and detail', async ({ openPhone }) => {
    const page = await openPhone((await createDemoFarm()).anna);
    await openTab(page, 'Tasks');
    await selectChip(page, 'Done');
    await captureScreen(page, 'tasks-done');
    await selectChip(page, 'All');
    await captureScreen(page, 'tasks');

    await openTask(page, 'Change tractor oil');
    await captureScreen(page, 'task-detail');
    await getButton(page, 'More actions').click();
    await captureScreen(page, 'task-menu');
    await getButton(page, /^Cancel task/).click();
    await expect(page.getByText('Hand it to someone else')).toHaveCount(0);
    await captureScreen(page, 'task-cancel');
    await getButton(page, 'Keep task').click();

    await setDeviceState(page, { isAirplaneMode: true });
    await sendComment(page, 'Park it by the gate when you are done.');
    await getButton(page, 'Add photo').click();
    await getButton(page, 'Gallery').click();
    await chooseDemoPhotos(page, 'gate');
    await expect(getButton(page, 'Open photo')).toHaveCount(2);
    await getButton(page, 'Mark done').click();
    await captureScreen(page, 'task-detail-offline');
    await getButton(page, 'Reopen').click();
    await getButton(page, 'Back').click();
    await captureScreen(page, 'tasks-offline');
    await openTask(page, 'Harvest Long Acre');
    await captureScreen(page, 'task-detail-not-cached');
});

test('task editor', async ({ openPhone }) => {
    const page = await openPhone((await createDemoFarm()).anna);
    await startNewTask(page, '');
    await getButton(page, 'Create task').click();
    await captureScreen(page, 'task-editor-errors');

    await page.getByRole('textbox', { name: 'Notes' }).fill('Use 10W-40 from the top shelf and fit a new filter.');
    await selectChip(page, 'Today');
    await linkPlacemark(page, 'Workshop');
    await getButton(page, 'Back').click();
    await captureScreen(page, 'task-editor-discard');
    await getButton(page, 'Keep editing').click();
    await getButton(page, 'Link a machine').click();
    await captureScreen(page, 'task-machine-picker');
    await page.getByRole('radio', { name: 'Tractor 2' }).click();
    await chooseAssignee(page, 'Jonas Weber');
    await page.getByRole('textbox', { name: 'Title' }).fill('Change tractor oil');
    await expect(page.getByText('Assign to')).toHaveCount(0);
    await captureScreen(page, 'task-editor');

    await getButton(page, 'Assignee: Jonas Weber').click();
    await captureScreen(page, 'task-assignee-picker');
    await getButton(page, 'Close').click();
    await getButton(page, /^Due: /).click();
    await captureScreen(page, 'task-date-picker');
});

test("a provider's tasks", async ({ openPhone }) => {
    const page = await openPhone((await createDemoFarm()).rob);
    await openTab(page, 'Tasks');
    await expect(getTaskRow(page, 'Check combine belts')).toBeVisible();
    await captureScreen(page, 'tasks-provider');
    await openTask(page, 'Check combine belts');
    await captureScreen(page, 'task-detail-provider');
});

test('task list without data', async ({ openPhone }) => {
    const listUrl = /\/tasks\?/;
    const page = await openPhone((await createTeam()).anna, {
        preparePage: (newPage) => newPage.route(listUrl, () => {}),
    });
    await openTab(page, 'Tasks');
    await captureScreen(page, 'tasks-loading');

    await expect(getText(page, 'Tasks could not be loaded')).toBeVisible({ timeout: 30_000 });
    await captureScreen(page, 'tasks-error');

    await page.unroute(listUrl);
    await page.reload();
    await openTab(page, 'Tasks');
    await expect(getText(page, 'No tasks')).toBeVisible();
    await captureScreen(page, 'tasks-empty');
});

test('long texts, a refused change and an unavailable task', async ({ openPhone }) => {
    const { anna, tom, maria, farm } = await createTeam();
    const { id } = await createTask(anna, farm.id, maria, {
        title: 'Replace the hydraulic hoses on the front loader and check every coupling for leaks before the contractor arrives',
        dueAt: '2025-08-12T08:00:00Z',
        updatedAt: '2025-08-10T08:00:00Z',
    });
    await addTaskComment(maria, id, 'The part number is 4471-HYD-000000000000000000000000000000000000912.');
    await editTask(anna, id, { assigneeId: tom.user.id, notes: 'The hoses are in the workshop.' });
    await anna.api.PATCH('/me', { body: { displayName: 'Annabelle-Katharina von Hohenberg-Oberstein' } });
    await maria.api.DELETE('/me');
    const page = await openPhone(tom);
    await openTab(page, 'Tasks');
    await expect(getTaskRow(page, 'Replace')).toBeVisible();
    await captureScreen(page, 'tasks-long');
    await openTask(page, 'Replace');
    await captureScreen(page, 'task-detail-long');

    await page.route('**/events', (route) => route.fulfill({ status: 403, json: { code: 'forbidden', message: '' } }), {
        times: 1,
    });
    await sendComment(page, 'On my way');
    await expect(getButton(page, 'Retry')).toBeVisible();
    await captureScreen(page, 'task-detail-refused');

    await editTask(anna, id, { assigneeId: anna.user.id });
    await expect(getText(page, 'Task not available')).toBeVisible();
    await captureScreen(page, 'task-unavailable');
});
