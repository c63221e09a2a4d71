import type { ChatContact, Me } from '@api/schema';

import type { Chat } from './chatTarget';

export interface SectionHeading {
    key: string;
    /** Sections are listed in ascending rank. */
    rank: number;
    title?: string;
}

export interface Section<Item> extends SectionHeading {
    data: Item[];
}

/** The farm through which the user knows a person, and what that person is to it. */
type FarmLink = Pick<ChatContact, 'farmId' | 'farmName'> & Partial<Pick<ChatContact, 'relation'>>;

/** Keeps the order of items within each section. */
export function groupIntoSections<Item>(items: Item[], getHeading: (item: Item) => SectionHeading): Section<Item>[] {
    const sectionsByKey = new Map<string, Section<Item>>();
    for (const item of items) {
        const heading = getHeading(item);
        const section = sectionsByKey.get(heading.key) ?? { ...heading, data: [] };
        section.data.push(item);
        sectionsByKey.set(heading.key, section);
    }
    return [...sectionsByKey.values()].sort((left, right) => left.rank - right.rank);
}

export function getFarmLinkHeading({ farmId, farmName, relation }: FarmLink, me: Me): SectionHeading {
    if (farmId !== me.farm?.id) return { rank: 3, key: farmId, title: farmName };
    if (relation === 'friend') return { rank: 2, key: 'providers', title: 'Service providers' };
    return { rank: 1, key: 'members', title: 'Members' };
}

/** Returns members, service providers and then each other farm, each ordered by name. */
export function buildContactSections(contacts: ChatContact[], me: Me): Section<ChatContact>[] {
    const sortedContacts = [...contacts].sort((left, right) =>
        left.person.displayName.localeCompare(right.person.displayName),
    );
    return groupIntoSections(sortedContacts, (contact) => getFarmLinkHeading(contact, me));
}

/** Returns the other user of a direct chat, as a participant of the chat's farm. */
export function findContact(contacts: ChatContact[], { key, conversation }: Chat): ChatContact | undefined {
    return contacts.find(
        ({ person, farmId }) => person.userId === key && (!conversation || conversation.farmId === farmId),
    );
}
