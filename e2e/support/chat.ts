import type { Page } from '@playwright/test';

import { getButton, openTab } from './fixtures';

export function getChatRow(page: Page, title: string) {
    return getButton(page, new RegExp(`^${title},`));
}

export async function openChat(page: Page, title: string) {
    await openTab(page, 'Chat');
    await getChatRow(page, title).click();
}

export function getComposer(page: Page) {
    return page.getByRole('textbox', { name: 'Message' });
}

export async function sendMessage(page: Page, text: string) {
    await getComposer(page).fill(text);
    await getButton(page, 'Send').click();
}

/** Finds the bubble whose whole text is text. */
export function getMessage(page: Page, text: string) {
    return page.getByLabel('Messages').getByText(text, { exact: true });
}

/** Scrolls the conversation to its oldest loaded message. The list is inverted, so that is its largest offset. */
export async function scrollToOldestMessage(page: Page) {
    await page.getByLabel('Messages', { exact: true }).evaluate((list) => (list.scrollTop = list.scrollHeight));
}
