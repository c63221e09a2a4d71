import { expect, type Page } from '@playwright/test';

import { getButton, openTab } from './fixtures';

export function getTaskRow(page: Page, title: string) {
    // A notification banner starts with the title too.
    return getButton(page, new RegExp(`^${title}.*(Open|In progress|Done|Cancelled)$`));
}

export async function openTask(page: Page, title: string) {
    await getTaskRow(page, title).click();
    await expect(page.getByRole('heading', { name: 'Activity' })).toBeVisible();
}

export async function selectChip(page: Page, name: string) {
    await page.getByRole('radio', { name, exact: true }).click();
}

export async function startNewTask(page: Page, title: string) {
    await openTab(page, 'Tasks');
    await getButton(page, 'New task').click();
    await page.getByRole('textbox', { name: 'Title' }).fill(title);
}

export async function chooseAssignee(page: Page, name: string) {
    await getButton(page, 'Choose a person').click();
    await page.getByRole('radio', { name }).click();
}

export async function linkPlacemark(page: Page, name: string) {
    await getButton(page, 'Link a placemark').click();
    await page.getByRole('radio', { name }).click();
}

export async function sendComment(page: Page, text: string) {
    await page.getByRole('textbox', { name: 'Add a comment' }).fill(text);
    await getButton(page, 'Send').click();
}
