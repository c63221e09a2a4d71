import { expect } from '@playwright/test';

import { addFriend } from '@dev/friendships';
import { createPlacemark } from '@dev/placemarks';
import { createTask } from '@dev/tasks';
import { createTeam, createUser } from '@test/support/accounts';

import { getButton, getText, openTab, test } from './support/fixtures';
import { chooseAssignee, getTaskRow, linkPlacemark, openTask, selectChip, startNewTask } from './support/tasks';

test('acceptance check 8: the assignee is notified and sets Done, and the admin sees status and history', async ({
    openPhone,
}) => {
    const { anna, tom } = await createTeam();
    const [adminPage, workerPage] = await Promise.all([openPhone(anna), openPhone(tom)]);
    await expect(workerPage.getByRole('tab', { name: 'Tasks' })).toBeVisible();

    await startNewTask(adminPage, 'Change tractor oil');
    await chooseAssignee(adminPage, 'Tom Keller');
    await getButton(adminPage, 'Create task').click();

    await getButton(workerPage, /Change tractor oil\s*Anna Berg assigned this task to you/).click();
    await getButton(workerPage, 'Mark done').click();

    await selectChip(adminPage, 'Done');
    await expect(getTaskRow(adminPage, 'Change tractor oil')).toContainText('Done');
    await openTask(adminPage, 'Change tractor oil');
    await expect(getText(adminPage, 'Tom set it to').locator('..')).toContainText('Done');
});

test('acceptance check 9: a plain member is not offered Cancel on a task they did not create', async ({
    openPhone,
}) => {
    const { anna, tom, farm } = await createTeam();
    await createTask(anna, farm.id, tom, { title: 'From Anna' });
    await createTask(tom, farm.id, tom, { title: 'From Tom' });
    const page = await openPhone(tom);
    await openTab(page, 'Tasks');

    await openTask(page, 'From Anna');
    await expect(getButton(page, 'Mark done')).toBeVisible();
    await expect(getButton(page, /^(More actions|Cancel task|Edit task)/)).toHaveCount(0);

    await getButton(page, 'Back').click();
    await openTask(page, 'From Tom');
    await getButton(page, 'More actions').click();
    await expect(getButton(page, /^Cancel task/)).toBeVisible();
});

test("linking a placemark to a friend's task asks to share it, and the friend can then open it", async ({
    openPhone,
}) => {
    const [{ anna, farm }, rob] = await Promise.all([createTeam(), createUser('Rob Fischer')]);
    await addFriend(anna, farm.id, rob);
    await createPlacemark(anna, farm.id);
    const adminPage = await openPhone(anna);

    await startNewTask(adminPage, 'Jet the drain');
    await linkPlacemark(adminPage, 'Pond drain');
    await chooseAssignee(adminPage, 'Rob Fischer');
    await getButton(adminPage, 'Create task').click();
    await getButton(adminPage, 'Share placemark').click();
    await expect(getTaskRow(adminPage, 'Jet the drain')).toBeVisible();

    const providerPage = await openPhone(rob);
    await openTab(providerPage, 'Tasks');
    await expect(getTaskRow(providerPage, 'Jet the drain')).toContainText('North Field');
    await openTask(providerPage, 'Jet the drain');
    await expect(getButton(providerPage, 'Placemark: Pond drain')).toBeVisible();
});
